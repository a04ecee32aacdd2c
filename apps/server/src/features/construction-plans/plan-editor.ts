import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type {
  ConstructionPlan,
  CreatePlan,
  UpdatePlan,
} from '@railhead/contracts';
import { canEditPlan, createRange, type PlanStatus } from '@railhead/domain';
import { invariant } from 'es-toolkit';
import { isMatch } from 'es-toolkit/compat';
import type { EntityManager } from 'typeorm';

import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { LineReader } from '../lines/line-reader.ts';
import {
  assertContainsDailyPlans,
  assertValidPlan,
} from './assert-valid-plan.ts';
import {
  ConstructionPlanEntity,
  PlanContactEntity,
} from './construction-plan.entities.ts';
import { getSelectedPlan, selectVisiblePlans } from './plan-queries.ts';
import { recordPlanChange } from './record-plan-change.ts';

function getStatusFields(
  status: PlanStatus,
  now: string
): Partial<ConstructionPlan> {
  if (status === 'draft') return { status, submittedAt: null };
  if (status === 'submitted') {
    return { status, submittedAt: now, rejectReason: null };
  }
  return { status };
}

/** Leaves the stored contact unchanged when `contact` is undefined. */
async function saveContact(
  manager: EntityManager,
  planId: string,
  contact: UpdatePlan['contact']
): Promise<void> {
  if (contact === undefined) return;
  await manager.delete(PlanContactEntity, { planId });
  if (contact) await manager.insert(PlanContactEntity, { planId, contact });
}

/** Whether returning `storedPlan` for a repeated `id` would lose a submission or a contact. */
async function hasUnsavedChange(
  manager: EntityManager,
  storedPlan: ConstructionPlan,
  { status, contact }: Pick<CreatePlan, 'status' | 'contact'>
): Promise<boolean> {
  if (status === 'submitted' && storedPlan.status === 'draft') return true;
  const stored = await manager.findOneBy(PlanContactEntity, {
    planId: storedPlan.id,
  });
  return (stored?.contact ?? '') !== (contact ?? '');
}

/** The writes of a unit before a plan is decided. */
@Injectable()
export class PlanEditor {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader
  ) {}

  createPlan(
    request: LineWriteRequest,
    { id = randomUUID(), status = 'draft', contact, ...input }: CreatePlan
  ): Promise<ConstructionPlan> {
    const { lineId, unitId } = request.actor;
    invariant(unitId, 'actor.unitId is null for the role "unit"');
    const fields = {
      ...input,
      ...createRange(input.fromKm, input.toKm),
      id,
      lineId,
      unitId,
      parentWeeklyId: input.parentWeeklyId ?? null,
      machinery: input.machinery ?? '',
    };

    return this.writeRunner.runLineWrite(
      request,
      lineId,
      async (transaction) => {
        const { manager, now } = transaction;
        const storedPlan = await manager.findOneBy(ConstructionPlanEntity, {
          id,
        });
        if (storedPlan) {
          const isRetry =
            isMatch(storedPlan, fields) &&
            !(await hasUnsavedChange(manager, storedPlan, { status, contact }));
          if (isRetry) return storedPlan;
          throw new InvalidStateError(
            'plan_id_reused',
            'This plan was already sent with different content.'
          );
        }

        const line = await this.lineReader.getLine(manager, lineId);
        await assertValidPlan(manager, fields, line);
        await manager.insert(ConstructionPlanEntity, {
          ...fields,
          ...getStatusFields(status, now),
        });
        await saveContact(manager, id, contact);
        const plan = await manager.findOneByOrFail(ConstructionPlanEntity, {
          id,
        });
        await recordPlanChange(transaction, plan, {
          action: status === 'submitted' ? 'submitted' : 'drafted',
        });
        return plan;
      }
    );
  }

  updatePlan(
    request: LineWriteRequest,
    planId: string,
    { contact, ...input }: UpdatePlan
  ): Promise<ConstructionPlan> {
    const { actor } = request;
    return this.writeRunner.runLineWrite(
      request,
      actor.lineId,
      async (transaction) => {
        const { manager, now } = transaction;
        const storedPlan = await getSelectedPlan(
          selectVisiblePlans(manager, actor),
          planId
        );
        if (!canEditPlan(storedPlan.status)) {
          throw new InvalidStateError(
            'plan_not_editable',
            `This plan is ${storedPlan.status}. Only a draft or a rejected plan can be edited.`
          );
        }

        const { fromKm, toKm, status, machinery } = { ...storedPlan, ...input };
        const changes = {
          ...input,
          ...createRange(fromKm, toKm),
          ...getStatusFields(status, now),
          machinery: machinery ?? '',
        };
        const plan = { ...storedPlan, ...changes };
        const line = await this.lineReader.getLine(manager, actor.lineId);
        await assertValidPlan(manager, plan, line);
        await assertContainsDailyPlans(manager, plan);
        await manager.update(ConstructionPlanEntity, { id: planId }, changes);
        await saveContact(manager, planId, contact);
        await recordPlanChange(transaction, plan, {
          action: status === 'submitted' ? 'submitted' : 'edited',
        });
        return plan;
      }
    );
  }
}
