import type { Alarm, Page } from '@railhead/contracts';
import type { AlarmKind } from '@railhead/domain';

import type { AppResult } from '@/core/errors/app-error';

export interface AlarmFilter {
  readonly kind?: AlarmKind;
  readonly cursor?: string;
}

/** A record whose alert a dispatcher acknowledges on the server. */
export interface AlertRecord {
  readonly type: 'alarm' | 'order';
  readonly id: string;
}

export interface AlarmRepository {
  listAlarms(filter: AlarmFilter): AppResult<Page<Alarm>>;
  acknowledgeRecord(record: AlertRecord): AppResult<unknown>;
}
