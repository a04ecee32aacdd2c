import { planFieldsSchema } from '@railhead/contracts';
import { createRange, formatChainageRange } from '@railhead/domain';
import { uniqBy } from 'es-toolkit/array';

import type { AppResult } from '@/core/errors/app-error';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import type { NewOutboxItem, Outbox } from '@/core/outbox/outbox';
import type { OutboxItem } from '@/core/outbox/outbox-item';

import type { PlanInput } from './plan-input';

export const PLAN_ITEM_KIND = 'plan';

/** All outbox items of one plan. */
export interface UnsentPlan {
  readonly planId: string;
  /** The item that is sent next; only this one can be failing or rejected. */
  readonly firstItem: OutboxItem;
  readonly laterItems: readonly OutboxItem[];
  /** The content of the newest item. */
  readonly input: PlanInput;
}

export interface PlanWrite {
  readonly planId: string;
  /** No earlier write has created the plan. */
  readonly isNew: boolean;
  readonly input: PlanInput;
}

export function listUnsentPlans(items: readonly OutboxItem[]): UnsentPlan[] {
  const planItems = items.filter(({ kind }) => kind === PLAN_ITEM_KIND);
  return uniqBy(planItems, (item) => item.recordId).map((firstItem) => {
    const planId = firstItem.recordId;
    const laterItems = planItems
      .filter(({ recordId }) => recordId === planId)
      .slice(1);
    const { body } = (laterItems.at(-1) ?? firstItem).request;
    return {
      planId,
      firstItem,
      laterItems,
      input: planFieldsSchema.parse(body),
    };
  });
}

function createOutboxItem({ planId, isNew, input }: PlanWrite): NewOutboxItem {
  const body = {
    ...input,
    ...createRange(input.fromKm, input.toKm),
    id: planId,
  };
  return {
    kind: PLAN_ITEM_KIND,
    recordId: planId,
    title: joinDetails(
      formatMessage(`plan.title.${input.type}`),
      formatChainageRange(body)
    ),
    editPath: '/plan/edit',
    request: isNew
      ? { method: 'POST', path: '/plans', body }
      : { method: 'PATCH', path: `/plans/${planId}`, body },
  };
}

/** Queues `write` in place of any unsent write of the same plan that would block it. */
export function enqueuePlan(
  outbox: Outbox,
  write: PlanWrite
): AppResult<OutboxItem> {
  const unsentPlan = listUnsentPlans(outbox.store.getState().items).find(
    ({ planId }) => planId === write.planId
  );
  if (!unsentPlan) return outbox.enqueueItem(createOutboxItem(write));

  const { firstItem, laterItems, input } = unsentPlan;
  const replaceItem = ({ id, request }: OutboxItem): AppResult<OutboxItem> =>
    outbox.enqueueItem({
      ...createOutboxItem({ ...write, isNew: request.method === 'POST' }),
      replacesItemId: id,
    });

  if (firstItem.status === 'rejected') {
    return laterItems[0]
      ? outbox.discardItem(laterItems[0]).andThen(() => replaceItem(firstItem))
      : replaceItem(firstItem);
  }
  // The server refuses an edit that follows a submission.
  if (input.status === 'submitted') {
    const lastItem = laterItems.at(-1) ?? firstItem;
    return outbox.discardItem(lastItem).andThen(() => replaceItem(lastItem));
  }
  return outbox.enqueueItem(createOutboxItem({ ...write, isNew: false }));
}
