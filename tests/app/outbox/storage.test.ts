import { PHOTO, startTestOutbox } from './test-outbox.ts';

/** Returns the adapters of a device on which user-1 left `paths` unsent. */
async function createDeviceWithItems(paths, fields) {
  const device = await startTestOutbox();
  device.stopSending();
  await Promise.all(paths.map((path) => device.enqueuePath(path, fields)));
  return device.adapters;
}

test('a restart sends the stored items in order, whatever the order of their keys', async () => {
  const paths = Array.from({ length: 12 }, (_, index) => `/${index}`);
  const adapters = await createDeviceWithItems(paths);
  const keys = await adapters.keyValueStorage.listKeys('outbox:');
  adapters.keyValueStorage.listKeys = async () => keys.toReversed();

  expect((await startTestOutbox({ adapters })).sentPaths).toEqual(paths);
});

test('an item in stored format 1 is sent', async () => {
  const adapters = await createDeviceWithItems([]);
  const item = {
    formatVersion: 1,
    id: 'item-1',
    sequence: 1,
    lineId: 'line-1',
    kind: 'hazard',
    recordId: 'hazard-1',
    title: 'Hazard at K10+000',
    request: { method: 'POST', path: '/hazards', body: { km: 10 } },
    queuedAt: '2027-01-08T01:00:00.000Z',
    status: 'queued',
    errorMessage: null,
  };
  await adapters.keyValueStorage.writeItem(
    'outbox:user-1:item-1',
    JSON.stringify(item)
  );

  expect((await startTestOutbox({ adapters })).requests).toMatchObject([
    item.request,
  ]);
});

test('an unreadable item is counted and retained, and blocks nothing', async () => {
  const adapters = await createDeviceWithItems(['/a']);
  await adapters.keyValueStorage.writeItem(
    'outbox:user-1:newer',
    '{"formatVersion":2}'
  );

  const device = await startTestOutbox({ adapters });

  expect(device.outbox.store.getState().unreadableCount).toBe(1);
  expect([...adapters.keyValueStorage.items.keys()]).toEqual([
    'outbox:user-1:newer',
  ]);
});

test('an item is not sent after its user moved to another line', async () => {
  const adapters = await createDeviceWithItems(['/a']);
  const device = await startTestOutbox({
    adapters,
    user: { id: 'user-1', lineId: 'line-2' },
  });
  expect(device.requests).toEqual([]);
  expect(device.listItems()).toMatchObject([{ status: 'rejected' }]);
});

test('an upload whose file is missing is rejected', async () => {
  const adapters = await createDeviceWithItems(['/photo'], { file: PHOTO });
  adapters.attachmentStorage.files.clear();
  expect((await startTestOutbox({ adapters })).listItems()).toMatchObject([
    { errorMessage: 'The file is no longer on this device.' },
  ]);
});

test('a sent upload leaves no file behind', async () => {
  const device = await startTestOutbox();
  await device.enqueuePath('/photo', { file: PHOTO });
  expect(device.adapters.attachmentStorage.files.size).toBe(0);
});

test('an item that the storage refuses is reported as an error, not as queued', async () => {
  const device = await startTestOutbox();
  device.adapters.keyValueStorage.writeItem = () =>
    Promise.reject(new Error('Disk full'));

  const result = await device.enqueuePath('/a');

  expect(result.error.message).toMatch(/could not be saved/);
  expect(device.listItems()).toEqual([]);
});
