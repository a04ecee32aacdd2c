import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const LOCAL_DATE_PATTERN = 'yyyy-MM-dd';

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

/** A half-open interval of ISO 8601 instants: `endAt` is excluded. */
export interface TimeRange {
  readonly startAt: string;
  readonly endAt: string;
}

/** Normalizes `instant` to ISO 8601 in UTC with milliseconds. */
export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Formats `instant` in `timeZone` with a date-fns `pattern`. */
export function formatInTimeZone(
  instant: Instant,
  timeZone: string,
  pattern: string
): string {
  return format(new Date(instant), pattern, { in: tz(timeZone) });
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, LOCAL_DATE_PATTERN);
}

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` date. */
export function addLocalDays(date: string, dayCount: number): string {
  const midnight = parseISO(date, { in: tz('UTC') });
  return format(addDays(midnight, dayCount), LOCAL_DATE_PATTERN);
}

/** Epoch milliseconds of `time` (`HH:mm[:ss]`) on `date` in `timeZone`. */
export function resolveLocalTimeMs(
  date: string,
  time: string,
  timeZone: string
): number {
  return parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime();
}

/** Midnight to midnight; 23 or 25 hours on a daylight-saving change. */
export function getLocalDayRange(date: string, timeZone: string): TimeRange {
  const nextDate = addLocalDays(date, 1);
  return {
    startAt: toIsoInstant(resolveLocalTimeMs(date, '00:00', timeZone)),
    endAt: toIsoInstant(resolveLocalTimeMs(nextDate, '00:00', timeZone)),
  };
}

export function intersectsTimeRange(a: TimeRange, b: TimeRange): boolean {
  return (
    Date.parse(a.startAt) < Date.parse(b.endAt) &&
    Date.parse(b.startAt) < Date.parse(a.endAt)
  );
}
