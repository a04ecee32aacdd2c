import { clamp, minBy, round } from 'es-toolkit';
import Flatbush from 'flatbush';

import { type AlignmentPoint, roundChainage } from '../common/index.ts';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 6.69437999014e-3;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Keeps a segment at exactly the maximum offset inside the search box. */
const SEARCH_MARGIN_M = 1;

export interface Coordinates {
  readonly lat: number;
  readonly lon: number;
}

interface Segment {
  readonly start: AlignmentPoint;
  readonly end: AlignmentPoint;
}

interface DegreeLengths {
  readonly latM: number;
  readonly lonM: number;
}

interface Projection {
  readonly km: number;
  /** Distance from the alignment. */
  readonly offsetM: number;
}

export interface AlignmentIndex {
  /** Projects onto the nearest segment; null if none is within `maxOffsetM`. */
  projectPoint(point: Coordinates, maxOffsetM: number): Projection | null;
}

export function measureDegreeLengths(lat: number): DegreeLengths {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const curvatureTerm =
    1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRadians) ** 2;
  const primeVerticalRadiusM =
    WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM =
    (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  return {
    latM: meridianRadiusM * RADIANS_PER_DEGREE,
    lonM: primeVerticalRadiusM * Math.cos(latRadians) * RADIANS_PER_DEGREE,
  };
}

/**
 * Works in a plane whose origin is `point`, so that the error does not grow
 * with the length of the line.
 */
function projectOntoSegment(
  point: Coordinates,
  { start, end }: Segment,
  { latM, lonM }: DegreeLengths
): Projection {
  const startX = (start.lon - point.lon) * lonM;
  const startY = (start.lat - point.lat) * latM;
  const deltaX = (end.lon - start.lon) * lonM;
  const deltaY = (end.lat - start.lat) * latM;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const fraction =
    squaredLength === 0
      ? 0
      : clamp(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
  const offsetM = Math.hypot(
    startX + fraction * deltaX,
    startY + fraction * deltaY
  );
  return { km: start.km + fraction * (end.km - start.km), offsetM };
}

function listSegments(alignment: readonly AlignmentPoint[]): Segment[] {
  return alignment.flatMap((start, index) => {
    const end = alignment[index + 1];
    return end ? { start, end } : [];
  });
}

function indexSegments(segments: readonly Segment[]): Flatbush {
  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    tree.add(
      Math.min(start.lon, end.lon),
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon),
      Math.max(start.lat, end.lat)
    );
  }
  tree.finish();
  return tree;
}

export function createAlignmentIndex(
  alignment: readonly AlignmentPoint[]
): AlignmentIndex {
  const segments = listSegments(alignment);
  if (segments.length === 0) return { projectPoint: () => null };
  const tree = indexSegments(segments);

  return {
    projectPoint(point, maxOffsetM) {
      const degreeLengths = measureDegreeLengths(point.lat);
      const latRadius = (maxOffsetM + SEARCH_MARGIN_M) / degreeLengths.latM;
      const lonRadius = (maxOffsetM + SEARCH_MARGIN_M) / degreeLengths.lonM;
      const projections = tree
        .search(
          point.lon - lonRadius,
          point.lat - latRadius,
          point.lon + lonRadius,
          point.lat + latRadius
        )
        .map((index) => segments[index])
        .filter((segment) => segment !== undefined)
        .map((segment) => projectOntoSegment(point, segment, degreeLengths));

      const nearest = minBy(projections, ({ offsetM }) => offsetM);
      if (!nearest) return null;
      const offsetM = round(nearest.offsetM, 3);
      return offsetM > maxOffsetM
        ? null
        : { km: roundChainage(nearest.km), offsetM };
    },
  };
}

const cachedIndexes = new WeakMap<readonly AlignmentPoint[], AlignmentIndex>();

/** Building an index is the costly step, so each alignment array is indexed once. */
export function getAlignmentIndex({
  alignment,
}: {
  readonly alignment: readonly AlignmentPoint[];
}): AlignmentIndex {
  const index = cachedIndexes.get(alignment) ?? createAlignmentIndex(alignment);
  cachedIndexes.set(alignment, index);
  return index;
}
