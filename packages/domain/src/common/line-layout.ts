import type { ChainageRange } from './occupancy.ts';

export interface LineExtent {
  readonly startKm: number;
  readonly endKm: number;
}

/** A WGS84 vertex of the centreline. `km` increases along the alignment. */
export interface AlignmentPoint {
  readonly lat: number;
  readonly lon: number;
  readonly km: number;
}

export function getLineRange(line: LineExtent): ChainageRange {
  return { fromKm: line.startKm, toKm: line.endKm };
}
