import { getLocalDate, type Instant, MS_PER_MINUTE } from '@railhead/domain';

import { formatTime, type TimeStyle } from '../i18n/format-time';
import { useLine } from '../live-line/use-live-line';
import { useNowMs } from './use-now-ms';

/** Returns a formatter for the time zone of the user's line. */
export function useTimeFormatter(): (
  instant: Instant,
  style: TimeStyle
) => string {
  const { timeZone } = useLine();
  return (instant, style) => formatTime(instant, timeZone, style);
}

/** The current `YYYY-MM-DD` date on the user's line. */
export function useLineDate(): string {
  return getLocalDate(useNowMs(MS_PER_MINUTE), useLine().timeZone);
}
