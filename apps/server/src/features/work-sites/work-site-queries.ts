import type { WorkSite } from '@railhead/contracts';
import { pick } from 'es-toolkit';
import {
  type EntityManager,
  type FindOptionsWhere,
  IsNull,
  MoreThan,
} from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { getAuthorisedTrainIdsByPlan } from '../orders/entry-authorisations.ts';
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

export function toWorkSite(
  { plan, ...state }: WorkSiteEntity,
  authorisedTrainIds: string[] = []
): WorkSite {
  return { ...state, ...pick(plan, PLAN_FIELDS), authorisedTrainIds };
}

async function findWorkSites(
  manager: EntityManager,
  where: FindOptionsWhere<WorkSiteEntity>
): Promise<WorkSite[]> {
  const rows = await manager.find(WorkSiteEntity, {
    where,
    relations: { plan: true },
    order: { plan: { startAt: 'ASC' }, id: 'ASC' },
  });
  const trainIdsByPlan = await getAuthorisedTrainIdsByPlan(
    manager,
    rows.map((row) => row.id)
  );
  return rows.map((row) => toWorkSite(row, trainIdsByPlan.get(row.id)));
}

/** Active and future work sites, earliest first. */
export function listOpenWorkSites(
  manager: EntityManager,
  lineId: string
): Promise<WorkSite[]> {
  return findWorkSites(manager, { lineId, endedAt: IsNull() });
}

export function listWorkSitesEndedAfter(
  manager: EntityManager,
  lineId: string,
  instant: string
): Promise<WorkSite[]> {
  return findWorkSites(manager, { lineId, endedAt: MoreThan(instant) });
}

/** Null for a plan without a work site, and for a site of another line or unit. */
export async function findWorkSite(
  manager: EntityManager,
  { lineId, unitId }: LineActor,
  id: string
): Promise<WorkSite | null> {
  const [workSite] = await findWorkSites(
    manager,
    unitId === null ? { id, lineId } : { id, lineId, plan: { unitId } }
  );
  return workSite ?? null;
}
