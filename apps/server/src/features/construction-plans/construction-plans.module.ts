import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { LinesModule } from '../lines/lines.module.ts';
import {
  ConstructionPlanEntity,
  PlanContactEntity,
  PlanHistoryEntryEntity,
} from './construction-plan.entities.ts';
import { PlanDecider } from './plan-decider.ts';
import { PlanEditor } from './plan-editor.ts';
import { PlanReader } from './plan-reader.ts';
import { PlansController } from './plans.controller.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      ConstructionPlanEntity,
      PlanContactEntity,
      PlanHistoryEntryEntity,
    ]),
    LinesModule,
  ],
  controllers: [PlansController],
  providers: [PlanDecider, PlanEditor, PlanReader],
  exports: [PlanDecider],
})
export class ConstructionPlansModule {}
