import { intersectsTrack } from '../common/index.ts';
import {
  getPlannedKm,
  interpolateTimeMs,
  type TrajectoryPoint,
  type Trip,
  type TripSection,
} from '../running-plans/index.ts';

/** `overlap` is one train planned to run two trips at once. */
export const ENCOUNTER_TYPES = ['meet', 'overtake', 'overlap'] as const;

export interface ConflictPoint extends TrajectoryPoint {
  /** The smallest delay of the examined trip that avoids this conflict. */
  readonly clearingDelayMs: number;
}

export interface TripEncounter extends ConflictPoint {
  readonly type: (typeof ENCOUNTER_TYPES)[number];
  /** The examined trip is the slower of two in one direction. */
  readonly isOvertaken: boolean;
}

/** The intersection of two sections, unless it is at a station that ends either. */
function intersectSections(
  section: TripSection,
  other: TripSection
): TripEncounter | null {
  const fromKm = Math.max(
    Math.min(section.start.km, section.end.km),
    Math.min(other.start.km, other.end.km)
  );
  const toKm = Math.min(
    Math.max(section.start.km, section.end.km),
    Math.max(other.start.km, other.end.km)
  );
  if (fromKm >= toKm) return null;

  // The lead is linear in chainage, so the paths cross where it changes sign.
  const measureLeadMs = (km: number): number =>
    interpolateTimeMs(other, km) - interpolateTimeMs(section, km);
  const fromLeadMs = measureLeadMs(fromKm);
  const toLeadMs = measureLeadMs(toKm);
  const coincides = fromLeadMs === 0 && toLeadMs === 0;
  if (!coincides && fromLeadMs * toLeadMs >= 0) return null;

  const fraction = coincides ? 0.5 : fromLeadMs / (fromLeadMs - toLeadMs);
  const km = fromKm + fraction * (toKm - fromKm);
  const runsUp = section.start.km < section.end.km;
  const isSameDirection = runsUp === other.start.km < other.end.km;
  return {
    type: isSameDirection ? 'overtake' : 'meet',
    isOvertaken: isSameDirection && (runsUp ? fromLeadMs : toLeadMs) > 0,
    km,
    timeMs: interpolateTimeMs(section, km),
    clearingDelayMs: Math.max(fromLeadMs, toLeadMs, 1),
  };
}

function createOverlapEncounter(trip: Trip, other: Trip): TripEncounter {
  const timeMs = Math.max(trip.origin.depMs, other.origin.depMs);
  return {
    type: 'overlap',
    isOvertaken: false,
    timeMs,
    km: getPlannedKm(trip, timeMs),
    clearingDelayMs: other.destination.arrMs - trip.origin.depMs,
  };
}

/** Each point between stations at which `trip` and `other` share a track. */
export function findTripEncounters(trip: Trip, other: Trip): TripEncounter[] {
  const isConcurrent =
    trip.origin.depMs < other.destination.arrMs &&
    other.origin.depMs < trip.destination.arrMs;
  if (!isConcurrent || !intersectsTrack(trip.plan.track, other.plan.track)) {
    return [];
  }
  if (trip.plan.trainId === other.plan.trainId) {
    return [createOverlapEncounter(trip, other)];
  }

  // Both lists are in time order, so one merge pass visits each concurrent pair.
  const encounters: TripEncounter[] = [];
  let index = 0;
  let otherIndex = 0;
  while (true) {
    const section = trip.sections[index];
    const otherSection = other.sections[otherIndex];
    if (!section || !otherSection) return encounters;
    const encounter = intersectSections(section, otherSection);
    if (encounter) encounters.push(encounter);
    if (section.end.timeMs < otherSection.end.timeMs) index++;
    else otherIndex++;
  }
}
