import { expect, test, vi } from 'vitest';

import { UnavailableError } from '../errors/request-error.ts';
import { BatchQueue } from './batch-queue.ts';

/** Enqueues 1, 2 and 3 at once, and returns each result or `'rejected'`. */
function enqueueItems(processBatch, maxPendingCount = 10) {
  const queue = new BatchQueue(processBatch, maxPendingCount);
  return Promise.all(
    [1, 2, 3].map((item) => queue.enqueueItem(item).catch(() => 'rejected'))
  );
}

/** The result of each item is the size of its batch. */
async function countItems(takeItems) {
  const items = takeItems();
  return items.map(() => items.length);
}

test('items that arrive after takeItems share the next batch', async () => {
  expect(await enqueueItems(countItems)).toEqual([1, 2, 2]);
});

test('items that arrive before takeItems join the batch', async () => {
  const countLater = (takeItems) => Promise.resolve(takeItems).then(countItems);
  expect(await enqueueItems(countLater)).toEqual([3, 3, 3]);
});

test('an error result fails only its own item', async () => {
  const refuseSecond = async (takeItems) =>
    takeItems().map((item) => (item === 2 ? new Error('refused') : item));
  expect(await enqueueItems(refuseSecond)).toEqual([1, 'rejected', 3]);
});

test('the queue continues after a failed batch', async () => {
  const failOnce = vi
    .fn(countItems)
    .mockImplementationOnce(async (takeItems) => {
      takeItems();
      throw new UnavailableError('connection lost');
    });
  expect(await enqueueItems(failOnce)).toEqual(['rejected', 2, 2]);
});

test('a failure before takeItems rejects every waiting item', async () => {
  const failToConnect = () =>
    Promise.reject(new UnavailableError('connection refused'));
  expect(await enqueueItems(failToConnect)).toEqual([
    'rejected',
    'rejected',
    'rejected',
  ]);
});

test('an item past maxPendingCount is refused', async () => {
  expect(await enqueueItems(countItems, 1)).toEqual([1, 1, 'rejected']);
});
