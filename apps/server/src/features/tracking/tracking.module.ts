import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AlarmsModule } from '../alarms/alarms.module.ts';
import { LinesModule } from '../lines/lines.module.ts';
import { TrainsModule } from '../trains/trains.module.ts';
import { BacklogService } from './backlog.service.ts';
import { FixGateway } from './fix.gateway.ts';
import { FixIngestService } from './fix-ingest.service.ts';
import { FixesController } from './fixes.controller.ts';
import { LateFixesService } from './late-fixes.service.ts';
import { PositionBroadcaster } from './position-broadcaster.ts';
import { PositionFixEntity } from './position-fix.entity.ts';
import { TrainControlController } from './train-control.controller.ts';
import { TrainControlService } from './train-control.service.ts';
import { TrainStateStore } from './train-state-store.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PositionFixEntity]),
    AlarmsModule,
    LinesModule,
    TrainsModule,
  ],
  controllers: [FixesController, TrainControlController],
  providers: [
    BacklogService,
    FixGateway,
    FixIngestService,
    LateFixesService,
    PositionBroadcaster,
    TrainControlService,
    TrainStateStore,
  ],
})
export class TrackingModule {}
