import { getDayWindow, MS_PER_MINUTE } from '@railhead/domain';

import { arrangeLabels } from '@/core/chart/arrange-labels';
import { getSpan } from '@/core/chart/axis-window';
import { chooseTickStep, listTicks } from '@/core/chart/ticks';
import { formatTime } from '@/core/i18n/format-time';

import type { ChartContent } from './chart-content';
import type { ChartScales } from './chart-scales';

export const TIME_LABEL_WIDTH_PX = 48;
export const STATION_LABEL_HEIGHT_PX = 14;

const LABEL_STEPS_MS = [5, 10, 30, 60, 120, 180, 360, 720].map(
  (minutes) => minutes * MS_PER_MINUTE
);

export interface TickLabel {
  readonly id: string;
  /** Epoch milliseconds or km. */
  readonly value: number;
  readonly text: string;
}

/** The drawn instants that are a multiple of `stepMs` after local midnight. */
export function listTimeTicks(
  { line, date }: ChartContent,
  { drawnTime }: ChartScales,
  stepMs: number
): number[] {
  const { startMs } = getDayWindow(date, line.timeZone);
  const window = {
    start: drawnTime.start - startMs,
    end: drawnTime.end - startMs,
  };
  return listTicks(window, stepMs).map((offsetMs) => startMs + offsetMs);
}

export function listTimeLabels(
  content: ChartContent,
  scales: ChartScales
): TickLabel[] {
  const minStepMs = (getSpan(scales.time) * TIME_LABEL_WIDTH_PX) / scales.width;
  const stepMs = chooseTickStep(LABEL_STEPS_MS, minStepMs);
  return listTimeTicks(content, scales, stepMs).map((timeMs) => ({
    id: String(timeMs),
    value: timeMs,
    text: formatTime(timeMs, content.line.timeZone, 'time'),
  }));
}

/** Where names would overlap, the stations at which a trip starts or ends keep theirs. */
export function listStationLabels(
  { line, trips }: ChartContent,
  { toY }: ChartScales
): TickLabel[] {
  const terminusIds = new Set(
    trips.flatMap(({ origin, destination }) => [
      origin.stationId,
      destination.stationId,
    ])
  );
  const stations = [...line.stations].sort(
    (a, b) => Number(terminusIds.has(b.id)) - Number(terminusIds.has(a.id))
  );
  const shownIds = arrangeLabels(
    stations.map(({ id, km }) => ({
      id,
      centerPx: toY(km),
      sizePx: STATION_LABEL_HEIGHT_PX,
    }))
  );
  return line.stations
    .filter(({ id }) => shownIds.has(id))
    .map(({ id, km, name }) => ({ id, value: km, text: name }));
}
