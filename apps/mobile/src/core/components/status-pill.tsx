import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';
import { Row } from './layout';

interface StatusPillProps {
  readonly label: string;
  readonly tone: Tone;
  readonly hasDot?: boolean;
}

export function StatusPill({
  label,
  tone,
  hasDot,
}: StatusPillProps): ReactNode {
  const { tint, text } = useAppTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: text }]} />}
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    borderRadius: radii.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});
