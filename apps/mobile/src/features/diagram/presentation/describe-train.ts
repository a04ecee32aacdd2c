import type { Line } from '@railhead/contracts';
import {
  findNextStation,
  intersectsRange,
  type TrainPosition,
} from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import {
  formatGradient,
  formatSpeed,
  joinDetails,
} from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';

import type { TrackedTrain } from './use-tracked-train';

/** Direction, speed and gradient, as in `▲ 40 km/h · +12‰`. */
export function describeMotion({
  direction,
  speedKmh,
  gradient,
}: TrainPosition): string {
  if (speedKmh === null) return formatMessage('train.speedUnknown');
  const arrow = direction
    ? `${formatMessage(`train.arrow.${direction}`)} `
    : '';
  return joinDetails(
    arrow + formatSpeed(speedKmh),
    gradient !== null && formatGradient(gradient)
  );
}

export function describeLastKnown(
  { lastKnownAt }: TrainPosition,
  line: Line
): string {
  return formatMessage('train.lastKnown', {
    time: formatTime(lastKnownAt, line.timeZone, 'timeWithSeconds'),
  });
}

/** Where the train is heading, or why it has no live values. */
export function describeStatus(
  { position, status }: TrackedTrain,
  line: Line
): string | null {
  if (status.kind === 'stale') return formatMessage('train.stale');
  if (status.kind === 'tunnel') {
    const name = line.tunnels.find((tunnel) =>
      intersectsRange(tunnel, status.tunnel)
    )?.name;
    return name
      ? formatMessage('train.inNamedTunnel', { name })
      : formatMessage('train.inTunnel');
  }
  const station = findNextStation(position, line.stations);
  return station && formatMessage('train.towards', { station: station.name });
}
