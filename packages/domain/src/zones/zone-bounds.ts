import {
  type ChainageRange,
  containsChainage,
  createRange,
  formatChainage,
  formatChainageRange,
  getLineRange,
  type LineExtent,
  measureOffsetM,
  offsetChainage,
} from '../common/index.ts';

const ZONE_MARGIN_M = 200;

export interface ZoneBoundsError {
  readonly field: keyof ChainageRange;
  readonly message: string;
}

/** The initial bounds of the zone of a high-risk hazard, clamped to `line`. */
export function computeZoneBounds(
  hazardKm: number,
  line: LineExtent
): ChainageRange {
  return {
    fromKm: Math.max(line.startKm, offsetChainage(hazardKm, -ZONE_MARGIN_M)),
    toKm: Math.min(line.endKm, offsetChainage(hazardKm, ZONE_MARGIN_M)),
  };
}

/** The user's message when `km` is not on `line`; null when it is. */
export function findHazardChainageError(
  km: number,
  line: LineExtent
): string | null {
  const lineRange = getLineRange(line);
  if (containsChainage(lineRange, km)) return null;
  return `The chainage must lie within the line, ${formatChainageRange(lineRange)}.`;
}

/** Adjusted bounds must contain `hazardKm`, or resizing could lift the protection. */
export function findZoneBoundsError(
  bounds: ChainageRange,
  hazardKm: number,
  line: LineExtent
): ZoneBoundsError | null {
  for (const field of ['fromKm', 'toKm'] as const) {
    const message = findHazardChainageError(bounds[field], line);
    if (message) return { field, message };
  }
  const range = createRange(bounds.fromKm, bounds.toKm);
  if (!containsChainage(range, hazardKm)) {
    return {
      field: range.fromKm > hazardKm ? 'fromKm' : 'toKm',
      message: `The zone must include the hazard at ${formatChainage(hazardKm)}.`,
    };
  }
  if (measureOffsetM(range.fromKm, range.toKm) === 0) {
    return { field: 'toKm', message: 'The two ends of the zone must differ.' };
  }
  return null;
}
