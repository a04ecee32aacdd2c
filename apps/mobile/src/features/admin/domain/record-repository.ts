import type { Page } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface RecordFilter {
  readonly lineId?: string;
  readonly role?: string;
  readonly search?: string;
}

/** Users, units and trains, which are deactivated instead of deleted. */
export interface RecordRepository<Item, Fields> {
  listRecords(filter: RecordFilter, cursor?: string): AppResult<Page<Item>>;
  getRecord(id: string): AppResult<Item>;
  createRecord(fields: Fields, idempotencyKey: string): AppResult<Item>;
  updateRecord(
    id: string,
    changes: Fields | { readonly active: boolean }
  ): AppResult<Item>;
}
