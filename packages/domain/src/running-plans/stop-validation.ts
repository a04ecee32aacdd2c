import { type Direction, measureOffsetM } from '../common/index.ts';
import {
  type ClockTime,
  formatClockTime,
  getStopTime,
  type LocatedStop,
  type RunningStop,
  STOP_TIME_FIELDS,
  type StopTimeField,
  toClockMs,
} from './stop-time.ts';

const TIME_FIELD_NAMES = { arr: 'arrival', dep: 'departure' } as const;

export interface StationLocation {
  readonly id: string;
  readonly name: string;
  readonly km: number;
}

interface RowError {
  readonly field: 'stationId' | StopTimeField;
  readonly reason:
    | 'unknown_station'
    | 'repeated_station'
    | 'out_of_order'
    | 'missing_time'
    | 'time_decrease';
  readonly message: string;
}

/** `message` names the row, counted from 1, and is fit to show to the user. */
export interface StopError extends RowError {
  readonly rowIndex: number;
}

type StopValidationResult =
  | { readonly ok: true; readonly stops: LocatedStop[] }
  | { readonly ok: false; readonly error: StopError };

/** The direction of a trip comes from its first two stops. */
export function getTripDirection(
  stops: readonly { readonly km: number }[]
): Direction {
  const [first, second] = stops;
  return first && second && second.km < first.km ? 'down' : 'up';
}

function findOrderError(
  stop: LocatedStop,
  earlierStops: readonly LocatedStop[]
): RowError | null {
  const previous = earlierStops.at(-1);
  if (!previous) return null;
  if (measureOffsetM(previous.km, stop.km) === 0) {
    return {
      field: 'stationId',
      reason: 'repeated_station',
      message: `${stop.stationName} is at the same chainage as the stop before it.`,
    };
  }
  const direction = getTripDirection([...earlierStops, stop]);
  if (getTripDirection([previous, stop]) === direction) return null;
  return {
    field: 'stationId',
    reason: 'out_of_order',
    message: `${stop.stationName} is out of order. A train running ${direction} reaches it before ${previous.stationName}.`,
  };
}

function findTimeError(
  stop: RunningStop,
  previous: RunningStop | undefined
): RowError | null {
  if (stop.arr === null && stop.dep === null) {
    return {
      field: previous ? 'arr' : 'dep',
      reason: 'missing_time',
      message: 'Enter an arrival or departure time.',
    };
  }
  let previousTime: ClockTime | null = previous
    ? (getStopTime(previous, 'dep') ?? getStopTime(previous, 'arr'))
    : null;
  for (const field of STOP_TIME_FIELDS) {
    const time = getStopTime(stop, field);
    if (time && previousTime && toClockMs(time) < toClockMs(previousTime)) {
      return {
        field,
        reason: 'time_decrease',
        message: `The ${TIME_FIELD_NAMES[field]} at ${formatClockTime(time)} is earlier than the time before it, ${formatClockTime(previousTime)}.`,
      };
    }
    previousTime = time ?? previousTime;
  }
  return null;
}

function refuseRow(rowIndex: number, error: RowError): StopValidationResult {
  const message = `Row ${rowIndex + 1}: ${error.message}`;
  return { ok: false, error: { ...error, rowIndex, message } };
}

/** Locates each stop on the line, or reports the first row that breaks a rule. */
export function validateStops(
  stops: readonly RunningStop[],
  stations: readonly StationLocation[]
): StopValidationResult {
  const locatedStops: LocatedStop[] = [];
  for (const [rowIndex, stop] of stops.entries()) {
    const station = stations.find(({ id }) => id === stop.stationId);
    if (!station) {
      return refuseRow(rowIndex, {
        field: 'stationId',
        reason: 'unknown_station',
        message: 'Choose a station of this line.',
      });
    }
    const locatedStop = { ...stop, stationName: station.name, km: station.km };
    const error =
      findOrderError(locatedStop, locatedStops) ??
      findTimeError(stop, locatedStops.at(-1));
    if (error) return refuseRow(rowIndex, error);
    locatedStops.push(locatedStop);
  }
  return { ok: true, stops: locatedStops };
}
