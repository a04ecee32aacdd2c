import {
  formatStopTime,
  STOP_TIME_FIELDS,
  type StopTimes,
  type Trip,
} from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatLocalDate } from '@/core/i18n/format-time';

import type { TimetableCell } from '../domain/timetable';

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

/** A vertical bar is the timetable's sign for a station passed without a time. */
export function formatCellTimes({ times, isOnRoute }: TimetableCell): string {
  return times.length === 0 && isOnRoute ? '|' : times.join('\n');
}

/** Formats as `Arrival 08:20 · Departure 08:25`. */
export function formatStopTimes(stop: StopTimes): string {
  return joinDetails(
    ...STOP_TIME_FIELDS.map((field) => {
      const time = formatStopTime(stop, field);
      return time && formatMessage(`trip.time.${field}`, { time });
    })
  );
}

/** Names the date of a trip that started before `date`, whose times count from its own. */
export function formatEarlierStart(
  { plan }: Trip,
  date: string
): string | null {
  if (plan.date === date) return null;
  return formatMessage('trip.earlierStart', {
    date: formatLocalDate(plan.date),
  });
}
