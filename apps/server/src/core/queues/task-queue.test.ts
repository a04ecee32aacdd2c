import { expect, test } from 'vitest';

import { TaskQueue } from './task-queue.ts';

test('a task starts only after the running one has finished', async () => {
  const queue = new TaskQueue({ concurrency: 1, maxPendingCount: 2 });
  const events = [];
  const recordRun = async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
  };
  await Promise.all([queue.runTask(recordRun), queue.runTask(recordRun)]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a task past maxPendingCount is refused', async () => {
  const queue = new TaskQueue({ concurrency: 1, maxPendingCount: 1 });
  void queue.runTask(() => Promise.withResolvers().promise);
  await expect(queue.runTask(async () => 1)).rejects.toMatchObject({
    status: 429,
  });
});

test('a failed task releases its slot', async () => {
  const queue = new TaskQueue({ concurrency: 1, maxPendingCount: 1 });
  await expect(
    queue.runTask(() => Promise.reject(new Error('failed')))
  ).rejects.toThrow('failed');
  expect(await queue.runTask(async () => 1)).toBe(1);
});
