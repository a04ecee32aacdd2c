import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import {
  ConstructionPlanEntity,
  PlanContactEntity,
  PlanHistoryEntryEntity,
} from './construction-plan.entities.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      ConstructionPlanEntity,
      PlanContactEntity,
      PlanHistoryEntryEntity,
    ]),
  ],
})
export class ConstructionPlansModule {}
