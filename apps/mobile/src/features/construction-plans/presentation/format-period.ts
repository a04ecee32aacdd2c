import { getLocalDate, type Occupancy, type TimeRange } from '@railhead/domain';

import { formatOccupancy } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';

/** Formats as `Fri 8 Jan 10:00–12:00`, with the end's date when it differs. */
export function formatPeriod(
  { startAt, endAt }: TimeRange,
  timeZone: string
): string {
  const start = formatTime(startAt, timeZone, 'dateTime');
  return getLocalDate(startAt, timeZone) === getLocalDate(endAt, timeZone)
    ? `${start}–${formatTime(endAt, timeZone, 'time')}`
    : `${start} – ${formatTime(endAt, timeZone, 'dateTime')}`;
}

/** The period on one line, and the chainage and track on the next. */
export function formatLimits(
  limits: TimeRange & Occupancy,
  timeZone: string
): string {
  return `${formatPeriod(limits, timeZone)}\n${formatOccupancy(limits)}`;
}
