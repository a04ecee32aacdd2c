import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { iconSizes, radii, sizes, spacing, type Tone } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';
import { IconBadge } from './icon-badge';
import { Column, Row } from './layout';

interface ListRowProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
  /** A pill beside the title, instead of the chevron. It moves below a long title. */
  readonly status?: ReactNode;
  /** Replaces the chevron. A row that holds a button here takes no `onPress`. */
  readonly trailing?: ReactNode;
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  status,
  trailing,
  isSelected,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row gap="md" style={styles.content}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Column fill gap="xxs">
        <Row wrap gap="xs" style={styles.titleRow}>
          <AppText variant="strong" numberOfLines={Math.ceil(2 * fontScale)}>
            {title}
          </AppText>
          {status}
        </Row>
        {subtitle ? (
          <AppText
            variant="detail"
            tone="neutral"
            numberOfLines={Math.ceil(3 * fontScale)}
          >
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing ??
        (onPress && !status && (
          <ChevronRight size={iconSizes.md} color={tones.neutral.text} />
        ))}
    </Row>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress()}
      style={[styles.button, isSelected && { backgroundColor: colors.surface }]}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  content: { minHeight: sizes.control, paddingVertical: spacing.md },
  titleRow: { justifyContent: 'space-between' },
});
