import {
  type ChainageRange,
  containsChainage,
  getLineRange,
  type LineExtent,
  measureOffsetM,
  offsetChainage,
} from '../common/index.ts';

const ZONE_MARGIN_M = 200;

export type ZoneBoundsError =
  'outside_line' | 'excludes_hazard' | 'zero_length';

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

/** Adjusted bounds must contain `hazardKm`, or resizing could lift the protection. */
export function findZoneBoundsError(
  bounds: ChainageRange,
  hazardKm: number,
  line: LineExtent
): ZoneBoundsError | null {
  const lineRange = getLineRange(line);
  if (
    !containsChainage(lineRange, bounds.fromKm) ||
    !containsChainage(lineRange, bounds.toKm)
  ) {
    return 'outside_line';
  }
  if (!containsChainage(bounds, hazardKm)) return 'excludes_hazard';
  if (measureOffsetM(bounds.fromKm, bounds.toKm) === 0) return 'zero_length';
  return null;
}
