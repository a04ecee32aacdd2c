import { Injectable } from '@nestjs/common';
import type { HeadcountReport, WorkSite } from '@railhead/contracts';
import { getCheckedInHeadcount, isWorkSiteActive } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import {
  InvalidFieldError,
  InvalidStateError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { ConstructionPlanEntity } from '../construction-plans/construction-plan.entities.ts';
import {
  type PlanChange,
  recordPlanChange,
} from '../construction-plans/record-plan-change.ts';
import { findWorkSite } from './work-site-queries.ts';
import { updateWorkSite } from './work-site-writes.ts';

async function getWorkSite(
  manager: EntityManager,
  actor: LineActor,
  id: string
): Promise<WorkSite> {
  const workSite = await findWorkSite(manager, actor, id);
  if (!workSite) throw new NotFoundError('work site');
  return workSite;
}

async function recordReport(
  transaction: LineTransaction,
  id: string,
  change: PlanChange
): Promise<void> {
  const plan = await transaction.manager.findOneByOrFail(
    ConstructionPlanEntity,
    { id }
  );
  await recordPlanChange(transaction, plan, change);
}

function assertUnitCanCheckIn(
  workSite: WorkSite,
  headcount: number,
  nowMs: number
): void {
  if (workSite.cancelledAt && !isWorkSiteActive(workSite, nowMs)) {
    throw new InvalidStateError(
      'plan_cancelled',
      'This plan is cancelled. Do not enter the line.'
    );
  }
  const checkedInHeadcount = getCheckedInHeadcount(workSite);
  if (headcount < checkedInHeadcount) {
    throw new InvalidFieldError(
      'headcount',
      `${checkedInHeadcount} checked in. Only the dispatcher can lower the headcount.`
    );
  }
}

function assertCanClear(
  workSite: WorkSite,
  headcount: number,
  nowMs: number
): void {
  if (!isWorkSiteActive(workSite, nowMs)) {
    throw new InvalidStateError(
      'work_site_not_started',
      'This work has not started. To call it off, the dispatcher cancels the plan.'
    );
  }
  const checkedInHeadcount = getCheckedInHeadcount(workSite);
  if (headcount !== checkedInHeadcount) {
    throw new InvalidFieldError(
      'headcount',
      `${checkedInHeadcount} checked in, but ${headcount} counted off the line. Count again, and call the dispatcher if the numbers still differ.`
    );
  }
}

@Injectable()
export class WorkSitesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  getWorkSite(actor: LineActor, id: string): Promise<WorkSite> {
    return getWorkSite(this.manager, actor, id);
  }

  /** A repeated check-in changes the headcount. Only a dispatcher can lower it. */
  recordCheckIn(
    request: LineWriteRequest,
    id: string,
    report: HeadcountReport
  ): Promise<WorkSite> {
    return this.runReport(
      request,
      { ...report, id },
      async (transaction, workSite) => {
        if (report.headcount === getCheckedInHeadcount(workSite))
          return workSite;
        if (request.actor.role === 'unit') {
          assertUnitCanCheckIn(workSite, report.headcount, transaction.nowMs);
        }
        const action = workSite.checkedInAt
          ? 'headcount_changed'
          : 'checked_in';
        await recordReport(transaction, id, { ...report, action });
        return updateWorkSite(transaction, workSite, {
          headcount: report.headcount,
          checkedInAt: workSite.checkedInAt ?? transaction.now,
        });
      }
    );
  }

  recordLineClear(
    request: LineWriteRequest,
    id: string,
    report: HeadcountReport
  ): Promise<WorkSite> {
    return this.runReport(
      request,
      { ...report, id },
      async (transaction, workSite) => {
        assertCanClear(workSite, report.headcount, transaction.nowMs);
        await recordReport(transaction, id, { ...report, action: 'cleared' });
        return updateWorkSite(transaction, workSite, {
          endedAt: transaction.now,
        });
      }
    );
  }

  private runReport(
    request: LineWriteRequest,
    { id, reason }: HeadcountReport & { readonly id: string },
    applyReport: (
      transaction: LineTransaction,
      workSite: WorkSite
    ) => Promise<WorkSite>
  ): Promise<WorkSite> {
    const { actor } = request;
    return this.writeRunner.runLineWrite(
      request,
      actor.lineId,
      async (transaction) => {
        const workSite = await getWorkSite(transaction.manager, actor, id);
        if (workSite.endedAt) {
          throw new InvalidStateError(
            'work_site_ended',
            'This work site has already ended.'
          );
        }
        if (actor.role === 'dispatcher' && !reason) {
          throw new InvalidFieldError(
            'reason',
            'Give a reason, such as who reported this by radio.'
          );
        }
        return applyReport(transaction, workSite);
      }
    );
  }
}
