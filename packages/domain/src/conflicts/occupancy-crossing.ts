import { clamp } from 'es-toolkit';

import { extendByWagons } from '../alarms/index.ts';
import {
  createRange,
  intersectsRange,
  intersectsTrack,
} from '../common/index.ts';
import {
  getPlannedKm,
  interpolateTimeMs,
  type TimedOccupancy,
  type Trip,
} from '../running-plans/index.ts';
import { reverseDirection } from '../tracking/index.ts';
import type { ConflictPoint } from './trip-encounters.ts';

/** When `trip` reaches `km` (`arrMs`) or moves on from it (`depMs`). */
function getPassingTimeMs(
  trip: Trip,
  km: number,
  field: 'arrMs' | 'depMs'
): number {
  const section = trip.sections.find(
    ({ start, end }) => (start.km - km) * (end.km - km) < 0
  );
  if (section) return interpolateTimeMs(section, km);
  const stop = trip.stops.find((candidate) => candidate.km === km);
  return (stop ?? trip.destination)[field];
}

/** The first point of `trip` inside `occupancy`, or null when there is none. */
export function findOccupancyCrossing(
  trip: Trip,
  occupancy: TimedOccupancy
): ConflictPoint | null {
  const { plan, origin, destination } = trip;
  const { startMs, endMs } = occupancy;
  if (endMs <= origin.arrMs || destination.depMs < startMs) return null;
  if (!intersectsTrack(plan.track, occupancy.track)) return null;
  // The chainages of the locomotive at which any part of the train is inside.
  const range = extendByWagons(occupancy, {
    lengthM: plan.lengthM,
    wagonSide: reverseDirection(plan.wagonSide),
  });
  if (!intersectsRange(range, createRange(origin.km, destination.km)))
    return null;

  const entryKm = clamp(origin.km, range.fromKm, range.toKm);
  const exitKm = clamp(destination.km, range.fromKm, range.toKm);
  const entryMs = getPassingTimeMs(trip, entryKm, 'arrMs');
  const clearingDelayMs = endMs - entryMs;
  if (entryMs >= endMs) return null;
  if (entryMs >= startMs) {
    return { timeMs: entryMs, km: entryKm, clearingDelayMs };
  }
  if (getPassingTimeMs(trip, exitKm, 'depMs') <= startMs) return null;
  return { timeMs: startMs, km: getPlannedKm(trip, startMs), clearingDelayMs };
}
