import { expect, test } from 'vitest';

import { createPreview, type ImportJob } from './create-preview.ts';

const POSITIONS = '[[10,0],[10.01,0]]';
const MEASURED_ROWS = [
  { lat: 0, lon: 10, km: 419 },
  { lat: 0, lon: 10.01, km: 420.113195 },
];

function previewAlignment(text: string, job?: Partial<ImportJob>) {
  return createPreview({
    table: 'alignment',
    line: { startKm: 419, endKm: 450 },
    content: Buffer.from(text),
    ...job,
  });
}

function createGeoJson(positionsByName: Record<string, string>) {
  const features = Object.entries(positionsByName).map(([name, positions]) => ({
    type: 'Feature',
    properties: { name },
    geometry: { type: 'LineString', coordinates: JSON.parse(positions) },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

test.each([
  ['CSV', 'latitude,longitude\n0,10\n0,10.01'],
  ['GeoJSON', createGeoJson({ Main: POSITIONS })],
  [
    'GPX',
    '<gpx><trk><trkseg><trkpt lat="0" lon="10"/><trkpt lat="0" lon="10.01"/></trkseg></trk></gpx>',
  ],
  [
    'GPX with elevations and extensions',
    `<gpx><trk><trkseg>
      <trkpt lat="0" lon="10"><ele>4</ele><extensions><x:hr>90</x:hr></extensions></trkpt>
      <trkpt lat="0" lon="10.01"><time>2027-01-08T01:00:00Z</time></trkpt>
    </trkseg></trk></gpx>`,
  ],
  [
    'KML',
    '<kml><Placemark><LineString><coordinates>10,0 10.01,0</coordinates></LineString></Placemark></kml>',
  ],
])('%s without km is measured from the line start', async (_format, text) => {
  expect(await previewAlignment(text)).toMatchObject({
    rows: MEASURED_ROWS,
    errors: [],
    isMeasured: true,
  });
});

test.each([
  ['projected metres', 'easting,northing\n652000,6862000', 'projected'],
  ['decreasing km', 'lat,lon,km\n0,10,421\n0,11,420', 'must increase'],
  ['more length than the line', 'lat,lon\n0,10\n0,11', 'outside the line'],
  ['a single point', 'lat,lon\n0,10', 'two different points'],
  ['only waypoints', '<gpx><wpt lat="0" lon="10"/></gpx>', 'no track'],
  ['LandXML', '<LandXML/>', 'LandXML'],
  ['cut-off GeoJSON', '{"type":"Feat', 'GeoJSON'],
  [
    'cut-off GPX',
    '<gpx><trk><trkseg><trkpt lat="0" lon="10"/><trkpt lat="0" lon="10.01"/>',
    'cut off',
  ],
])('the error for %s names the cause', async (_fault, text, cause) => {
  expect((await previewAlignment(text)).errors[0]?.message).toContain(cause);
});

test('reverse measures from the last point', async () => {
  const { rows } = await previewAlignment(createGeoJson({ Main: POSITIONS }), {
    reverse: true,
  });
  expect(rows[0]).toEqual({ lat: 0, lon: 10.01, km: 419 });
});

test('pieces that meet end to end need no choice', async () => {
  const text = createGeoJson({ A: POSITIONS, B: '[[10.02,0],[10.01,0]]' });
  expect(await previewAlignment(text)).toMatchObject({
    rowCount: 3,
    choices: [],
  });
});

test('separate lines are offered joined and by name', async () => {
  const { choices } = await previewAlignment(
    createGeoJson({
      Red: POSITIONS,
      Yellow: '[[10.01,0],[10.02,0]]',
      Blue: '[[11,0],[11.01,0]]',
    })
  );
  expect(choices.map(({ name }) => name)).toEqual([
    'Red + Yellow',
    'Blue',
    'Red',
    'Yellow',
  ]);
});

test('choiceIndex selects one of the separate lines', async () => {
  const text = createGeoJson({ Blue: '[[11,0],[11.01,0]]', Red: POSITIONS });
  const { rows } = await previewAlignment(text, { choiceIndex: 1 });
  expect(rows).toEqual(MEASURED_ROWS);
});

test('a sample keeps the first and last row', async () => {
  const text = 'lat,lon,km\n0,1,420\n0,2,421\n0,3,422';
  expect(await previewAlignment(text, { sampleSize: 2 })).toMatchObject({
    rows: [{ km: 420 }, { km: 422 }],
    rowCount: 3,
  });
});
