import type { RunningPlan } from '@railhead/contracts';

import { createFixReading, createTestLineWithTrain } from './test-line.ts';

/** The date of the test clock. */
export const TRIP_DATE = '2027-01-08';

export type StopRow = readonly [
  stationName: string,
  arr: string | null,
  dep?: string | null,
  otherFields?: object,
];
type TripContext = Awaited<ReturnType<typeof createTestLineWithTrain>>;

const OUTWARD_ROWS: readonly StopRow[] = [
  ['West Depot', null, '08:00'],
  ['Millbrook', '08:20', '08:25'],
  ['Summit', '08:50'],
];

export function createTripInput(
  { line, train }: TripContext,
  rows = OUTWARD_ROWS,
  date = TRIP_DATE
) {
  const stops = rows.map(([stationName, arr, dep, otherFields]) => ({
    stationId: line.stations.find(({ name }) => name === stationName)?.id,
    arr,
    dep,
    ...otherFields,
  }));
  return { trainId: train.id, date, stops };
}

export function createTestTrip(
  context: TripContext,
  rows?: readonly StopRow[],
  date?: string
) {
  return context.dispatcher.postJson<RunningPlan>(
    '/running-plans',
    createTripInput(context, rows, date)
  );
}

/** Uploads one fix for each entry of `chainagesByTime`, whose keys are line times on `date`. */
export function uploadTestFixes(
  { line, train, driver }: TripContext,
  chainagesByTime: Record<string, number>,
  date = TRIP_DATE
) {
  const fixes = Object.entries(chainagesByTime).map(([time, km]) =>
    createFixReading(line, km, Date.parse(`${date}T${time}+08:00`))
  );
  return driver.postJson('/fixes', { trainId: train.id, fixes });
}
