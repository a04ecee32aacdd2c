import type { CreateOrder } from '@railhead/contracts';
import { pick } from 'es-toolkit';

import { InvalidFieldError } from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { ConstructionPlanEntity } from '../construction-plans/construction-plan.entities.ts';
import type { OrderLinks } from '../orders/issue-order.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';
import { ProtectionZoneEntity } from '../zones/zone.entities.ts';

const OCCUPANCY_KEYS = ['fromKm', 'toKm', 'track'] as const;

async function resolveZoneLink(
  { manager, lineId }: LineTransaction,
  { zoneId }: CreateOrder
): Promise<OrderLinks> {
  if (!zoneId) return {};
  const zone = await manager.findOneBy(ProtectionZoneEntity, {
    id: zoneId,
    lineId,
  });
  if (!zone)
    throw new InvalidFieldError('zoneId', 'Choose a zone of this line.');
  return { zoneId, zoneLimits: pick(zone, OCCUPANCY_KEYS) };
}

async function resolvePlanLink(
  { manager, lineId }: LineTransaction,
  { planId, authorisesEntry }: CreateOrder
): Promise<OrderLinks> {
  if (!planId) return {};
  const plan = await manager.findOneBy(ConstructionPlanEntity, {
    id: planId,
    lineId,
  });
  if (!plan)
    throw new InvalidFieldError('planId', 'Choose a plan of this line.');

  if (authorisesEntry) {
    const workSites = await listOpenWorkSites(manager, lineId);
    if (!workSites.some((workSite) => workSite.id === planId)) {
      throw new InvalidFieldError(
        'planId',
        'Entry can be authorised only for an approved daily plan whose work has not ended.'
      );
    }
  }
  return { planId, authorisesEntry, planLimits: pick(plan, OCCUPANCY_KEYS) };
}

/** Validates the linked zone and plan, and records their current limits. */
export async function resolveOrderLinks(
  transaction: LineTransaction,
  input: CreateOrder
): Promise<OrderLinks> {
  return {
    ...(await resolveZoneLink(transaction, input)),
    ...(await resolvePlanLink(transaction, input)),
  };
}
