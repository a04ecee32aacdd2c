import {
  formatChainageRange,
  M_PER_KM,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type Occupancy,
} from '@railhead/domain';

import { formatMessage } from './format-message';

/** Joins the present parts of one line of details. */
export function joinDetails(
  ...parts: readonly (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatSpeed(speedKmh: number): string {
  return formatMessage('quantity.speed', { value: Math.round(speedKmh) });
}

/** Formats to at most one decimal with an explicit sign, as in `+12` or `−2.5`. */
export function formatSignedNumber(value: number): string {
  const magnitude = Number(Math.abs(value).toFixed(1));
  if (magnitude === 0) return '0';
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatGradient(permille: number): string {
  return `${formatSignedNumber(permille)}‰`;
}

/** Rounds down, so that a danger is never shown as farther away than it is. */
export function formatDistance(distanceM: number): string {
  if (distanceM < M_PER_KM)
    return formatMessage('quantity.metres', { value: Math.floor(distanceM) });
  return formatMessage('quantity.kilometres', {
    value: (Math.floor(distanceM / 100) / 10).toFixed(1),
  });
}

export function formatDuration(durationMs: number): string {
  const totalMs = Math.max(0, durationMs);
  const hours = Math.floor(totalMs / MS_PER_HOUR);
  const minutes = Math.floor((totalMs % MS_PER_HOUR) / MS_PER_MINUTE);
  const seconds = Math.floor((totalMs % MS_PER_MINUTE) / MS_PER_SECOND);
  if (hours > 0) return formatMessage('quantity.hours', { hours, minutes });
  if (minutes > 0)
    return formatMessage('quantity.minutes', { minutes, seconds });
  return formatMessage('quantity.seconds', { seconds });
}

export function formatOccupancy(occupancy: Occupancy): string {
  return joinDetails(
    formatChainageRange(occupancy),
    formatMessage(`track.phrase.${occupancy.track}`)
  );
}
