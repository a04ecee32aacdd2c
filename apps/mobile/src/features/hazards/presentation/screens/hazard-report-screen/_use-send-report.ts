import { toIsoInstant } from '@railhead/domain';
import { useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import type { AppResult } from '@/core/errors/app-error';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useConnection } from '@/core/live-line/use-live-line';
import type { OutboxItem } from '@/core/outbox/outbox-item';

import type { ReportFormValues } from '../../../domain/hazard-forms';
import { readQueuedHazard, reportHazard } from '../../../domain/report-hazard';

/** A correction of `rejectedItem` retains its hazard id, its time and its queued photos. */
export function useSendReport(
  rejectedItem?: OutboxItem
): (values: ReportFormValues) => AppResult<void> {
  const { outbox, system, haptics, lineSynchronizer, user } =
    useUserDependencies();
  const showMessage = useSnackbar();
  const isLive = useConnection() === 'live';
  // One id for the lifetime of the form, so that a double tap stores one hazard.
  const [id] = useState(() => rejectedItem?.recordId ?? system.createUuid());

  return ({ photos, ...fields }) => {
    const createdAt = rejectedItem
      ? readQueuedHazard(rejectedItem).createdAt
      : toIsoInstant(lineSynchronizer.getServerNowMs());
    return reportHazard(outbox, {
      hazard: { ...fields, id, createdAt },
      photos,
      isRadioReport: user.role === 'dispatcher',
      replacesItemId: rejectedItem?.id,
    }).map(({ unsavedPhotoCount }) => {
      haptics.playPattern('confirm');
      if (unsavedPhotoCount > 0) {
        showMessage(
          formatMessage('hazard.report.photosNotSaved', {
            count: unsavedPhotoCount,
          })
        );
      } else if (!isLive) {
        showMessage(formatMessage('hazard.report.queued'));
      }
    });
  };
}
