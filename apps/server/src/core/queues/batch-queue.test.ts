import { expect, test, vi } from 'vitest';

import { BatchQueue } from './batch-queue.ts';

test('items that arrive during a batch share the next one', async () => {
  const processBatch = vi.fn(async (items: readonly number[]) => items);
  const queue = new BatchQueue(processBatch);
  await Promise.all([1, 2, 3].map((item) => queue.enqueueItem(item)));
  expect(processBatch.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

test('an error result fails only its own item', async () => {
  const queue = new BatchQueue(async (items: readonly number[]) =>
    items.map((item) => (item === 2 ? new Error('refused') : item))
  );
  const results = await Promise.allSettled(
    [1, 2, 3].map((item) => queue.enqueueItem(item))
  );
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test('the queue continues after a failed batch', async () => {
  const processBatch = vi
    .fn(async (items: readonly number[]) => items)
    .mockRejectedValueOnce(new Error('connection lost'));
  const queue = new BatchQueue(processBatch);
  const results = await Promise.allSettled(
    [1, 2].map((item) => queue.enqueueItem(item))
  );
  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
