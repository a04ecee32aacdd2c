import type { TimeRange } from '../common/index.ts';

export interface WorkSiteTimes extends TimeRange {
  readonly checkedInAt: string | null;
  readonly endedAt: string | null;
}

export type WorkSitePhase =
  'scheduled' | 'awaiting_check_in' | 'checked_in' | 'overrun' | 'ended';

/** Active from `startAt` or an earlier check-in until it is ended; `endAt` has no effect. */
export function isWorkSiteActive(
  workSite: WorkSiteTimes,
  nowMs: number
): boolean {
  if (workSite.endedAt !== null) return false;
  return workSite.checkedInAt !== null || Date.parse(workSite.startAt) <= nowMs;
}

/** The site is still active at or after `endAt`, which its time range excludes. */
export function isWorkSiteOverrun(
  workSite: WorkSiteTimes,
  nowMs: number
): boolean {
  return workSite.endedAt === null && Date.parse(workSite.endAt) <= nowMs;
}

export function getWorkSitePhase(
  workSite: WorkSiteTimes,
  nowMs: number
): WorkSitePhase {
  if (workSite.endedAt !== null) return 'ended';
  if (!isWorkSiteActive(workSite, nowMs)) return 'scheduled';
  if (isWorkSiteOverrun(workSite, nowMs)) return 'overrun';
  return workSite.checkedInAt === null ? 'awaiting_check_in' : 'checked_in';
}

/** The headcount that a line-clear report must match: 0 without a check-in. */
export function getCheckedInHeadcount(workSite: {
  readonly checkedInAt: string | null;
  readonly headcount: number;
}): number {
  return workSite.checkedInAt === null ? 0 : workSite.headcount;
}
