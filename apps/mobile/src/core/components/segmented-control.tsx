import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii, sizes, spacing, type Tone } from '../theme/theme';
import { createThemedStyles, useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  /** The colour of the option while it is selected. */
  readonly tone?: Tone;
}

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const toneColors = isSelected && option.tone && tones[option.tone];
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && styles.selected,
              toneColors && { backgroundColor: toneColors.solid },
            ]}
          >
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              maxFontSizeMultiplier={1.5}
              style={[
                styles.label,
                toneColors && { color: toneColors.onSolid },
              ]}
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.lg - spacing.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.raised, borderColor: colors.divider },
  label: { textAlign: 'center' },
}));
