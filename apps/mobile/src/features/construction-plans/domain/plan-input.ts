import type {
  ConstructionPlan,
  CreatePlan,
  PlanDetail,
} from '@railhead/contracts';
import {
  addLocalDays,
  countLocalDays,
  formatInTimeZone,
  getLocalDate,
  intersectsTimeRange,
  resolveLocalTimeMs,
  type TimeRange,
  toIsoInstant,
} from '@railhead/domain';
import { pick } from 'es-toolkit/object';

import { getDefaultPeriod } from './plan-periods';

export type PlanInput = Omit<CreatePlan, 'id'>;

const INPUT_FIELDS = [
  'type',
  'parentWeeklyId',
  'startAt',
  'endAt',
  'fromKm',
  'toKm',
  'track',
  'content',
  'headcount',
  'machinery',
  'contact',
] as const;

export function createEmptyInput(date: string, timeZone: string): PlanInput {
  return {
    ...getDefaultPeriod('daily', date, timeZone),
    type: 'daily',
    parentWeeklyId: null,
    fromKm: NaN,
    toKm: NaN,
    track: 'both',
    content: '',
    headcount: NaN,
    machinery: '',
    contact: '',
  };
}

export function toPlanInput(plan: PlanDetail): PlanInput {
  return pick(plan, INPUT_FIELDS);
}

/** Moves `period` to start on `date`, retaining its wall-clock times across a DST change. */
function movePeriod(
  period: TimeRange,
  date: string,
  timeZone: string
): TimeRange {
  const startDate = getLocalDate(period.startAt, timeZone);
  const dayCount = countLocalDays(startDate, date);
  const moveInstant = (instant: string): string => {
    const movedDate = addLocalDays(getLocalDate(instant, timeZone), dayCount);
    const time = formatInTimeZone(instant, timeZone, 'HH:mm');
    return toIsoInstant(resolveLocalTimeMs(movedDate, time, timeZone));
  };
  return {
    startAt: moveInstant(period.startAt),
    endAt: moveInstant(period.endAt),
  };
}

/** The copy stays linked to the weekly plan only if it falls in that plan's period. */
export function copyPlanToDate(
  plan: PlanDetail,
  date: string,
  timeZone: string
): PlanInput {
  const { weeklyPlan } = plan;
  const period = movePeriod(plan, date, timeZone);
  const isLinked =
    weeklyPlan !== null &&
    weeklyPlan.status !== 'cancelled' &&
    intersectsTimeRange(weeklyPlan, period);
  return {
    ...toPlanInput(plan),
    ...period,
    parentWeeklyId: isLinked ? weeklyPlan.id : null,
  };
}

/** Fills the empty fields of `input` from `weeklyPlan`, and moves a period outside it to its nearest day. */
export function linkWeeklyPlan(
  input: PlanInput,
  weeklyPlan: ConstructionPlan,
  timeZone: string
): PlanInput {
  const hasLocation = !Number.isNaN(input.fromKm) || !Number.isNaN(input.toKm);
  const nearestInstant =
    input.startAt < weeklyPlan.startAt
      ? weeklyPlan.startAt
      : Date.parse(weeklyPlan.endAt) - 1;
  const period = intersectsTimeRange(input, weeklyPlan)
    ? input
    : movePeriod(input, getLocalDate(nearestInstant, timeZone), timeZone);
  return {
    ...input,
    ...pick(period, ['startAt', 'endAt']),
    ...pick(hasLocation ? input : weeklyPlan, ['fromKm', 'toKm', 'track']),
    parentWeeklyId: weeklyPlan.id,
    content: input.content || weeklyPlan.content,
    headcount: input.headcount || weeklyPlan.headcount,
    machinery: input.machinery || weeklyPlan.machinery,
  };
}
