import { randomUUID } from 'node:crypto';

import type { Alarm, Train } from '@railhead/contracts';
import {
  type AlarmOccurrence,
  type AlarmSubject,
  type AlarmTransition,
  getSubjectKey,
} from '@railhead/domain';
import { compact } from 'es-toolkit';
import { IsNull } from 'typeorm';

import type { Actor } from '../../core/access/actor.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import {
  getRoleRoom,
  getUnitRoom,
  getUserRoom,
} from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { listTrains } from '../trains/train-queries.ts';
import { AlarmEntity, toAlarm } from './alarm.entity.ts';
import { type AlarmRecords, formatAlarmSummary } from './alarm-summary.ts';

type NewAlarm = AlarmOccurrence &
  Partial<Pick<AlarmEntity, 'clearedAt' | 'backlogEntryAt'>>;

function listTrainIds({ trainId, otherTrainId }: AlarmSubject): string[] {
  return compact([trainId, otherTrainId]);
}

function publishAlarm(
  transaction: LineTransaction,
  alarm: AlarmEntity,
  trains: readonly Train[]
): void {
  const { lineId, unitId } = alarm;
  const trainIds = listTrainIds(alarm);
  const driverIds = trains
    .filter((train) => trainIds.includes(train.id))
    .flatMap((train) => train.driverUserId ?? []);
  const rooms = [
    getRoleRoom(lineId, 'dispatcher'),
    ...driverIds.map(getUserRoom),
  ];
  if (unitId) rooms.push(getUnitRoom(lineId, unitId));
  transaction.publishEvent(rooms, 'alarm:changed', { alarm: toAlarm(alarm) });
}

export async function raiseAlarm(
  transaction: LineTransaction,
  input: NewAlarm,
  records: AlarmRecords
): Promise<void> {
  const workSite = records.workSites.find(({ id }) => id === input.workSiteId);
  const alarm: AlarmEntity = {
    clearedAt: null,
    backlogEntryAt: null,
    ...input,
    id: randomUUID(),
    lineId: transaction.lineId,
    subjectKey: getSubjectKey(input),
    unitId: workSite?.unitId ?? null,
    summary: formatAlarmSummary(input, records),
    previousFixAt: input.previousFixAt ?? null,
    raisedAt: transaction.now,
    acknowledgedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
  };
  await transaction.manager.insert(AlarmEntity, alarm);
  await transaction.recordAudit({
    action: 'alarm.raised',
    subjectId: alarm.id,
    trainIds: listTrainIds(alarm),
    summary: `Alarm: ${alarm.summary}`,
  });
  publishAlarm(transaction, alarm, records.trains);
}

async function clearAlarm(
  transaction: LineTransaction,
  subject: AlarmSubject,
  clearedAt: string
): Promise<void> {
  const { manager, lineId } = transaction;
  const alarm = await manager.findOneByOrFail(AlarmEntity, {
    lineId,
    subjectKey: getSubjectKey(subject),
    clearedAt: IsNull(),
  });
  await manager.update(AlarmEntity, alarm.id, { clearedAt });
  await transaction.recordAudit({
    action: 'alarm.cleared',
    subjectId: alarm.id,
    trainIds: listTrainIds(alarm),
    summary: `Alarm ended: ${alarm.summary}`,
  });
}

export async function applyTransitions(
  transaction: LineTransaction,
  transitions: readonly AlarmTransition[],
  records: AlarmRecords
): Promise<void> {
  for (const transition of transitions) {
    if (transition.type === 'raised') {
      await raiseAlarm(transaction, transition.occurrence, records);
    } else {
      await clearAlarm(transaction, transition.subject, transition.clearedAt);
    }
  }
}

/** A repeated acknowledgement keeps the first dispatcher and time. */
export async function acknowledgeAlarm(
  transaction: LineTransaction,
  id: string,
  dispatcher: Actor
): Promise<Alarm> {
  const { manager, lineId } = transaction;
  const storedAlarm = await manager.findOneBy(AlarmEntity, { id, lineId });
  if (!storedAlarm) throw new NotFoundError('alarm');
  if (storedAlarm.acknowledgedAt) return toAlarm(storedAlarm);

  const changes = {
    acknowledgedAt: transaction.now,
    acknowledgedBy: dispatcher.id,
    acknowledgedByName: dispatcher.name,
  };
  const alarm = { ...storedAlarm, ...changes };
  await manager.update(AlarmEntity, id, changes);
  await transaction.recordAudit({
    action: 'alarm.acknowledged',
    subjectId: id,
    trainIds: listTrainIds(alarm),
    summary: `Acknowledged alarm: ${alarm.summary}`,
  });
  publishAlarm(transaction, alarm, await listTrains(manager, lineId));
  return toAlarm(alarm);
}
