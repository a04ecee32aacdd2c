import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type ConstructionPlan,
  constructionPlanSchema,
  createPageSchema,
  type CreatePlan,
  createPlanSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type PendingPlanCount,
  pendingPlanCountSchema,
  type PlanDetail,
  planDetailSchema,
  type PlanOverlaps,
  planOverlapsSchema,
  type PlanQuery,
  planQuerySchema,
  type UpdatePlan,
  updatePlanSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { PlanEditor } from './plan-editor.ts';
import { PlanReader } from './plan-reader.ts';

@Controller('plans')
export class PlansController {
  constructor(
    private readonly reader: PlanReader,
    private readonly editor: PlanEditor
  ) {}

  @Get()
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(createPageSchema(constructionPlanSchema))
  listPlans(
    @CurrentActor() actor: LineActor,
    @Query({ schema: planQuerySchema }) query: PlanQuery
  ): Promise<Page<ConstructionPlan>> {
    return this.reader.listPlans(actor, query);
  }

  @Get('pending-count')
  @AllowRoles('dispatcher')
  @ResponseSchema(pendingPlanCountSchema)
  countPendingPlans(
    @CurrentActor() actor: LineActor
  ): Promise<PendingPlanCount> {
    return this.reader.countPendingPlans(actor.lineId);
  }

  @Get('unacknowledged-cancellations')
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(createPageSchema(constructionPlanSchema))
  listUnacknowledgedCancellations(
    @CurrentActor() actor: LineActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery
  ): Promise<Page<ConstructionPlan>> {
    return this.reader.listUnacknowledgedCancellations(actor, query);
  }

  @Get(':id')
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(planDetailSchema)
  getPlan(
    @CurrentActor() actor: LineActor,
    @IdParam() planId: string
  ): Promise<PlanDetail> {
    return this.reader.getPlanDetail(actor, planId);
  }

  @Get(':id/overlaps')
  @AllowRoles('dispatcher')
  @ResponseSchema(planOverlapsSchema)
  listOverlaps(
    @CurrentActor() actor: LineActor,
    @IdParam() planId: string
  ): Promise<PlanOverlaps> {
    return this.reader.listOverlaps(actor, planId);
  }

  @Post()
  @AllowRoles('unit')
  @ResponseSchema(constructionPlanSchema)
  createPlan(
    @CurrentWrite() request: LineWriteRequest,
    @Body({ schema: createPlanSchema }) input: CreatePlan
  ): Promise<ConstructionPlan> {
    return this.editor.createPlan(request, input);
  }

  @Patch(':id')
  @AllowRoles('unit')
  @ResponseSchema(constructionPlanSchema)
  updatePlan(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() planId: string,
    @Body({ schema: updatePlanSchema }) input: UpdatePlan
  ): Promise<ConstructionPlan> {
    return this.editor.updatePlan(request, planId, input);
  }
}
