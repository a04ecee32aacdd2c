import {
  createPageSchema,
  type EventLogEntry,
  eventLogEntrySchema,
  type EventLogFilter,
  type Page,
} from '@railhead/contracts';
import { z } from 'zod';

import { type ApiClient, TRANSFER_TIMEOUT_MS } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { EventLogRepository } from '../domain/event-log-repository';

const entryPageSchema = createPageSchema(eventLogEntrySchema);

export class HttpEventLogRepository implements EventLogRepository {
  constructor(private readonly api: ApiClient) {}

  listEntries(
    filter: EventLogFilter,
    cursor: string | undefined
  ): AppResult<Page<EventLogEntry>> {
    return this.api.getJson('/event-log', entryPageSchema, {
      ...filter,
      cursor,
    });
  }

  exportCsv(filter: EventLogFilter): AppResult<string> {
    return this.api.sendRequest({
      method: 'GET',
      path: '/event-log/export',
      params: filter,
      responseType: 'text',
      responseSchema: z.string(),
      timeout: TRANSFER_TIMEOUT_MS,
    });
  }
}
