import { randomUUID } from 'node:crypto';

import { MAX_HAZARD_PHOTO_SIZE_BYTES } from '@railhead/contracts';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  createInspectedLine,
  createPhotoImage,
  reportTestHazard,
} from '../../support/test-hazard.ts';
import { startTestServer } from '../../support/test-server.ts';

const PHOTO = await createPhotoImage().toBuffer();

const server = await startTestServer();
afterAll(() => server.stop());
const { dispatcher, inspector } = await createInspectedLine(server);

let hazard;
beforeEach(async () => {
  hazard = await reportTestHazard(inspector);
});

function createPhotoPath() {
  return `/hazards/${hazard.id}/photos/${randomUUID()}`;
}

function uploadPhoto(path, content = PHOTO, session = inspector) {
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return session.http.put(path, body);
}

async function readMetadata(path) {
  const { data } = await dispatcher.http.get(path, {
    responseType: 'arraybuffer',
  });
  return sharp(data).metadata();
}

test('a stored photo has no EXIF data', async () => {
  const path = createPhotoPath();
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 0/1 0/1' } };
  await uploadPhoto(path, await createPhotoImage().withExif(exif).toBuffer());
  expect((await readMetadata(path)).exif).toBeUndefined();
});

test('a photo is rotated to its EXIF orientation', async () => {
  const path = createPhotoPath();
  await uploadPhoto(
    path,
    await createPhotoImage().withMetadata({ orientation: 6 }).toBuffer()
  );
  expect(await readMetadata(path)).toMatchObject({ width: 600, height: 800 });
});

test('a photo has a thumbnail', async () => {
  const path = createPhotoPath();
  await uploadPhoto(path);
  expect(await readMetadata(`${path}?rendition=thumbnail`)).toMatchObject({
    width: 360,
    height: 270,
  });
});

test.each(['png', 'webp'])('a %s photo is stored as JPEG', async (format) => {
  const path = createPhotoPath();
  await uploadPhoto(path, await createPhotoImage().toFormat(format).toBuffer());
  expect((await readMetadata(path)).format).toBe('jpeg');
});

test('a repeated upload stores one photo', async () => {
  const path = createPhotoPath();
  await uploadPhoto(path);
  expect((await uploadPhoto(path)).data.photos).toHaveLength(1);
});

test('the sixth photo is refused', async () => {
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => uploadPhoto(createPhotoPath()))
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 200, 200, 409,
  ]);
});

test.each([
  ['text', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', PHOTO.subarray(0, PHOTO.length / 2)],
  ['an empty file', ''],
])('%s is refused', async (_name, content) => {
  expect((await uploadPhoto(createPhotoPath(), content)).status).toBe(422);
});

test('a request without a file is refused', async () => {
  expect((await inspector.http.put(createPhotoPath(), {})).status).toBe(422);
});

test.each([
  [MAX_HAZARD_PHOTO_SIZE_BYTES, 200],
  [MAX_HAZARD_PHOTO_SIZE_BYTES + 1, 413],
])('a photo of %i bytes gets status %i', async (sizeBytes, status) => {
  const content = Buffer.concat([PHOTO], sizeBytes);
  expect((await uploadPhoto(createPhotoPath(), content)).status).toBe(status);
});

test('only the reporter can add a photo', async () => {
  expect((await uploadPhoto(createPhotoPath(), PHOTO, dispatcher)).status).toBe(
    403
  );
});

test('a photo that arrives after the hazard was closed is stored', async () => {
  await dispatcher.postJson(`/hazards/${hazard.id}/close`);
  expect((await uploadPhoto(createPhotoPath())).data.photos).toHaveLength(1);
});

test('a photo is not readable without a token', async () => {
  const path = createPhotoPath();
  await uploadPhoto(path);
  expect((await server.http.get(path)).status).toBe(401);
});

test('a photo is not readable from another line', async () => {
  const path = createPhotoPath();
  await uploadPhoto(path);
  const otherLine = await createInspectedLine(server);
  expect((await otherLine.dispatcher.http.get(path)).status).toBe(404);
});
