import type { Train } from '@railhead/contracts';
import { compact } from 'es-toolkit';

import { getLineRoom, getUserRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';

export function publishTrain(
  transaction: LineTransaction,
  train: Train,
  previousDriverId: string | null
): void {
  transaction.publishEvent([getLineRoom(train.lineId)], 'train:changed', {
    train,
  });
  if (train.driverUserId === previousDriverId) return;
  // The snapshot of a driver holds the orders and alarms of their train.
  const driverIds = compact([previousDriverId, train.driverUserId]);
  transaction.publishEvent(driverIds.map(getUserRoom), 'line:changed', {});
}
