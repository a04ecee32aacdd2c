import { Injectable } from '@nestjs/common';
import type {
  ApprovePlan,
  CancelPlan,
  ConstructionPlan,
  RejectPlan,
} from '@railhead/contracts';
import {
  canCancelPlan,
  ensureOrderNotice,
  generateConstructionOrderText,
  hasPlanEnded,
  isCancellationUnacknowledged,
  listPlanErrors,
} from '@railhead/domain';

import {
  ForbiddenError,
  InvalidStateError,
} from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineReader } from '../lines/line-reader.ts';
import {
  issueConstructionOrder,
  voidOrder,
} from '../orders/construction-orders.ts';
import { ConstructionPlanEntity } from './construction-plan.entities.ts';
import { type PlanChange, recordPlanChange } from './record-plan-change.ts';

interface PlanTransition extends PlanChange {
  readonly fields: Partial<ConstructionPlan>;
}

async function applyTransition(
  transaction: LineTransaction,
  plan: ConstructionPlan,
  { fields, ...change }: PlanTransition
): Promise<ConstructionPlan> {
  await transaction.manager.update(ConstructionPlanEntity, plan.id, fields);
  const changedPlan = { ...plan, ...fields };
  await recordPlanChange(transaction, changedPlan, change);
  return changedPlan;
}

function assertSubmitted({ status }: ConstructionPlan): void {
  if (status === 'submitted') return;
  const state = status === 'draft' ? 'a draft' : `already ${status}`;
  throw new InvalidStateError(
    'plan_not_submitted',
    `This plan is ${state}. Only a submitted plan can be approved or rejected.`
  );
}

function assertCancellable({ status }: ConstructionPlan, role: string): void {
  if (canCancelPlan(status, role)) return;
  if (status === 'cancelled') {
    throw new InvalidStateError(
      'plan_cancelled',
      'This plan is already cancelled.'
    );
  }
  throw new ForbiddenError(
    status === 'approved'
      ? 'This plan is approved. Only a dispatcher can cancel it.'
      : 'This plan is a draft. Only its unit can cancel it.'
  );
}

/** The status transitions after submission. Each `plan` was read under the line lock. */
@Injectable()
export class PlanDecider {
  constructor(private readonly lineReader: LineReader) {}

  async approvePlan(
    transaction: LineTransaction,
    plan: ConstructionPlan,
    { orderText }: ApprovePlan
  ): Promise<ConstructionPlan> {
    assertSubmitted(plan);
    if (hasPlanEnded(plan, transaction.nowMs)) {
      throw new InvalidStateError(
        'plan_ended',
        'The end of this plan has passed, so it cannot be approved.'
      );
    }
    const line = await this.lineReader.getLine(
      transaction.manager,
      plan.lineId
    );
    // The line may have been shortened since the plan was submitted.
    const [error] = listPlanErrors(plan, { line, weeklyPlan: null });
    if (error) throw new InvalidStateError('plan_outside_line', error.message);

    const text =
      orderText ?? generateConstructionOrderText(plan, line.timeZone);
    const order = await issueConstructionOrder(
      transaction,
      plan,
      ensureOrderNotice(text, plan.type)
    );
    return applyTransition(transaction, plan, {
      action: 'approved',
      fields: { status: 'approved', orderId: order.id },
    });
  }

  rejectPlan(
    transaction: LineTransaction,
    plan: ConstructionPlan,
    { reason }: RejectPlan
  ): Promise<ConstructionPlan> {
    assertSubmitted(plan);
    return applyTransition(transaction, plan, {
      action: 'rejected',
      reason,
      fields: { status: 'rejected', rejectReason: reason },
    });
  }

  async cancelPlan(
    transaction: LineTransaction,
    plan: ConstructionPlan,
    { reason, role }: CancelPlan & { readonly role: string }
  ): Promise<ConstructionPlan> {
    assertCancellable(plan, role);
    if (plan.orderId) await voidOrder(transaction, plan.orderId);
    return applyTransition(transaction, plan, {
      action: 'cancelled',
      reason: reason || undefined,
      fields: { status: 'cancelled', cancelReason: reason || null },
    });
  }

  /** Several members of a unit may acknowledge; the first one is recorded. */
  async acknowledgeCancellation(
    transaction: LineTransaction,
    plan: ConstructionPlan
  ): Promise<ConstructionPlan> {
    if (plan.cancellationAcknowledgedAt) return plan;
    if (!isCancellationUnacknowledged(plan)) {
      throw new InvalidStateError(
        'plan_not_cancelled',
        'This plan has no cancellation to acknowledge.'
      );
    }
    return applyTransition(transaction, plan, {
      action: 'cancellation_acknowledged',
      fields: { cancellationAcknowledgedAt: transaction.now },
    });
  }
}
