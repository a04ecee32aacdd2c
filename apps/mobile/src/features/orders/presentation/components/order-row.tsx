import type { DispatchOrder } from '@railhead/contracts';
import HardHat from 'lucide-react-native/icons/hard-hat';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import { AppText, ListRow, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';

import { formatRecipients } from '../../domain/order-recipients';
import { useIssueTimeFormatter } from '../use-issue-time';
import { useOrderSummary } from '../use-order-summary';

interface OrderRowProps {
  readonly order: DispatchOrder;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function OrderRow({
  order,
  isSelected,
  onPress,
}: OrderRowProps): ReactNode {
  const summary = useOrderSummary(order);
  const formatIssueTime = useIssueTimeFormatter();
  return (
    <ListRow
      title={order.number}
      icon={order.kind === 'construction' ? HardHat : TrainFront}
      tone={summary.tone}
      status={<StatusPill {...summary} />}
      isSelected={isSelected}
      onPress={onPress}
    >
      <AppText variant="detail" numberOfLines={2}>
        {order.text}
      </AppText>
      <AppText variant="detail" tone="neutral" numberOfLines={1}>
        {joinDetails(
          formatIssueTime(order.issuedAt),
          formatMessage('orders.recipients', { names: formatRecipients(order) })
        )}
      </AppText>
    </ListRow>
  );
}
