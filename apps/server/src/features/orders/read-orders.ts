import type { DispatchOrder, OrderQuery, Page } from '@railhead/contracts';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';

import type { Actor } from '../../core/access/actor.ts';
import { createContainsPattern } from '../../core/database/like-pattern.ts';
import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { loadOrderDetails, restrictToTrain } from './load-orders.ts';
import { DispatchOrderEntity } from './order.entities.ts';
import { normalizeSearchText } from './search-text.ts';

const NEWEST_FIRST: PageOrder = {
  keySchema: z.object({ sequence: z.int() }),
  direction: 'DESC',
};

/** The orders of `lineId`, narrowed to one recipient for a unit or a driver. */
interface OrderScope {
  readonly lineId: string;
  readonly unitId?: string;
  readonly trainId?: string;
}

/** Null if `actor` can read no order. */
async function findOrderScope(
  manager: EntityManager,
  { id, role, lineId, unitId }: Actor
): Promise<OrderScope | null> {
  if (!lineId) return null;
  if (role === 'dispatcher') return { lineId };
  if (role === 'unit' && unitId) return { lineId, unitId };
  if (role !== 'driver') return null;
  const train = await manager.findOneBy(TrainEntity, {
    lineId,
    driverUserId: id,
  });
  return train && { lineId, trainId: train.id };
}

/** An SQL condition: the order has a receipt that satisfies `condition`. */
function createReceiptCondition(condition: string): string {
  return `dispatch.id IN (SELECT order_id FROM order_receipt WHERE ${condition})`;
}

function selectOrders(
  manager: EntityManager,
  { trainId, ...columns }: OrderScope
): SelectQueryBuilder<DispatchOrderEntity> {
  const builder = manager
    .createQueryBuilder(DispatchOrderEntity, 'dispatch')
    .where(columns);
  if (!trainId) return builder;
  return builder.andWhere(createReceiptCondition('train_id = :ownTrainId'), {
    ownTrainId: trainId,
  });
}

async function loadScopedOrders(
  manager: EntityManager,
  { trainId }: OrderScope,
  rows: readonly DispatchOrderEntity[]
): Promise<DispatchOrder[]> {
  const orders = await loadOrderDetails(manager, rows);
  return trainId
    ? orders.map((order) => restrictToTrain(order, trainId))
    : orders;
}

/** @throws NotFoundError also for an order that `actor` may not read. */
export async function getOrder(
  manager: EntityManager,
  actor: Actor,
  orderId: string
): Promise<DispatchOrder> {
  const scope = await findOrderScope(manager, actor);
  if (!scope) throw new NotFoundError('order');
  const rows = await selectOrders(manager, scope)
    .andWhere({ id: orderId })
    .getMany();
  const [order] = await loadScopedOrders(manager, scope, rows);
  if (!order) throw new NotFoundError('order');
  return order;
}

/** The register of `actor`, newest first. */
export async function listOrders(
  manager: EntityManager,
  actor: Actor,
  query: OrderQuery
): Promise<Page<DispatchOrder>> {
  const scope = await findOrderScope(manager, actor);
  if (!scope) return { items: [], nextCursor: null };

  const { kind, status, date, trainId, search } = query;
  const builder = selectOrders(manager, scope);
  if (kind) builder.andWhere({ kind });
  if (status === 'unconfirmed') {
    builder.andWhere(createReceiptCondition('due_at IS NOT NULL'));
  }
  if (date) builder.andWhere('dispatch.localDate = :date', { date });
  if (trainId) {
    builder.andWhere(createReceiptCondition('train_id = :trainId'), {
      trainId,
    });
  }
  if (search) {
    builder.andWhere('dispatch.searchText LIKE :pattern', {
      pattern: createContainsPattern(normalizeSearchText(search)),
    });
  }
  const { items, nextCursor } = await readPage(builder, query, NEWEST_FIRST);
  return { items: await loadScopedOrders(manager, scope, items), nextCursor };
}

/** Valid orders that await a confirmation, oldest first; for a driver, the train's own. */
export async function listOpenOrders(
  manager: EntityManager,
  actor: Actor
): Promise<DispatchOrder[]> {
  const scope = await findOrderScope(manager, actor);
  if (!scope || scope.unitId) return [];

  const recipientCondition = scope.trainId ? 'train_id = :trainId' : 'true';
  const rows = await manager
    .createQueryBuilder(DispatchOrderEntity, 'dispatch')
    .where(
      createReceiptCondition(
        `line_id = :lineId AND ${recipientCondition} AND due_at IS NOT NULL`
      ),
      scope
    )
    .orderBy('dispatch.sequence')
    .getMany();
  return loadScopedOrders(manager, scope, rows);
}
