import { MS_PER_MINUTE } from '@railhead/domain';

import { getSpan } from '@/core/chart/axis-window';
import { formatMessage } from '@/core/i18n/format-message';

import { listTimeTicks } from '../axis-labels';
import {
  formatSegmentPath,
  formatTimeLinePath,
  toPixelSegments,
} from '../chart-geometry';
import {
  CHART_FONT_SIZE_PX,
  type ChartShape,
  type LayerInput,
} from './chart-layer';

const MIN_GRID_SPACING_PX = 8;
const NOW_LABEL_OFFSET_PX = 16;

/** Ten-minute lines, dashed half hours, bold hours, and a line for each station. */
export function drawGrid({
  content,
  scales,
  theme: { colors },
}: LayerInput): ChartShape[] {
  const listGridTicks = (stepMinutes: number): number[] => {
    const stepMs = stepMinutes * MS_PER_MINUTE;
    const spacingPx = (stepMs / getSpan(scales.time)) * scales.width;
    return spacingPx < MIN_GRID_SPACING_PX
      ? []
      : listTimeTicks(content, scales, stepMs);
  };
  const hours = listGridTicks(60);
  const halfHours = listGridTicks(30);
  const formatTicks = (ticks: number[], coarserTicks: number[]): string =>
    formatTimeLinePath(
      ticks.filter((tick) => !coarserTicks.includes(tick)),
      scales
    );
  const stationLines = content.line.stations.map(({ km }) => ({
    start: { timeMs: scales.drawnTime.start, km },
    end: { timeMs: scales.drawnTime.end, km },
  }));

  return [
    { d: formatTicks(listGridTicks(10), halfHours), stroke: colors.grid },
    {
      d: formatTicks(halfHours, hours),
      stroke: colors.tunnel,
      strokeDasharray: '3 4',
    },
    { d: formatTicks(hours, []), stroke: colors.tunnel, strokeWidth: 1.5 },
    {
      d: formatSegmentPath(toPixelSegments(stationLines, scales)),
      stroke: colors.tunnel,
    },
  ];
}

export function drawNowLine({
  content: { nowMs },
  scales,
  theme,
}: LayerInput): ChartShape[] {
  if (nowMs < scales.time.start || nowMs > scales.time.end) return [];
  const color = theme.colors.text;
  return [
    { d: formatTimeLinePath([nowMs], scales), stroke: color },
    {
      text: formatMessage('workingDiagram.now'),
      x: scales.toX(nowMs) + NOW_LABEL_OFFSET_PX,
      y: CHART_FONT_SIZE_PX / 2,
      fill: color,
    },
  ];
}
