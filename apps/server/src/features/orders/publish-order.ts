import type { DispatchOrder } from '@railhead/contracts';
import { Any } from 'typeorm';

import {
  getRoleRoom,
  getUnitRoom,
  getUserRoom,
} from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { restrictToTrain } from './load-orders.ts';

/** Sends `order` to the dispatchers and to each of its recipients. */
export async function publishOrder(
  transaction: LineTransaction,
  eventName: 'order:new' | 'order:changed',
  order: DispatchOrder
): Promise<void> {
  const { manager, lineId } = transaction;
  const trains = await manager.findBy(TrainEntity, {
    lineId,
    id: Any(order.receipts.map((receipt) => receipt.trainId)),
  });
  for (const { id, driverUserId } of trains) {
    if (!driverUserId) continue;
    transaction.publishEvent([getUserRoom(driverUserId)], eventName, {
      order: restrictToTrain(order, id),
    });
  }

  const rooms = [getRoleRoom(lineId, 'dispatcher')];
  if (order.unitId) rooms.push(getUnitRoom(lineId, order.unitId));
  transaction.publishEvent(rooms, eventName, { order });
}
