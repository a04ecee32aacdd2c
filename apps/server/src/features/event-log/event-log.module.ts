import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { RunningOrdersModule } from '../running-orders/running-orders.module.ts';
import { EventLogController } from './event-log.controller.ts';
import { EventLogService } from './event-log.service.ts';

@Module({
  imports: [LinesModule, RunningOrdersModule],
  controllers: [EventLogController],
  providers: [EventLogService],
})
export class EventLogModule {}
