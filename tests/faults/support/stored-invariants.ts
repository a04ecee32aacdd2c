import { pick } from 'es-toolkit';
import { expect } from 'vitest';

const SELECT_STORED_STATE = `SELECT
  (SELECT json_agg(json_build_object('id', id, 'number', number, 'text', text) ORDER BY id)
     FROM dispatch_order WHERE kind = 'running') AS "runningOrders",
  ARRAY(SELECT text FROM dispatch_order WHERE kind = 'running' AND NOT EXISTS (
     SELECT FROM order_receipt WHERE order_id = id AND status <> 'confirmed'
  )) AS "confirmedOrderTexts",
  ARRAY(SELECT text FROM audit_entry JOIN dispatch_order ON dispatch_order.id = subject_id
     WHERE action = 'order.overdue') AS "overdueAlertTexts",
  ARRAY(SELECT local_date::text FROM dispatch_order GROUP BY local_date
     HAVING max(daily_index) <> count(*)) AS "datesWithNumberGap",
  ARRAY(SELECT id FROM construction_plan WHERE status = 'approved') AS "approvedPlanIds",
  ARRAY(SELECT plan_id FROM dispatch_order WHERE kind = 'construction') AS "orderedPlanIds",
  ARRAY(SELECT hazard_id FROM hazard_photo JOIN protection_zone USING (hazard_id))
     AS "hazardIds",
  ARRAY(SELECT action FROM audit_entry GROUP BY action, subject_id, train_ids
     HAVING count(*) > 1) AS "repeatedActions"`;

const SELECT_TRAIN_HISTORY = `SELECT
  ARRAY(SELECT time FROM position_fix WHERE train_id = $1 ORDER BY time) AS "fixTimes",
  (SELECT count(*)::int FROM alarm WHERE train_id = $1 AND kind = 'zone_entry') AS "alarmCount"`;

function expectSameItems(actual, expected, description) {
  expect(actual.toSorted(), description).toEqual(expected.toSorted());
}

async function expectWritesStoredOnce(server, writes) {
  const [stored] = await server.runQuery(SELECT_STORED_STATE);
  const acknowledgedOrders = writes.acknowledgedOrders
    .map((order) => pick(order, ['id', 'number', 'text']))
    .toSorted((a, b) => (a.id < b.id ? -1 : 1));

  expect(stored.runningOrders, 'orders').toEqual(acknowledgedOrders);
  expect(stored.datesWithNumberGap, 'order number gaps').toEqual([]);
  expect(stored.repeatedActions, 'repeated audit entries').toEqual([]);
  expectSameItems(
    stored.confirmedOrderTexts,
    writes.confirmedOrderTexts,
    'confirmations'
  );
  expectSameItems(
    stored.overdueAlertTexts,
    writes.overdueOrderTexts,
    'overdue alerts'
  );
  expectSameItems(stored.approvedPlanIds, writes.planIds, 'approved plans');
  expectSameItems(stored.orderedPlanIds, writes.planIds, 'construction orders');
  expectSameItems(
    stored.hazardIds,
    writes.hazardIds,
    'hazards with a zone and a photo'
  );
}

async function expectFixesStoredOnce(server, generator) {
  const { id, code } = generator.terminal.train;
  const [stored] = await server.runQuery(SELECT_TRAIN_HISTORY, [id]);
  const fixTimes = stored.fixTimes.map((time) => time.toISOString());

  expect(fixTimes, `fixes of ${code}`).toEqual(generator.fixTimes);
  expect(stored.alarmCount, `zone alarms of ${code}`).toBe(
    generator.zoneEntryCount
  );
}

/** The database holds each write, fix and alert of `load` exactly once. */
export async function expectLoadStoredOnce(load) {
  await expectWritesStoredOnce(load.server, load.writeGenerator);
  for (const generator of load.fixGenerators)
    await expectFixesStoredOnce(load.server, generator);
}
