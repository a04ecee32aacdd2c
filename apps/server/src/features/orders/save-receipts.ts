import type { DispatchOrder, OrderReceipt } from '@railhead/contracts';
import { uniqBy } from 'es-toolkit';

import type { Actor } from '../../core/access/actor.ts';
import { getLineRoom, getRoleRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';

const UPDATE_RECEIPTS = `
  UPDATE order_receipt SET
    status = change.status, delivered_at = "deliveredAt", confirmed_at = "confirmedAt",
    confirmed_by = "confirmedBy", confirmer_name = "confirmerName",
    due_at = CASE WHEN change.status <> 'confirmed' THEN due_at END
  FROM json_to_recordset($1) AS change (
    "orderId" uuid, "trainId" uuid, status text, "deliveredAt" timestamptz,
    "confirmedAt" timestamptz, "confirmedBy" uuid, "confirmerName" text
  )
  WHERE order_id = "orderId" AND train_id = "trainId"`;

export interface ReceiptChange {
  readonly driver: Actor;
  readonly order: Pick<DispatchOrder, 'number' | 'authorisesEntry'>;
  readonly receipt: OrderReceipt;
}

function formatSummary({ order, receipt }: ReceiptChange): string {
  return receipt.status === 'confirmed'
    ? `Confirmed order ${order.number} on ${receipt.trainCode}`
    : `Order ${order.number} reached the terminal of ${receipt.trainCode}`;
}

/** Stores, audits and publishes `changes`, which are oldest first. */
export async function saveReceipts(
  transaction: LineTransaction,
  changes: readonly ReceiptChange[]
): Promise<void> {
  if (changes.length === 0) return;
  const { manager, lineId } = transaction;
  const newestReceipts = uniqBy(
    changes.map(({ receipt }) => receipt).toReversed(),
    ({ orderId, trainId }) => `${orderId}:${trainId}`
  );
  await manager.query(UPDATE_RECEIPTS, [JSON.stringify(newestReceipts)]);
  await transaction.recordAudit(
    ...changes.map((change) => ({
      actor: change.driver,
      action: `order.${change.receipt.status}`,
      subjectId: change.receipt.orderId,
      trainIds: [change.receipt.trainId],
      summary: formatSummary(change),
    }))
  );

  const dispatcherRooms = [getRoleRoom(lineId, 'dispatcher')];
  for (const { order, receipt } of changes) {
    transaction.publishEvent(dispatcherRooms, 'order:status', { receipt });
    if (receipt.status === 'confirmed' && order.authorisesEntry)
      transaction.publishEvent([getLineRoom(lineId)], 'line:changed', {});
  }
}
