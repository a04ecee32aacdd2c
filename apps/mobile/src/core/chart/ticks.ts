import { range } from 'es-toolkit/math';

import type { AxisWindow } from './axis-window';

/** The smallest of the ascending `steps` that is at least `minStep`. */
export function chooseTickStep(
  steps: readonly number[],
  minStep: number
): number {
  return steps.find((step) => step >= minStep) ?? Math.ceil(minStep);
}

/** The multiples of `step` inside `window`. */
export function listTicks({ start, end }: AxisWindow, step: number): number[] {
  return range(Math.ceil(start / step), Math.floor(end / step) + 1).map(
    (index) => index * step
  );
}
