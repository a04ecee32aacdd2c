import { expect, test, vi } from 'vitest';

import { UnavailableError } from '../errors/request-error.ts';
import { BatchQueue } from './batch-queue.ts';

const MAX_PENDING_COUNT = 10;

test('items that arrive during a batch share the next one', async () => {
  const processBatch = vi.fn(async (items: readonly number[]) => items);
  const queue = new BatchQueue(processBatch, MAX_PENDING_COUNT);
  await Promise.all([1, 2, 3].map((item) => queue.enqueueItem(item)));
  expect(processBatch.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

test('an error result fails only its own item', async () => {
  const queue = new BatchQueue(
    async (items: readonly number[]) =>
      items.map((item) => (item === 2 ? new Error('refused') : item)),
    MAX_PENDING_COUNT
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
    .mockRejectedValueOnce(new UnavailableError('connection lost'));
  const queue = new BatchQueue(processBatch, MAX_PENDING_COUNT);
  const results = await Promise.allSettled(
    [1, 2].map((item) => queue.enqueueItem(item))
  );
  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('an item past maxPendingCount is refused', async () => {
  const queue = new BatchQueue(async (items: readonly number[]) => items, 1);
  const results = await Promise.allSettled(
    [1, 2, 3].map((item) => queue.enqueueItem(item))
  );
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
  ]);
});
