import { type ChainageRange, intersectsRange } from '@railhead/domain';
import { clamp } from 'es-toolkit/math';
import type { DerivedValue } from 'react-native-reanimated';

import {
  type AxisWindow,
  getSpan,
  type PixelRange,
} from '@/core/chart/axis-window';
import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { DiagramLanes } from './lanes';

/** Maps chainage to the canvas. See `ChartAxis` for the two windows. */
export interface DiagramScale {
  readonly lanes: DiagramLanes;
  readonly pixels: PixelRange;
  readonly window: AxisWindow;
  readonly liveWindow: DerivedValue<AxisWindow>;
}

export const [DiagramScaleContext, useDiagramScale] =
  createRequiredContext<DiagramScale>('DiagramScaleContext');

export function getKmPerPixel({ window, pixels }: DiagramScale): number {
  return getSpan(window) / Math.abs(pixels.endPx - pixels.startPx);
}

/** The window plus one span on each side, which shows behind panels and during a drag. */
export function getRenderedRange({ window }: DiagramScale): ChainageRange {
  return {
    fromKm: window.start - getSpan(window),
    toKm: window.end + getSpan(window),
  };
}

/** Where a label of `labelPx` can be centred. A window that fills its canvas would cut one at its ends. */
export function getLabelledRange(
  scale: DiagramScale,
  labelPx: number
): ChainageRange {
  if (scale.pixels.startPx > 0) return getRenderedRange(scale);
  const marginKm = (labelPx * getKmPerPixel(scale)) / 2;
  return {
    fromKm: scale.window.start + marginKm,
    toKm: scale.window.end - marginKm,
  };
}

export function isRangeRendered(
  scale: DiagramScale,
  range: ChainageRange
): boolean {
  return intersectsRange(getRenderedRange(scale), range);
}

/** Where to centre a label of `labelPx` on `range`: the middle of the part that is in the window. */
export function getLabelKm(
  scale: DiagramScale,
  { fromKm, toKm }: ChainageRange,
  labelPx = 0
): number {
  const marginKm = (labelPx * getKmPerPixel(scale)) / 2;
  const middleKm =
    (Math.max(fromKm, scale.window.start) + Math.min(toKm, scale.window.end)) /
    2;
  return clamp(middleKm, fromKm + marginKm, toKm - marginKm);
}
