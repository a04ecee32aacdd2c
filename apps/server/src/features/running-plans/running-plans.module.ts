import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { LinesModule } from '../lines/lines.module.ts';
import {
  RunningPlanEntity,
  RunningPlanVersionEntity,
} from './running-plan.entities.ts';
import { RunningPlansController } from './running-plans.controller.ts';
import { RunningPlansService } from './running-plans.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([RunningPlanEntity, RunningPlanVersionEntity]),
    LinesModule,
  ],
  controllers: [RunningPlansController],
  providers: [RunningPlansService],
  exports: [RunningPlansService],
})
export class RunningPlansModule {}
