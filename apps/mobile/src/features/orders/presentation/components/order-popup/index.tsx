import type { DispatchOrder } from '@railhead/contracts';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { iconSizes, spacing, type TextVariant } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

import { listOrderLinks } from '../../order-links';
import { useOrderInbox } from '../../orders-context';
import { useIssueTimeFormatter } from '../../use-issue-time';
import { PopupActions } from './_popup-actions';

/** A longer text is set one size smaller, so that it needs less scrolling. */
const MAX_LARGE_TEXT_LENGTH = 120;

function getTextVariant(text: string, isWide: boolean): TextVariant {
  if (text.length > MAX_LARGE_TEXT_LENGTH) return isWide ? 'headline' : 'title';
  return isWide ? 'display' : 'headline';
}

interface OrderDialogProps {
  readonly order: DispatchOrder;
  readonly orderCount: number;
}

function OrderDialog({ order, orderCount }: OrderDialogProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const { isWide } = useBreakpoint();
  const formatIssueTime = useIssueTimeFormatter();

  // The keyboard of the screen underneath would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SafeAreaView
      role="alertdialog"
      aria-modal
      aria-label={formatMessage('orderPopup.notification', {
        number: order.number,
      })}
      style={[
        StyleSheet.absoluteFill,
        styles.dialog,
        { backgroundColor: colors.background },
      ]}
    >
      <Row gap="md">
        <Volume2 size={iconSizes.lg} color={tones.primary.text} />
        <Row fill wrap style={styles.heading}>
          <AppText tone="neutral">
            {formatMessage('orderPopup.heading')}
          </AppText>
          <AppText variant="strong" role="heading">
            {joinDetails(order.number, formatIssueTime(order.issuedAt))}
          </AppText>
        </Row>
        {orderCount > 1 && (
          <AppText tone="neutral">
            {formatMessage('orderPopup.position', { count: orderCount })}
          </AppText>
        )}
      </Row>
      <ScrollView
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {listOrderLinks(order).map(({ label, tone }) => (
          <AppText
            key={label}
            variant={isWide ? 'title' : 'strong'}
            tone={tone}
          >
            {label}
          </AppText>
        ))}
        <AppText
          variant={getTextVariant(order.text, isWide)}
          maxFontSizeMultiplier={1.4}
        >
          {order.text}
        </AppText>
      </ScrollView>
      <PopupActions order={order} />
    </SafeAreaView>
  );
}

/** Covers the driver's screen with the oldest unconfirmed order. */
export function OrderPopup(): ReactNode {
  const { orders } = useStore(useOrderInbox().store);
  const [order] = orders;
  return (
    order && (
      <OrderDialog key={order.id} order={order} orderCount={orders.length} />
    )
  );
}

const styles = StyleSheet.create({
  dialog: { gap: spacing.lg, padding: spacing.lg },
  heading: { rowGap: 0 },
  content: { gap: spacing.sm },
});
