import { Injectable } from '@nestjs/common';
import {
  type ConstructionPlan,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
  type PendingPlanCount,
  type PlanDetail,
  type PlanOverlaps,
  type PlanQuery,
} from '@railhead/contracts';
import {
  intersectsOccupancy,
  overlapsPlan,
  toIsoInstant,
  toMillimetres,
} from '@railhead/domain';
import { omit } from 'es-toolkit';
import { EntityManager, IsNull, MoreThan, Not } from 'typeorm';
import { z } from 'zod';

import type { LineActor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import { readPage } from '../../core/database/read-page.ts';
import { DispatchOrderEntity } from '../orders/order.entities.ts';
import { listActiveZones } from '../zones/zone-queries.ts';
import {
  ConstructionPlanEntity,
  PlanContactEntity,
  PlanHistoryEntryEntity,
} from './construction-plan.entities.ts';
import {
  getSelectedPlan,
  selectApprovedPlans,
  selectVisiblePlans,
} from './plan-queries.ts';

const keySchema = z.object({ startAt: instantSchema, id: idSchema });

@Injectable()
export class PlanReader {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock
  ) {}

  listPlans(
    actor: LineActor,
    query: PlanQuery
  ): Promise<Page<ConstructionPlan>> {
    const { from, to, status, type, sort } = query;
    const builder = selectVisiblePlans(this.manager, actor, {
      startAt: from,
      endAt: to,
    });
    if (status) builder.andWhere({ status });
    if (type) builder.andWhere({ type });
    const direction = sort === 'earliest' ? 'ASC' : 'DESC';
    return readPage(builder, query, { keySchema, direction });
  }

  listUnacknowledgedCancellations(
    actor: LineActor,
    query: PageQuery
  ): Promise<Page<ConstructionPlan>> {
    const builder = selectVisiblePlans(this.manager, actor).andWhere({
      status: 'cancelled',
      orderId: Not(IsNull()),
      cancellationAcknowledgedAt: IsNull(),
    });
    return readPage(builder, query, { keySchema, direction: 'ASC' });
  }

  /** Excludes plans that have ended, which can no longer be approved. */
  async countPendingPlans(lineId: string): Promise<PendingPlanCount> {
    const count = await this.manager.countBy(ConstructionPlanEntity, {
      lineId,
      status: 'submitted',
      endAt: MoreThan(toIsoInstant(this.clock.getNowMs())),
    });
    return { count };
  }

  async getPlanDetail(actor: LineActor, planId: string): Promise<PlanDetail> {
    const { manager } = this;
    const plan = await getSelectedPlan(
      selectVisiblePlans(manager, actor),
      planId
    );
    const contact = await manager.findOneBy(PlanContactEntity, { planId });
    const order = plan.orderId
      ? await manager.findOneBy(DispatchOrderEntity, { id: plan.orderId })
      : null;
    const weeklyPlan = plan.parentWeeklyId
      ? await selectVisiblePlans(manager, actor)
          .andWhere({ id: plan.parentWeeklyId })
          .getOne()
      : null;
    const history = await manager.find(PlanHistoryEntryEntity, {
      where: { planId },
      order: { id: 'ASC' },
    });
    return {
      ...plan,
      contact: contact?.contact ?? null,
      orderNumber: order?.number ?? null,
      weeklyPlan,
      history: history.map((entry) => omit(entry, ['id', 'planId'])),
    };
  }

  async listOverlaps(actor: LineActor, planId: string): Promise<PlanOverlaps> {
    const { manager } = this;
    const plan = await getSelectedPlan(
      selectVisiblePlans(manager, actor),
      planId
    );
    const candidates = await selectApprovedPlans(manager, plan.lineId, plan)
      .andWhere('plan.fromKm <= :toMm AND plan.toKm >= :fromMm', {
        fromMm: toMillimetres(plan.fromKm),
        toMm: toMillimetres(plan.toKm),
      })
      .getMany();
    const zones = await listActiveZones(manager, plan.lineId);
    return {
      plans: candidates.filter((candidate) => overlapsPlan(plan, candidate)),
      zones: zones.filter((zone) => intersectsOccupancy(plan, zone)),
    };
  }
}
