import type {
  ComplianceQuery,
  Page,
  PageQuery,
  RunningPlanVersion,
} from '@railhead/contracts';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { RunningPlanVersionEntity } from './running-plan.entities.ts';

const MAX_STARTED_VERSION_COUNT = 50;

const VERSION_ORDER: PageOrder = {
  keySchema: z.object({ version: z.int32() }),
  direction: 'DESC',
};

/** The earlier versions of one plan, newest first. */
export function listPlanVersions(
  manager: EntityManager,
  runningPlanId: string,
  query: PageQuery
): Promise<Page<RunningPlanVersion>> {
  const builder = manager
    .createQueryBuilder(RunningPlanVersionEntity, 'plan_version')
    .where({ runningPlanId });
  return readPage(builder, query, VERSION_ORDER);
}

/** The versions that were replaced after their departure time, oldest first. */
export function listStartedVersions(
  manager: EntityManager,
  { trainId, date }: ComplianceQuery
): Promise<RunningPlanVersion[]> {
  return manager.find(RunningPlanVersionEntity, {
    where: { trainId, date, tripStarted: true },
    order: { replacedAt: 'ASC', version: 'ASC' },
    take: MAX_STARTED_VERSION_COUNT,
  });
}
