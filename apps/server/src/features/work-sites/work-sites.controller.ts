import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import {
  checkInSchema,
  type HeadcountReport,
  lineClearSchema,
  type WorkSite,
  workSiteSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { WorkSitesService } from './work-sites.service.ts';

@Controller('work-sites/:id')
export class WorkSitesController {
  constructor(private readonly workSites: WorkSitesService) {}

  @Get()
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(workSiteSchema)
  getWorkSite(
    @CurrentActor() actor: LineActor,
    @IdParam() id: string
  ): Promise<WorkSite> {
    return this.workSites.getWorkSite(actor, id);
  }

  @Post('check-in')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(workSiteSchema)
  recordCheckIn(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string,
    @Body({ schema: checkInSchema }) report: HeadcountReport
  ): Promise<WorkSite> {
    return this.workSites.recordCheckIn(request, id, report);
  }

  @Post('line-clear')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(workSiteSchema)
  recordLineClear(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string,
    @Body({ schema: lineClearSchema }) report: HeadcountReport
  ): Promise<WorkSite> {
    return this.workSites.recordLineClear(request, id, report);
  }
}
