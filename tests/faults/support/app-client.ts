import { createUserDependencies } from '@/composition/create-dependencies';
import { ApiClient } from '@/core/api/api-client';
import { maintainConnection } from '@/core/realtime/app-socket';
import { systemClock } from '@/platform/shared/system-clock';

import { createFakeSystem } from '../../support/app/fake-device.ts';
import { nodeUploadEncoder } from '../../support/app/fake-files.ts';
import {
  createMemoryAttachmentStorage,
  createMemoryStorage,
} from '../../support/app/fake-storage.ts';
import { startTcpProxy } from '../../support/tcp-proxy.ts';

/** The app's socket, line synchronizer and outbox, without screens, behind a proxy. */
export async function startAppClient(session, serverUrl) {
  const { token, user } = session;
  const link = await startTcpProxy(serverUrl);
  const dependencies = createUserDependencies(
    {
      serverUrl: link.url,
      clock: systemClock,
      system: createFakeSystem(),
      keyValueStorage: createMemoryStorage(),
      fileStorage: createMemoryStorage(),
      attachmentStorage: createMemoryAttachmentStorage(),
      uploadEncoder: nodeUploadEncoder,
    },
    { token, user, api: new ApiClient({ serverUrl: link.url, token }) }
  );
  const { socket, outbox, lineSynchronizer } = dependencies;

  const receivedAlertIds = [];
  socket.on('alarm:changed', ({ alarm }) => receivedAlertIds.push(alarm.id));
  socket.on('order:overdue', ({ receipt }) =>
    receivedAlertIds.push(receipt.orderId)
  );
  const stopCallbacks = [
    outbox.startSending(),
    maintainConnection({ ...dependencies, onRefused() {} }),
    link.close,
  ];

  return {
    ...dependencies,
    session,
    link,
    receivedAlertIds,
    getSyncState: () => lineSynchronizer.store.getState(),
    stop: () => stopCallbacks.forEach((stopTask) => stopTask()),
  };
}
