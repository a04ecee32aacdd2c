import type { DispatchOrder } from '@railhead/contracts';
import type { Occupancy, TimeRange } from '@railhead/domain';
import { pick } from 'es-toolkit';

import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { UnitEntity } from '../accounts/account.entities.ts';
import { findCurrentSealVersion } from '../seals/read-seals.ts';
import { issueOrder } from './issue-order.ts';
import { OrderVoidEntity } from './order.entities.ts';
import { withdrawOrder } from './withdraw-order.ts';

interface ApprovedPlan extends Occupancy, TimeRange {
  readonly id: string;
  readonly unitId: string;
}

/** @throws InvalidStateError `seal_missing` until a seal has been uploaded. */
export async function issueConstructionOrder(
  transaction: LineTransaction,
  plan: ApprovedPlan,
  text: string
): Promise<DispatchOrder> {
  const { manager } = transaction;
  if ((await findCurrentSealVersion(manager)) === null) {
    throw new InvalidStateError(
      'seal_missing',
      'No seal has been uploaded. Ask an administrator to upload the seal, then approve the plan.'
    );
  }
  const unit = await manager.findOneByOrFail(UnitEntity, { id: plan.unitId });
  return issueOrder(transaction, {
    kind: 'construction',
    text,
    trains: [],
    unitId: unit.id,
    unitName: unit.name,
    planId: plan.id,
    planLimits: pick(plan, ['fromKm', 'toKm', 'track']),
    period: pick(plan, ['startAt', 'endAt']),
  });
}

/** Voids the order of a cancelled plan, and every correction of it. */
export async function voidOrder(
  transaction: LineTransaction,
  orderId: string
): Promise<void> {
  await transaction.manager.insert(OrderVoidEntity, {
    orderId,
    voidedAt: transaction.now,
  });
  const order = await withdrawOrder(transaction, orderId);
  await transaction.recordAudit({
    action: 'order.voided',
    subjectId: orderId,
    summary: `Voided order ${order.number}`,
  });
  if (order.replacedBy) await voidOrder(transaction, order.replacedBy.id);
}
