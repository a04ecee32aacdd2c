import { MAX_NAME_LENGTH } from '@railhead/contracts';
import { joinPolylines, type Polyline } from '@railhead/domain';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { assertRowCount, UnreadableFileError } from './file-errors.ts';
import { MAX_CHOICE_COUNT, type Sheet } from './sheet.ts';

/** An element that holds only text, other than `name`. */
const GPX_DETAIL_ELEMENT = /<(?!name>)([\w:]+)>[^<]*<\/\1>\s*/g;

const positionsSchema = z.array(z.tuple([z.number(), z.number()], z.unknown()));

const geoJsonSchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  properties: z.object({ name: z.unknown().optional() }).nullish(),
  geometry: z.unknown().optional(),
  geometries: z.array(z.unknown()).optional(),
  features: z.array(z.unknown()).optional(),
});

/** The line strings anywhere in a GeoJSON object. Points and polygons are ignored. */
function listPolylines(value: unknown, parentName = ''): Polyline[] {
  const { type, coordinates, properties, ...children } =
    geoJsonSchema.parse(value);
  const name = String(properties?.name ?? parentName);
  if (type === 'LineString' || type === 'MultiLineString') {
    return z
      .array(positionsSchema)
      .parse(type === 'LineString' ? [coordinates] : coordinates)
      .map((positions) => ({
        name,
        points: positions.map(([lon, lat]) => ({ lat, lon })),
      }));
  }
  return (children.features ?? children.geometries ?? [children.geometry])
    .filter(Boolean)
    .flatMap((child) => listPolylines(child, name));
}

/** In a network, two named lines can meet end to end, so each is also offered alone. */
function listSeparateLines(pieces: readonly Polyline[]): Polyline[] {
  const lines = joinPolylines(pieces);
  if (lines.length === 1 || lines.length > MAX_CHOICE_COUNT) return lines;

  const lineNames = new Set(lines.map(({ name }) => name));
  const namedParts = [...Map.groupBy(pieces, ({ name }) => name)]
    .filter(([name]) => name !== '' && !lineNames.has(name))
    .flatMap(([, namedPieces]) => joinPolylines(namedPieces));
  return [...lines, ...namedParts].slice(0, MAX_CHOICE_COUNT);
}

function createSheets(pieces: readonly Polyline[]): Sheet[] {
  assertRowCount(sumBy(pieces, ({ points }) => points.length));
  const polylines = listSeparateLines(pieces);
  if (polylines.length === 0) {
    throw new UnreadableFileError(
      'The file holds no track, route or line. Separate points and areas cannot form an alignment.'
    );
  }
  return polylines.map(({ name, points }, lineIndex) => ({
    name: name.slice(0, MAX_NAME_LENGTH) || `Line ${lineIndex + 1}`,
    rowLabel: 'Point',
    rows: [
      ['lat', 'lon'],
      ...points.map(({ lat, lon }) => [String(lat), String(lon)]),
    ].map((cells, number) => ({ number, cells })),
  }));
}

function readPolylines(
  formatName: string,
  toGeoJson: () => unknown
): Polyline[] {
  try {
    return listPolylines(toGeoJson());
  } catch {
    throw new UnreadableFileError(
      `The file is not valid ${formatName}: it is cut off, or its structure or coordinates are malformed.`
    );
  }
}

/** One sheet of `lat` and `lon` for each separate line. */
export function readGeoJson(text: string): Sheet[] {
  return createSheets(readPolylines('GeoJSON', () => JSON.parse(text)));
}

/** Reads GPX or KML into one sheet of `lat` and `lon` for each separate line. */
export function readXml(text: string): Sheet[] {
  // Building the DOM of an oversized GPX file takes several seconds.
  const gpxPointCount = text.match(/<(trk|rte)pt\b/g)?.length ?? 0;
  assertRowCount(gpxPointCount);
  // The unused elevation and time of each point would quadruple the parsing cost.
  const xml = gpxPointCount > 0 ? text.replace(GPX_DETAIL_ELEMENT, '') : text;
  const document = new DOMParser({
    errorHandler: () => {
      throw new UnreadableFileError(
        'The file is not well-formed XML: it is cut off or damaged.'
      );
    },
  }).parseFromString(xml, 'text/xml');

  const rootName = document.documentElement?.localName;
  if (rootName === 'gpx')
    return createSheets(readPolylines('GPX', () => gpx(document)));
  if (rootName === 'kml')
    return createSheets(readPolylines('KML', () => kml(document)));
  const formatName = rootName === 'LandXML' ? rootName : 'This kind of XML';
  throw new UnreadableFileError(
    `${formatName} is not supported. Export the alignment in WGS84 degrees as CSV, XLSX, GPX, KML or GeoJSON.`
  );
}
