import { sortBy } from 'es-toolkit';

import {
  addLocalDays,
  containsChainage,
  createRange,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../common/index.ts';
import {
  createStopTimes,
  getStopClockMs,
  listStopClockMs,
  type RunningStop,
  type StopTimeField,
  toClockMs,
} from './stop-time.ts';
import type { StationLocation } from './stop-validation.ts';

/** A new return trip departs this long after the outward trip ends. */
const TURNAROUND_MS = 15 * MS_PER_MINUTE;

interface TripSchedule<Stop extends RunningStop> {
  readonly date: string;
  readonly stops: readonly Stop[];
}

interface EditedSchedule<Stop extends RunningStop> extends TripSchedule<Stop> {
  readonly stops: Stop[];
}

interface PrefillOptions {
  readonly stations: readonly StationLocation[];
  readonly origin: StationLocation;
  readonly destination: StationLocation;
  readonly departure: string;
  readonly speedKmh: number;
}

/** One stop for each station on the way, timed to the nearest minute. */
export function prefillStops({
  stations,
  origin,
  destination,
  departure,
  speedKmh,
}: PrefillOptions): RunningStop[] {
  const range = createRange(origin.km, destination.km);
  const measureDistanceKm = ({ km }: StationLocation): number =>
    Math.abs(km - origin.km);
  const departureMs = toClockMs({ time: departure, dayOffset: 0 });
  const routeStations = stations.filter(({ km }) =>
    containsChainage(range, km)
  );

  return sortBy(routeStations, [measureDistanceKm]).map((station) => {
    const travelMs = (measureDistanceKm(station) / speedKmh) * MS_PER_HOUR;
    const clockMs =
      departureMs + Math.round(travelMs / MS_PER_MINUTE) * MS_PER_MINUTE;
    return {
      stationId: station.id,
      ...createStopTimes(
        station.id === origin.id ? null : clockMs,
        station.id === destination.id ? null : clockMs
      ),
    };
  });
}

/** Maps every time, then moves the date so that the trip starts on it. */
function mapScheduleTimes<Stop extends RunningStop>(
  { date, stops }: TripSchedule<Stop>,
  mapClockMs: (clockMs: number) => number
): EditedSchedule<Stop> {
  const [startClockMs = 0] = listStopClockMs(stops).map(mapClockMs);
  const dayCount = Math.floor(startClockMs / MS_PER_DAY);
  const mapField = (stop: RunningStop, field: StopTimeField): number | null => {
    const clockMs = getStopClockMs(stop, field);
    return clockMs === null
      ? null
      : mapClockMs(clockMs) - dayCount * MS_PER_DAY;
  };
  return {
    date: addLocalDays(date, dayCount),
    stops: stops.map((stop) => ({
      ...stop,
      ...createStopTimes(mapField(stop, 'arr'), mapField(stop, 'dep')),
    })),
  };
}

/** Moves a valid trip by `shiftMinutes`; a negative value moves it earlier. */
export function shiftSchedule<Stop extends RunningStop>(
  schedule: TripSchedule<Stop>,
  shiftMinutes: number
): EditedSchedule<Stop> {
  return mapScheduleTimes(
    schedule,
    (clockMs) => clockMs + shiftMinutes * MS_PER_MINUTE
  );
}

/** The mirror image of a valid trip, with the same running and dwell times. */
export function createReturnSchedule<Stop extends RunningStop>({
  date,
  stops,
}: TripSchedule<Stop>): EditedSchedule<Stop> {
  const endClockMs = Math.max(...listStopClockMs(stops));
  const mirroredStops = [...stops].reverse().map((stop) => ({
    ...stop,
    ...createStopTimes(
      getStopClockMs(stop, 'dep'),
      getStopClockMs(stop, 'arr')
    ),
  }));
  return mapScheduleTimes(
    { date, stops: mirroredStops },
    (clockMs) => endClockMs + TURNAROUND_MS + (endClockMs - clockMs)
  );
}
