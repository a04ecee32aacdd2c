import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  type ApprovePlan,
  approvePlanSchema,
  type CancelPlan,
  cancelPlanSchema,
  type ConstructionPlan,
  constructionPlanSchema,
  type RejectPlan,
  rejectPlanSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { PlanDecisionsService } from './plan-decisions.service.ts';

@Controller('plans/:id')
export class PlanDecisionsController {
  constructor(private readonly decisions: PlanDecisionsService) {}

  @Post('approve')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(constructionPlanSchema)
  approvePlan(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() planId: string,
    @Body({ schema: approvePlanSchema }) input: ApprovePlan
  ): Promise<ConstructionPlan> {
    return this.decisions.approvePlan(request, planId, input);
  }

  @Post('reject')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(constructionPlanSchema)
  rejectPlan(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() planId: string,
    @Body({ schema: rejectPlanSchema }) input: RejectPlan
  ): Promise<ConstructionPlan> {
    return this.decisions.rejectPlan(request, planId, input);
  }

  @Post('cancel')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('unit', 'dispatcher')
  @ResponseSchema(constructionPlanSchema)
  cancelPlan(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() planId: string,
    @Body({ schema: cancelPlanSchema }) input: CancelPlan
  ): Promise<ConstructionPlan> {
    return this.decisions.cancelPlan(request, planId, input);
  }

  @Post('acknowledge-cancellation')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('unit')
  @ResponseSchema(constructionPlanSchema)
  acknowledgeCancellation(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() planId: string
  ): Promise<ConstructionPlan> {
    return this.decisions.acknowledgeCancellation(request, planId);
  }
}
