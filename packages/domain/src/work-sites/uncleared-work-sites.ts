import {
  intersectsOccupancy,
  intersectsTimeRange,
  type Occupancy,
  type TimeRange,
} from '../common/index.ts';
import { isWorkSiteOverrun, type WorkSiteTimes } from './work-site-state.ts';

interface PlannedWork extends Occupancy, TimeRange {
  readonly id: string;
}

interface OpenWorkSite extends PlannedWork, WorkSiteTimes {
  readonly cancelledAt: string | null;
}

/**
 * Whether `plan` may meet a crew that the overlap of approved plans omits: one
 * that has overrun, or whose plan was cancelled before its site ended.
 */
export function overlapsUnclearedSite(
  plan: PlannedWork,
  workSite: OpenWorkSite,
  nowMs: number
): boolean {
  if (workSite.id === plan.id || !intersectsOccupancy(plan, workSite))
    return false;
  return (
    isWorkSiteOverrun(workSite, nowMs) ||
    (workSite.cancelledAt !== null && intersectsTimeRange(plan, workSite))
  );
}
