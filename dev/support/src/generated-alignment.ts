import {
  type AlignmentPoint,
  type LineExtent,
  M_PER_KM,
  roundChainage,
} from '@railhead/domain';

const ORIGIN = { lat: 30, lon: 104 };
/** WGS84 lengths of one degree near `ORIGIN`. */
const M_PER_DEGREE_LAT = 110_852;
const M_PER_DEGREE_LON_AT_EQUATOR = 111_413;
const CURVE_LENGTH_KM = 2.5;
const MAX_HEADING_RADIANS = 0.6;

/** An eastward alignment of alternating curves, with evenly spaced vertices. */
export function generateAlignment(
  { startKm, endKm }: LineExtent,
  vertexCount: number
): AlignmentPoint[] {
  const stepKm = (endKm - startKm) / (vertexCount - 1);
  const stepM = stepKm * M_PER_KM;
  const points: AlignmentPoint[] = [];
  let { lat, lon } = ORIGIN;
  for (let index = 0; index < vertexCount; index++) {
    const km = roundChainage(startKm + index * stepKm);
    points.push({ lat, lon, km });
    const heading = MAX_HEADING_RADIANS * Math.sin(km / CURVE_LENGTH_KM);
    const metresPerDegreeLon =
      M_PER_DEGREE_LON_AT_EQUATOR * Math.cos((lat * Math.PI) / 180);
    lat += (stepM * Math.sin(heading)) / M_PER_DEGREE_LAT;
    lon += (stepM * Math.cos(heading)) / metresPerDegreeLon;
  }
  return points;
}

/** The coordinates of `km` on `alignment`: the inverse of projecting a fix. */
export function locateChainage(
  alignment: readonly AlignmentPoint[],
  km: number
): { lat: number; lon: number } {
  const endIndex = alignment.findIndex(
    (point, index) => index > 0 && point.km >= km
  );
  const start = alignment[endIndex - 1];
  const end = alignment[endIndex];
  if (!start || !end)
    throw new RangeError(`km ${km} is past the end of alignment`);
  const fraction = (km - start.km) / (end.km - start.km);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
  };
}
