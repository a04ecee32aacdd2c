import type { ConstructionPlan } from '@railhead/contracts';
import type { TimeRange } from '@railhead/domain';
import {
  type EntityManager,
  IsNull,
  Not,
  type SelectQueryBuilder,
} from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { ConstructionPlanEntity } from './construction-plan.entities.ts';

type PlanQueryBuilder = SelectQueryBuilder<ConstructionPlanEntity>;

/**
 * A plan that ends after `:startAt` starts at most the line's longest plan
 * duration before it. This redundant bound lets the index skip older plans.
 */
const EARLIEST_START_SQL = `CAST(:startAt AS timestamptz) - (
  SELECT make_interval(secs => extract(epoch FROM max(end_at - start_at)))
  FROM construction_plan WHERE line_id = :lineId)`;

/** Selects the plans of a line that intersect a time range; either bound may be absent. */
export function selectLinePlans(
  manager: EntityManager,
  lineId: string,
  { startAt, endAt }: Partial<TimeRange> = {}
): PlanQueryBuilder {
  const builder = manager
    .createQueryBuilder(ConstructionPlanEntity, 'plan')
    .where('plan.lineId = :lineId', { lineId });
  if (startAt) {
    builder
      .andWhere('plan.endAt > :startAt', { startAt })
      .andWhere(`plan.startAt >= ${EARLIEST_START_SQL}`);
  }
  if (endAt) builder.andWhere('plan.startAt < :endAt', { endAt });
  return builder;
}

/** A unit sees its own plans; a dispatcher sees every plan that was submitted. */
export function selectVisiblePlans(
  manager: EntityManager,
  actor: LineActor,
  range?: Partial<TimeRange>
): PlanQueryBuilder {
  return selectLinePlans(manager, actor.lineId, range).andWhere(
    actor.role === 'unit'
      ? { unitId: actor.unitId }
      : { submittedAt: Not(IsNull()) }
  );
}

export async function getSelectedPlan(
  builder: PlanQueryBuilder,
  planId: string
): Promise<ConstructionPlan> {
  const plan = await builder.andWhere({ id: planId }).getOne();
  if (!plan) throw new NotFoundError('plan');
  return plan;
}

/** Approved weekly and daily plans that intersect `range`, earliest first. */
export function selectApprovedPlans(
  manager: EntityManager,
  lineId: string,
  range: TimeRange
): PlanQueryBuilder {
  return selectLinePlans(manager, lineId, range)
    .andWhere({ status: 'approved' })
    .orderBy('plan.startAt')
    .addOrderBy('plan.id');
}

export function listApprovedPlans(
  manager: EntityManager,
  lineId: string,
  range: TimeRange
): Promise<ConstructionPlan[]> {
  return selectApprovedPlans(manager, lineId, range).getMany();
}
