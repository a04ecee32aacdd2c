import { Injectable } from '@nestjs/common';
import type { CreateReceipt, OrderReceipt } from '@railhead/contracts';
import { advanceReceipt } from '@railhead/domain';

import type { LineActor } from '../../core/access/actor.ts';
import {
  ForbiddenError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import { TaskQueue } from '../../core/queues/task-queue.ts';
import { getLineRoom, getRoleRoom } from '../../core/realtime/rooms.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { getAssignmentEndMs } from '../trains/driver-assignments.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { DispatchOrderEntity, OrderReceiptEntity } from './order.entities.ts';

/** A socket event omits `trainId`: the train of the driver is implied. */
type ReceiptReport = Omit<CreateReceipt, 'trainId'> & {
  readonly trainId?: string;
};

async function saveReceipt(
  transaction: LineTransaction,
  order: DispatchOrderEntity,
  receipt: OrderReceipt
): Promise<void> {
  const { manager, lineId } = transaction;
  const { orderId, trainId, trainCode, status } = receipt;
  const isConfirmed = status === 'confirmed';
  await manager.update(
    OrderReceiptEntity,
    { orderId, trainId },
    isConfirmed ? { ...receipt, dueAt: null } : receipt
  );
  await transaction.recordAudit({
    action: `order.${status}`,
    subjectId: orderId,
    trainIds: [trainId],
    summary: isConfirmed
      ? `Confirmed order ${order.number} on ${trainCode}`
      : `Order ${order.number} reached the terminal of ${trainCode}`,
  });
  transaction.publishEvent(
    [getRoleRoom(lineId, 'dispatcher')],
    'order:status',
    { receipt }
  );
  if (isConfirmed && order.authorisesEntry) {
    transaction.publishEvent([getLineRoom(lineId)], 'line:changed', {});
  }
}

async function applyReport(
  transaction: LineTransaction,
  { id: driverUserId, name }: LineActor,
  report: ReceiptReport
): Promise<OrderReceipt> {
  const { manager, lineId, now } = transaction;
  const ownTrain = await manager.findOneBy(TrainEntity, { driverUserId });
  const { orderId, trainId = ownTrain?.id, occurredAt = now } = report;
  const assignmentEndMs = trainId
    ? await getAssignmentEndMs(manager, trainId, driverUserId)
    : -Infinity;
  if (Date.parse(occurredAt) >= assignmentEndMs) {
    throw new ForbiddenError('You are not the driver of this train.');
  }
  const order = await manager.findOneBy(DispatchOrderEntity, {
    id: orderId,
    lineId,
  });
  const current = await manager.findOneBy(OrderReceiptEntity, {
    orderId,
    trainId,
  });
  if (!order || !current || Date.parse(order.issuedAt) >= assignmentEndMs)
    throw new NotFoundError('order');

  const progress = advanceReceipt(current, {
    status: report.status,
    occurredAt,
    issuedAt: order.issuedAt,
    receivedAt: now,
  });
  if (!progress) return current;

  const confirmer = progress.confirmedAt
    ? { confirmedBy: driverUserId, confirmerName: name }
    : {};
  const receipt = { ...current, ...progress, ...confirmer };
  await saveReceipt(transaction, order, receipt);
  return receipt;
}

@Injectable()
export class ReceiptsService {
  private readonly queue = new TaskQueue({
    concurrency: 1,
    maxPendingCount: 2000,
  });

  constructor(private readonly writeRunner: WriteRunner) {}

  /** A repeated or outdated report succeeds and changes nothing. */
  recordReceipt(
    request: LineWriteRequest,
    report: ReceiptReport
  ): Promise<OrderReceipt> {
    const { actor } = request;
    return this.queue.runTask(() =>
      this.writeRunner.runLineWrite(request, actor.lineId, (transaction) =>
        applyReport(transaction, actor, report)
      )
    );
  }
}
