import type { RunningPlan } from '@railhead/contracts';
import {
  findBlockedSectionIndexes,
  formatChainage,
  formatStopTime,
  type TimedOccupancy,
  type Trip,
} from '@railhead/domain';
import { capitalize } from 'es-toolkit';

import type { CsvRow } from '../../core/http/csv.ts';

const HEADER_ROW = [
  'Date',
  'Train',
  'Direction',
  'Stop',
  'Station',
  'Chainage',
  'Arrival',
  'Departure',
  'Next section',
];

/** One row for each stop of each trip. */
export function createTimetableRows(
  trips: readonly Trip<RunningPlan>[],
  zones: readonly TimedOccupancy[]
): CsvRow[] {
  const stopRows = trips.flatMap((trip) => {
    const blockedIndexes = findBlockedSectionIndexes(trip, zones);
    return trip.stops.map((stop, index) => [
      trip.plan.date,
      trip.plan.trainCode,
      capitalize(trip.direction),
      index + 1,
      stop.stationName,
      formatChainage(stop.km),
      formatStopTime(stop, 'arr'),
      formatStopTime(stop, 'dep'),
      blockedIndexes.includes(index) ? 'Blocked' : null,
    ]);
  });
  return [HEADER_ROW, ...stopRows];
}
