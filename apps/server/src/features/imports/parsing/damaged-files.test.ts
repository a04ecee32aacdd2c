import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPreview } from './create-preview.ts';

const insertedText = fc.oneof(
  fc.constantFrom('', '\0', 'e999', 'null', '[]', '{}', '"', '\n', '-'),
  fc.string()
);

test.each([
  ['CSV', 'alignment', 'km,lat,lon\n0,30,104\n1,30.009,104\n'],
  ['CSV', 'tunnels', 'from,to,name\nK0+200,K0+300,Pine Tunnel\n'],
  [
    'GeoJSON',
    'alignment',
    '{"type":"LineString","coordinates":[[104,30],[104,30.009]]}',
  ],
  [
    'KML',
    'alignment',
    '<kml><Placemark><LineString><coordinates>104,30 104,30.009</coordinates></LineString></Placemark></kml>',
  ],
  [
    'GPX',
    'alignment',
    '<gpx><trk><trkseg><trkpt lat="30" lon="104"/><trkpt lat="30.009" lon="104"/></trkseg></trk></gpx>',
  ],
])(
  'a damaged %s file for %s yields a preview, not an exception',
  async (_format, table, text) => {
    const previewText = (content) =>
      createPreview({
        table,
        line: { startKm: 0, endKm: 1 },
        content: Buffer.from(content),
      });
    expect((await previewText(text)).errors).toEqual([]);

    await fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(8),
        insertedText,
        async (index, deletedCount, insertion) => {
          await previewText(
            text.slice(0, index) + insertion + text.slice(index + deletedCount)
          );
        }
      ),
      { numRuns: 500 }
    );
  }
);
