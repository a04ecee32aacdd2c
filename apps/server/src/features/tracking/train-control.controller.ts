import { Body, Controller, Patch, Post } from '@nestjs/common';
import {
  type Train,
  trainSchema,
  type UpdateTrainSettings,
  updateTrainSettingsSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { TrainControlService } from './train-control.service.ts';

@Controller('trains/:id')
export class TrainControlController {
  constructor(private readonly trainControl: TrainControlService) {}

  @Patch('settings')
  @AllowRoles('dispatcher')
  @ResponseSchema(trainSchema)
  updateSettings(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string,
    @Body({ schema: updateTrainSettingsSchema }) input: UpdateTrainSettings
  ): Promise<Train> {
    return this.trainControl.updateSettings(request, id, input);
  }

  @Post('take-off-line')
  @AllowRoles('dispatcher')
  @ResponseSchema(trainSchema)
  takeOffLine(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string
  ): Promise<Train> {
    return this.trainControl.takeOffLine(request, id);
  }
}
