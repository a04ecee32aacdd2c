import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Column, Row } from '@/core/components';
import { joinDetails } from '@/core/i18n/format-quantity';
import { iconSizes, radii, sizes, spacing } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import type { Alert } from '../../domain/alert';
import { AlertText } from './alert-text';

interface AlertRowProps {
  readonly alert: Alert;
  readonly action: ReactNode;
  readonly onPress: () => void;
}

export function AlertRow({
  alert: { tone, title, detail, value },
  action,
  onPress,
}: AlertRowProps): ReactNode {
  const { solid, onSolid } = useAppTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.row, { backgroundColor: solid }]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={joinDetails(title, detail, value)}
        onPress={() => onPress()}
        style={styles.link}
      >
        <Row style={styles.content}>
          <TriangleAlert size={iconSizes.md} color={onSolid} />
          <Column fill accessible role="alert">
            <AlertText tone={tone} variant="label" numberOfLines={3}>
              {title}
            </AlertText>
            <AlertText tone={tone} variant="detail" numberOfLines={2}>
              {detail}
            </AlertText>
          </Column>
          {value ? (
            <AlertText tone={tone} variant="strong">
              {value}
            </AlertText>
          ) : null}
          {!action && <ChevronRight size={iconSizes.md} color={onSolid} />}
        </Row>
      </TouchableRipple>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm, borderRadius: radii.lg },
  link: { flex: 1, borderRadius: radii.lg },
  content: {
    minHeight: sizes.touchTarget + spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
});
