import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { DispatchOrder } from '@railhead/contracts';
import { hasOverdueAlert, toIsoInstant } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { getRoleRoom, getUserRoom } from '../../core/realtime/rooms.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { getLineOrder } from './load-orders.ts';
import { DispatchOrderEntity, OrderReceiptEntity } from './order.entities.ts';

const DEADLINE_POLL_INTERVAL_MS = 1000;
const NEWLY_OVERDUE = 'receipt.dueAt <= :now AND receipt.overdueAt IS NULL';

async function markOverdue(
  transaction: LineTransaction,
  receipt: OrderReceiptEntity
): Promise<void> {
  const { manager, lineId, now: overdueAt } = transaction;
  const { orderId, trainId } = receipt;
  await manager.update(OrderReceiptEntity, { orderId, trainId }, { overdueAt });

  const order = await manager.findOneByOrFail(DispatchOrderEntity, {
    id: orderId,
  });
  await transaction.recordAudit({
    action: 'order.overdue',
    subjectId: orderId,
    trainIds: [trainId],
    summary: `${receipt.trainCode} did not confirm order ${order.number} in time`,
  });

  const train = await manager.findOneBy(TrainEntity, { id: trainId, lineId });
  const rooms = [getRoleRoom(lineId, 'dispatcher')];
  if (train?.driverUserId) rooms.push(getUserRoom(train.driverUserId));
  transaction.publishEvent(rooms, 'order:overdue', {
    receipt: { ...receipt, overdueAt },
  });
}

/** Reads the deadlines again under the line lock, so that only one instance raises each alert. */
async function markOverdueReceipts(
  transaction: LineTransaction
): Promise<void> {
  const { manager, lineId, now } = transaction;
  const receipts = await manager
    .createQueryBuilder(OrderReceiptEntity, 'receipt')
    .where({ lineId })
    .andWhere(NEWLY_OVERDUE, { now })
    .getMany();
  for (const receipt of receipts) await markOverdue(transaction, receipt);
}

@Injectable()
export class OverdueOrdersService implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
    private readonly writeRunner: WriteRunner
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask(
      'overdue-orders',
      DEADLINE_POLL_INTERVAL_MS,
      () => this.raiseAlerts()
    );
  }

  /** Silences the alert. The order stays overdue until it is confirmed or corrected. */
  acknowledgeAlert(
    request: LineWriteRequest,
    orderId: string
  ): Promise<DispatchOrder> {
    const { lineId } = request.actor;
    return this.writeRunner.runLineWrite(
      request,
      lineId,
      async (transaction) => {
        const order = await getLineOrder(transaction, orderId);
        const change = { overdueAcknowledgedAt: transaction.now };
        for (const receipt of order.receipts.filter(hasOverdueAlert)) {
          const { trainId, trainCode } = receipt;
          await transaction.manager.update(
            OrderReceiptEntity,
            { orderId, trainId },
            change
          );
          await transaction.recordAudit({
            action: 'order.alert_acknowledged',
            subjectId: orderId,
            trainIds: [trainId],
            summary: `Acknowledged that ${trainCode} has not confirmed order ${order.number}`,
          });
          transaction.publishEvent(
            [getRoleRoom(lineId, 'dispatcher')],
            'order:status',
            { receipt: { ...receipt, ...change } }
          );
        }
        return getLineOrder(transaction, orderId);
      }
    );
  }

  private async raiseAlerts(): Promise<void> {
    const lines = await this.manager
      .createQueryBuilder(OrderReceiptEntity, 'receipt')
      .select('receipt.lineId', 'lineId')
      .distinct()
      .where(NEWLY_OVERDUE, { now: toIsoInstant(this.clock.getNowMs()) })
      .getRawMany<{ lineId: string }>();
    for (const { lineId } of lines) {
      await this.writeRunner.runLineWrite(
        { actor: null },
        lineId,
        markOverdueReceipts
      );
    }
  }
}
