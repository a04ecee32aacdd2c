import type { StopResult } from '@railhead/contracts';
import {
  countLocalDays,
  formatClockTime,
  getLocalDate,
} from '@railhead/domain';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLine } from '@/core/live-line/use-live-line';
import { StopStatusPill } from '@/features/running-plans/presentation/components/stop-status-pill';

/** Formats as `Arrival 08:14 · actual 08:22`. */
function formatStopResult(
  { date, field, plannedAt, actualAt, estimated }: StopResult,
  timeZone: string
): string {
  const formatInstant = (instant: string): string =>
    formatClockTime({
      time: formatTime(instant, timeZone, 'time'),
      dayOffset: countLocalDays(date, getLocalDate(instant, timeZone)),
    });
  return joinDetails(
    formatMessage(`trip.time.${field}`, { time: formatInstant(plannedAt) }),
    actualAt &&
      formatMessage(estimated ? 'compliance.estimated' : 'compliance.actual', {
        time: formatInstant(actualAt),
      })
  );
}

export function StopResultRow({
  result,
}: {
  readonly result: StopResult;
}): ReactNode {
  const { timeZone } = useLine();
  return (
    <ListRow
      title={result.stationName}
      subtitle={formatStopResult(result, timeZone)}
      trailing={
        <StopStatusPill status={result.status} minutes={result.minutes} />
      }
    />
  );
}
