import { ConfigError } from './server-config.ts';

/** Runs an entry point, and prints a `ConfigError` without its stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
