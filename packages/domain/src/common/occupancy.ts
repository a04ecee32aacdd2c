import { formatChainage, toMillimetres } from './chainage.ts';

export const TRACKS = ['up', 'down', 'both'] as const;
export type Track = (typeof TRACKS)[number];

/** `up` is the direction of increasing chainage. */
export const DIRECTIONS = ['up', 'down'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A closed interval with `fromKm <= toKm`. */
export interface ChainageRange {
  readonly fromKm: number;
  readonly toKm: number;
}

export interface Occupancy extends ChainageRange {
  readonly track: Track;
}

/** The smallest range that contains every value of `chainagesKm`. */
export function createRange(...chainagesKm: readonly number[]): ChainageRange {
  return { fromKm: Math.min(...chainagesKm), toKm: Math.max(...chainagesKm) };
}

export function containsChainage(range: ChainageRange, km: number): boolean {
  const mm = toMillimetres(km);
  return toMillimetres(range.fromKm) <= mm && mm <= toMillimetres(range.toKm);
}

/** Ranges are closed, so two that share only an end point intersect. */
export function intersectsRange(a: ChainageRange, b: ChainageRange): boolean {
  return (
    toMillimetres(a.fromKm) <= toMillimetres(b.toKm) &&
    toMillimetres(b.fromKm) <= toMillimetres(a.toKm)
  );
}

export function intersectsTrack(a: Track, b: Track): boolean {
  return a === 'both' || b === 'both' || a === b;
}

export function intersectsOccupancy(a: Occupancy, b: Occupancy): boolean {
  return intersectsTrack(a.track, b.track) && intersectsRange(a, b);
}

export function formatChainageRange(range: ChainageRange): string {
  return `${formatChainage(range.fromKm)}–${formatChainage(range.toKm)}`;
}
