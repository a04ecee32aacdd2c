import type {
  ChainageRange,
  TimeWindow,
  TrajectoryPoint,
} from '@railhead/domain';

import {
  type ChartScales,
  OVERSCAN_RATIO,
  type PixelPoint,
} from './chart-scales';

/** A short range stays visible on a long line. */
const MIN_AREA_HEIGHT_PX = 4;

export type PixelSegment = readonly [PixelPoint, PixelPoint];

interface Movement<Point extends TrajectoryPoint = TrajectoryPoint> {
  readonly start: Point;
  readonly end: Point;
}

export function listMovements<Point extends TrajectoryPoint>(
  points: readonly Point[]
): Movement<Point>[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    return start && (start.timeMs < end.timeMs || start.km !== end.km)
      ? [{ start, end }]
      : [];
  });
}

/** Omits the movements outside the drawn time. */
export function toPixelSegments(
  movements: readonly Movement[],
  { drawnTime, toPixelPoint }: ChartScales
): PixelSegment[] {
  return movements
    .filter(
      ({ start, end }) =>
        end.timeMs >= drawnTime.start && start.timeMs <= drawnTime.end
    )
    .map(({ start, end }) => [toPixelPoint(start), toPixelPoint(end)]);
}

export function interpolatePixel(
  [start, end]: PixelSegment,
  fraction: number
): PixelPoint {
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
  };
}

export function measureLengthPx([start, end]: PixelSegment): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function formatPixel({ x, y }: PixelPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** SVG path data. Adjoining segments form one line, so its dashes run on. */
export function formatSegmentPath(segments: readonly PixelSegment[]): string {
  return segments
    .map(([start, end], index) => {
      const previousEnd = segments[index - 1]?.[1];
      const isAdjoining =
        previousEnd?.x === start.x && previousEnd.y === start.y;
      return `${isAdjoining ? '' : `M${formatPixel(start)}`}L${formatPixel(end)}`;
    })
    .join('');
}

export function formatTimeLinePath(
  timesMs: readonly number[],
  { toX, height }: ChartScales
): string {
  return formatSegmentPath(
    timesMs.map(toX).map((x) => [
      { x, y: -height * OVERSCAN_RATIO },
      { x, y: height * (1 + OVERSCAN_RATIO) },
    ])
  );
}

/** One rectangle for each of `areas`; an area without times spans the chart. */
export function formatAreaPath(
  areas: readonly (ChainageRange & Partial<TimeWindow>)[],
  { drawnTime, toX, toY }: ChartScales
): string {
  return areas
    .map(({ fromKm, toKm, startMs = -Infinity, endMs = Infinity }) => {
      const left = toX(Math.max(startMs, drawnTime.start));
      const right = toX(Math.min(endMs, drawnTime.end));
      if (right <= left) return '';
      const height = Math.max(toY(fromKm) - toY(toKm), MIN_AREA_HEIGHT_PX);
      const top = (toY(fromKm) + toY(toKm) - height) / 2;
      return `M${left} ${top}H${right}v${height}H${left}Z`;
    })
    .join('');
}

export function formatCirclePath({ x, y }: PixelPoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPixel({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}
