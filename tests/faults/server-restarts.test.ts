import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { startProductionServer } from '../support/production-server.ts';
import { startServerProcess } from '../support/server-process.ts';
import { expectRecovery } from './support/expect-recovery.ts';
import { createMixedLoad } from './support/mixed-load.ts';

const KILL_COUNT = 20;
/** One round of the load has 8 writes, so at least one is in progress at each kill. */
const MAX_ACKNOWLEDGEMENT_COUNT = 7;

const server = await startProductionServer();
afterAll(() => server.stop());
const load = await createMixedLoad(server);
afterAll(() => load.stop());

test.each(range(KILL_COUNT))(
  `the site recovers from SIGKILL %$ of ${KILL_COUNT}`,
  async (index) => {
    await load.runFault(async () => {
      await load.waitForAcknowledgements(
        1 + (index % MAX_ACKNOWLEDGEMENT_COUNT)
      );
      await server.serverProcess.stop('SIGKILL');
      server.serverProcess = await startServerProcess(server.settings);
    });
    await expectRecovery(load);
  }
);

test('the site recovers from SIGTERM', async () => {
  await load.runFault(async () => {
    await load.waitForAcknowledgements(1);
    expect(await server.serverProcess.stop('SIGTERM')).toBe(0);
    server.serverProcess = await startServerProcess(server.settings);
  });
  await expectRecovery(load);
});
