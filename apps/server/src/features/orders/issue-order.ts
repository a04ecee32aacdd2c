import { randomBytes, randomUUID } from 'node:crypto';

import type { DispatchOrder, Train } from '@railhead/contracts';
import {
  formatOrderNumber,
  getLocalDate,
  ORDER_CONFIRMATION_TIMEOUT_MS,
  toIsoInstant,
} from '@railhead/domain';
import { compact } from 'es-toolkit';

import { insertRows } from '../../core/database/insert-rows.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineEntity } from '../lines/line.entities.ts';
import { findCurrentSealVersion } from '../seals/read-seals.ts';
import { getLineOrder } from './load-orders.ts';
import { DispatchOrderEntity, OrderReceiptEntity } from './order.entities.ts';
import { publishOrder } from './publish-order.ts';
import { normalizeSearchText } from './search-text.ts';

const VERIFICATION_TOKEN_BYTE_COUNT = 18;

type Recipient = Pick<Train, 'id' | 'code'>;
type OrderNumbering = Pick<
  DispatchOrderEntity,
  'localDate' | 'dailyIndex' | 'number'
>;

/** The records that an order refers to. */
export type OrderLinks = Partial<
  Pick<
    DispatchOrder,
    | 'planId'
    | 'planLimits'
    | 'period'
    | 'authorisesEntry'
    | 'zoneId'
    | 'zoneLimits'
    | 'unitId'
    | 'unitName'
  >
>;

interface OrderDraft extends OrderLinks, Pick<DispatchOrder, 'kind' | 'text'> {
  readonly id?: string;
  readonly trains: readonly Recipient[];
  readonly supersedes?: Pick<DispatchOrder, 'id' | 'number'>;
}

/** Gapless, because the line lock serializes issuers and a rollback frees the index. */
async function allocateOrderNumber({
  manager,
  lineId,
  nowMs,
}: LineTransaction): Promise<OrderNumbering> {
  const { timeZone } = await manager.findOneOrFail(LineEntity, {
    select: { id: true, timeZone: true },
    where: { id: lineId },
  });
  const localDate = getLocalDate(nowMs, timeZone);
  const lastIndex = await manager.maximum(DispatchOrderEntity, 'dailyIndex', {
    lineId,
    localDate,
  });
  const dailyIndex = (lastIndex ?? 0) + 1;
  return {
    localDate,
    dailyIndex,
    number: formatOrderNumber(localDate, dailyIndex),
  };
}

async function insertReceipts(
  { manager, lineId, nowMs }: LineTransaction,
  orderId: string,
  trains: readonly Recipient[]
): Promise<void> {
  const dueAt = toIsoInstant(nowMs + ORDER_CONFIRMATION_TIMEOUT_MS);
  const receipts = trains.map((train): Partial<OrderReceiptEntity> => ({
    orderId,
    lineId,
    trainId: train.id,
    trainCode: train.code,
    status: 'sent',
    dueAt,
  }));
  await insertRows(manager, OrderReceiptEntity, receipts);
}

/** Numbers, seals, stores and publishes an order in the name of the actor of `transaction`. */
export async function issueOrder(
  transaction: LineTransaction,
  { id = randomUUID(), trains, supersedes, ...fields }: OrderDraft
): Promise<DispatchOrder> {
  const { manager, lineId, actor } = transaction;
  if (!actor) throw new Error('issueOrder requires transaction.actor');

  const numbering = await allocateOrderNumber(transaction);
  const recipientNames = compact([
    fields.unitName,
    ...trains.map((train) => train.code),
  ]).join(', ');
  await manager.insert(DispatchOrderEntity, {
    ...fields,
    ...numbering,
    id,
    lineId,
    issuedBy: actor.id,
    issuerName: actor.name,
    issuedAt: transaction.now,
    sealVersion: await findCurrentSealVersion(manager),
    supersedesOrderId: supersedes?.id,
    supersedesNumber: supersedes?.number,
    verificationToken: randomBytes(VERIFICATION_TOKEN_BYTE_COUNT).toString(
      'base64url'
    ),
    searchText: normalizeSearchText(
      `${numbering.number} ${recipientNames} ${actor.name} ${fields.text}`
    ),
  });
  await insertReceipts(transaction, id, trains);

  const correctionNote = supersedes ? `, replacing ${supersedes.number}` : '';
  await transaction.recordAudit({
    action: 'order.issued',
    subjectId: id,
    trainIds: trains.map((train) => train.id),
    summary: `Issued order ${numbering.number} to ${recipientNames}${correctionNote}`,
  });
  const order = await getLineOrder(transaction, id);
  await publishOrder(transaction, 'order:new', order);
  return order;
}
