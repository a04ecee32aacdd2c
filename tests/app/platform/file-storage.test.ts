import { File, Paths } from 'expo-file-system';

import {
  createAttachmentStorage,
  createFileStorage,
} from '@/platform/native/file-storage';

afterEach(() => jest.restoreAllMocks());

test('a value is readable after a restart', async () => {
  await createFileStorage().writeItem('line', 'cached');

  expect(await createFileStorage().readItem('line')).toBe('cached');
});

test('a key with path characters is listed unchanged', async () => {
  const storage = createFileStorage();
  const key = 'fixes:../a_1_/50%站';

  await storage.writeItem(key, '[]');

  expect(await storage.listKeys('fixes:')).toEqual([key]);
});

test('concurrent writes do not mix their values', async () => {
  const storage = createFileStorage();
  const keys = ['first', 'second', 'third'];

  await Promise.all(keys.map((key) => storage.writeItem(key, key)));

  expect(await Promise.all(keys.map(storage.readItem))).toEqual(keys);
});

test('a deleted value reads as null', async () => {
  const storage = createFileStorage();
  await storage.writeItem('deleted', 'value');

  await storage.deleteItem('deleted');

  expect(await storage.readItem('deleted')).toBeNull();
});

test('a restart finishes a write that had deleted the old value', async () => {
  const storage = createFileStorage();
  await storage.writeItem('interrupted', 'old');
  const { move } = File.prototype;
  jest
    .spyOn(File.prototype, 'move')
    .mockImplementation(async function (target) {
      if (!target.exists) return move.call(this, target);
      target.delete();
      throw new Error('The process was terminated');
    });
  await expect(storage.writeItem('interrupted', 'new')).rejects.toThrow();

  expect(await createFileStorage().readItem('interrupted')).toBe('new');
});

test('an attachment outlasts its file in the cache', async () => {
  const storage = createAttachmentStorage();
  const cachedFile = new File(Paths.cache, 'photo.jpeg');
  await cachedFile.write('pixels');

  await storage.saveAttachment('photo', { uri: cachedFile.uri });
  cachedFile.delete();

  const savedFile = new File(await storage.getAttachmentUri('photo'));
  expect(await savedFile.text()).toBe('pixels');
});
