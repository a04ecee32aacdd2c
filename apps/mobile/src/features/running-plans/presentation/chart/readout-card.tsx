import { formatChainage } from '@railhead/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { AppText, Column, RoundButton, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useUser } from '@/core/session/use-user';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';
import { useTimeFormatter } from '@/core/time/use-line-time';

import type { ChartReadout } from './chart-content';

interface ReadoutCardProps {
  readonly readout: ChartReadout;
  /** The edge of the chart that the card lies along. */
  readonly edge: 'top' | 'bottom';
  readonly onClose: () => void;
}

export function ReadoutCard({
  readout: { description, href, km, timeMs },
  edge,
  onClose,
}: ReadoutCardProps): ReactNode {
  const styles = useStyles();
  const formatLineTime = useTimeFormatter();
  const canOpenRecord = useUser().role === 'dispatcher';
  return (
    <Row gap="xs" style={[styles.card, { [edge]: spacing.sm }]}>
      <Column fill aria-live="polite">
        {description ? <AppText variant="label">{description}</AppText> : null}
        <AppText variant="detail" tone="neutral">
          {joinDetails(formatChainage(km), formatLineTime(timeMs, 'time'))}
        </AppText>
      </Column>
      {href && canOpenRecord ? (
        <RoundButton
          icon={ChevronRight}
          tone="primary"
          label={formatMessage('workingDiagram.open')}
          onPress={() => router.push(href)}
        />
      ) : null}
      <RoundButton
        icon={X}
        label={formatMessage('common.close')}
        onPress={onClose}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  card: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    maxWidth: sizes.dialogWidth,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
}));
