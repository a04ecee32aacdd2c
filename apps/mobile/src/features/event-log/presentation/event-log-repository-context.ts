import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { EventLogRepository } from '../domain/event-log-repository';

export const [EventLogRepositoryContext, useEventLogRepository] =
  createRequiredContext<EventLogRepository>('EventLogRepositoryContext');
