import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { createHttpClient } from '@railhead/dev-support/api-session';

const START_ARGUMENTS = [
  '--max-old-space-size=1024',
  '--max-semi-space-size=16',
  'apps/server/dist/main.js',
];
const HEALTH_POLL_INTERVAL_MS = 50;

/** Runs what `npm start` runs, and resolves once its health route answers. */
export async function startServerProcess(settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, START_ARGUMENTS, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const errorLogLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => {
    if (line.startsWith('{"level":50')) errorLogLines.push(line);
  });

  const url = `http://127.0.0.1:${settings.PORT}`;
  const http = createHttpClient(url);
  while (!(await http.get('/health').catch(() => null))) {
    if (child.exitCode !== null)
      throw new Error(`Server exited with code ${child.exitCode}`);
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    pid: child.pid,
    errorLogLines,
    /** Resolves with the exit code, which is null if the signal ended the process. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      if (child.kill(signal)) await once(child, 'exit');
      return child.exitCode;
    },
  };
}
