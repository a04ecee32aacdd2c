import type { PlanQuery } from '@railhead/contracts';
import { getLocalDayRange, type PlanStatus } from '@railhead/domain';

import { getWeekRange } from './plan-periods';

export const FILTER_PERIODS = ['upcoming', 'week', 'day'] as const;

export interface PlanFilter {
  /** `upcoming` covers `date` and every later day. */
  readonly period: (typeof FILTER_PERIODS)[number];
  readonly date: string;
  readonly status: PlanStatus | undefined;
}

export function toPlanQuery(
  { period, date, status }: PlanFilter,
  timeZone: string
): Partial<PlanQuery> {
  const { startAt, endAt } =
    period === 'week'
      ? getWeekRange(date, timeZone)
      : getLocalDayRange(date, timeZone);
  return {
    from: startAt,
    to: period === 'upcoming' ? undefined : endAt,
    status,
    sort: 'earliest',
  };
}
