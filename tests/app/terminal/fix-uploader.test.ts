import { waitFor } from '@testing-library/react-native';
import { errAsync, okAsync } from 'neverthrow';

import { NetworkError } from '@/core/errors/app-error';
import { ServerFixRepository } from '@/features/terminal/data/server-fix-repository';
import { FixBuffer } from '@/features/terminal/domain/fix-buffer';
import { FixUploader } from '@/features/terminal/domain/fix-uploader';

import { createMemoryStorage } from '../../support/app/fake-storage.ts';
import { FakeClock } from '../../support/fake-clock.ts';
import { createReading } from './create-reading.ts';

function createUploader() {
  const socket = {
    connected: true,
    on: jest.fn(),
    timeout: () => socket,
    emitWithAck: jest.fn(async () => ({ ok: true, accepted: true })),
  };
  const api = { sendRequest: jest.fn(() => okAsync({})) };
  const storage = createMemoryStorage();
  const options = {
    trainId: 'train',
    repository: new ServerFixRepository(socket, api),
    buffer: new FixBuffer(storage, 'train'),
    clock: new FakeClock(),
    onStorageResult: jest.fn(),
  };
  return {
    ...options,
    socket,
    api,
    storage,
    uploader: new FixUploader(options),
  };
}

test('an acknowledged fix is not buffered', async () => {
  const { uploader, storage } = createUploader();
  await uploader.sendAcceptedReading(createReading(1));
  expect(storage.items.size).toBe(0);
});

test('a fix whose acknowledgement times out is buffered', async () => {
  const { uploader, socket, buffer } = createUploader();
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));
  await uploader.sendAcceptedReading(createReading(1));
  expect(await buffer.readNewestReading()).toEqual(createReading(1));
});

test('a fix that the server could not store is buffered', async () => {
  const { uploader, socket, buffer } = createUploader();
  socket.emitWithAck.mockResolvedValue({ ok: false, code: 'unavailable' });
  await uploader.sendAcceptedReading(createReading(1));
  expect(await buffer.readNewestReading()).toEqual(createReading(1));
});

test('the newest fix is sent before the backlog', async () => {
  const { uploader, socket, api, buffer } = createUploader();
  for (const seconds of [1, 2, 3])
    await buffer.appendReading(createReading(seconds));
  const acknowledgement = Promise.withResolvers();
  socket.emitWithAck.mockReturnValue(acknowledgement.promise);

  uploader.startUploading();
  await waitFor(() =>
    expect(socket.emitWithAck).toHaveBeenCalledWith('fix', {
      trainId: 'train',
      ...createReading(3),
    })
  );
  expect(api.sendRequest).not.toHaveBeenCalled();

  acknowledgement.resolve({ ok: true, accepted: true });
  await waitFor(() => expect(api.sendRequest).toHaveBeenCalled());
});

test('a failed upload is retried with the same fixes', async () => {
  const { uploader, api, buffer, clock } = createUploader();
  await buffer.appendReading(createReading(1));
  api.sendRequest.mockReturnValueOnce(errAsync(new NetworkError()));
  uploader.startUploading();
  await waitFor(() => expect(api.sendRequest).toHaveBeenCalledTimes(1));

  await clock.advanceTime(10_000);
  await waitFor(() => expect(api.sendRequest).toHaveBeenCalledTimes(2));
  expect(api.sendRequest.mock.lastCall[0].body.fixes).toEqual([
    createReading(1),
  ]);
});

test('a full storage is reported', async () => {
  const { uploader, socket, storage, onStorageResult } = createUploader();
  socket.connected = false;
  storage.writeItem = () => Promise.reject(new Error('ENOSPC'));
  await uploader.sendAcceptedReading(createReading(1));
  expect(onStorageResult).toHaveBeenLastCalledWith(true);
});
