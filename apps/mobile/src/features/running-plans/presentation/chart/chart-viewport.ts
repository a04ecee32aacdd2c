import type { Line } from '@railhead/contracts';
import {
  getDayWindow,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TrajectoryPoint,
  type Trip,
} from '@railhead/domain';
import { clamp } from 'es-toolkit/math';

import {
  type AxisLimits,
  type AxisWindow,
  centerWindow,
  getSpan,
} from '@/core/chart/axis-window';

import type { ChartContent } from './chart-content';
import { type ChartViewport, padWindow } from './chart-scales';

const MIN_TIME_SPAN_MS = 15 * MS_PER_MINUTE;
const MIN_CHAINAGE_SPAN_KM = 2;
/** Zooming stops once the closest stations are this fraction of the height apart. */
const MAX_STATION_GAP_RATIO = 1 / 8;
/** A day opens on this many trip durations for each phone's width. */
const TRIP_DURATIONS_PER_SCREEN = 2;
const PHONE_WIDTH_PX = 390;
const MIN_DAY_SPAN_MS = 1.5 * MS_PER_HOUR;
const MAX_DAY_SPAN_MS = 6 * MS_PER_HOUR;
const TIME_PADDING_RATIO = 0.12;
const CHAINAGE_PADDING_RATIO = 0.05;
/** Shows the whole line unless the trips use only a small part of it. */
const DAY_CHAINAGE_PADDING_RATIO = 0.5;

function listTripEnds({ origin, destination }: Trip): TrajectoryPoint[] {
  return [origin, destination].map(({ km, depMs }) => ({ km, timeMs: depMs }));
}

function fitWindow(values: readonly number[], minSpan: number): AxisWindow {
  const start = Math.min(...values);
  const end = Math.max(...values);
  return centerWindow((start + end) / 2, Math.max(end - start, minSpan));
}

/** A viewport that shows each of `points`, with a margin. `points` must not be empty. */
export function fitViewport(points: readonly TrajectoryPoint[]): ChartViewport {
  const time = fitWindow(
    points.map(({ timeMs }) => timeMs),
    MIN_TIME_SPAN_MS
  );
  const chainage = fitWindow(
    points.map(({ km }) => km),
    MIN_CHAINAGE_SPAN_KM
  );
  return {
    time: padWindow(time, TIME_PADDING_RATIO),
    chainage: padWindow(chainage, CHAINAGE_PADDING_RATIO),
  };
}

export function getLineWindow({ startKm, endKm }: Line): AxisWindow {
  return padWindow({ start: startKm, end: endKm }, CHAINAGE_PADDING_RATIO);
}

/** Opens on `focusedTrip`, else on the present while trains are running, else on the first trip. */
export function getDayViewport(
  { line, date, trips, nowMs }: ChartContent,
  {
    focusedTrip,
    widthPx,
  }: { readonly focusedTrip?: Trip; readonly widthPx: number }
): ChartViewport {
  const { startMs, endMs } = getDayWindow(date, line.timeZone);
  if (trips.length === 0) {
    return {
      time: { start: startMs, end: endMs },
      chainage: getLineWindow(line),
    };
  }
  const { time, chainage } = fitViewport(trips.flatMap(listTripEnds));
  const longestTripMs = Math.max(
    ...trips.map(({ origin, destination }) => destination.arrMs - origin.depMs)
  );
  const spanMs =
    (clamp(
      TRIP_DURATIONS_PER_SCREEN * longestTripMs,
      MIN_DAY_SPAN_MS,
      MAX_DAY_SPAN_MS
    ) *
      widthPx) /
    PHONE_WIDTH_PX;

  const isRunning = Math.max(time.start, startMs) <= nowMs && nowMs <= time.end;
  const trip = focusedTrip ?? (isRunning ? undefined : trips[0]);
  const centerMs = trip
    ? (trip.origin.depMs + trip.destination.arrMs) / 2
    : nowMs;
  return {
    time: centerWindow(centerMs, spanMs),
    chainage: padWindow(chainage, DAY_CHAINAGE_PADDING_RATIO),
  };
}

/** The day, extended to the end of its last trip and to `initialWindow`. */
export function getTimeLimits(
  { line, date, trips }: ChartContent,
  initialWindow: AxisWindow
): AxisLimits {
  const { startMs, endMs } = getDayWindow(date, line.timeZone, trips);
  return {
    bounds: {
      start: Math.min(startMs, initialWindow.start),
      end: Math.max(endMs, initialWindow.end),
    },
    minSpan: MIN_TIME_SPAN_MS,
  };
}

/** On a line with few stations, a pinch magnifies only the time. */
export function getChainageLimits(
  line: Line,
  initialWindow: AxisWindow
): AxisLimits {
  const { stations } = line;
  const gapsKm = stations.map(
    ({ km }, index) => km - (stations[index - 1]?.km ?? -Infinity)
  );
  const detailSpanKm = Math.max(
    Math.min(...gapsKm) / MAX_STATION_GAP_RATIO,
    MIN_CHAINAGE_SPAN_KM
  );
  return {
    bounds: getLineWindow(line),
    minSpan: Math.min(detailSpanKm, getSpan(initialWindow)),
  };
}
