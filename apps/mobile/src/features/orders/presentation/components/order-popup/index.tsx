import type { DispatchOrder } from '@railhead/contracts';
import { noop } from 'es-toolkit/function';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useStore } from 'zustand';

import { AppText, ModalLayer, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useAndroidBack } from '@/core/navigation/use-android-back';
import { iconSizes, spacing, type TextVariant } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';
import { useSafeAreaPadding } from '@/core/theme/use-safe-area-padding';

import { listOrderLinks } from '../../order-links';
import { useOrderInbox } from '../../orders-context';
import { useIssueTimeFormatter } from '../../use-issue-time';
import { PopupActions } from './_popup-actions';

/** The heading and the buttons do not scroll, so they must leave room for the text. */
const MAX_FONT_SCALE = 1.4;
const MAX_LARGE_TEXT_LENGTH = 120;
const MIN_LARGE_TEXT_WINDOW_HEIGHT_PX = 700;

/** One size smaller for a long text or a short window, so that it needs less scrolling. */
function useTextVariant(text: string): TextVariant {
  const { isWide } = useBreakpoint();
  const { height } = useWindowDimensions();
  const isLarge =
    text.length <= MAX_LARGE_TEXT_LENGTH &&
    height >= MIN_LARGE_TEXT_WINDOW_HEIGHT_PX;
  if (isWide) return isLarge ? 'display' : 'headline';
  return isLarge ? 'headline' : 'title';
}

interface OrderDialogProps {
  readonly order: DispatchOrder;
  readonly orderCount: number;
}

function OrderDialog({ order, orderCount }: OrderDialogProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const { isWide } = useBreakpoint();
  const textVariant = useTextVariant(order.text);
  const formatIssueTime = useIssueTimeFormatter();
  const safeAreaPadding = useSafeAreaPadding(spacing.lg);

  // The keyboard of the screen underneath would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(noop);

  return (
    <ModalLayer
      kind="overlay"
      role="alertdialog"
      aria-modal
      aria-label={formatMessage('orderPopup.notification', {
        number: order.number,
      })}
      style={[
        safeAreaPadding,
        styles.dialog,
        { backgroundColor: colors.background },
      ]}
    >
      <Row gap="md">
        <Volume2 size={iconSizes.lg} color={tones.primary.text} />
        <Row fill wrap gap="xs">
          <AppText tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatMessage('orderPopup.heading')}
          </AppText>
          <AppText
            variant="strong"
            role="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {joinDetails(order.number, formatIssueTime(order.issuedAt))}
          </AppText>
        </Row>
        {orderCount > 1 && (
          <AppText tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatMessage('orderPopup.position', { count: orderCount })}
          </AppText>
        )}
      </Row>
      <ScrollView
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <AppText variant={textVariant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {order.text}
        </AppText>
        {listOrderLinks(order).map(({ label, tone }) => (
          <AppText
            key={label}
            variant={isWide ? 'title' : 'strong'}
            tone={tone}
          >
            {label}
          </AppText>
        ))}
      </ScrollView>
      <PopupActions order={order} />
    </ModalLayer>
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
  dialog: { gap: spacing.md },
  content: { gap: spacing.sm },
});
