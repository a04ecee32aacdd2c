import {
  createStopTimes,
  getStopClockMs,
  type RunningStop,
  type StopTimeField,
} from '@railhead/domain';

export interface TimeCell {
  readonly rowIndex: number;
  readonly field: StopTimeField;
}

/** Gives the first row only a departure, the last only an arrival, and the rest both. */
function normalizeRows(stops: readonly RunningStop[]): RunningStop[] {
  return stops.map((stop, rowIndex) => {
    const arrClockMs =
      getStopClockMs(stop, 'arr') ?? getStopClockMs(stop, 'dep');
    const depClockMs = getStopClockMs(stop, 'dep') ?? arrClockMs;
    return {
      stationId: stop.stationId,
      ...createStopTimes(
        rowIndex === 0 ? null : arrClockMs,
        rowIndex === stops.length - 1 ? null : depClockMs
      ),
    };
  });
}

/** The new row has no station yet, and the time at which the row before it ends. */
export function insertRowAfter(
  stops: readonly RunningStop[],
  rowIndex: number
): RunningStop[] {
  return normalizeRows(
    stops.flatMap((stop, index) => {
      if (index !== rowIndex) return stop;
      const clockMs =
        getStopClockMs(stop, 'dep') ?? getStopClockMs(stop, 'arr');
      return [stop, { stationId: '', ...createStopTimes(clockMs, clockMs) }];
    })
  );
}

export function removeRow(
  stops: readonly RunningStop[],
  rowIndex: number
): RunningStop[] {
  return normalizeRows(stops.filter((_stop, index) => index !== rowIndex));
}

/** Where the train runs through, the departure follows a changed arrival. */
export function changeStopTime(
  stop: RunningStop,
  field: StopTimeField,
  time: string
): RunningStop {
  const runsThrough =
    getStopClockMs(stop, 'arr') === getStopClockMs(stop, 'dep');
  return field === 'arr' && runsThrough
    ? { ...stop, arr: time, dep: time }
    : { ...stop, [field]: time };
}

/** Moves the time of `cell` to the next or previous day, with each later time on its day. */
export function changeDayOffset(
  stops: readonly RunningStop[],
  { rowIndex, field }: TimeCell,
  dayCount: 1 | -1
): RunningStop[] {
  const currentOffset = stops[rowIndex]?.[`${field}DayOffset`];
  const moveOffset = (offset: number): number =>
    offset === currentOffset ? offset + dayCount : offset;
  return stops.map((stop, index) => {
    if (index < rowIndex) return stop;
    const keepsArrival = index === rowIndex && field === 'dep';
    return {
      ...stop,
      arrDayOffset: keepsArrival
        ? stop.arrDayOffset
        : moveOffset(stop.arrDayOffset),
      depDayOffset: moveOffset(stop.depDayOffset),
    };
  });
}
