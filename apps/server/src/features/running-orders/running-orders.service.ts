import { Injectable } from '@nestjs/common';
import type { CreateOrder, DispatchOrder } from '@railhead/contracts';
import { isSubset } from 'es-toolkit';

import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { AlarmEvaluator } from '../alarms/alarm-evaluator.ts';
import { issueOrder } from '../orders/issue-order.ts';
import { getLineOrder } from '../orders/load-orders.ts';
import { DispatchOrderEntity } from '../orders/order.entities.ts';
import { correctOrder } from './correct-order.ts';
import { resolveOrderLinks } from './resolve-order-links.ts';
import { resolveRecipients } from './resolve-recipients.ts';

/** The order that an earlier attempt with the same client `id` issued. */
async function findEarlierAttempt(
  transaction: LineTransaction,
  { id, text, trainIds, authorisesEntry = false }: CreateOrder
): Promise<DispatchOrder | null> {
  const isIssued =
    id && (await transaction.manager.existsBy(DispatchOrderEntity, { id }));
  if (!isIssued) return null;

  const order = await getLineOrder(transaction, id);
  const recipientIds = order.receipts.map((receipt) => receipt.trainId);
  // A correction also has the recipients that it inherited.
  const hasSameRecipients =
    isSubset(recipientIds, trainIds) &&
    (order.supersedesOrderId !== null || isSubset(trainIds, recipientIds));
  if (
    hasSameRecipients &&
    order.text === text &&
    order.authorisesEntry === authorisesEntry
  )
    return order;
  throw new InvalidStateError(
    'order_already_issued',
    `Your earlier attempt was issued as order ${order.number}, without your latest changes. Open that order and issue a correction.`
  );
}

@Injectable()
export class RunningOrdersService {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly alarmEvaluator: AlarmEvaluator
  ) {}

  createOrder(
    request: LineWriteRequest,
    input: CreateOrder
  ): Promise<DispatchOrder> {
    return this.writeRunner.runLineWrite(
      request,
      request.actor.lineId,
      async (transaction) => {
        const earlierOrder = await findEarlierAttempt(transaction, input);
        if (earlierOrder) return earlierOrder;
        if (input.supersedesOrderId) {
          const correction = await correctOrder(
            transaction,
            input.supersedesOrderId,
            input
          );
          // A train may be inside the work site whose entry authorisation just ended.
          await this.alarmEvaluator.reevaluateLine(transaction);
          return correction;
        }
        return issueOrder(transaction, {
          ...(await resolveOrderLinks(transaction, input)),
          id: input.id,
          kind: 'running',
          text: input.text,
          trains: await resolveRecipients(transaction, input.trainIds),
        });
      }
    );
  }
}
