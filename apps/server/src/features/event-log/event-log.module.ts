import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { EventLogController } from './event-log.controller.ts';
import { EventLogService } from './event-log.service.ts';

@Module({
  imports: [LinesModule],
  controllers: [EventLogController],
  providers: [EventLogService],
})
export class EventLogModule {}
