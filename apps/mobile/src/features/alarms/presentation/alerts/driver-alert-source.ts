import type { Alarm } from '@railhead/contracts';
import { listDriverWarnings, type TrainPosition } from '@railhead/domain';

import type { AlertSource } from '../../domain/alert';
import { EntryTracker } from '../../domain/entry-tracker';
import { resolveLiveOccupancy } from '../../domain/live-occupancy';
import { createAlarmAlert } from './alarm-alert';
import { createAssignmentTracker } from './assignment-alerts';
import { createEntryAlert, createWarningAlert } from './driver-alerts';

function getEntryKey(trainId: string | null, areaId: string): string {
  return `${trainId}:${areaId}`;
}

/** An entry that only the server saw, such as into a zone created during an outage. */
function isUnnoticedEntry(
  { trainId, zoneId, workSiteId }: Alarm,
  noticedEntryKeys: ReadonlySet<string>
): boolean {
  const areaId = zoneId ?? workSiteId;
  return areaId !== null && !noticedEntryKeys.has(getEntryKey(trainId, areaId));
}

/** Derives the driver's alerts on the device, so that they need no connection. */
export function createDriverAlertSource(
  userId: string,
  getOwnPosition: () => TrainPosition | null
): AlertSource {
  const entryTracker = new EntryTracker();
  const updateAssignment = createAssignmentTracker();
  const noticedEntryKeys = new Set<string>();
  let isStarting = true;

  return ({ liveLine, connection, nowMs }) => {
    // Cached positions can be hours old, so they wait for the first connection attempt.
    isStarting &&= connection === 'connecting';
    const ownPosition = getOwnPosition();
    const positions = {
      ...(!isStarting && liveLine.positions),
      ...(ownPosition && { [ownPosition.trainId]: ownPosition }),
    };
    const line = resolveLiveOccupancy({ ...liveLine, positions }, nowMs);
    const ownTrain = liveLine.trains.find(
      ({ driverUserId }) => driverUserId === userId
    );
    const assignmentAlerts = updateAssignment(ownTrain);
    const train = line.trains.find(({ id }) => id === ownTrain?.id);
    if (!train) return assignmentAlerts;

    const entries = entryTracker.updateEntries(line, train, ownPosition);
    for (const { area } of entries)
      noticedEntryKeys.add(getEntryKey(train.id, area.id));
    const activeEntries = entries.filter(({ isActive }) => isActive);
    const pastEntries = entries.filter(({ isActive }) => !isActive);
    const warnings = listDriverWarnings(line, train.id).filter(
      (warning) =>
        warning.kind !== 'area' ||
        !activeEntries.some(({ area }) => area === warning.area)
    );
    const pastAlerts = [
      ...pastEntries.map((entry) => createEntryAlert(entry, train)),
      ...liveLine.alarms
        .filter(({ trainId }) => trainId === train.id)
        .filter((alarm) => isUnnoticedEntry(alarm, noticedEntryKeys))
        .map((alarm) => createAlarmAlert(alarm, liveLine.line.timeZone)),
    ];
    return [
      ...activeEntries.map((entry) => createEntryAlert(entry, train)),
      ...warnings
        .filter(({ level }) => level === 'alarm')
        .map(createWarningAlert),
      ...pastAlerts,
      ...assignmentAlerts,
      ...warnings
        .filter(({ level }) => level !== 'alarm')
        .map(createWarningAlert),
    ];
  };
}
