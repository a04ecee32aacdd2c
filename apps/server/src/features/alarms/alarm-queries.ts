import {
  type Alarm,
  type AlarmQuery,
  idSchema,
  instantSchema,
  type Page,
} from '@railhead/contracts';
import { type EntityManager, type FindOptionsWhere, IsNull } from 'typeorm';
import { z } from 'zod';

import type { Actor } from '../../core/access/actor.ts';
import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { AlarmEntity, toAlarm } from './alarm.entity.ts';

const NEWEST_FIRST: PageOrder = {
  keySchema: z.object({ raisedAt: instantSchema, id: idSchema }),
  direction: 'DESC',
};

/** `actor` sees an alarm that meets any of the returned conditions. */
async function listVisibilityConditions(
  manager: EntityManager,
  { id, role, unitId }: Actor
): Promise<FindOptionsWhere<AlarmEntity>[]> {
  if (role === 'dispatcher' || role === 'admin') return [{}];
  if (role === 'unit' && unitId) return [{ unitId }];
  if (role !== 'driver') return [];
  const train = await manager.findOneBy(TrainEntity, { driverUserId: id });
  return train ? [{ trainId: train.id }, { otherTrainId: train.id }] : [];
}

/** The unacknowledged alarms that involve `actor`, oldest first. */
export async function listOpenAlarms(
  manager: EntityManager,
  actor: Actor,
  lineId: string
): Promise<Alarm[]> {
  const conditions = await listVisibilityConditions(manager, actor);
  if (conditions.length === 0) return [];
  const rows = await manager.find(AlarmEntity, {
    where: conditions.map((condition) => ({
      ...condition,
      lineId,
      acknowledgedAt: IsNull(),
    })),
    order: { raisedAt: 'ASC', id: 'ASC' },
  });
  return rows.map(toAlarm);
}

export async function listAlarmHistory(
  manager: EntityManager,
  lineId: string,
  query: AlarmQuery
): Promise<Page<Alarm>> {
  const builder = manager
    .createQueryBuilder(AlarmEntity, 'alarm')
    .where({ lineId });
  if (query.kind) builder.andWhere({ kind: query.kind });
  const page = await readPage(builder, query, NEWEST_FIRST);
  return { ...page, items: page.items.map(toAlarm) };
}
