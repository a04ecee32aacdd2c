import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { HeartbeatGateway } from './heartbeat.gateway.ts';
import { SnapshotController } from './snapshot.controller.ts';
import { SnapshotService } from './snapshot.service.ts';

@Module({
  imports: [LinesModule],
  controllers: [SnapshotController],
  providers: [HeartbeatGateway, SnapshotService],
})
export class SyncModule {}
