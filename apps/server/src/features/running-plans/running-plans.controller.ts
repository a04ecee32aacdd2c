import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  createPageSchema,
  type CreateRunningPlan,
  createRunningPlanSchema,
  type DateQuery,
  dateQuerySchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type RunningPlan,
  type RunningPlanQuery,
  runningPlanQuerySchema,
  runningPlanSchema,
  type RunningPlanVersion,
  runningPlanVersionSchema,
  type UpdateRunningPlan,
  updateRunningPlanSchema,
} from '@railhead/contracts';
import { toZoneOccupancies } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { createCsvFile } from '../../core/http/csv.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { LineReader } from '../lines/line-reader.ts';
import { listActiveZones } from '../zones/zone-queries.ts';
import {
  getRunningPlan,
  listRunningPlans,
  listTrips,
} from './running-plan-queries.ts';
import { RunningPlansService } from './running-plans.service.ts';
import { createTimetableRows } from './timetable-csv.ts';
import { listPlanVersions } from './version-queries.ts';

@Controller('running-plans')
export class RunningPlansController {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader,
    private readonly runningPlans: RunningPlansService
  ) {}

  @Get()
  @AllowRoles('dispatcher', 'inspector', 'driver')
  @ResponseSchema(createPageSchema(runningPlanSchema))
  async listPlans(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: runningPlanQuerySchema }) query: RunningPlanQuery
  ): Promise<Page<RunningPlan>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    return listRunningPlans(this.manager, line, query);
  }

  @Get('timetable.csv')
  @AllowRoles('dispatcher')
  @ApiProduces('text/csv')
  async exportTimetable(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: dateQuerySchema }) { date }: DateQuery
  ): Promise<StreamableFile> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const dates = { fromDate: date, toDate: date };
    const trips = await listTrips(this.manager, line, { dates });
    const zones = await listActiveZones(this.manager, lineId);
    return createCsvFile(
      `timetable-${date}.csv`,
      createTimetableRows(trips, toZoneOccupancies(zones, line.timeZone))
    );
  }

  @Get(':id')
  @AllowRoles('dispatcher')
  @ResponseSchema(runningPlanSchema)
  async getPlan(
    @CurrentActor() { lineId }: LineActor,
    @IdParam() id: string
  ): Promise<RunningPlan> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    return getRunningPlan(this.manager, line, id);
  }

  @Get(':id/versions')
  @AllowRoles('dispatcher')
  @ResponseSchema(createPageSchema(runningPlanVersionSchema))
  async listVersions(
    @CurrentActor() { lineId }: LineActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery
  ): Promise<Page<RunningPlanVersion>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const plan = await getRunningPlan(this.manager, line, id);
    return listPlanVersions(this.manager, plan.id, query);
  }

  @Post()
  @AllowRoles('dispatcher')
  @ResponseSchema(runningPlanSchema)
  createPlan(
    @CurrentWrite() request: LineWriteRequest,
    @Body({ schema: createRunningPlanSchema }) input: CreateRunningPlan
  ): Promise<RunningPlan> {
    const { lineId } = request.actor;
    return this.writeRunner.runLineWrite(request, lineId, (transaction) =>
      this.runningPlans.createPlan(transaction, input)
    );
  }

  @Patch(':id')
  @AllowRoles('dispatcher')
  @ResponseSchema(runningPlanSchema)
  updatePlan(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string,
    @Body({ schema: updateRunningPlanSchema }) changes: UpdateRunningPlan
  ): Promise<RunningPlan> {
    const { lineId } = request.actor;
    return this.writeRunner.runLineWrite(request, lineId, (transaction) =>
      this.runningPlans.updatePlan(transaction, id, changes)
    );
  }

  @Delete(':id')
  @AllowRoles('dispatcher')
  @ResponseSchema(runningPlanSchema)
  deletePlan(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string
  ): Promise<RunningPlan> {
    const { lineId } = request.actor;
    return this.writeRunner.runLineWrite(request, lineId, (transaction) =>
      this.runningPlans.deletePlan(transaction, id)
    );
  }
}
