import { createPageSchema, type Page } from '@railhead/contracts';
import type { z } from 'zod';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type {
  RecordFilter,
  RecordRepository,
} from '../domain/record-repository';

export class HttpRecordRepository<Item, Fields> implements RecordRepository<
  Item,
  Fields
> {
  constructor(
    private readonly api: ApiClient,
    private readonly path: string,
    private readonly schema: z.ZodType<Item>
  ) {}

  listRecords(filter: RecordFilter, cursor?: string): AppResult<Page<Item>> {
    const pageSchema = createPageSchema(this.schema);
    return this.api.getJson(this.path, pageSchema, { ...filter, cursor });
  }

  getRecord(id: string): AppResult<Item> {
    return this.api.getJson(`${this.path}/${id}`, this.schema);
  }

  createRecord(body: Fields, idempotencyKey: string): AppResult<Item> {
    return this.api.sendRequest({
      method: 'POST',
      path: this.path,
      body,
      idempotencyKey,
      responseSchema: this.schema,
    });
  }

  updateRecord(id: string, body: unknown): AppResult<Item> {
    return this.api.sendRequest({
      method: 'PATCH',
      path: `${this.path}/${id}`,
      body,
      responseSchema: this.schema,
    });
  }
}
