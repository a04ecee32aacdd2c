import {
  createFixReading,
  createTestLine,
  createTestTrain,
} from './test-line.ts';

/** The date of the test clock. */
export const TRIP_DATE = '2027-01-08';

/** Rows of `[stationName, arr, dep, otherFields]`: 28 km up the test line. */
const OUTWARD_ROWS = [
  ['West Depot', null, '08:00'],
  ['Millbrook', '08:20', '08:25'],
  ['Summit', '08:50'],
];

/** A test line with its dispatcher, and train 57001 with its driver. */
export async function createTestLineWithTrain(server, lineFields = {}) {
  const { line, dispatcher } = await createTestLine(server, lineFields);
  return { line, dispatcher, ...(await createTestTrain(server, line)) };
}

export function createTripInput(
  { line, train },
  rows = OUTWARD_ROWS,
  date = TRIP_DATE
) {
  const stops = rows.map(([stationName, arr, dep, otherFields]) => ({
    stationId: line.stations.find(({ name }) => name === stationName).id,
    arr,
    dep,
    ...otherFields,
  }));
  return { trainId: train.id, date, stops };
}

export function createTestTrip(context, rows, date) {
  return context.dispatcher.postJson(
    '/running-plans',
    createTripInput(context, rows, date)
  );
}

/** Uploads one fix for each entry of `chainagesByTime`, whose keys are line times on `date`. */
export function uploadTestFixes(
  { line, train, driver },
  chainagesByTime,
  date = TRIP_DATE
) {
  const fixes = Object.entries(chainagesByTime).map(([time, km]) =>
    createFixReading(line, km, Date.parse(`${date}T${time}+08:00`))
  );
  return driver.postJson('/fixes', { trainId: train.id, fixes });
}
