import type { DispatchOrder } from '@railhead/contracts';
import {
  expandSpeechText,
  formatChainageRange,
  getDailyIndex,
} from '@railhead/domain';
import { compact } from 'es-toolkit/array';

import type { Announcement } from '@/core/feedback/announcer';
import { formatMessage } from '@/core/i18n/format-message';

/** Names an order by its daily index: a synthesizer reads the date digits as millions. */
export function createOrderAnnouncement(order: DispatchOrder): Announcement {
  const { number, supersedesNumber, authorisesEntry, planLimits } = order;
  const sentences = compact([
    formatMessage('orderSpeech.order', { index: getDailyIndex(number) }),
    supersedesNumber &&
      formatMessage('orderSpeech.correction', {
        index: getDailyIndex(supersedesNumber),
      }),
    authorisesEntry &&
      planLimits &&
      formatMessage('orderSpeech.entry', {
        range: formatChainageRange(planLimits),
      }),
    order.text,
  ]);
  return {
    id: order.id,
    kind: 'order',
    speechText: expandSpeechText(sentences.join(' ')),
  };
}

export function createOrderNotification({
  number,
  text,
}: DispatchOrder): Announcement['notification'] {
  return {
    title: formatMessage('orderPopup.notification', { number }),
    body: text,
  };
}
