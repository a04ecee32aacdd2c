import type { DispatchOrder } from '@railhead/contracts';
import { maxBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Column, IconBadge, Row } from '@/core/components';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { radii, spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { useOrders } from '../order-queries';
import { useOrderSummary } from '../use-order-summary';
import { ReadAloudButton } from './read-aloud-button';

function OrderSummaryCard({
  order,
}: {
  readonly order: DispatchOrder;
}): ReactNode {
  const styles = useStyles();
  const { label, tone } = useOrderSummary(order);
  const isConfirmed = tone === 'primary';
  return (
    <Row style={styles.card}>
      <TouchableRipple
        borderless
        role="button"
        onPress={() => router.push(`/order/${order.id}`)}
        style={styles.button}
      >
        <Row gap="md">
          <IconBadge icon={isConfirmed ? Check : Clock} tone={tone} />
          <Column fill>
            <AppText variant="label" tone="neutral">
              {joinDetails(order.number, !isConfirmed && label)}
            </AppText>
            <AppText numberOfLines={2}>{order.text}</AppText>
          </Column>
        </Row>
      </TouchableRipple>
      <ReadAloudButton order={order} />
    </Row>
  );
}

/** The newest order of the driver's train; empty if it has none. */
export function LastOrderRow(): ReactNode {
  const registeredOrders = useOrders().data ?? [];
  // An order that arrived just before the connection failed is only in the live line.
  const openOrders = useLiveLine(({ orders }) => orders);
  const order = maxBy(
    [...registeredOrders, ...openOrders],
    ({ sequence }) => sequence
  );
  return order && <OrderSummaryCard order={order} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingRight: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  button: { flex: 1, padding: spacing.md, borderRadius: radii.lg },
}));
