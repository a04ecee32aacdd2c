import type { DispatchOrder } from '@railhead/contracts';
import { isOrderWithdrawn } from '@railhead/domain';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { type ReactNode, useEffect } from 'react';

import {
  AppButton,
  AppText,
  Card,
  ListRow,
  QueryView,
  Row,
  Screen,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useUser } from '@/core/session/use-user';

import { ReadAloudButton } from '../../components/read-aloud-button';
import { ValidityNotice } from '../../components/validity-notice';
import { listOrderLinks } from '../../order-links';
import { useOrder } from '../../order-queries';
import { useOrderRepository } from '../../orders-context';
import { useIssueTimeFormatter } from '../../use-issue-time';
import { ReceiptList } from './_receipt-list';

function OrderActions({ order }: { readonly order: DispatchOrder }): ReactNode {
  const isCorrectable =
    useUser().role === 'dispatcher' && !isOrderWithdrawn(order);
  return (
    <>
      {isCorrectable && (
        <AppButton
          variant="secondary"
          label={formatMessage('orders.correct')}
          onPress={() =>
            router.push(`/order/new?supersedesOrderId=${order.id}`)
          }
        />
      )}
      <AppButton
        label={formatMessage('orders.viewDocument')}
        onPress={() => router.push(`/order/${order.id}/document`)}
      />
    </>
  );
}

function OrderContent({ order }: { readonly order: DispatchOrder }): ReactNode {
  return (
    <>
      <ValidityNotice order={order} />
      <Card>
        <AppText selectable>{order.text}</AppText>
        {listOrderLinks(order).map((link) => (
          <Row key={link.label}>
            <StatusPill {...link} />
          </Row>
        ))}
        <AppText variant="detail" tone="neutral">
          {formatMessage('orders.issuedBy', { name: order.issuerName })}
        </AppText>
      </Card>
      {order.unitName ? (
        <ListRow
          icon={HardHat}
          tone="warning"
          title={order.unitName}
          subtitle={formatMessage('orders.openPlan')}
          onPress={() => router.push(`/plan/${order.planId}`)}
        />
      ) : null}
      <ReceiptList order={order} />
    </>
  );
}

export function OrderStatusView({
  orderId,
}: {
  readonly orderId: string;
}): ReactNode {
  const { role } = useUser();
  const repository = useOrderRepository();
  const formatIssueTime = useIssueTimeFormatter();
  const query = useOrder(orderId);
  const order = query.data;
  const isWithdrawn = order !== undefined && isOrderWithdrawn(order);

  // Stores the document for offline printing, and again when its validity changes.
  useEffect(
    () => void repository.getDocument(orderId),
    [repository, orderId, isWithdrawn]
  );

  return (
    <Screen
      title={
        order
          ? formatMessage('orders.title', { number: order.number })
          : formatMessage('orderPopup.heading')
      }
      subtitle={
        order &&
        joinDetails(
          formatMessage(`orders.kind.${order.kind}`),
          formatMessage('orders.issuedAt', {
            time: formatIssueTime(order.issuedAt),
          })
        )
      }
      headerActions={
        order && role === 'driver' && <ReadAloudButton order={order} />
      }
      footer={order && <OrderActions order={order} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(loadedOrder) => <OrderContent order={loadedOrder} />}
      </QueryView>
    </Screen>
  );
}
