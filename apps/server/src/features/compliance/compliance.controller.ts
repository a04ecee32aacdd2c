import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  type Compliance,
  type ComplianceQuery,
  complianceQuerySchema,
  complianceSchema,
  createPageSchema,
  type DateQuery,
  dateQuerySchema,
  type Page,
  type TrainSummary,
  trainSummarySchema,
  type TrainTrajectory,
  trainTrajectorySchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { createCsvFile } from '../../core/http/csv.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import { LineReader } from '../lines/line-reader.ts';
import { ComplianceService } from './compliance.service.ts';
import { createDeviationRows } from './deviation-csv.ts';

@Controller('compliance')
export class ComplianceController {
  constructor(
    private readonly manager: EntityManager,
    private readonly lineReader: LineReader,
    private readonly compliance: ComplianceService
  ) {}

  @Get()
  @AllowRoles('dispatcher', 'inspector', 'driver')
  @ResponseSchema(complianceSchema)
  async getCompliance(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: complianceQuerySchema }) query: ComplianceQuery
  ): Promise<Compliance> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    return this.compliance.getCompliance(line, query);
  }

  @Get('summary')
  @AllowRoles('dispatcher')
  @ResponseSchema(createPageSchema(trainSummarySchema))
  async getDaySummary(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: dateQuerySchema }) { date }: DateQuery
  ): Promise<Page<TrainSummary>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const items = await this.compliance.summarizeDay(line, date);
    return { items, nextCursor: null };
  }

  @Get('deviations.csv')
  @AllowRoles('dispatcher')
  @ApiProduces('text/csv')
  async exportDeviations(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: dateQuerySchema }) { date }: DateQuery
  ): Promise<StreamableFile> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const summaries = await this.compliance.summarizeDay(line, date);
    return createCsvFile(
      `deviations-${date}.csv`,
      createDeviationRows(summaries, line.timeZone)
    );
  }

  @Get('trajectories')
  @AllowRoles('dispatcher')
  @ResponseSchema(createPageSchema(trainTrajectorySchema))
  async listTrajectories(
    @CurrentActor() { lineId }: LineActor,
    @Query({ schema: dateQuerySchema }) { date }: DateQuery
  ): Promise<Page<TrainTrajectory>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const items = await this.compliance.listTrajectories(line, date);
    return { items, nextCursor: null };
  }
}
