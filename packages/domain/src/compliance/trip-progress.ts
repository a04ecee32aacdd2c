import { clamp, minBy } from 'es-toolkit';

import { type Direction, measureOffsetM } from '../common/index.ts';
import {
  interpolateTimeMs,
  type Trip,
  type TripPlan,
  type TripStop,
} from '../running-plans/index.ts';
import { measureAheadM } from '../tracking/index.ts';
import { STATION_RADIUS_M } from './station-visits.ts';
import { DEVIATION_THRESHOLD_MS } from './stop-compliance.ts';
import { MAX_EARLY_RUNNING_MS, MAX_LATE_RUNNING_MS } from './visit-matching.ts';

interface LivePosition {
  readonly km: number;
  readonly direction: Direction | null;
}

export interface TripProgress<Plan extends TripPlan = TripPlan> {
  readonly trip: Trip<Plan>;
  /** The origin of the trip until the train has left it. */
  readonly nextStop: TripStop;
  /** Positive when late; null when the position does not tell. */
  readonly delayMs: number | null;
}

function isAtStop(stop: TripStop, km: number): boolean {
  return Math.abs(measureOffsetM(stop.km, km)) <= STATION_RADIUS_M;
}

/** Null unless the train is between the ends of `trip`, in its direction. */
function measureRunningProgress<Plan extends TripPlan>(
  trip: Trip<Plan>,
  { km, direction }: LivePosition,
  nowMs: number
): (TripProgress<Plan> & { readonly delayMs: number }) | null {
  if (direction !== null && direction !== trip.direction) return null;
  if (isAtStop(trip.origin, km)) return null;
  const nextIndex = trip.stops.findIndex(
    (stop) => measureAheadM(stop.km, km, trip.direction) < -STATION_RADIUS_M
  );
  const nextStop = trip.stops[nextIndex];
  const lastStop = trip.stops[nextIndex - 1];
  const section = trip.sections[nextIndex - 1];
  if (!nextStop || !lastStop || !section) return null;

  const plannedMs = isAtStop(lastStop, km)
    ? clamp(nowMs, lastStop.arrMs, lastStop.depMs)
    : interpolateTimeMs(section, km);
  const delayMs = nowMs - plannedMs;
  const isPlausible =
    -MAX_EARLY_RUNNING_MS <= delayMs && delayMs < MAX_LATE_RUNNING_MS;
  return isPlausible ? { trip, nextStop, delayMs } : null;
}

function isTripOver(
  trip: Trip,
  position: LivePosition | null,
  nowMs: number
): boolean {
  if (nowMs > trip.destination.depMs + DEVIATION_THRESHOLD_MS) return true;
  if (!position || nowMs < trip.origin.depMs) return false;
  const advanceM = measureAheadM(
    trip.destination.km,
    position.km,
    trip.direction
  );
  return advanceM >= -STATION_RADIUS_M;
}

/**
 * The trip that a train is running, or else its next one.
 *
 * @param trips The trips of one train, in order of departure.
 * @param position Null when it is unknown, stale or in a tunnel.
 */
export function findTripProgress<Plan extends TripPlan>(
  trips: readonly Trip<Plan>[],
  position: LivePosition | null,
  nowMs: number
): TripProgress<Plan> | null {
  const candidates = trips.flatMap(
    (trip) => (position && measureRunningProgress(trip, position, nowMs)) ?? []
  );
  const running = minBy(candidates, ({ delayMs }) => Math.abs(delayMs));
  if (running) return running;

  const trip = trips.find((next) => !isTripOver(next, position, nowMs));
  if (!trip) return null;
  if (position && isAtStop(trip.origin, position.km)) {
    const delayMs = Math.max(0, nowMs - trip.origin.depMs);
    return { trip, nextStop: trip.origin, delayMs };
  }
  const plannedStop = trip.stops.find(({ depMs }) => depMs >= nowMs);
  const nextStop = position ? trip.origin : (plannedStop ?? trip.destination);
  return { trip, nextStop, delayMs: null };
}
