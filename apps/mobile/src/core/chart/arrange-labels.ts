export interface AxisLabel {
  readonly id: string;
  readonly centerPx: number;
  /** The extent along the axis, including any margin. */
  readonly sizePx: number;
}

/**
 * Arranges `labels`, most important first, so that none overlap. Each takes the
 * first of `shiftsPx` that is free. Returns the shift by label id; a label
 * without room is absent.
 */
export function arrangeLabels(
  labels: readonly AxisLabel[],
  shiftsPx: readonly number[] = [0]
): ReadonlyMap<string, number> {
  const arranged: AxisLabel[] = [];
  const shiftsById = new Map<string, number>();
  for (const label of labels) {
    const shiftPx = shiftsPx.find((candidatePx) =>
      arranged.every(
        (other) =>
          Math.abs(label.centerPx + candidatePx - other.centerPx) >=
          (label.sizePx + other.sizePx) / 2
      )
    );
    if (shiftPx === undefined) continue;
    arranged.push({ ...label, centerPx: label.centerPx + shiftPx });
    shiftsById.set(label.id, shiftPx);
  }
  return shiftsById;
}
