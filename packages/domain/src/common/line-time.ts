// date-fns handles calendar dates. Luxon converts time zones, because
// @date-fns/tz needs a 0.9 MB `Intl` polyfill on Hermes.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { DateTime } from 'luxon';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const LOCAL_DATE_PATTERN = 'yyyy-MM-dd';
/** Luxon has its own English names. For another locale it uses `Intl`, which omits them on iOS. */
const LOCALE = 'en-US';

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

/** Formats `instant` in `timeZone` with a Luxon `pattern`. */
export function formatInTimeZone(
  instant: Instant,
  timeZone: string,
  pattern: string
): string {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone }).toFormat(
    pattern,
    { locale: LOCALE }
  );
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, LOCAL_DATE_PATTERN);
}

/** Adds `dayCount` calendar days to a `YYYY-MM-DD` date. */
export function addLocalDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), LOCAL_DATE_PATTERN);
}

/** The signed number of days between two `YYYY-MM-DD` dates. */
export function countLocalDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/**
 * Epoch milliseconds of `time` (`HH:mm[:ss]`) on `date` in `timeZone`. A time that
 * a clock change repeats resolves to its first occurrence.
 */
export function resolveLocalTimeMs(
  date: string,
  time: string,
  timeZone: string
): number {
  const occurrences = DateTime.fromISO(`${date}T${time}`, {
    zone: timeZone,
  }).getPossibleOffsets();
  return Math.min(...occurrences.map((occurrence) => occurrence.toMillis()));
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
