import { LineCache } from './line-cache';

const line = { version: 1 };

function createLiveLine(zoneId) {
  return { line, positions: {}, fixRejections: {}, zones: [{ id: zoneId }] };
}

test('a burst of writes stores only the newest line', async () => {
  const cache = new LineCache({ writeItem: async () => {} }, 'user');
  const results = await Promise.all(
    ['a', 'b', 'c'].map((zoneId) => cache.writeLine(createLiveLine(zoneId), 0))
  );
  expect(results).toEqual([false, false, true]);
});
