import { getLocalDayRange, type TimeRange } from '../common/index.ts';
import type { Trip } from './trip.ts';

/** A half-open interval of epoch milliseconds: `endMs` is excluded. */
export interface TimeWindow {
  readonly startMs: number;
  readonly endMs: number;
}

export function toTimeWindow({ startAt, endAt }: TimeRange): TimeWindow {
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

/** The smallest window that contains each of `windows`. */
export function joinTimeWindows(windows: readonly TimeWindow[]): TimeWindow {
  return {
    startMs: Math.min(...windows.map(({ startMs }) => startMs)),
    endMs: Math.max(...windows.map(({ endMs }) => endMs)),
  };
}

export function getPlannedWindow({ origin, destination }: Trip): TimeWindow {
  return { startMs: origin.arrMs, endMs: destination.depMs };
}

/** The local day `date`, extended past midnight to the end of the last of `trips`. */
export function getDayWindow(
  date: string,
  timeZone: string,
  trips: readonly Trip[] = []
): TimeWindow {
  const { startMs, endMs } = toTimeWindow(getLocalDayRange(date, timeZone));
  const tripEndsMs = trips.map((trip) => trip.destination.depMs);
  return { startMs, endMs: Math.max(endMs, ...tripEndsMs) };
}
