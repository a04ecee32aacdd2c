import type { ProtectionZone } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { NotFoundError } from '../../core/errors/request-error.ts';
import { ProtectionZoneEntity } from './zone.entities.ts';

/** In chainage order. */
export function listActiveZones(
  manager: EntityManager,
  lineId: string
): Promise<ProtectionZone[]> {
  return manager.find(ProtectionZoneEntity, {
    where: { lineId, active: true },
    order: { fromKm: 'ASC', id: 'ASC' },
  });
}

/** An active or lifted zone of the line; throws {@link NotFoundError} otherwise. */
export async function getZone(
  manager: EntityManager,
  lineId: string,
  id: string
): Promise<ProtectionZone> {
  const zone = await manager.findOneBy(ProtectionZoneEntity, { id, lineId });
  if (!zone) throw new NotFoundError('zone');
  return zone;
}
