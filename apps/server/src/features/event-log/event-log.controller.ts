import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  createPageSchema,
  type EventLogEntry,
  eventLogEntrySchema,
  type EventLogFilter,
  eventLogFilterSchema,
  type EventLogQuery,
  eventLogQuerySchema,
  type Page,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import { EventLogService } from './event-log.service.ts';

@Controller('event-log')
export class EventLogController {
  constructor(private readonly eventLog: EventLogService) {}

  @Get()
  @AllowRoles('dispatcher')
  @ResponseSchema(createPageSchema(eventLogEntrySchema))
  listEntries(
    @CurrentActor() actor: LineActor,
    @Query({ schema: eventLogQuerySchema }) query: EventLogQuery
  ): Promise<Page<EventLogEntry>> {
    return this.eventLog.listEntries(actor.lineId, query);
  }

  @Get('export')
  @AllowRoles('dispatcher')
  @ApiProduces('text/csv')
  exportEntries(
    @CurrentActor() actor: LineActor,
    @Query({ schema: eventLogFilterSchema }) filter: EventLogFilter
  ): Promise<StreamableFile> {
    return this.eventLog.exportEntries(actor.lineId, filter);
  }
}
