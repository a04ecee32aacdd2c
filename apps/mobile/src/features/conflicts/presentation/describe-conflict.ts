import type { Conflict } from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import { formatTime } from '@/core/i18n/format-time';

/** Says who, where and when, as in `57001 meets 57003 near K14+200 at 09:12`. */
export function describeConflict(conflict: Conflict, timeZone: string): string {
  const values = {
    train: conflict.trainCode,
    chainage: formatChainage(conflict.km),
    time: formatTime(conflict.time, timeZone, 'time'),
  };
  switch (conflict.kind) {
    case 'train_train':
      return formatMessage(`conflict.${conflict.encounter}`, {
        ...values,
        other: conflict.otherTrainCode,
      });
    case 'train_work_site':
      return formatMessage('conflict.train_work_site', {
        ...values,
        unit: conflict.unitName,
      });
    case 'train_zone':
      return formatMessage('conflict.train_zone', values);
  }
}
