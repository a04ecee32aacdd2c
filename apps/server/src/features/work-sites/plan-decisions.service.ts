import { Injectable } from '@nestjs/common';
import type {
  ApprovePlan,
  CancelPlan,
  ConstructionPlan,
  RejectPlan,
} from '@railhead/contracts';
import { getWorkSitePhase } from '@railhead/domain';

import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { PlanDecider } from '../construction-plans/plan-decider.ts';
import {
  getSelectedPlan,
  selectLinePlans,
} from '../construction-plans/plan-queries.ts';
import { findWorkSite } from './work-site-queries.ts';
import { createWorkSite, updateWorkSite } from './work-site-writes.ts';

type ApplyDecision = (
  transaction: LineTransaction,
  plan: ConstructionPlan
) => Promise<ConstructionPlan>;

/** Changes a plan, its order and its work site in one transaction. */
@Injectable()
export class PlanDecisionsService {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly decider: PlanDecider
  ) {}

  approvePlan(
    request: LineWriteRequest,
    planId: string,
    input: ApprovePlan
  ): Promise<ConstructionPlan> {
    return this.runDecision(request, planId, async (transaction, plan) => {
      const approvedPlan = await this.decider.approvePlan(
        transaction,
        plan,
        input
      );
      if (plan.type === 'daily') await createWorkSite(transaction, plan);
      return approvedPlan;
    });
  }

  rejectPlan(
    request: LineWriteRequest,
    planId: string,
    input: RejectPlan
  ): Promise<ConstructionPlan> {
    return this.runDecision(request, planId, (transaction, plan) =>
      this.decider.rejectPlan(transaction, plan, input)
    );
  }

  cancelPlan(
    request: LineWriteRequest,
    planId: string,
    { reason }: CancelPlan
  ): Promise<ConstructionPlan> {
    return this.runDecision(request, planId, async (transaction, plan) => {
      const cancelledPlan = await this.decider.cancelPlan(transaction, plan, {
        reason,
        role: request.actor.role,
      });
      const workSite = await findWorkSite(
        transaction.manager,
        request.actor,
        planId
      );
      if (workSite) {
        await updateWorkSite(transaction, workSite, {
          cancelledAt: transaction.now,
        });
      }
      return cancelledPlan;
    });
  }

  acknowledgeCancellation(
    request: LineWriteRequest,
    planId: string
  ): Promise<ConstructionPlan> {
    return this.runDecision(request, planId, async (transaction, plan) => {
      const { manager, now, nowMs } = transaction;
      const acknowledgedPlan = await this.decider.acknowledgeCancellation(
        transaction,
        plan
      );
      const workSite = await findWorkSite(manager, request.actor, planId);
      if (workSite && getWorkSitePhase(workSite, nowMs) === 'scheduled') {
        await updateWorkSite(transaction, workSite, { endedAt: now });
      }
      return acknowledgedPlan;
    });
  }

  /** Includes drafts, so that a dispatcher learns why a withdrawn plan cannot be decided. */
  private runDecision(
    request: LineWriteRequest,
    planId: string,
    applyDecision: ApplyDecision
  ): Promise<ConstructionPlan> {
    const { lineId, role, unitId } = request.actor;
    return this.writeRunner.runLineWrite(
      request,
      lineId,
      async (transaction) => {
        const plans = selectLinePlans(transaction.manager, lineId);
        if (role === 'unit') plans.andWhere({ unitId });
        return applyDecision(transaction, await getSelectedPlan(plans, planId));
      }
    );
  }
}
