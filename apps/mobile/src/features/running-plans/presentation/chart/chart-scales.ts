import type { TrajectoryPoint } from '@railhead/domain';

import {
  type AxisWindow,
  getSpan,
  toAxisValue,
  toPixel,
} from '@/core/chart/axis-window';
import type { Size } from '@/core/chart/use-layout-size';

/** The fraction of the plot that is drawn beyond each edge, for a gesture to reveal. */
export const OVERSCAN_RATIO = 0.3;

export interface PixelPoint {
  readonly x: number;
  readonly y: number;
}

/** The visible intervals of epoch milliseconds and of km. */
export interface ChartViewport {
  readonly time: AxisWindow;
  readonly chainage: AxisWindow;
}

/** Time runs to the right and chainage upwards, from the plot's top left pixel. */
export interface ChartScales extends ChartViewport, Size {
  /** `time` with its overscan. */
  readonly drawnTime: AxisWindow;
  readonly toX: (timeMs: number) => number;
  readonly toY: (km: number) => number;
  readonly toPixelPoint: (point: TrajectoryPoint) => PixelPoint;
  readonly toTrajectoryPoint: (pixel: PixelPoint) => TrajectoryPoint;
}

/** Extends each end of `window` by `fraction` of its span. */
export function padWindow(window: AxisWindow, fraction: number): AxisWindow {
  const padding = getSpan(window) * fraction;
  return { start: window.start - padding, end: window.end + padding };
}

export function createScales(
  { time, chainage }: ChartViewport,
  { width, height }: Size
): ChartScales {
  const xPixels = { startPx: 0, endPx: width };
  const yPixels = { startPx: height, endPx: 0 };
  const toX = (timeMs: number): number => toPixel(timeMs, time, xPixels);
  const toY = (km: number): number => toPixel(km, chainage, yPixels);
  return {
    time,
    chainage,
    width,
    height,
    drawnTime: padWindow(time, OVERSCAN_RATIO),
    toX,
    toY,
    toPixelPoint: ({ timeMs, km }) => ({ x: toX(timeMs), y: toY(km) }),
    toTrajectoryPoint: ({ x, y }) => ({
      timeMs: Math.round(toAxisValue(x, time, xPixels)),
      km: toAxisValue(y, chainage, yPixels),
    }),
  };
}
