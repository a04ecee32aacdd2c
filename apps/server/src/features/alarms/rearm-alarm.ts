import {
  type AreaVisit,
  evaluateLine,
  getSubjectKey,
  resolveLineOccupancy,
} from '@railhead/domain';
import { IsNull, LessThan } from 'typeorm';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { listPositions } from '../trains/train-queries.ts';
import { AlarmEntity } from './alarm.entity.ts';
import type { AlarmRecords } from './alarm-summary.ts';
import { applyTransitions } from './alarm-writes.ts';

async function isConditionPresent(
  { manager, lineId, nowMs }: LineTransaction,
  subjectKey: string,
  records: AlarmRecords
): Promise<boolean> {
  const positions = await listPositions(manager, lineId);
  const line = resolveLineOccupancy({ ...records, positions }, nowMs);
  return evaluateLine(line, []).some(
    (transition) =>
      transition.type === 'raised' &&
      getSubjectKey(transition.occurrence) === subjectKey
  );
}

/**
 * Ends an alarm that is still active because the server did not see the train
 * become clear before `visit`. It would suppress the alarm of the next entry.
 * While the train is inside, the backlog raises that alarm instead.
 */
export async function rearmAlarm(
  transaction: LineTransaction,
  visit: AreaVisit,
  records: AlarmRecords
): Promise<void> {
  if (visit.isContinuation) return;
  const subjectKey = getSubjectKey(visit.occurrence);
  const alarm = await transaction.manager.findOneBy(AlarmEntity, {
    subjectKey,
    clearedAt: IsNull(),
    occurredAt: LessThan(visit.startAt),
  });
  if (!alarm || (await isConditionPresent(transaction, subjectKey, records)))
    return;
  await applyTransitions(
    transaction,
    [{ type: 'cleared', subject: alarm, clearedAt: visit.startAt }],
    records
  );
}
