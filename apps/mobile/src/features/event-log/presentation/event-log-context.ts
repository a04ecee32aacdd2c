import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { EventLogRepository } from '../domain/event-log-repository';

export const [EventLogRepositoryProvider, useEventLogRepository] =
  createRequiredContext<EventLogRepository>('EventLogRepositoryProvider');
