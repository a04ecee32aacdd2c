import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  type ApplyResolution,
  applyResolutionSchema,
  type Conflict,
  type ConflictQuery,
  conflictQuerySchema,
  type ConflictResolution,
  conflictResolutionSchema,
  conflictSchema,
  createPageSchema,
  type DateQuery,
  dateQuerySchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type PlanOccupancy,
  planOccupancySchema,
  type RunningPlan,
  runningPlanSchema,
} from '@railhead/contracts';
import { addLocalDays, getLocalDayRange } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import {
  getSelectedPlan,
  listApprovedPlans,
  selectVisiblePlans,
} from '../construction-plans/plan-queries.ts';
import { LineReader } from '../lines/line-reader.ts';
import { getRunningPlan } from '../running-plans/running-plan-queries.ts';
import { createConflictPage } from './conflict-page.ts';
import { ConflictResolutionsService } from './conflict-resolutions.service.ts';
import { ConflictsService } from './conflicts.service.ts';

const conflictPageSchema = createPageSchema(conflictSchema);

@Controller()
export class ConflictsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly lineReader: LineReader,
    private readonly conflicts: ConflictsService,
    private readonly resolutions: ConflictResolutionsService
  ) {}

  @Get('conflicts')
  @AllowRoles('dispatcher')
  @ResponseSchema(conflictPageSchema)
  async listDayConflicts(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: conflictQuerySchema }) query: ConflictQuery
  ): Promise<Page<Conflict>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const report = await this.conflicts.findDayConflicts(line, query.date);
    return createConflictPage(report, query);
  }

  @Get('plans/:id/conflicts')
  @AllowRoles('dispatcher')
  @ResponseSchema(conflictPageSchema)
  async listPlanConflicts(
    @CurrentActor() actor: LineActor,
    @IdParam() planId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery
  ): Promise<Page<Conflict>> {
    const line = await this.lineReader.getLine(this.manager, actor.lineId);
    const plan = await getSelectedPlan(
      selectVisiblePlans(this.manager, actor),
      planId
    );
    const report = await this.conflicts.findPlanConflicts(line, plan);
    return createConflictPage(report, query);
  }

  @Get('running-plans/:id/conflicts')
  @AllowRoles('dispatcher')
  @ResponseSchema(conflictPageSchema)
  async listTripConflicts(
    @CurrentActor() { lineId }: LineActor,
    @IdParam() runningPlanId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery
  ): Promise<Page<Conflict>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const report = await this.conflicts.findTripConflicts(line, runningPlanId);
    return createConflictPage(report, query);
  }

  @Get('running-plans/:id/conflict-resolution')
  @AllowRoles('dispatcher')
  @ResponseSchema(conflictResolutionSchema)
  async proposeResolution(
    @CurrentActor() { lineId }: LineActor,
    @IdParam() runningPlanId: string
  ): Promise<ConflictResolution> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const plan = await getRunningPlan(this.manager, line, runningPlanId);
    return this.resolutions.proposeResolution(this.manager, line, plan);
  }

  @Post('running-plans/:id/conflict-resolution')
  @AllowRoles('dispatcher')
  @ResponseSchema(runningPlanSchema)
  applyResolution(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() runningPlanId: string,
    @Body({ schema: applyResolutionSchema }) input: ApplyResolution
  ): Promise<RunningPlan> {
    return this.resolutions.applyResolution(request, runningPlanId, input);
  }

  /** Includes the next date, into which the diagram extends for a night trip. */
  @Get('plan-occupancies')
  @AllowRoles('dispatcher', 'inspector', 'driver')
  @ResponseSchema(createPageSchema(planOccupancySchema))
  async listPlanOccupancies(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: dateQuerySchema }) { date }: DateQuery
  ): Promise<Page<PlanOccupancy>> {
    const { timeZone } = await this.lineReader.getLine(this.manager, lineId);
    const plans = await listApprovedPlans(this.manager, lineId, {
      startAt: getLocalDayRange(date, timeZone).startAt,
      endAt: getLocalDayRange(addLocalDays(date, 1), timeZone).endAt,
    });
    const items = plans.map((plan) => planOccupancySchema.parse(plan));
    return { items, nextCursor: null };
  }
}
