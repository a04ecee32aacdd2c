import { createRefusal, PHOTO, startTestOutbox } from './test-outbox.ts';

let device, rejectedItem;
beforeEach(async () => {
  device = await startTestOutbox({
    responses: { '/a': createRefusal(422, 'Off the line.') },
  });
  await device.enqueuePath('/a');
  await device.enqueuePath('/a/photo', { recordId: '/a', file: PHOTO });
  [rejectedItem] = device.listItems();
});

test("a rejected item retains the server's message", () => {
  expect(rejectedItem).toMatchObject({
    status: 'rejected',
    errorMessage: 'Off the line.',
  });
});

test('a rejected item is not retried', async () => {
  await device.advanceTime(30_000);
  expect(device.requests).toHaveLength(1);
});

test('a rejected item holds only its dependants', async () => {
  await device.enqueuePath('/b');
  await device.enqueuePath('/b/photo', { recordId: '/b', file: PHOTO });
  expect(device.sentPaths).toEqual(['/b', '/b/photo']);
});

test('a rejected upload does not hold the other uploads of its record', async () => {
  device.responses['/b/photo-1'] = createRefusal(413);
  await device.enqueuePath('/b/photo-1', { recordId: '/b', file: PHOTO });
  await device.enqueuePath('/b/photo-2', { recordId: '/b', file: PHOTO });
  expect(device.sentPaths).toEqual(['/b/photo-2']);
});

test('a corrected item is sent before the dependants of the original', async () => {
  await device.enqueuePath('/corrected', {
    recordId: '/a',
    replacesItemId: rejectedItem.id,
  });
  expect(device.sentPaths).toEqual(['/corrected', '/a/photo']);
});

test('a rejected item can be queued again unchanged', async () => {
  delete device.responses['/a'];
  await device.runAction(() => device.outbox.retryItem(rejectedItem));
  expect(device.sentPaths).toEqual(['/a', '/a/photo']);
});

test('discarding an item deletes its dependants and their files', async () => {
  await device.runAction(() => device.outbox.discardItem(rejectedItem));
  expect(device.sentPaths).toEqual([]);
  expect(device.adapters.keyValueStorage.items.size).toBe(0);
  expect(device.adapters.attachmentStorage.files.size).toBe(0);
});
