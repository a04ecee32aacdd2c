import { MS_PER_MINUTE } from '../common/index.ts';
import {
  createTripResolver,
  shiftSchedule,
  type Trip,
} from '../running-plans/index.ts';
import { findOccupancyCrossing } from './occupancy-crossing.ts';
import type { LineSchedule } from './planned-conflicts.ts';
import { type ConflictPoint, findTripEncounters } from './trip-encounters.ts';

type TimedSchedule = Pick<LineSchedule, 'trips' | 'workSites'>;

/** A zone has no end, so no departure time clears it: it is not a timed conflict. */
function findTimedConflicts(
  trip: Trip,
  { trips, workSites }: TimedSchedule
): ConflictPoint[] {
  return [
    ...trips
      .filter((other) => other.plan.id !== trip.plan.id)
      .flatMap((other) => findTripEncounters(trip, other)),
    ...workSites.flatMap((site) => findOccupancyCrossing(trip, site) ?? []),
  ];
}

/**
 * The smallest delay, in whole minutes, that clears every timed conflict of
 * `trip`: 0 when it has none, and null when no departure on its date does.
 * The trips of a train keep their order, so `trip` must end before the next.
 */
export function findClearingDelayMinutes(
  trip: Trip,
  schedule: TimedSchedule,
  timeZone: string
): number | null {
  const { plan } = trip;
  const nextTrip = schedule.trips.find(
    (other) =>
      other.plan.trainId === plan.trainId &&
      other.origin.depMs > trip.origin.depMs
  );
  const latestArrivalMs = nextTrip?.origin.depMs ?? Infinity;
  const resolveTrip = createTripResolver(timeZone);
  const departureDate = shiftSchedule(plan, 0).date;

  let delayMinutes = 0;
  while (true) {
    const shiftedPlan = { ...plan, ...shiftSchedule(plan, delayMinutes) };
    const candidate = resolveTrip(shiftedPlan);
    if (shiftedPlan.date !== departureDate) return null;
    if (candidate.destination.arrMs > latestArrivalMs) return null;

    const conflicts = findTimedConflicts(candidate, schedule);
    if (conflicts.length === 0) return delayMinutes;
    const stepMs = Math.max(...conflicts.map((point) => point.clearingDelayMs));
    delayMinutes += Math.ceil(stepMs / MS_PER_MINUTE);
  }
}
