import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import {
  opacities,
  radii,
  sizes,
  spacing,
  type Tone,
} from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import { MAX_ALERT_FONT_SCALE } from './alert-text';

interface AcknowledgeButtonProps {
  /** The tone of the solid background behind the button. */
  readonly tone: Tone;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function AcknowledgeButton({
  tone,
  isDisabled,
  onPress,
}: AcknowledgeButtonProps): ReactNode {
  const { solid, onSolid } = useAppTheme().tones[tone];
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: onSolid },
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_ALERT_FONT_SCALE}
        style={{ color: solid }}
      >
        {formatMessage('alert.acknowledge')}
      </AppText>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  disabled: { opacity: opacities.disabled },
});
