import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { iconSizes, radii, sizes, spacing } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';
import { Row } from './layout';
import type { Option } from './segmented-control';

interface ChipProps {
  readonly label: string;
  readonly role?: 'button' | 'checkbox' | 'radio';
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function Chip({
  label,
  role = 'button',
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const { colors, tones } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? tones.primary.tint : colors.surface },
      ]}
    >
      <Row gap="xs">
        {isSelected && <Check size={iconSizes.sm} color={tones.primary.text} />}
        <AppText variant="label" tone={isSelected ? 'primary' : undefined}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

interface FilterChipsProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** One horizontally scrolling row of exclusive filters, which extends over the screen's padding. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
});
