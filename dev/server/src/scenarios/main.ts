// Stages one alarm on the running dev server: `npm run scenario -- <kind>`.
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { TEST_LOGINS } from '@railhead/dev-support/test-logins';
import { ALARM_KINDS } from '@railhead/domain';

import { ALARM_SCENARIOS } from './alarm-scenarios.ts';
import { signIn } from './scenario-context.ts';

/** Ctrl-C also closes the interface. */
async function waitForEnter(): Promise<void> {
  const terminal = createInterface(process.stdin, process.stdout);
  terminal.once('line', () => terminal.close());
  await once(terminal, 'close');
}

const kind = ALARM_KINDS.find((candidate) => candidate === process.argv[2]);
if (kind) {
  await using cleanup = new AsyncDisposableStack();
  const description = await ALARM_SCENARIOS[kind]({
    admin: await signIn(TEST_LOGINS.admin),
    dispatcher: await signIn(TEST_LOGINS.dispatcher),
    crew: await signIn(TEST_LOGINS.unit),
    cleanup,
  });
  console.log(`${description}\nPress Enter to end the scenario.`);
  await waitForEnter();
} else {
  console.error(
    `Usage, beside a running "npm run dev": npm run scenario -- <${ALARM_KINDS.join(' | ')}>`
  );
  process.exitCode = 1;
}
