import { findBlockedSectionIndexes, getDayWindow } from '@railhead/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { AppText, Row } from '@/core/components';
import { formatMessage, type MessageId } from '@/core/i18n/format-message';
import { iconSizes, spacing } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import type { ChartContent } from './chart-content';
import {
  ACTUAL_STROKE,
  BLOCKED_STROKE,
  ESTIMATED_STROKE,
  PLANNED_STROKE,
} from './layers/trajectory-layers';

const AREA_SWATCH = { strokeWidth: 10, strokeLinecap: 'butt' } as const;

function LegendEntry({
  label,
  ...swatch
}: LineProps & { readonly label: MessageId }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={iconSizes.sm} height={iconSizes.sm}>
        <Line
          x1={1}
          x2={iconSizes.sm - 1}
          y1="50%"
          y2="50%"
          strokeLinecap="round"
          {...swatch}
        />
      </Svg>
      <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>
        {formatMessage(label)}
      </AppText>
    </Row>
  );
}

/** Explains the layers that `content` has. */
export function ChartLegend({
  content,
}: {
  readonly content: ChartContent;
}): ReactNode {
  const { colors, tones } = useAppTheme();
  const hasEstimates = content.trajectories.some(({ trajectory }) =>
    trajectory.some((point) => point.estimated)
  );
  const { endMs } = getDayWindow(
    content.date,
    content.line.timeZone,
    content.trips
  );
  const hasZone = content.zones.some(({ startMs }) => startMs < endMs);
  const hasBlockedSection = content.trips.some(
    (trip) => findBlockedSectionIndexes(trip, content.zones).length > 0
  );
  const planTypes = content.planOccupancies
    .filter(({ startAt }) => Date.parse(startAt) < endMs)
    .map(({ type }) => type);
  return (
    <Row fill wrap style={styles.legend}>
      <LegendEntry
        label="workingDiagram.planned"
        stroke={colors.text}
        {...PLANNED_STROKE}
      />
      <LegendEntry
        label="workingDiagram.actual"
        stroke={tones.live.text}
        {...ACTUAL_STROKE}
      />
      {hasEstimates && (
        <LegendEntry
          label="workingDiagram.estimated"
          stroke={tones.live.text}
          {...ESTIMATED_STROKE}
        />
      )}
      {planTypes.includes('daily') && (
        <LegendEntry
          label="workingDiagram.plan.daily"
          stroke={tones.warning.solid}
          {...AREA_SWATCH}
        />
      )}
      {planTypes.includes('weekly') && (
        <LegendEntry
          label="workingDiagram.plan.weekly"
          stroke={tones.warning.tint}
          {...AREA_SWATCH}
        />
      )}
      {hasZone && (
        <LegendEntry
          label="workingDiagram.zone"
          stroke={tones.danger.solid}
          {...AREA_SWATCH}
        />
      )}
      {hasBlockedSection && (
        <LegendEntry
          label="trip.blocked"
          stroke={tones.danger.text}
          {...BLOCKED_STROKE}
        />
      )}
      {content.line.tunnels.length > 0 && (
        <LegendEntry
          label="workingDiagram.tunnel"
          stroke={colors.tunnel}
          {...AREA_SWATCH}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0, columnGap: spacing.sm },
});
