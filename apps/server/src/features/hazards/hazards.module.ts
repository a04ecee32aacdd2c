import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AlarmsModule } from '../alarms/alarms.module.ts';
import { LinesModule } from '../lines/lines.module.ts';
import { ZonesModule } from '../zones/zones.module.ts';
import { HazardEntity, HazardPhotoEntity } from './hazard.entities.ts';
import { HazardPhotosController } from './hazard-photos.controller.ts';
import { HazardPhotosService } from './hazard-photos.service.ts';
import { HazardReportsService } from './hazard-reports.service.ts';
import { HazardReviewsService } from './hazard-reviews.service.ts';
import { HazardZonesService } from './hazard-zones.service.ts';
import { HazardsController } from './hazards.controller.ts';
import { UnwarnedTrainsService } from './unwarned-trains.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([HazardEntity, HazardPhotoEntity]),
    AlarmsModule,
    LinesModule,
    ZonesModule,
  ],
  controllers: [HazardsController, HazardPhotosController],
  providers: [
    HazardPhotosService,
    HazardReportsService,
    HazardReviewsService,
    HazardZonesService,
    UnwarnedTrainsService,
  ],
})
export class HazardsModule {}
