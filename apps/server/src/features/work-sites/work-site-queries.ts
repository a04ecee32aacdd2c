import type { WorkSite } from '@railhead/contracts';
import type { TimeRange } from '@railhead/domain';
import { pick } from 'es-toolkit';
import {
  Any,
  type EntityManager,
  type FindOptionsWhere,
  IsNull,
  MoreThan,
} from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { selectLinePlans } from '../construction-plans/plan-queries.ts';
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

/** Work sites whose planned time intersects `range`, including ended ones. */
export async function listWorkSitesInRange(
  manager: EntityManager,
  lineId: string,
  range: TimeRange
): Promise<WorkSite[]> {
  const plans = await selectLinePlans(manager, lineId, range)
    .select('plan.id')
    .getMany();
  return findWorkSites(manager, { id: Any(plans.map((plan) => plan.id)) });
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
