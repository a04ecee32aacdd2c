import { compact, uniq } from 'es-toolkit';
import Flatbush from 'flatbush';

import { type Coordinates, measureDegreeLengths } from '../tracking/index.ts';
import { measureDistanceM } from './measure-polyline.ts';

/** Absorbs rounded coordinates, and is well below the spacing of adjacent tracks. */
const JOIN_TOLERANCE_M = 1;
/** Pieces that meet at a sharper angle are the two legs of a turnout. */
const MIN_JOIN_ANGLE_RADIANS = Math.PI / 6;
/** Both ends of two short pieces, and one more that would make the point a junction. */
const NEIGHBOUR_COUNT = 5;

export interface Polyline {
  readonly name: string;
  readonly points: readonly Coordinates[];
}

/** A piece as travelled from one of its two ends. */
interface DirectedPiece {
  readonly piece: Polyline;
  readonly points: readonly Coordinates[];
  readonly start: Coordinates;
  readonly headingRadians: number;
}

/** Empty for a piece without length. */
function listDirections(piece: Polyline): DirectedPiece[] {
  return [piece.points, [...piece.points].reverse()].flatMap((points) => {
    const [start] = points;
    const next = start && points.find((to) => measureDistanceM(start, to) > 0);
    if (!start || !next) return [];
    const { latM, lonM } = measureDegreeLengths(start.lat);
    const headingRadians = Math.atan2(
      (next.lat - start.lat) * latM,
      (next.lon - start.lon) * lonM
    );
    return { piece, points, start, headingRadians };
  });
}

/** Pairs the ends where exactly two pieces meet and one continues the other. */
function findJoints(
  ends: readonly DirectedPiece[]
): Map<DirectedPiece, DirectedPiece> {
  const index = new Flatbush(ends.length);
  for (const { start } of ends) index.add(start.lon, start.lat);
  index.finish();

  const joints = new Map<DirectedPiece, DirectedPiece>();
  for (const end of ends) {
    const [partner, ...otherPartners] = index
      .neighbors(end.start.lon, end.start.lat, NEIGHBOUR_COUNT)
      .flatMap((endIndex) => ends[endIndex] ?? [])
      .filter(({ piece }) => piece !== end.piece)
      .filter(
        ({ start }) => measureDistanceM(start, end.start) <= JOIN_TOLERANCE_M
      );
    if (!partner || otherPartners.length > 0) continue;
    const cosine = Math.cos(end.headingRadians - partner.headingRadians);
    if (Math.acos(cosine) >= MIN_JOIN_ANGLE_RADIANS) joints.set(end, partner);
  }
  return joints;
}

/**
 * Joins pieces that meet end to end, in any order and direction. Each result
 * runs in the direction of its piece that comes first in `pieces`.
 */
export function joinPolylines(pieces: readonly Polyline[]): Polyline[] {
  const unusedPieces = new Map(
    pieces.map((piece) => [piece, listDirections(piece)])
  );
  const ends = [...unusedPieces.values()].flat();
  if (ends.length === 0) return [];
  const joints = findJoints(ends);

  /** Consumes the pieces beyond `firstEnd`, each directed away from it. */
  function takeChain(firstEnd: DirectedPiece): DirectedPiece[] {
    const chain: DirectedPiece[] = [];
    let entry = joints.get(firstEnd);
    while (entry && unusedPieces.has(entry.piece)) {
      const exit = unusedPieces.get(entry.piece)?.find((end) => end !== entry);
      unusedPieces.delete(entry.piece);
      chain.push(entry);
      entry = exit && joints.get(exit);
    }
    return chain;
  }

  const polylines: Polyline[] = [];
  for (const [piece, [firstEnd, lastEnd]] of unusedPieces) {
    if (!firstEnd || !lastEnd) continue;
    unusedPieces.delete(piece);
    const following = takeChain(lastEnd);
    const preceding = takeChain(firstEnd);
    const names = [...preceding, ...following].map((link) => link.piece.name);
    polylines.push({
      name: compact(uniq([piece.name, ...names])).join(' + '),
      points: [
        ...preceding.flatMap(({ points }) => points.slice(1)).reverse(),
        ...piece.points,
        ...following.flatMap(({ points }) => points.slice(1)),
      ],
    });
  }
  return polylines;
}
