import { sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

export interface AxisLabel {
  readonly id: string;
  readonly centerPx: number;
  /** The extent along the axis, including any margin. */
  readonly sizePx: number;
  /** The distance that `spreadLabels` has added to `centerPx`. */
  readonly shiftPx?: number;
}

/** Returns the ids of the `labels`, most important first, that overlap no more important one. */
export function arrangeLabels(
  labels: readonly AxisLabel[]
): ReadonlySet<string> {
  const arranged: AxisLabel[] = [];
  for (const label of labels) {
    const hasRoom = arranged.every(
      (other) =>
        Math.abs(label.centerPx - other.centerPx) >=
        (label.sizePx + other.sizePx) / 2
    );
    if (hasRoom) arranged.push(label);
  }
  return new Set(arranged.map(({ id }) => id));
}

interface SpreadOptions {
  readonly sizePx: number;
  /** The range of the centres. */
  readonly minPx: number;
  readonly maxPx: number;
}

/**
 * Moves `labels` of one size apart and keeps their order along the axis, so that
 * leader lines never cross. `labels` are most important first; the excess is omitted.
 */
export function spreadLabels(
  labels: readonly AxisLabel[],
  { sizePx, minPx, maxPx }: SpreadOptions
): AxisLabel[] {
  const maxCount = Math.max(0, Math.floor((maxPx - minPx) / sizePx) + 1);
  const sortedLabels = sortBy(labels.slice(0, maxCount), ['centerPx']);
  // Labels do not overlap if these offsets never decrease.
  const offsetsPx = sortedLabels.map(
    ({ centerPx }, index) => centerPx - index * sizePx
  );
  const maxOffsetPx = maxPx - (sortedLabels.length - 1) * sizePx;
  return sortedLabels.map((label, index) => {
    const offsetPx =
      (Math.max(...offsetsPx.slice(0, index + 1)) +
        Math.min(...offsetsPx.slice(index))) /
      2;
    const centerPx = clamp(offsetPx, minPx, maxOffsetPx) + index * sizePx;
    return { ...label, centerPx, shiftPx: centerPx - label.centerPx };
  });
}
