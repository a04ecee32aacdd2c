import type { OrderDocument } from '@railhead/contracts';
import { formatChainageRange, getOrderValidity } from '@railhead/domain';

import { formatMessage, type MessageId } from '@/core/i18n/format-message';
import { formatOccupancy } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';

import { formatRecipients } from '../../domain/order-recipients';

interface OrderField {
  readonly label: string;
  readonly value: string;
}

/** The fields of the form that apply to this order, for the screen and for paper. */
export function listOrderFields(
  { order, lineName, timeZone }: OrderDocument,
  nowMs: number
): OrderField[] {
  const { planLimits, zoneLimits, period, replacedBy } = order;
  const formatInstant = (instant: string): string =>
    formatTime(instant, timeZone, 'dateTimeWithYear');
  const validity = getOrderValidity(order, nowMs);
  const status =
    validity === 'replaced' && replacedBy
      ? formatMessage('orders.replacedBy', { number: replacedBy.number })
      : formatMessage(`orders.validity.${validity}`);

  const fields: [MessageId, string | false | null][] = [
    ['orderDocument.number', order.number],
    ['orderDocument.status', status],
    ['orderDocument.line', lineName],
    ['orderDocument.issuedAt', formatInstant(order.issuedAt)],
    ['orderDocument.recipients', formatRecipients(order)],
    ['orderDocument.issuer', order.issuerName],
    ['orderDocument.limits', planLimits && formatChainageRange(planLimits)],
    ['track.label', planLimits && formatMessage(`track.${planLimits.track}`)],
    ['orderDocument.validFrom', period && formatInstant(period.startAt)],
    ['orderDocument.validUntil', period && formatInstant(period.endAt)],
    ['orderDocument.zone', zoneLimits && formatOccupancy(zoneLimits)],
    [
      'orderDocument.entry',
      order.authorisesEntry && formatMessage('orderDocument.entryAuthorised'),
    ],
    ['orderDocument.replaces', order.supersedesNumber],
  ];
  return fields.flatMap(([labelId, value]) =>
    value ? [{ label: formatMessage(labelId), value }] : []
  );
}
