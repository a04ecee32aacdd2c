import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  type BacklogOutcome,
  backlogOutcomeSchema,
  createPageSchema,
  type FixBacklog,
  fixBacklogSchema,
  type FixQuery,
  fixQuerySchema,
  instantSchema,
  type Page,
  type PositionFix,
  positionFixSchema,
} from '@railhead/contracts';
import { EntityManager, LessThan, MoreThanOrEqual } from 'typeorm';
import { z } from 'zod';

import { AllowRoles } from '../../core/access/access-rule.ts';
import {
  type Actor,
  CurrentActor,
  type LineActor,
} from '../../core/access/actor.ts';
import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import { TrainsService } from '../trains/trains.service.ts';
import { BacklogService } from './backlog.service.ts';
import { PositionFixEntity } from './position-fix.entity.ts';

const TIME_ORDER: PageOrder = {
  keySchema: z.object({ time: instantSchema }),
  direction: 'ASC',
};

@Controller()
export class FixesController {
  constructor(
    private readonly manager: EntityManager,
    private readonly trains: TrainsService,
    private readonly backlogs: BacklogService
  ) {}

  /** Needs no `Idempotency-Key`: each `(trainId, time)` is stored once. */
  @Post('fixes')
  @AllowRoles('driver')
  @ResponseSchema(backlogOutcomeSchema)
  uploadBacklog(
    @CurrentActor() actor: LineActor,
    @Body({ schema: fixBacklogSchema }) backlog: FixBacklog
  ): Promise<BacklogOutcome> {
    return this.backlogs.ingestBacklog(actor, backlog);
  }

  @Get('trains/:id/fixes')
  @AllowRoles('admin', 'dispatcher', 'inspector', 'driver')
  @ResponseSchema(createPageSchema(positionFixSchema))
  async listFixes(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({ schema: fixQuerySchema }) query: FixQuery
  ): Promise<Page<PositionFix>> {
    const train = await this.trains.getVisibleTrain(actor, id);
    const builder = this.manager
      .createQueryBuilder(PositionFixEntity, 'fix')
      .where({ trainId: train.id });
    if (query.from) builder.andWhere({ time: MoreThanOrEqual(query.from) });
    if (query.to) builder.andWhere({ time: LessThan(query.to) });
    return readPage(builder, query, TIME_ORDER);
  }
}
