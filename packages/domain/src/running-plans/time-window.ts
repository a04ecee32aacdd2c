import { getLocalDayRange } from '../common/index.ts';
import type { Trip } from './trip.ts';

/** A half-open interval of epoch milliseconds: `endMs` is excluded. */
export interface TimeWindow {
  readonly startMs: number;
  readonly endMs: number;
}

/** The smallest window that contains each of `windows`. */
export function mergeTimeWindows(windows: readonly TimeWindow[]): TimeWindow {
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
  const { startAt, endAt } = getLocalDayRange(date, timeZone);
  const tripEndsMs = trips.map((trip) => trip.destination.depMs);
  return {
    startMs: Date.parse(startAt),
    endMs: Math.max(Date.parse(endAt), ...tripEndsMs),
  };
}
