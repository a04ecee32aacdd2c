import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type CreateTrain,
  createTrainSchema,
  type Page,
  type Train,
  type TrainQuery,
  trainQuerySchema,
  trainSchema,
  type UpdateTrain,
  updateTrainSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { type Actor, CurrentActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { TrainsService } from './trains.service.ts';

@Controller('trains')
export class TrainsController {
  constructor(private readonly trains: TrainsService) {}

  @Get()
  @AllowRoles('admin', 'dispatcher', 'inspector', 'driver')
  @ResponseSchema(createPageSchema(trainSchema))
  listTrains(
    @CurrentActor() actor: Actor,
    @Query({ schema: trainQuerySchema }) query: TrainQuery
  ): Promise<Page<Train>> {
    return this.trains.listVisibleTrains(actor, query);
  }

  @Get(':id')
  @AllowRoles('admin', 'dispatcher', 'inspector', 'driver')
  @ResponseSchema(trainSchema)
  getTrain(
    @CurrentActor() actor: Actor,
    @IdParam() id: string
  ): Promise<Train> {
    return this.trains.getVisibleTrain(actor, id);
  }

  @Post()
  @AllowRoles('admin')
  @ResponseSchema(trainSchema)
  createTrain(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: createTrainSchema }) input: CreateTrain
  ): Promise<Train> {
    return this.trains.createTrain(request, input);
  }

  @Patch(':id')
  @AllowRoles('admin')
  @ResponseSchema(trainSchema)
  updateTrain(
    @CurrentWrite() request: WriteRequest,
    @IdParam() id: string,
    @Body({ schema: updateTrainSchema }) input: UpdateTrain
  ): Promise<Train> {
    return this.trains.updateTrain(request, id, input);
  }
}
