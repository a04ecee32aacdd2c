import { snapshotSchema } from '@railhead/contracts';
import { keyBy, mapValues, omit, uniq } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { expectLoadStoredOnce } from './stored-invariants.ts';

const RECOVERY_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 250;

/** Omits `clearedAt`, which has no event because the app does not show it. */
function indexRecords({ trains, zones, workSites, alarms, orders }) {
  return mapValues({ trains, zones, workSites, alarms, orders }, (records) =>
    Object.fromEntries(
      records.map((record) => [record.id, omit(record, ['clearedAt'])])
    )
  );
}

function expectClientIdle({ user, outbox, getSyncState }) {
  expect(getSyncState().connection, `${user.role} connection`).toBe('live');
  expect(outbox.store.getState().items, `${user.role} outbox`).toEqual([]);
}

async function expectClientCurrent(client) {
  const { user, session, inbox, receivedAlertIds } = client;
  const snapshot = snapshotSchema.parse(
    await session.getJson(`/lines/${user.lineId}/snapshot`)
  );
  // A terminal shows the orders of its inbox.
  const view = {
    ...client.getSyncState().liveLine,
    ...inbox?.store.getState(),
  };

  expect(indexRecords(view), `${user.role} records`).toEqual(
    indexRecords(snapshot)
  );
  expect(view.positions, `${user.role} positions`).toEqual(
    keyBy(snapshot.positions, ({ trainId }) => trainId)
  );
  expect(receivedAlertIds, `${user.role} alerts`).toEqual(
    uniq(receivedAlertIds)
  );
}

/** Every invariant holds within 15 s: in the database, and on each client. */
export function expectRecovery(load) {
  return vi.waitFor(
    async () => {
      load.clients.forEach(expectClientIdle);
      await expectLoadStoredOnce(load);
      for (const client of load.clients) await expectClientCurrent(client);
    },
    { timeout: RECOVERY_TIMEOUT_MS, interval: POLL_INTERVAL_MS }
  );
}
