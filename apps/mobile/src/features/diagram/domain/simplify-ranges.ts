import type { ChainageRange } from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';

export interface GradientRange extends ChainageRange {
  readonly permille: number;
}

/** Joins ranges that overlap or are at most `maxGapKm` apart. */
export function mergeRanges(
  ranges: readonly ChainageRange[],
  maxGapKm: number
): ChainageRange[] {
  const merged: { fromKm: number; toKm: number }[] = [];
  for (const { fromKm, toKm } of sortBy(ranges, ['fromKm'])) {
    const previous = merged.at(-1);
    if (previous && fromKm - previous.toKm <= maxGapKm)
      previous.toKm = Math.max(previous.toKm, toKm);
    else merged.push({ fromKm, toKm });
  }
  return merged;
}

/** Joins neighbouring segments into bands of at most `maxLengthKm`, each with its steepest value. */
export function mergeGradients(
  segments: readonly GradientRange[],
  maxLengthKm: number
): GradientRange[] {
  const bands: { fromKm: number; toKm: number; permille: number }[] = [];
  for (const { fromKm, toKm, permille } of sortBy(segments, ['fromKm'])) {
    const band = bands.at(-1);
    if (band && toKm - band.fromKm <= maxLengthKm) {
      band.toKm = toKm;
      if (Math.abs(permille) > Math.abs(band.permille))
        band.permille = permille;
    } else {
      bands.push({ fromKm, toKm, permille });
    }
  }
  return bands;
}
