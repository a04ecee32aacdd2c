import {
  type Alarm,
  alarmSchema,
  createPageSchema,
  type Page,
} from '@railhead/contracts';
import { z } from 'zod';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type {
  AlarmFilter,
  AlarmRepository,
  AlertRecord,
} from '../domain/alarm-repository';

const alarmPageSchema = createPageSchema(alarmSchema);

export class HttpAlarmRepository implements AlarmRepository {
  constructor(private readonly api: ApiClient) {}

  listAlarms(filter: AlarmFilter): AppResult<Page<Alarm>> {
    return this.api.getJson('/alarms', alarmPageSchema, filter);
  }

  acknowledgeRecord({ type, id }: AlertRecord): AppResult<unknown> {
    return this.api.sendRequest({
      method: 'POST',
      path:
        type === 'alarm'
          ? `/alarms/${id}/acknowledge`
          : `/orders/${id}/acknowledge-overdue`,
      responseSchema: z.unknown(),
    });
  }
}
