import { type CreateHazard, createHazardSchema } from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';

import type { LocalFile } from '@/core/adapters/files';
import type { AppResult } from '@/core/errors/app-error';
import { formatMessage } from '@/core/i18n/format-message';
import type { Outbox } from '@/core/outbox/outbox';
import type { OutboxItem } from '@/core/outbox/outbox-item';

export const REPORT_ITEM_KIND = 'hazard';
export const PHOTO_ITEM_KIND = 'hazard-photo';

export interface ReportPhoto extends LocalFile {
  readonly id: string;
}

interface HazardReport {
  readonly hazard: CreateHazard & { readonly id: string };
  readonly photos: readonly ReportPhoto[];
  readonly isRadioReport: boolean;
  /** The rejected outbox item that this report corrects. */
  readonly replacesItemId?: string;
}

interface QueuedReport {
  readonly unsavedPhotoCount: number;
}

async function queuePhotos(
  outbox: Outbox,
  { hazard, photos }: HazardReport
): Promise<QueuedReport> {
  const chainage = formatChainage(hazard.km);
  let unsavedPhotoCount = 0;
  for (const [index, photo] of photos.entries()) {
    const result = await outbox.enqueueItem({
      kind: PHOTO_ITEM_KIND,
      recordId: hazard.id,
      title: formatMessage('hazard.photos.itemTitle', {
        number: index + 1,
        chainage,
      }),
      request: {
        method: 'PUT',
        path: `/hazards/${hazard.id}/photos/${photo.id}`,
      },
      file: photo,
    });
    if (result.isErr()) unsavedPhotoCount++;
  }
  return { unsavedPhotoCount };
}

/** Queues the text and then each photo, so that a zone never waits for an upload. */
export function reportHazard(
  outbox: Outbox,
  report: HazardReport
): AppResult<QueuedReport> {
  const { hazard, isRadioReport, replacesItemId } = report;
  const warning = formatMessage(
    isRadioReport ? 'hazard.report.radioUnsent' : 'hazard.report.unsent'
  );
  return outbox
    .enqueueItem({
      kind: REPORT_ITEM_KIND,
      recordId: hazard.id,
      title: formatMessage('hazard.titleAt', {
        chainage: formatChainage(hazard.km),
      }),
      warning: hazard.risk === 'high' ? warning : undefined,
      editPath: '/hazard/new',
      request: { method: 'POST', path: '/hazards', body: hazard },
      replacesItemId,
    })
    .map(() => queuePhotos(outbox, report));
}

export function readQueuedHazard(item: OutboxItem): CreateHazard {
  return createHazardSchema.parse(item.request.body);
}
