import { networkInterfaces } from 'node:os';

import { TEST_LOGINS } from '@railhead/dev-support/test-logins';

import { API_PORT, EXPO_PORT } from './ports.ts';

export function findNetworkAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return networkInterface?.address ?? 'localhost';
}

export function formatInstructions(): string {
  const address = findNetworkAddress();
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(12)}${email}`
  );
  return `
Railhead

  Browser     http://localhost:${EXPO_PORT}
  Phone       Open http://${address}:${EXPO_PORT} in a development build on the same
              network (docs/phone-builds.md). It uses the API at http://${address}:${API_PORT}.

Test logins (tap one on the sign-in screen, or type it and read the code here)

${logins.join('\n')}

Stage an alarm with "npm run scenario" in another terminal. Ctrl-C stops everything.
`;
}
