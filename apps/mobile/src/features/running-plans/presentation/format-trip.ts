import { formatStopTime, type StopTimes, type Trip } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';

/** The departure time, or the arrival time of a stop that has none. */
export function formatDeparture(stop: StopTimes): string {
  return formatStopTime(stop, 'dep') ?? formatStopTime(stop, 'arr') ?? '';
}

export function formatArrival(stop: StopTimes): string {
  return formatStopTime(stop, 'arr') ?? formatDeparture(stop);
}

export function formatTripRoute({ origin, destination }: Trip): string {
  return formatMessage('trip.route', {
    origin: origin.stationName,
    destination: destination.stationName,
  });
}

export function formatTripTimes({ origin, destination }: Trip): string {
  return `${formatDeparture(origin)}–${formatArrival(destination)}`;
}
