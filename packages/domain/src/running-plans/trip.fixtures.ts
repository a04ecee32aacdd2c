import { createStopTimes, toClockMs } from './stop-time.ts';
import { createTripResolver, type Trip, type TripPlan } from './trip.ts';

export const FIXTURE_DATE = '2027-01-08';

/** A time may run past `24:00` into the next day. */
type StopRow = readonly [km: number, arr: string | null, dep?: string];

const resolveTrip = createTripResolver('UTC');

function parseClockMs(time: string | null = null): number | null {
  return time === null ? null : toClockMs({ time, dayOffset: 0 });
}

/** Epoch milliseconds of `time` on {@link FIXTURE_DATE} in UTC. */
export function parseTimeMs(time: string): number {
  return Date.parse(FIXTURE_DATE) + toClockMs({ time, dayOffset: 0 });
}

export function createTrip(
  rows: readonly StopRow[],
  { trainId = '57001', ...train }: Partial<TripPlan> = {}
): Trip {
  return resolveTrip({
    id: `${trainId} ${rows.join()}`,
    trainId,
    track: 'both',
    lengthM: 0,
    wagonSide: 'down',
    ...train,
    date: FIXTURE_DATE,
    stops: rows.map(([km, arr, dep]) => ({
      stationId: `station-${km}`,
      stationName: `Station ${km}`,
      km,
      ...createStopTimes(parseClockMs(arr), parseClockMs(dep)),
    })),
  });
}
