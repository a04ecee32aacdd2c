import { afterAll, expect, test } from 'vitest';

import { startProductionServer } from '../support/production-server.ts';
import { expectRecovery } from './support/expect-recovery.ts';
import { createMixedLoad } from './support/mixed-load.ts';

const server = await startProductionServer();
afterAll(() => server.stop());
const load = await createMixedLoad(server);
afterAll(() => load.stop());
const links = load.clients.map(({ link }) => link);

function listConnectionStatuses() {
  return load.clients.map((client) => client.getSyncState().connection);
}

async function countUnacknowledgedOrders() {
  const orders = await server.runQuery(
    "SELECT FROM dispatch_order WHERE kind = 'running'"
  );
  return orders.length - load.writeGenerator.acknowledgedOrders.length;
}

test('the site recovers from cut links', async () => {
  await load.runFault(async () => {
    await load.waitForAcknowledgements(1);
    links.forEach((link) => link.cutLink());
    await load.waitForFixes(24);
    links.forEach((link) => link.restoreLink());
  });
  await expectRecovery(load);
});

test('the site notices stalled links and recovers', async () => {
  await load.runFault(async () => {
    await load.waitForAcknowledgements(1);
    links.forEach((link) => link.stallLink());
    await expect.poll(listConnectionStatuses).not.toContain('live');
    links.forEach((link) => link.restoreLink());
  });
  await expectRecovery(load);
});

test('the site recovers from responses dropped after the commit', async () => {
  await load.runFault(async () => {
    links.forEach((link) => link.dropResponses());
    await expect.poll(countUnacknowledgedOrders).toBe(load.dispatchers.length);
    await load.waitForFixes(8);
    links.forEach((link) => link.restoreLink());
  });
  await expectRecovery(load);
});
