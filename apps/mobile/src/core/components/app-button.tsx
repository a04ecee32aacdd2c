import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import {
  type AppTheme,
  iconSizes,
  opacities,
  radii,
  sizes,
  spacing,
} from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';
import { Row } from './layout';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerTint' | 'text';

interface AppButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: LucideIcon;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
}

const InButtonRowContext = createContext(false);

function getButtonColors(
  { tones, colors }: AppTheme,
  variant: ButtonVariant
): { backgroundColor: string; color: string } {
  return {
    primary: {
      backgroundColor: tones.primary.solid,
      color: tones.primary.onSolid,
    },
    secondary: { backgroundColor: colors.divider, color: colors.text },
    danger: {
      backgroundColor: tones.danger.solid,
      color: tones.danger.onSolid,
    },
    dangerTint: {
      backgroundColor: tones.danger.tint,
      color: tones.danger.text,
    },
    text: { backgroundColor: 'transparent', color: tones.primary.text },
  }[variant];
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
}: AppButtonProps): ReactNode {
  const { backgroundColor, color } = getButtonColors(useAppTheme(), variant);
  const isInRow = use(InButtonRowContext);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor },
        isInRow && styles.inRow,
        isDisabled && styles.disabled,
      ]}
    >
      <Row style={styles.content}>
        {isLoading && (
          <ActivityIndicator aria-hidden size={iconSizes.md} color={color} />
        )}
        {!isLoading && Icon && <Icon size={iconSizes.md} color={color} />}
        <AppText variant="strong" style={[styles.label, { color }]}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

/** Buttons that share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <InButtonRowContext value>
      <Row wrap>{children}</Row>
    </InButtonRowContext>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.lg,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
  },
  inRow: { flexGrow: 1, paddingHorizontal: spacing.md },
  disabled: { opacity: opacities.disabled },
  content: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  label: { textAlign: 'center' },
});
