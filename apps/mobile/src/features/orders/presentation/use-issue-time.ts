import { getLocalDate } from '@railhead/domain';

import { formatTime } from '@/core/i18n/format-time';
import { useLine } from '@/core/live-line/use-live-line';
import { useLineDate } from '@/core/time/use-line-time';

/** Returns a formatter that omits the date when it is today. */
export function useIssueTimeFormatter(): (issuedAt: string) => string {
  const { timeZone } = useLine();
  const today = useLineDate();
  return (issuedAt) =>
    formatTime(
      issuedAt,
      timeZone,
      getLocalDate(issuedAt, timeZone) === today ? 'time' : 'dateTime'
    );
}
