import type { EventLogEntry, EventLogFilter, Page } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface EventLogRepository {
  listEntries(
    filter: EventLogFilter,
    cursor: string | undefined
  ): AppResult<Page<EventLogEntry>>;
  exportCsv(filter: EventLogFilter): AppResult<string>;
}
