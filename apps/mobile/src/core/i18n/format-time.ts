import { formatInTimeZone, type Instant } from '@railhead/domain';

const PATTERNS = {
  time: 'HH:mm',
  timeWithSeconds: 'HH:mm:ss',
  date: 'EEE d MMM',
  dayAndMonth: 'd MMM',
  dateTime: 'EEE d MMM HH:mm',
  dateWithYear: 'd MMM yyyy',
  dateTimeWithYear: 'd MMM yyyy HH:mm',
};

export type TimeStyle = keyof typeof PATTERNS;

export function formatTime(
  instant: Instant,
  timeZone: string,
  style: TimeStyle
): string {
  return formatInTimeZone(instant, timeZone, PATTERNS[style]);
}

/** Formats a `YYYY-MM-DD` date, as in `Fri 8 Jan`. */
export function formatLocalDate(
  date: string,
  style: 'date' | 'dayAndMonth' | 'dateWithYear' = 'date'
): string {
  return formatTime(date, 'UTC', style);
}
