import type { RunningPlan } from '@railhead/contracts';
import {
  containsChainage,
  createRange,
  type Direction,
  DIRECTIONS,
  findBlockedSectionIndexes,
  formatStopTime,
  STOP_TIME_FIELDS,
  type TimedOccupancy,
  type Trip,
  type TripStop,
} from '@railhead/domain';
import { uniq, uniqBy } from 'es-toolkit/array';

interface DaySchedule {
  readonly date: string;
  readonly trips: readonly Trip<RunningPlan>[];
  readonly zones: readonly TimedOccupancy[];
}

/** The trips of one direction, and their stations in the order that they are passed. */
export interface Timetable extends DaySchedule {
  readonly direction: Direction;
  readonly stations: readonly Pick<
    TripStop,
    'stationId' | 'stationName' | 'km'
  >[];
}

export interface TimetableCell {
  /** The arrival and the departure; one time when they are equal. */
  readonly times: readonly string[];
  /** The station lies between the ends of the trip. */
  readonly isOnRoute: boolean;
  /** A zone blocks the section from this stop to the next. */
  readonly isBlocked: boolean;
}

/** One timetable for each direction that has a trip. */
export function createTimetables(day: DaySchedule): Timetable[] {
  return DIRECTIONS.flatMap((direction) => {
    const trips = day.trips.filter((trip) => trip.direction === direction);
    const stations = uniqBy(
      trips.flatMap((trip) => trip.stops),
      (stop) => stop.stationId
    ).sort((a, b) => (direction === 'up' ? a.km - b.km : b.km - a.km));
    return trips.length === 0 ? [] : [{ ...day, direction, trips, stations }];
  });
}

/** The column of `trip`: one cell for each station of `timetable`. */
export function listTimetableCells(
  timetable: Timetable,
  trip: Trip
): TimetableCell[] {
  const blockedIndexes = findBlockedSectionIndexes(trip, timetable.zones);
  const route = createRange(trip.origin.km, trip.destination.km);
  return timetable.stations.map(({ stationId, km }) => {
    const stopIndex = trip.stops.findIndex(
      (stop) => stop.stationId === stationId
    );
    const stop = trip.stops[stopIndex];
    const times = STOP_TIME_FIELDS.flatMap(
      (field) => (stop && formatStopTime(stop, field)) ?? []
    );
    return {
      times: uniq(times),
      isOnRoute: containsChainage(route, km),
      isBlocked: blockedIndexes.includes(stopIndex),
    };
  });
}
