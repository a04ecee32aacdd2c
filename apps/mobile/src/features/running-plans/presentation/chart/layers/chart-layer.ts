import type { AppTheme } from '@/core/theme/theme';

import type { ChartContent } from '../chart-content';
import type { ChartScales, PixelPoint } from '../chart-scales';

export const CHART_FONT_SIZE_PX = 11;
/** From the centre of a line of text to its baseline. */
const BASELINE_OFFSET_PX = 4;

interface PathShape {
  readonly d: string;
  readonly fill?: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
}

/** Centred on its point. */
export interface TextShape extends PixelPoint {
  readonly text: string;
  readonly fill: string;
  readonly angleDegrees?: number;
}

export type ChartShape = PathShape | TextShape;

export interface LayerInput {
  readonly content: ChartContent;
  readonly scales: ChartScales;
  readonly theme: AppTheme;
  /** The SVG paint of a work site. */
  readonly hatchFill: string;
}

export function formatTextTransform({
  x,
  y,
  angleDegrees = 0,
}: TextShape): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angleDegrees.toFixed(1)}) translate(0 ${BASELINE_OFFSET_PX})`;
}
