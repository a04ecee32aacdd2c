import { memoize } from 'es-toolkit';

import { MS_PER_MINUTE } from '../common/index.ts';
import type {
  StopTimeField,
  TrajectoryPoint,
  Trip,
  TripStop,
} from '../running-plans/index.ts';
import { findStationVisits, type StationVisit } from './station-visits.ts';
import { isTimedOnDeparture, matchVisits } from './visit-matching.ts';

/** A difference from the plan is a deviation when it exceeds this. */
export const DEVIATION_THRESHOLD_MS = 5 * MS_PER_MINUTE;

export const STOP_STATUSES = [
  'on_time',
  'early',
  'late',
  'pending',
  'missed',
] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

export interface StopComparison {
  readonly stop: TripStop;
  /** The planned time that the actual time is compared with. */
  readonly field: StopTimeField;
  readonly plannedMs: number;
  readonly actualMs: number | null;
  /** Rounded; positive when late. */
  readonly minutes: number | null;
  readonly estimated: boolean;
  readonly status: StopStatus;
}

interface ComplianceInput {
  /** Every trip of one train around the date, in order of departure. */
  readonly trips: readonly Trip[];
  /** The fixes of that train, in time order. */
  readonly fixes: readonly TrajectoryPoint[];
  readonly nowMs: number;
}

/** Rounds halves away from zero, so that early and late are symmetric. */
export function roundDelayMinutes(delayMs: number): number {
  const minutes = Math.round(Math.abs(delayMs) / MS_PER_MINUTE);
  return delayMs < 0 && minutes > 0 ? -minutes : minutes;
}

export function classifyDelay(delayMs: number): StopStatus {
  if (Math.abs(delayMs) <= DEVIATION_THRESHOLD_MS) return 'on_time';
  return delayMs > 0 ? 'late' : 'early';
}

export function isDeviation(status: StopStatus): boolean {
  return status !== 'on_time' && status !== 'pending';
}

/** Returns a function that compares one of `trips` with the train's own visits. */
export function createTripComparer({
  trips,
  fixes,
  nowMs,
}: ComplianceInput): (trip: Trip) => StopComparison[] {
  const getVisits = memoize((km: number) => findStationVisits(fixes, km));

  function compareStop(
    trip: Trip,
    stop: TripStop,
    visit: StationVisit | undefined
  ): StopComparison {
    const usesExit = isTimedOnDeparture(trip, stop);
    const field = usesExit || stop.arr === null ? 'dep' : 'arr';
    const plannedMs = stop[`${field}Ms`];
    if (!visit) {
      const isOverdue = nowMs > trip.destination.depMs + DEVIATION_THRESHOLD_MS;
      return {
        stop,
        field,
        plannedMs,
        actualMs: null,
        minutes: null,
        estimated: false,
        status: isOverdue ? 'missed' : 'pending',
      };
    }
    const actualMs = usesExit ? visit.exitMs : visit.enterMs;
    return {
      stop,
      field,
      plannedMs,
      actualMs,
      minutes: roundDelayMinutes(actualMs - plannedMs),
      estimated: visit.estimated,
      status: classifyDelay(actualMs - plannedMs),
    };
  }

  return (trip) => {
    const visits = matchVisits(trip, { trips, getVisits });
    return trip.stops.map((stop, index) =>
      compareStop(trip, stop, visits[index])
    );
  };
}
