import type { ConstructionPlan, Line } from '@railhead/contracts';
import { listPlanErrors } from '@railhead/domain';
import { uniq } from 'es-toolkit';
import { type EntityManager, Not } from 'typeorm';

import {
  InvalidFieldError,
  ValidationError,
} from '../../core/errors/request-error.ts';
import { ConstructionPlanEntity } from './construction-plan.entities.ts';

type PlanCandidate = Pick<
  ConstructionPlan,
  | 'id'
  | 'lineId'
  | 'unitId'
  | 'type'
  | 'parentWeeklyId'
  | 'startAt'
  | 'endAt'
  | 'fromKm'
  | 'toKm'
>;

async function getWeeklyPlan(
  manager: EntityManager,
  plan: PlanCandidate
): Promise<ConstructionPlan | null> {
  if (plan.parentWeeklyId === null) return null;
  if (plan.type !== 'daily') {
    throw new InvalidFieldError(
      'parentWeeklyId',
      'Only a daily plan can be linked to a weekly plan.'
    );
  }
  const weeklyPlan = await manager.findOneBy(ConstructionPlanEntity, {
    id: plan.parentWeeklyId,
    lineId: plan.lineId,
    unitId: plan.unitId,
    type: 'weekly',
    status: Not('cancelled'),
  });
  if (!weeklyPlan || weeklyPlan.id === plan.id) {
    throw new InvalidFieldError(
      'parentWeeklyId',
      'Choose a weekly plan of your unit that is not cancelled.'
    );
  }
  return weeklyPlan;
}

export async function assertValidPlan(
  manager: EntityManager,
  plan: PlanCandidate,
  line: Line
): Promise<void> {
  const weeklyPlan = await getWeeklyPlan(manager, plan);
  const errors = listPlanErrors(plan, { line, weeklyPlan });
  if (errors.length === 0) return;
  const messages = uniq(errors.map((error) => error.message));
  throw new ValidationError(messages.join(' '), errors);
}

/** Refuses an edit of `plan` that would leave a linked daily plan outside it. */
export async function assertContainsDailyPlans(
  manager: EntityManager,
  plan: PlanCandidate
): Promise<void> {
  const dailyPlans = await manager.findBy(ConstructionPlanEntity, {
    parentWeeklyId: plan.id,
    status: Not('cancelled'),
  });
  if (dailyPlans.length > 0 && plan.type !== 'weekly') {
    throw new InvalidFieldError(
      'type',
      'Daily plans are linked to this plan, so it must stay weekly.'
    );
  }
  if (dailyPlans.some(({ startAt }) => startAt < plan.startAt)) {
    throw new InvalidFieldError(
      'startAt',
      'A linked daily plan starts before this time.'
    );
  }
  if (dailyPlans.some(({ endAt }) => endAt > plan.endAt)) {
    throw new InvalidFieldError(
      'endAt',
      'A linked daily plan ends after this time.'
    );
  }
}
