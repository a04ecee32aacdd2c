import type { Hazard } from '@railhead/contracts';

import type { OutboxItem } from '@/core/outbox/outbox-item';
import { useOutboxItems } from '@/core/outbox/use-outbox';

import { REPORT_ITEM_KIND } from '../../domain/report-hazard';

/** Newest first. Omits `listedHazards`: a report whose response was lost is in both. */
export function useQueuedReports(
  listedHazards: readonly Hazard[] = []
): readonly OutboxItem[] {
  return useOutboxItems(REPORT_ITEM_KIND)
    .filter(({ recordId }) => !listedHazards.some(({ id }) => id === recordId))
    .reverse();
}
