import {
  MS_PER_HOUR,
  type Occupancy,
  type TimeRange,
} from '../common/index.ts';
import type {
  TimedOccupancy,
  TrajectoryPoint,
  Trip,
  TripPlan,
} from '../running-plans/index.ts';
import { findOccupancyCrossing } from './occupancy-crossing.ts';
import { findTripEncounters, type TripEncounter } from './trip-encounters.ts';

/** A work site that has overrun is expected to stay for this long from now. */
export const OVERRUN_FORECAST_MS = MS_PER_HOUR;

/** Everything that is planned to occupy a line. */
export interface LineSchedule<Plan extends TripPlan = TripPlan> {
  readonly trips: readonly Trip<Plan>[];
  readonly workSites: readonly TimedOccupancy[];
  readonly zones: readonly TimedOccupancy[];
}

export type PlannedConflict<Plan extends TripPlan = TripPlan> =
  TrajectoryPoint & { readonly plan: Plan } & (
      | {
          readonly kind: 'train_train';
          /** In an `overtake`, `plan` overtakes `otherPlan`. */
          readonly encounter: TripEncounter['type'];
          readonly otherPlan: Plan;
        }
      | {
          readonly kind: 'train_work_site' | 'train_zone';
          readonly occupancyId: string;
        }
    );

interface OpenWorkSite extends Occupancy, TimeRange {
  readonly id: string;
  readonly checkedInAt: string | null;
}

/** The planned time of a work site, extended by an early check-in or an overrun. */
export function toWorkSiteOccupancy(
  { id, fromKm, toKm, track, startAt, endAt, checkedInAt }: OpenWorkSite,
  nowMs: number
): TimedOccupancy {
  const plannedEndMs = Date.parse(endAt);
  return {
    id,
    fromKm,
    toKm,
    track,
    startMs: Math.min(Date.parse(startAt), Date.parse(checkedInAt ?? startAt)),
    endMs: nowMs > plannedEndMs ? nowMs + OVERRUN_FORECAST_MS : plannedEndMs,
  };
}

export function listConflictPlans(conflict: PlannedConflict): TripPlan[] {
  return conflict.kind === 'train_train'
    ? [conflict.plan, conflict.otherPlan]
    : [conflict.plan];
}

function findTrainConflicts<Plan extends TripPlan>(
  trips: readonly Trip<Plan>[]
): PlannedConflict<Plan>[] {
  const conflicts: PlannedConflict<Plan>[] = [];
  for (const [index, trip] of trips.entries()) {
    for (const other of trips.slice(index + 1)) {
      for (const encounter of findTripEncounters(trip, other)) {
        conflicts.push({
          kind: 'train_train',
          encounter: encounter.type,
          timeMs: encounter.timeMs,
          km: encounter.km,
          plan: encounter.isOvertaken ? other.plan : trip.plan,
          otherPlan: encounter.isOvertaken ? trip.plan : other.plan,
        });
      }
    }
  }
  return conflicts;
}

export function findOccupancyConflicts<Plan extends TripPlan>(
  kind: 'train_work_site' | 'train_zone',
  trips: readonly Trip<Plan>[],
  occupancies: readonly TimedOccupancy[]
): PlannedConflict<Plan>[] {
  const conflicts: PlannedConflict<Plan>[] = [];
  for (const trip of trips) {
    for (const occupancy of occupancies) {
      const crossing = findOccupancyCrossing(trip, occupancy);
      if (!crossing) continue;
      conflicts.push({
        kind,
        timeMs: crossing.timeMs,
        km: crossing.km,
        plan: trip.plan,
        occupancyId: occupancy.id,
      });
    }
  }
  return conflicts;
}

/** Every conflict of `schedule`, in no particular order. */
export function findPlannedConflicts<Plan extends TripPlan>({
  trips,
  workSites,
  zones,
}: LineSchedule<Plan>): PlannedConflict<Plan>[] {
  return [
    ...findTrainConflicts(trips),
    ...findOccupancyConflicts('train_work_site', trips, workSites),
    ...findOccupancyConflicts('train_zone', trips, zones),
  ];
}
