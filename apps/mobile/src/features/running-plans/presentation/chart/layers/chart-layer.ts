import type { AppTheme } from '@/core/theme/theme';

import type { ChartContent } from '../chart-content';
import type { ChartScales, PixelPoint } from '../chart-scales';

export const CHART_FONT_SIZE = 11;

interface PathShape {
  readonly d: string;
  readonly fill?: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
}

/** Centred on its point, with the baseline `offsetY` below it before rotation. */
export interface TextShape extends PixelPoint {
  readonly text: string;
  readonly fill: string;
  readonly angleDegrees: number;
  readonly offsetY: number;
}

export type ChartShape = PathShape | TextShape;

export interface LayerInput {
  readonly content: ChartContent;
  readonly scales: ChartScales;
  readonly theme: AppTheme;
  /** The SVG paint of a work site. */
  readonly hatchFill: string;
}

export function formatTextTransform({ x, y, angleDegrees }: TextShape): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angleDegrees.toFixed(1)})`;
}
