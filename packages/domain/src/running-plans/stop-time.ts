import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../common/index.ts';

/** A trip ends at most this many days after the date of its plan. */
export const MAX_DAY_OFFSET = 3;

const ZERO_SECONDS = /^(\d\d:\d\d):00$/;

export const STOP_TIME_FIELDS = ['arr', 'dep'] as const;
export type StopTimeField = (typeof STOP_TIME_FIELDS)[number];

/** `arr` and `dep` are `HH:mm` or `HH:mm:ss` in the time zone of the line. */
export interface StopTimes {
  readonly arr: string | null;
  readonly dep: string | null;
  readonly arrDayOffset: number;
  readonly depDayOffset: number;
}

export interface RunningStop extends StopTimes {
  readonly stationId: string;
}

/** A stop with the name and chainage of its station. */
export interface LocatedStop extends RunningStop {
  readonly stationName: string;
  readonly km: number;
}

export interface ClockTime {
  readonly time: string;
  readonly dayOffset: number;
}

/** Wall-clock milliseconds since the midnight that starts the plan's date. */
export function toClockMs({ time, dayOffset }: ClockTime): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return (
    dayOffset * MS_PER_DAY +
    hours * MS_PER_HOUR +
    minutes * MS_PER_MINUTE +
    seconds * MS_PER_SECOND
  );
}

/** The inverse of {@link toClockMs}. Omits the seconds when they are zero. */
function toClockTime(clockMs: number): ClockTime {
  const endIndex = clockMs % MS_PER_MINUTE === 0 ? 16 : 19;
  return {
    time: new Date(clockMs).toISOString().slice(11, endIndex),
    dayOffset: Math.floor(clockMs / MS_PER_DAY),
  };
}

export function getStopTime(
  stop: StopTimes,
  field: StopTimeField
): ClockTime | null {
  const time = stop[field];
  return time === null ? null : { time, dayOffset: stop[`${field}DayOffset`] };
}

export function getStopClockMs(
  stop: StopTimes,
  field: StopTimeField
): number | null {
  const clockTime = getStopTime(stop, field);
  return clockTime && toClockMs(clockTime);
}

export function createStopTimes(
  arrClockMs: number | null,
  depClockMs: number | null
): StopTimes {
  const arr = arrClockMs === null ? null : toClockTime(arrClockMs);
  const dep = depClockMs === null ? null : toClockTime(depClockMs);
  return {
    arr: arr?.time ?? null,
    dep: dep?.time ?? null,
    arrDayOffset: arr?.dayOffset ?? 0,
    depDayOffset: dep?.dayOffset ?? 0,
  };
}

/** Every arrival and departure of `stops`, in row order. */
export function listStopClockMs(stops: readonly StopTimes[]): number[] {
  return stops.flatMap((stop) =>
    STOP_TIME_FIELDS.flatMap((field) => getStopClockMs(stop, field) ?? [])
  );
}

export function getLastDayOffset(stops: readonly StopTimes[]): number {
  return toClockTime(Math.max(...listStopClockMs(stops))).dayOffset;
}

/** Formats as `08:14` or `08:14:30`, and as `00:20 +1` after midnight. */
export function formatClockTime({ time, dayOffset }: ClockTime): string {
  const text = time.replace(ZERO_SECONDS, '$1');
  if (dayOffset === 0) return text;
  return `${text} ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
}

export function formatStopTime(
  stop: StopTimes,
  field: StopTimeField
): string | null {
  const clockTime = getStopTime(stop, field);
  return clockTime && formatClockTime(clockTime);
}
