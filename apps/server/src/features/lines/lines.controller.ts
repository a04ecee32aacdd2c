import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  type CreateLine,
  createLineSchema,
  createPageSchema,
  type Line,
  lineSchema,
  type LineSummary,
  lineSummarySchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  ROLES,
  type UpdateLine,
  updateLineSchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import {
  type Actor,
  assertLineAccess,
  CurrentActor,
} from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { LineReader, summarizeLine } from './line-reader.ts';
import { LinesService } from './lines.service.ts';

@Controller('lines')
export class LinesController {
  constructor(
    private readonly manager: EntityManager,
    private readonly lineReader: LineReader,
    private readonly lines: LinesService
  ) {}

  @Get()
  @AllowRoles(...ROLES)
  @ResponseSchema(createPageSchema(lineSummarySchema))
  listLines(
    @CurrentActor() actor: Actor,
    @Query({ schema: pageQuerySchema }) query: PageQuery
  ): Promise<Page<LineSummary>> {
    return this.lines.listLines(actor, query);
  }

  @Post()
  @AllowRoles('admin')
  @ResponseSchema(lineSchema)
  createLine(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: createLineSchema }) input: CreateLine
  ): Promise<Line> {
    return this.lines.createLine(request, input);
  }

  @Get(':id')
  @AllowRoles(...ROLES)
  @ResponseSchema(lineSchema)
  getLine(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Line> {
    assertLineAccess(actor, id);
    return this.lineReader.getLine(this.manager, id);
  }

  @Get(':id/summary')
  @AllowRoles('admin')
  @ResponseSchema(lineSummarySchema)
  async getLineSummary(@IdParam() id: string): Promise<LineSummary> {
    return summarizeLine(await this.lineReader.getLine(this.manager, id));
  }

  @Patch(':id')
  @AllowRoles('admin')
  @ResponseSchema(lineSummarySchema)
  updateLine(
    @CurrentWrite() request: WriteRequest,
    @IdParam() id: string,
    @Body({ schema: updateLineSchema }) input: UpdateLine
  ): Promise<LineSummary> {
    return this.lines.updateLine(request, id, input);
  }

  @Delete(':id')
  @AllowRoles('admin')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteLine(
    @CurrentWrite() request: WriteRequest,
    @IdParam() id: string
  ): Promise<void> {
    return this.lines.deleteLine(request, id);
  }
}
