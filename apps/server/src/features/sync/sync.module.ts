import { Module } from '@nestjs/common';

import { AlarmsModule } from '../alarms/alarms.module.ts';
import { HeartbeatGateway } from './heartbeat.gateway.ts';
import { SnapshotController } from './snapshot.controller.ts';
import { SnapshotService } from './snapshot.service.ts';

@Module({
  imports: [AlarmsModule],
  controllers: [SnapshotController],
  providers: [HeartbeatGateway, SnapshotService],
})
export class SyncModule {}
