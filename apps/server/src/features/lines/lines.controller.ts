import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  type CreateLine,
  createLineSchema,
  type Line,
  lineSchema,
  ROLES,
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
import { LineReader } from './line-reader.ts';
import { LinesService } from './lines.service.ts';

@Controller('lines')
export class LinesController {
  constructor(
    private readonly manager: EntityManager,
    private readonly lineReader: LineReader,
    private readonly lines: LinesService
  ) {}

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
}
