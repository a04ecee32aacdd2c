import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { spacing } from '@/core/theme/theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

const LINE_HEIGHT_RATIO = 1.2;

export interface TileContent {
  readonly label: string;
  /** Null when the value is not known. */
  readonly value: string | null;
  readonly unit?: string;
}

interface ValueTileProps extends TileContent {
  readonly fontSize: number;
  readonly isCurrent: boolean;
}

export function ValueTile({
  label,
  value,
  unit,
  fontSize,
  isCurrent,
}: ValueTileProps): ReactNode {
  const { isWide } = useBreakpoint();
  const spokenValue =
    value === null
      ? formatMessage('terminal.unknownValueLabel')
      : [value, unit].join(' ').trim();
  return (
    <Card
      accessible
      role="group"
      aria-label={formatMessage('common.labelledValue', {
        label,
        value: spokenValue,
      })}
      style={styles.tile}
    >
      <AppText
        variant={isWide ? 'body' : 'detail'}
        tone="neutral"
        numberOfLines={isCurrent ? 1 : 2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      <Row gap="xs" style={styles.valueRow}>
        <AppText
          variant="display"
          tone={isCurrent ? undefined : 'neutral'}
          allowFontScaling={false}
          style={[
            styles.value,
            { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
          ]}
        >
          {value ?? formatMessage('terminal.unknownValue')}
        </AppText>
        {value !== null && unit ? (
          <AppText tone="neutral" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  valueRow: { alignItems: 'baseline' },
  value: { fontVariant: ['tabular-nums'] },
});
