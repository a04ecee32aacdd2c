import { MS_PER_SECOND } from '@railhead/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Column, Row } from '@/core/components';
import { useScreenReaderMessage } from '@/core/feedback/use-screen-reader-message';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useConnection } from '@/core/live-line/use-live-line';
import type { OutboxItem } from '@/core/outbox/outbox-item';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import {
  iconSizes,
  radii,
  sizes,
  spacing,
  type Tone,
} from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';
import { useTimedValue } from '@/core/time/use-now-ms';

/** On a live connection, the time that an item may take before its warning shows. */
const WARNING_DELAY_MS = MS_PER_SECOND;

interface UnsentStripProps {
  readonly tone: Tone;
  readonly message: string;
  readonly items: readonly OutboxItem[];
}

function UnsentStrip({ tone, message, items }: UnsentStripProps): ReactNode {
  const { solid, onSolid: color } = useAppTheme().tones[tone];
  useScreenReaderMessage(message);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-live="assertive"
      onPress={() => router.navigate('/unsent')}
      style={[styles.strip, { backgroundColor: solid }]}
    >
      <Row style={styles.content}>
        <CloudAlert size={iconSizes.md} color={color} />
        <Column fill>
          <AppText
            variant="label"
            maxFontSizeMultiplier={1.4}
            style={{ color }}
          >
            {message}
          </AppText>
          <AppText
            variant="detail"
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            style={{ color }}
          >
            {joinDetails(...items.map((item) => item.title))}
          </AppText>
        </Column>
        <ChevronRight size={iconSizes.md} color={color} />
      </Row>
    </TouchableRipple>
  );
}

/** Shows the warning of an unsent item, or else that some items need attention. */
export function OutboxBanner(): ReactNode {
  const items = useOutboxItems();
  const isLive = useConnection() === 'live';
  const urgentItems = items.filter((item) => item.warning !== undefined);
  const failedItems = items.filter((item) => item.status !== 'queued');
  const isUrgentItemLate = useTimedValue((nowMs) =>
    urgentItems.some(
      ({ status, queuedAt }) =>
        status !== 'queued' ||
        Math.abs(nowMs - Date.parse(queuedAt)) >= WARNING_DELAY_MS
    )
  );

  const warning = urgentItems[0]?.warning;
  if (warning && (!isLive || isUrgentItemLate)) {
    return <UnsentStrip tone="danger" message={warning} items={urgentItems} />;
  }
  if (failedItems.length === 0) return null;
  return (
    <UnsentStrip
      tone="warning"
      message={formatMessage('outbox.banner.problems', {
        count: failedItems.length,
      })}
      items={failedItems}
    />
  );
}

const styles = StyleSheet.create({
  strip: { margin: spacing.sm, borderRadius: radii.lg },
  content: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
