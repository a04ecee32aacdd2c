import {
  classifyDelay,
  findTripProgress,
  roundDelayMinutes,
  type TrainPosition,
} from '@railhead/domain';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { ListRow, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLineDate } from '@/core/time/use-line-time';
import { useNowMs } from '@/core/time/use-now-ms';

import {
  formatArrival,
  formatDeparture,
  formatTripRoute,
  formatTripTimes,
} from '../format-trip';
import { useTrips } from '../running-plan-queries';
import { StopStatusPill } from './stop-status-pill';

interface TripProgressProps {
  readonly trainId: string;
  /** Null when it is unknown, stale or in a tunnel. */
  readonly position: TrainPosition | null;
}

function DelayPill({
  delayMs,
}: {
  readonly delayMs: number | null;
}): ReactNode {
  if (delayMs === null) {
    return (
      <StatusPill
        tone="neutral"
        label={formatMessage('progress.unknownDelay')}
      />
    );
  }
  const minutes = roundDelayMinutes(delayMs);
  const status = classifyDelay(delayMs);
  if (status !== 'on_time' || minutes === 0) {
    return <StopStatusPill status={status} minutes={minutes} />;
  }
  // A driver regulates by the minute, well before a delay becomes a deviation.
  const label = formatMessage(
    minutes > 0 ? 'compliance.status.late' : 'compliance.status.early',
    { minutes: Math.abs(minutes) }
  );
  return <StatusPill tone="primary" label={label} />;
}

/** The current trip of a train, its next stop, and how early or late it is. */
export function TripProgress({
  trainId,
  position,
}: TripProgressProps): ReactNode {
  const nowMs = useNowMs();
  const { data: trips, isError } = useTrips({ date: useLineDate(), trainId });
  if (!trips) {
    const title = formatMessage(
      isError ? 'progress.unavailable' : 'progress.loading'
    );
    return <ListRow icon={Route} title={title} />;
  }
  const progress = findTripProgress(trips, position, nowMs);
  if (!progress) {
    return <ListRow icon={Route} title={formatMessage('progress.none')} />;
  }

  const { trip, nextStop, delayMs } = progress;
  const station = nextStop.stationName;
  const title =
    nextStop.stationId === trip.origin.stationId
      ? formatMessage('progress.departure', {
          station,
          time: formatDeparture(nextStop),
        })
      : formatMessage('progress.nextStop', {
          station,
          time: formatArrival(nextStop),
        });
  return (
    <ListRow
      icon={Route}
      tone="live"
      title={title}
      subtitle={joinDetails(formatTripRoute(trip), formatTripTimes(trip))}
      status={<DelayPill delayMs={delayMs} />}
    />
  );
}
