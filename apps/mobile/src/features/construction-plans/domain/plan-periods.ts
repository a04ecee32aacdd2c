import {
  addLocalDays,
  formatInTimeZone,
  getLocalDayRange,
  type PlanType,
  resolveLocalTimeMs,
  type TimeRange,
  toIsoInstant,
} from '@railhead/domain';

export const DAYS_PER_WEEK = 7;

const DEFAULT_START_TIME = '08:00';
const DEFAULT_END_TIME = '17:00';

/** The Monday and Sunday of the week that contains `date`. */
export function getWeekDates(date: string): [string, string] {
  const isoWeekday = Number(formatInTimeZone(date, 'UTC', 'E'));
  return [
    addLocalDays(date, 1 - isoWeekday),
    addLocalDays(date, DAYS_PER_WEEK - isoWeekday),
  ];
}

export function getWeekRange(date: string, timeZone: string): TimeRange {
  const [monday, sunday] = getWeekDates(date);
  return {
    startAt: getLocalDayRange(monday, timeZone).startAt,
    endAt: getLocalDayRange(sunday, timeZone).endAt,
  };
}

/** A day shift on `date`, or the first whole week that starts on or after it. */
export function getDefaultPeriod(
  type: PlanType,
  date: string,
  timeZone: string
): TimeRange {
  if (type === 'weekly') {
    return getWeekRange(addLocalDays(date, DAYS_PER_WEEK - 1), timeZone);
  }
  return {
    startAt: toIsoInstant(
      resolveLocalTimeMs(date, DEFAULT_START_TIME, timeZone)
    ),
    endAt: toIsoInstant(resolveLocalTimeMs(date, DEFAULT_END_TIME, timeZone)),
  };
}
