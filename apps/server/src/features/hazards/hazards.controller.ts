import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import {
  type CloseHazard,
  closeHazardSchema,
  type ConfirmZone,
  confirmZoneSchema,
  type CreateHazard,
  createHazardSchema,
  createPageSchema,
  type Hazard,
  type HazardQuery,
  hazardQuerySchema,
  hazardSchema,
  type Page,
  type UnwarnedTrain,
  unwarnedTrainSchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { getHazard, listHazards } from './hazard-queries.ts';
import { HazardReportsService } from './hazard-reports.service.ts';
import { HazardReviewsService } from './hazard-reviews.service.ts';
import { UnwarnedTrainsService } from './unwarned-trains.service.ts';

@Controller('hazards')
export class HazardsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly reports: HazardReportsService,
    private readonly reviews: HazardReviewsService,
    private readonly unwarnedTrains: UnwarnedTrainsService
  ) {}

  @Post()
  @AllowRoles('inspector', 'dispatcher')
  @ResponseSchema(hazardSchema)
  reportHazard(
    @CurrentWrite() request: LineWriteRequest,
    @Body({ schema: createHazardSchema }) input: CreateHazard
  ): Promise<Hazard> {
    return this.reports.reportHazard(request, input);
  }

  @Get()
  @AllowRoles('inspector', 'dispatcher')
  @ResponseSchema(createPageSchema(hazardSchema))
  listHazards(
    @CurrentActor() actor: LineActor,
    @Query({ schema: hazardQuerySchema }) query: HazardQuery
  ): Promise<Page<Hazard>> {
    return listHazards(this.manager, actor.lineId, query);
  }

  @Get(':id')
  @AllowRoles('inspector', 'dispatcher')
  @ResponseSchema(hazardSchema)
  getHazard(
    @CurrentActor() actor: LineActor,
    @IdParam() id: string
  ): Promise<Hazard> {
    return getHazard(this.manager, actor.lineId, id);
  }

  @Get(':id/unwarned-trains')
  @AllowRoles('dispatcher')
  @ResponseSchema(createPageSchema(unwarnedTrainSchema))
  async listUnwarnedTrains(
    @CurrentActor() { lineId }: LineActor,
    @IdParam() id: string
  ): Promise<Page<UnwarnedTrain>> {
    const items = await this.unwarnedTrains.listUnwarnedTrains(lineId, id);
    return { items, nextCursor: null };
  }

  @Post(':id/raise-risk')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(hazardSchema)
  raiseRisk(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string
  ): Promise<Hazard> {
    return this.reviews.raiseRisk(request, id);
  }

  @Post(':id/confirm-zone')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(hazardSchema)
  confirmZone(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string,
    @Body({ schema: confirmZoneSchema }) input: ConfirmZone
  ): Promise<Hazard> {
    return this.reviews.confirmZone(request, id, input);
  }

  @Post(':id/close')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(hazardSchema)
  closeHazard(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string,
    @Body({ schema: closeHazardSchema }) input: CloseHazard
  ): Promise<Hazard> {
    return this.reviews.closeHazard(request, id, input);
  }
}
