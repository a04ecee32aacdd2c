import type { WorkSite } from '@railhead/contracts';
import { pick } from 'es-toolkit';
import { type EntityManager, type FindOptionsWhere, IsNull } from 'typeorm';

import { WorkSiteEntity } from './work-site.entity.ts';

const PLAN_FIELDS = [
  'unitId',
  'unitName',
  'startAt',
  'endAt',
  'fromKm',
  'toKm',
  'track',
] as const;

async function findWorkSites(
  manager: EntityManager,
  where: FindOptionsWhere<WorkSiteEntity>
): Promise<WorkSite[]> {
  const rows = await manager.find(WorkSiteEntity, {
    where,
    relations: { plan: true },
    order: { plan: { startAt: 'ASC' }, id: 'ASC' },
  });
  return rows.map(({ plan, ...state }) => ({
    ...state,
    ...pick(plan, PLAN_FIELDS),
    authorisedTrainIds: [],
  }));
}

/** Active and future work sites, earliest first. */
export function listOpenWorkSites(
  manager: EntityManager,
  lineId: string
): Promise<WorkSite[]> {
  return findWorkSites(manager, { lineId, endedAt: IsNull() });
}
