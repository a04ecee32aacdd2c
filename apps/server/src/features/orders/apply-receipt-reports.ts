import type { CreateReceipt, OrderReceipt } from '@railhead/contracts';
import { advanceReceipt } from '@railhead/domain';
import { compact, uniq } from 'es-toolkit';
import { Any } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import {
  ForbiddenError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { getAssignmentEndMs } from '../trains/driver-assignments.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { DispatchOrderEntity, OrderReceiptEntity } from './order.entities.ts';
import { type ReceiptChange, saveReceipts } from './save-receipts.ts';

/** A socket event omits `trainId`: the train of the driver is implied. */
export interface ReceiptReport extends Omit<CreateReceipt, 'trainId'> {
  readonly driver: LineActor;
  readonly trainId?: string;
}

interface AssignedReport extends ReceiptReport {
  readonly assignmentEndMs: number;
}

async function resolveAssignments(
  { manager }: LineTransaction,
  reports: readonly ReceiptReport[]
): Promise<AssignedReport[]> {
  const trains = await manager.find(TrainEntity, {
    select: { id: true, driverUserId: true },
    where: { driverUserId: Any(reports.map(({ driver }) => driver.id)) },
  });
  const assignedReports = [];
  for (const report of reports) {
    const driverId = report.driver.id;
    const ownTrain = trains.find(
      ({ driverUserId }) => driverUserId === driverId
    );
    const { trainId = ownTrain?.id } = report;
    let assignmentEndMs = ownTrain ? Infinity : -Infinity;
    if (trainId && trainId !== ownTrain?.id)
      assignmentEndMs = await getAssignmentEndMs(manager, trainId, driverId);
    assignedReports.push({ ...report, trainId, assignmentEndMs });
  }
  return assignedReports;
}

/**
 * Returns the receipt, or the refusal, for each report. A repeated or outdated
 * report succeeds and changes nothing.
 */
export async function applyReceiptReports(
  transaction: LineTransaction,
  reports: readonly ReceiptReport[]
): Promise<(OrderReceipt | Error)[]> {
  const { manager, lineId, now } = transaction;
  const assignedReports = await resolveAssignments(transaction, reports);
  const anyOrderId = Any(uniq(reports.map(({ orderId }) => orderId)));
  const orders = await manager.findBy(DispatchOrderEntity, {
    id: anyOrderId,
    lineId,
  });
  const receipts: OrderReceipt[] = await manager.findBy(OrderReceiptEntity, {
    orderId: anyOrderId,
    trainId: Any(compact(assignedReports.map(({ trainId }) => trainId))),
  });

  const changes: ReceiptChange[] = [];
  const results = assignedReports.map((report) => {
    const { driver, status, occurredAt = now, assignmentEndMs } = report;
    if (Date.parse(occurredAt) >= assignmentEndMs)
      return new ForbiddenError('You are not the driver of this train.');
    const order = orders.find(({ id }) => id === report.orderId);
    const current = receipts.findLast(
      ({ orderId, trainId }) =>
        orderId === report.orderId && trainId === report.trainId
    );
    if (!order || !current || Date.parse(order.issuedAt) >= assignmentEndMs)
      return new NotFoundError('order');

    const progress = advanceReceipt(current, {
      status,
      occurredAt,
      issuedAt: order.issuedAt,
      receivedAt: now,
    });
    if (!progress) return current;

    const confirmer = progress.confirmedAt
      ? { confirmedBy: driver.id, confirmerName: driver.name }
      : {};
    const receipt = { ...current, ...progress, ...confirmer };
    // A later report for the same receipt continues from this version.
    receipts.push(receipt);
    changes.push({ driver, order, receipt });
    return receipt;
  });
  await saveReceipts(transaction, changes);
  return results;
}
