import type { DispatchOrder } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useState } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Column, Notice, Row } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useConnection } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import {
  iconSizes,
  opacities,
  radii,
  sizes,
  spacing,
} from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

import { enqueueConfirmation } from '../../../domain/queued-confirmations';
import { createOrderAnnouncement } from '../../order-speech';

/** Ignores the second half of a double tap, and a tap aimed at the screen underneath. */
const CONFIRMATION_DELAY_MS = 1000;
const CONFIRM_BUTTON_HEIGHT_PX = 104;

export function PopupActions({
  order,
}: {
  readonly order: DispatchOrder;
}): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useBreakpoint();
  const { announcer, clock, haptics, lineSynchronizer, outbox } =
    useUserDependencies();
  const isOffline = useConnection() === 'offline';
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(
    () =>
      clock.scheduleTimeout(() => setIsEnabled(true), CONFIRMATION_DELAY_MS),
    [clock]
  );

  const confirmation = useApiMutation({
    sendWrite: () =>
      enqueueConfirmation(
        outbox,
        order,
        toIsoInstant(lineSynchronizer.getServerNowMs())
      ),
    onSuccess: () => haptics.playPattern('confirm'),
    onError: () => haptics.playPattern('warning'),
  });

  return (
    <>
      {isOffline && (
        <Notice tone="warning" message={formatMessage('orderPopup.offline')} />
      )}
      {confirmation.error && (
        <Notice tone="danger" message={confirmation.error.message} />
      )}
      <Column gap="md" style={isLandscape && styles.sideBySide}>
        <TouchableRipple
          borderless
          role="button"
          onPress={() =>
            announcer.addAnnouncement(createOrderAnnouncement(order))
          }
          style={styles.button}
        >
          <AppText variant="title" maxFontSizeMultiplier={1.4}>
            {formatMessage('orderPopup.readAgain')}
          </AppText>
        </TouchableRipple>
        <TouchableRipple
          borderless
          role="button"
          disabled={!isEnabled || confirmation.isPending}
          onPress={() => confirmation.mutate()}
          style={[
            styles.button,
            styles.confirmButton,
            !isEnabled && styles.disabled,
          ]}
        >
          <Row gap="md">
            <Check
              size={iconSizes.lg}
              strokeWidth={3}
              color={styles.confirmLabel.color}
            />
            <AppText
              variant="headline"
              maxFontSizeMultiplier={1.4}
              style={styles.confirmLabel}
            >
              {formatMessage('orderPopup.confirm')}
            </AppText>
          </Row>
        </TouchableRipple>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  sideBySide: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.raised,
  },
  confirmButton: {
    flexGrow: 1,
    minHeight: CONFIRM_BUTTON_HEIGHT_PX,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.primary.solid,
  },
  confirmLabel: { color: tones.primary.onSolid },
  disabled: { opacity: opacities.disabled },
}));
