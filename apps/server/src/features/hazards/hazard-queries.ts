import type {
  Hazard,
  HazardQuery,
  Page,
  ProtectionZone,
} from '@railhead/contracts';
import { omit } from 'es-toolkit';
import { type EntityManager, In, Not } from 'typeorm';
import { z } from 'zod';

import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { ProtectionZoneEntity } from '../zones/zone.entities.ts';
import { HazardEntity } from './hazard.entities.ts';

const NEWEST_FIRST: PageOrder = {
  keySchema: z.object({ sequence: z.int() }),
  direction: 'DESC',
};

function toHazard(row: HazardEntity, zone: ProtectionZone | null): Hazard {
  return { ...omit(row, ['sequence']), zone };
}

export async function getHazard(
  manager: EntityManager,
  lineId: string,
  id: string
): Promise<Hazard> {
  const row = await manager.findOneBy(HazardEntity, { id, lineId });
  if (!row) throw new NotFoundError('hazard');
  const zone = await manager.findOneBy(ProtectionZoneEntity, { hazardId: id });
  return toHazard(row, zone);
}

export async function listHazards(
  manager: EntityManager,
  lineId: string,
  { status, reporterId, ...pageQuery }: HazardQuery
): Promise<Page<Hazard>> {
  const builder = manager
    .createQueryBuilder(HazardEntity, 'hazard')
    .where({ lineId });
  if (reporterId) builder.andWhere({ reporterId });
  if (status) {
    builder.andWhere({
      status: status === 'unresolved' ? Not('closed') : status,
    });
  }

  const { items: rows, nextCursor } = await readPage(
    builder,
    pageQuery,
    NEWEST_FIRST
  );
  const zones = await manager.findBy(ProtectionZoneEntity, {
    hazardId: In(rows.map((row) => row.id)),
  });
  const zonesByHazardId = new Map(zones.map((zone) => [zone.hazardId, zone]));
  return {
    items: rows.map((row) =>
      toHazard(row, zonesByHazardId.get(row.id) ?? null)
    ),
    nextCursor,
  };
}
