import { type ChainageRange, formatChainage } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';

export const ORDER_TEMPLATES = [
  'stop',
  'proceed',
  'speedLimit',
  'closed',
  'reopened',
  'workSite',
] as const;
export type OrderTemplate = (typeof ORDER_TEMPLATES)[number];

export function formatTemplate(
  template: OrderTemplate,
  limits: ChainageRange | undefined
): string {
  const placeholder = formatMessage('orderTemplate.placeholder.chainage');
  return formatMessage(`orderTemplate.${template}.text`, {
    from: limits ? formatChainage(limits.fromKm) : placeholder,
    to: limits ? formatChainage(limits.toKm) : placeholder,
  });
}
