import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toPixel } from '@/core/chart/axis-window';
import type { ChartAxis } from '@/core/chart/use-chart-axis';
import { AppText } from '@/core/components';
import { spacing } from '@/core/theme/theme';

import {
  STATION_LABEL_HEIGHT_PX,
  type TickLabel,
  TIME_LABEL_WIDTH_PX,
} from './axis-labels';
import { CHART_FONT_SIZE_PX } from './layers/chart-layer';

/** The space around the plot. Station names are on its left and times below it. */
export const PLOT_INSETS = {
  left: 84,
  top: spacing.sm,
  right: spacing.lg,
  bottom: 26,
};

interface GutterProps {
  readonly orientation: 'horizontal' | 'vertical';
  readonly axis: ChartAxis;
}

function GutterLabel({
  orientation,
  axis: { liveWindow, pixels },
  label: { value, text },
}: GutterProps & { readonly label: TickLabel }): ReactNode {
  const isVertical = orientation === 'vertical';
  const gestureStyle = useAnimatedStyle(() => {
    const window = liveWindow.get();
    const offsetPx = toPixel(value, window, pixels);
    return {
      opacity: window.start <= value && value <= window.end ? 1 : 0,
      transform: [
        { translateX: isVertical ? 0 : offsetPx },
        { translateY: isVertical ? offsetPx : 0 },
      ],
    };
  });
  return (
    <Animated.View style={[styles[orientation], gestureStyle]}>
      <AppText
        variant={isVertical ? 'captionStrong' : 'caption'}
        tone={isVertical ? undefined : 'neutral'}
        numberOfLines={1}
        ellipsizeMode="middle"
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

/** The labels of one axis. They follow a gesture without being stretched. */
export function AxisGutter({
  labels,
  ...gutterProps
}: GutterProps & { readonly labels: readonly TickLabel[] }): ReactNode {
  return (
    <View aria-hidden style={styles.gutter}>
      {labels.map((label) => (
        <GutterLabel key={label.id} {...gutterProps} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  horizontal: {
    position: 'absolute',
    alignItems: 'center',
    left: PLOT_INSETS.left - TIME_LABEL_WIDTH_PX / 2,
    bottom: spacing.sm,
    width: TIME_LABEL_WIDTH_PX,
  },
  vertical: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    left: spacing.xs,
    top: PLOT_INSETS.top - STATION_LABEL_HEIGHT_PX / 2,
    width: PLOT_INSETS.left - spacing.xs - spacing.sm,
  },
  text: { fontSize: CHART_FONT_SIZE_PX, lineHeight: STATION_LABEL_HEIGHT_PX },
});
