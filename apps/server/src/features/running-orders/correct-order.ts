import type { CreateOrder, DispatchOrder } from '@railhead/contracts';
import { pick } from 'es-toolkit';

import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { issueOrder } from '../orders/issue-order.ts';
import { getLineOrder } from '../orders/load-orders.ts';
import { withdrawOrder } from '../orders/withdraw-order.ts';
import { resolveOrderLinks } from './resolve-order-links.ts';
import { resolveRecipients } from './resolve-recipients.ts';

function assertCorrectable({
  number,
  voidedAt,
  replacedBy,
}: DispatchOrder): void {
  if (voidedAt) {
    throw new InvalidStateError(
      'order_voided',
      `Order ${number} is void and cannot be corrected.`
    );
  }
  if (replacedBy) {
    throw new InvalidStateError(
      'order_replaced',
      `Order ${number} was already replaced by ${replacedBy.number}. Correct that order instead.`
    );
  }
}

/** A corrected construction order retains the unit, limits and period of its approved plan. */
export async function correctOrder(
  transaction: LineTransaction,
  originalId: string,
  input: CreateOrder
): Promise<DispatchOrder> {
  const original = await getLineOrder(transaction, originalId);
  assertCorrectable(original);

  const links =
    original.kind === 'construction'
      ? pick(original, ['unitId', 'unitName', 'planId', 'planLimits', 'period'])
      : await resolveOrderLinks(transaction, input);
  const originalTrainIds = original.receipts.map((receipt) => receipt.trainId);
  const correction = await issueOrder(transaction, {
    ...links,
    id: input.id,
    kind: original.kind,
    text: input.text,
    trains: await resolveRecipients(
      transaction,
      input.trainIds,
      originalTrainIds
    ),
    supersedes: original,
  });
  await withdrawOrder(transaction, original.id);
  return correction;
}
