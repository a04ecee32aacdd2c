import type { DispatchOrder } from '@railhead/contracts';
import { groupBy, keyBy, pick } from 'es-toolkit';
import { Any, type EntityManager } from 'typeorm';

import { NotFoundError } from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import {
  DispatchOrderEntity,
  OrderReceiptEntity,
  OrderVoidEntity,
} from './order.entities.ts';

/** Joins each immutable row with its receipts, correction and void record. */
export async function loadOrderDetails(
  manager: EntityManager,
  rows: readonly DispatchOrderEntity[]
): Promise<DispatchOrder[]> {
  if (rows.length === 0) return [];
  const anyOrderId = Any(rows.map((row) => row.id));
  const receipts = await manager.find(OrderReceiptEntity, {
    where: { orderId: anyOrderId },
    order: { trainCode: 'ASC' },
  });
  const voids = await manager.findBy(OrderVoidEntity, { orderId: anyOrderId });
  const corrections = await manager.findBy(DispatchOrderEntity, {
    supersedesOrderId: anyOrderId,
  });

  const receiptsByOrderId = groupBy(receipts, (receipt) => receipt.orderId);
  const voidsByOrderId = keyBy(voids, (record) => record.orderId);
  const replacementsByOrderId = new Map(
    corrections.map((order) => [
      order.supersedesOrderId,
      pick(order, ['id', 'number']),
    ])
  );
  return rows.map((row) => ({
    ...row,
    sealApplied: row.sealVersion !== null,
    replacedBy: replacementsByOrderId.get(row.id) ?? null,
    voidedAt: voidsByOrderId[row.id]?.voidedAt ?? null,
    receipts: receiptsByOrderId[row.id] ?? [],
  }));
}

/** An order of the line with every receipt, regardless of the actor. */
export async function getLineOrder(
  { manager, lineId }: Pick<LineTransaction, 'manager' | 'lineId'>,
  orderId: string
): Promise<DispatchOrder> {
  const rows = await manager.findBy(DispatchOrderEntity, {
    id: orderId,
    lineId,
  });
  const [order] = await loadOrderDetails(manager, rows);
  if (!order) throw new NotFoundError('order');
  return order;
}

/** The order as the terminal of `trainId` receives it. */
export function restrictToTrain(
  order: DispatchOrder,
  trainId: string
): DispatchOrder {
  return {
    ...order,
    receipts: order.receipts.filter((receipt) => receipt.trainId === trainId),
  };
}
