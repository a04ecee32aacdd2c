import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { ConstructionPlansModule } from '../construction-plans/construction-plans.module.ts';
import { PlanDecisionsController } from './plan-decisions.controller.ts';
import { PlanDecisionsService } from './plan-decisions.service.ts';
import { WorkSiteEntity } from './work-site.entity.ts';
import { WorkSitesController } from './work-sites.controller.ts';
import { WorkSitesService } from './work-sites.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([WorkSiteEntity]),
    ConstructionPlansModule,
  ],
  controllers: [PlanDecisionsController, WorkSitesController],
  providers: [PlanDecisionsService, WorkSitesService],
})
export class WorkSitesModule {}
