import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  createPageSchema,
  type CreateUnit,
  createUnitSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type Unit,
  unitSchema,
  type UpdateUnit,
  updateUnitSchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { getUnit, UnitsService } from './units.service.ts';

@Controller('units')
export class UnitsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly units: UnitsService
  ) {}

  @Get()
  @AllowRoles('admin', 'dispatcher')
  @ResponseSchema(createPageSchema(unitSchema))
  listUnits(
    @Query({ schema: pageQuerySchema }) query: PageQuery
  ): Promise<Page<Unit>> {
    return this.units.listUnits(query);
  }

  @Post()
  @AllowRoles('admin')
  @ResponseSchema(unitSchema)
  createUnit(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: createUnitSchema }) input: CreateUnit
  ): Promise<Unit> {
    return this.units.createUnit(request, input);
  }

  @Get(':id')
  @AllowRoles('admin')
  @ResponseSchema(unitSchema)
  getUnit(@IdParam() id: string): Promise<Unit> {
    return getUnit(this.manager, id);
  }

  @Patch(':id')
  @AllowRoles('admin')
  @ResponseSchema(unitSchema)
  updateUnit(
    @CurrentWrite() request: WriteRequest,
    @IdParam() id: string,
    @Body({ schema: updateUnitSchema }) input: UpdateUnit
  ): Promise<Unit> {
    return this.units.updateUnit(request, id, input);
  }
}
