import {
  intersectsOccupancy,
  intersectsTimeRange,
  type Occupancy,
  type TimeRange,
} from '../common/index.ts';

interface PlanOccupancy extends Occupancy, TimeRange {
  readonly id: string;
  readonly parentWeeklyId: string | null;
}

/** Time, chainage and track all intersect, and neither plan is the other's weekly plan. */
export function overlapsPlan(a: PlanOccupancy, b: PlanOccupancy): boolean {
  const isSameWork =
    a.id === b.id || a.parentWeeklyId === b.id || b.parentWeeklyId === a.id;
  return !isSameWork && intersectsTimeRange(a, b) && intersectsOccupancy(a, b);
}
