import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const APP_DIRECTORY = 'apps/mobile';

/** Runs the Expo CLI in `projectDirectory` with the settings of a release build. */
export function runExpo(projectDirectory: string, cliArguments: string[]) {
  return promisify(execFile)('npx', ['--no', 'expo', ...cliArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://railhead.example.com',
    },
  });
}
