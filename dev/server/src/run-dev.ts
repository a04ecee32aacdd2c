// `npm run dev`: the compiler, the dev server and the Expo dev server, each watching its sources.
import { spawnSync } from 'node:child_process';

import { getDevDatabaseUrl } from '@railhead/dev-support/databases';
import { concurrently } from 'concurrently';

import { findNetworkAddress, formatInstructions } from './instructions.ts';
import { API_PORT, EXPO_PORT } from './ports.ts';
import { prepareDatabase } from './prepare-database.ts';

const COMPILE_COMMAND = 'tsc -p apps/server';
const APP_ORIGINS = ['localhost', '127.0.0.1', findNetworkAddress()].map(
  (host) => `http://${host}:${EXPO_PORT}`
);

/** Without a terminal there is nobody to answer a prompt or use a debugger window. */
const HEADLESS_SETTINGS = {
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

await prepareDatabase(getDevDatabaseUrl());
console.log('Compiling the server...');
spawnSync(COMPILE_COMMAND, { shell: true, stdio: 'inherit' });
console.log(formatInstructions());

const { result } = concurrently(
  [
    `${COMPILE_COMMAND} --watch --preserveWatchOutput`,
    {
      command: 'node --watch --watch-preserve-output dev/server/src/main.ts',
      env: {
        PUBLIC_URL: `http://localhost:${EXPO_PORT}`,
        CORS_ORIGINS: APP_ORIGINS.join(),
      },
    },
    {
      command: `expo start --dev-client --port ${EXPO_PORT}`,
      cwd: 'dev/mobile',
      env: {
        EXPO_PUBLIC_API_PORT: API_PORT,
        // Railhead uses no Expo account or hosted service.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(process.stdout.isTTY ? {} : HEADLESS_SETTINGS),
      },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' }
);
await result.catch(() => {
  process.exitCode = 1;
});
