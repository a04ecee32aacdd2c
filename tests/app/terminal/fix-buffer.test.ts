import {
  CHUNK_READING_COUNT,
  FixBuffer,
  MAX_CHUNK_COUNT,
} from '@/features/terminal/domain/fix-buffer';

import { createMemoryStorage } from '../../support/app/fake-storage.ts';
import { createReading } from './create-reading.ts';

test('the buffer holds 24 hours at 1 Hz', () => {
  expect(CHUNK_READING_COUNT * MAX_CHUNK_COUNT).toBeGreaterThanOrEqual(
    24 * 3600
  );
});

test('a full buffer drops its oldest chunk', async () => {
  const storage = createMemoryStorage();
  // Each launch of the app starts a new chunk.
  for (let seconds = 0; seconds <= MAX_CHUNK_COUNT; seconds++) {
    await new FixBuffer(storage, 'train').appendReading(createReading(seconds));
  }
  const chunk = await new FixBuffer(storage, 'train').readOldestChunk();
  expect(chunk.readings).toEqual([createReading(1)]);
});

test('a reading added during an upload survives the deletion of that chunk', async () => {
  const buffer = new FixBuffer(createMemoryStorage(), 'train');
  await buffer.appendReading(createReading(1));
  const uploadedChunk = await buffer.readOldestChunk();
  await buffer.appendReading(createReading(2));
  await buffer.deleteChunk(uploadedChunk);
  expect((await buffer.readOldestChunk()).readings).toEqual([createReading(2)]);
});

test('the readings of one train are not those of another', async () => {
  const storage = createMemoryStorage();
  await new FixBuffer(storage, 'train').appendReading(createReading(1));
  expect(await new FixBuffer(storage, 'other').readOldestChunk()).toBeNull();
});

test('a truncated file keeps its complete readings', async () => {
  const storage = createMemoryStorage();
  const buffer = new FixBuffer(storage, 'train');
  await buffer.appendReading(createReading(1));
  await buffer.appendReading(createReading(2));
  const [[key, text]] = storage.items;
  storage.items.set(key, text.slice(0, -5));
  expect((await buffer.readOldestChunk()).readings).toEqual([createReading(1)]);
});
