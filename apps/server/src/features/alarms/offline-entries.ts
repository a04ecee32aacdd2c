import type { WorkSite } from '@railhead/contracts';
import {
  type AreaVisit,
  type BacklogFix,
  createWorkSiteArea,
  createZoneArea,
  getSubjectKey,
  listAreaVisits,
  type TimedArea,
} from '@railhead/domain';
import {
  Any,
  IsNull,
  LessThanOrEqual,
  MoreThan,
  MoreThanOrEqual,
  Or,
} from 'typeorm';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { listWorkSitesEndedAfter } from '../work-sites/work-site-queries.ts';
import {
  ProtectionZoneEntity,
  ReplacedZoneBoundsEntity,
} from '../zones/zone.entities.ts';
import { AlarmEntity } from './alarm.entity.ts';
import type { AlarmRecords } from './alarm-summary.ts';
import { raiseAlarm } from './alarm-writes.ts';

interface TrainBacklog {
  readonly trainId: string;
  readonly fixes: readonly BacklogFix[];
}

async function addAreasEndedAfter(
  { manager, lineId }: LineTransaction,
  records: AlarmRecords,
  instant: string
): Promise<AlarmRecords> {
  const liftedZones = await manager.findBy(ProtectionZoneEntity, {
    lineId,
    liftedAt: MoreThan(instant),
  });
  const endedWorkSites = await listWorkSitesEndedAfter(
    manager,
    lineId,
    instant
  );
  return {
    ...records,
    zones: [...records.zones, ...liftedZones],
    workSites: [...records.workSites, ...endedWorkSites],
  };
}

function getActivationTime({ checkedInAt, startAt }: WorkSite): string {
  return checkedInAt !== null && checkedInAt < startAt ? checkedInAt : startAt;
}

async function listTimedAreas(
  { manager, nowMs }: LineTransaction,
  { zones, workSites }: AlarmRecords
): Promise<TimedArea[]> {
  const replacedBounds = await manager.find(ReplacedZoneBoundsEntity, {
    where: { zoneId: Any(zones.map(({ id }) => id)) },
    order: { version: 'ASC' },
  });
  const areas = [
    ...zones.map((zone) => ({
      ...createZoneArea(zone),
      startAt: zone.createdAt,
      endAt: zone.liftedAt,
      replacedBounds: replacedBounds.filter(({ zoneId }) => zoneId === zone.id),
    })),
    ...workSites.map((workSite) => ({
      ...createWorkSiteArea(workSite, nowMs),
      startAt: getActivationTime(workSite),
      endAt: workSite.endedAt,
    })),
  ];
  // A cancelled work site can end before it starts.
  return areas.filter(
    ({ startAt, endAt }) => endAt === null || startAt < endAt
  );
}

/** A live alarm stands for an entry between its previous fix and its own time. */
function accountsForEntry(alarm: AlarmEntity, visit: AreaVisit): boolean {
  const { backlogEntryAt, previousFixAt } = alarm;
  const entryAt = visit.occurrence.occurredAt;
  if (backlogEntryAt !== null) {
    return backlogEntryAt >= entryAt && backlogEntryAt <= visit.endAt;
  }
  return (
    alarm.occurredAt >= visit.startAt &&
    (previousFixAt === null || previousFixAt <= entryAt)
  );
}

/**
 * A visit may have an alarm already: from before the outage, from the fix sent
 * on reconnect, or from an earlier upload. Each alarm accounts for one entry.
 */
async function recordVisit(
  transaction: LineTransaction,
  visit: AreaVisit,
  records: AlarmRecords
): Promise<void> {
  const { manager } = transaction;
  const { occurrence, hasEntry, isContinuation, startAt, endAt } = visit;
  const concurrentAlarms = await manager.find(AlarmEntity, {
    where: {
      subjectKey: getSubjectKey(occurrence),
      previousFixAt: Or(IsNull(), LessThanOrEqual(endAt)),
      clearedAt: Or(IsNull(), MoreThanOrEqual(startAt)),
    },
    order: { occurredAt: 'ASC' },
  });
  const backlogEntryAt = hasEntry ? occurrence.occurredAt : null;
  const alarm = concurrentAlarms.find(
    (candidate) => isContinuation || accountsForEntry(candidate, visit)
  );

  if (alarm) {
    const { clearedAt } = alarm;
    await manager.update(AlarmEntity, alarm.id, {
      backlogEntryAt: alarm.backlogEntryAt ?? backlogEntryAt,
      clearedAt: clearedAt !== null && clearedAt < endAt ? endAt : clearedAt,
    });
  } else if (hasEntry) {
    const input = { ...occurrence, backlogEntryAt, clearedAt: endAt };
    await raiseAlarm(transaction, input, records);
  }
}

/** Raises one alarm for each entry into an area that was protected at the time, and returns the visits. */
export async function raiseOfflineEntries(
  transaction: LineTransaction,
  { trainId, fixes }: TrainBacklog,
  currentRecords: AlarmRecords
): Promise<AreaVisit[]> {
  const train = currentRecords.trains.find(({ id }) => id === trainId);
  const [oldestFix] = fixes;
  if (!train || !oldestFix) return [];

  const records = await addAreasEndedAfter(
    transaction,
    currentRecords,
    oldestFix.time
  );
  const visits = listAreaVisits(
    { train, fixes, tunnels: records.tunnels },
    await listTimedAreas(transaction, records)
  );
  for (const visit of visits) await recordVisit(transaction, visit, records);
  return visits;
}
