import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { iconSizes, spacing, type Tone } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';
import { IconBadge } from './icon-badge';
import { Column, Row } from './layout';

export interface TimelineStep {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly time?: string;
  readonly detail?: string;
}

function StepConnector(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.connector}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={spacing.xs}
          y2="100%"
          stroke={colors.tunnel}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
      </Svg>
    </View>
  );
}

export function StatusTimeline({
  steps,
}: {
  readonly steps: readonly TimelineStep[];
}): ReactNode {
  return (
    <Column>
      {steps.map((step, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} accessible gap="xl" style={styles.step}>
            <Column>
              <IconBadge
                isSolid
                icon={step.icon}
                tone={step.tone}
                size={iconSizes.md}
              />
              {hasNextStep && <StepConnector />}
            </Column>
            <Column fill style={hasNextStep && styles.spacedText}>
              <Row wrap gap="xs" style={styles.heading}>
                <AppText>{step.label}</AppText>
                {step.time ? (
                  <AppText variant="detail" tone="neutral">
                    {step.time}
                  </AppText>
                ) : null}
              </Row>
              {step.detail ? (
                <AppText variant="detail" tone="neutral">
                  {step.detail}
                </AppText>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch', paddingLeft: spacing.md },
  connector: { flex: 1 },
  heading: { justifyContent: 'space-between' },
  spacedText: { paddingBottom: spacing.lg },
});
