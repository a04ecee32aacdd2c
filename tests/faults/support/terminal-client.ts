import { reportOrderDeliveries } from '@/features/orders/data/report-order-deliveries';
import { enqueueConfirmation } from '@/features/orders/domain/queued-confirmations';
import { OrderInbox } from '@/features/orders/presentation/stores/order-inbox';
import { ServerFixRepository } from '@/features/terminal/data/server-fix-repository';
import { FixBuffer } from '@/features/terminal/domain/fix-buffer';
import { FixUploader } from '@/features/terminal/domain/fix-uploader';

import { startAppClient } from './app-client.ts';

function confirmEveryOrder(inbox, outbox) {
  const confirmedIds = new Set();
  return inbox.store.subscribe(({ orders }) => {
    for (const order of orders.filter(({ id }) => !confirmedIds.has(id))) {
      confirmedIds.add(order.id);
      void enqueueConfirmation(outbox, order, new Date().toISOString());
    }
  });
}

/** An app client that also buffers and sends fixes, and confirms each order at once. */
export async function startTerminalClient({ train, driver }, serverUrl) {
  const client = await startAppClient(driver, serverUrl);
  const inbox = new OrderInbox({
    ...client,
    userId: client.user.id,
    storageKey: 'confirmations',
  });
  const buffer = new FixBuffer(client.fileStorage, train.id);
  const uploader = new FixUploader({
    trainId: train.id,
    repository: new ServerFixRepository(client.socket, client.api),
    buffer,
    clock: client.clock,
    onStorageResult() {},
  });
  const stopCallbacks = [
    confirmEveryOrder(inbox, client.outbox),
    inbox.watchOrders(),
    reportOrderDeliveries(client),
    uploader.startUploading(),
    client.stop,
  ];

  return {
    ...client,
    train,
    inbox,
    buffer,
    uploader,
    stop: () => stopCallbacks.forEach((stopTask) => stopTask()),
  };
}
