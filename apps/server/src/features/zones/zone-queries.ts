import type { ProtectionZone } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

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
