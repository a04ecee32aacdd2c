// Writes the icons and sounds of apps/mobile/assets.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { ICONS } from './icons.ts';
import { encodeWav, SOUNDS } from './sounds.ts';

const ASSET_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../../apps/mobile/assets'
);

for (const [name, svg] of Object.entries(ICONS)) {
  await sharp(Buffer.from(svg)).toFile(
    path.join(ASSET_DIRECTORY, 'images', `${name}.png`)
  );
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  await writeFile(
    path.join(ASSET_DIRECTORY, 'sounds', `${name}.wav`),
    encodeWav(tones)
  );
}
