import { type ReactNode, useId, useMemo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { getSpan, toPixel } from '@/core/chart/axis-window';
import { HatchPattern } from '@/core/chart/hatch-pattern';
import type { ChartAxis } from '@/core/chart/use-chart-axis';
import { fontFamilies } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import type { ChartContent, ChartReadout } from './chart-content';
import { type ChartScales, OVERSCAN_RATIO } from './chart-scales';
import { drawLayers } from './layers';
import {
  CHART_FONT_SIZE_PX,
  type ChartShape,
  formatTextTransform,
} from './layers/chart-layer';

const READOUT_RADIUS_PX = 11;

interface ChartPlotProps {
  readonly content: ChartContent;
  readonly scales: ChartScales;
  readonly timeAxis: ChartAxis;
  readonly chainageAxis: ChartAxis;
  readonly readout: ChartReadout | null;
}

/** The transform that moves the rendered window to where the live window has it. */
function getAxisTransform({ window, liveWindow, pixels }: ChartAxis): {
  readonly offsetPx: number;
  readonly scale: number;
} {
  'worklet';
  const center = (window.start + window.end) / 2;
  return {
    offsetPx:
      toPixel(center, liveWindow.get(), pixels) -
      toPixel(center, window, pixels),
    scale: getSpan(window) / getSpan(liveWindow.get()),
  };
}

function ShapeElement({ shape }: { readonly shape: ChartShape }): ReactNode {
  if ('d' in shape) return <Path fill="none" {...shape} />;
  return (
    <Text
      transform={formatTextTransform(shape)}
      fill={shape.fill}
      textAnchor="middle"
      fontFamily={fontFamilies.semibold}
      fontSize={CHART_FONT_SIZE_PX}
    >
      {shape.text}
    </Text>
  );
}

/** Draws the layers once for each rendered window, and follows a gesture on the UI thread. */
export function ChartPlot({
  content,
  scales,
  timeAxis,
  chainageAxis,
  readout,
}: ChartPlotProps): ReactNode {
  const theme = useAppTheme();
  const hatchId = useId();
  const shapes = useMemo(
    () => drawLayers({ content, scales, theme, hatchFill: `url(#${hatchId})` }),
    [content, scales, theme, hatchId]
  );
  const gestureStyle = useAnimatedStyle(() => {
    const x = getAxisTransform(timeAxis);
    const y = getAxisTransform(chainageAxis);
    return {
      transform: [
        { translateX: x.offsetPx },
        { translateY: y.offsetPx },
        { scaleX: x.scale },
        { scaleY: y.scale },
      ],
    };
  });
  const left = -scales.width * OVERSCAN_RATIO;
  const top = -scales.height * OVERSCAN_RATIO;
  const width = scales.width - 2 * left;
  const height = scales.height - 2 * top;

  return (
    <Animated.View
      style={[
        { position: 'absolute', left, top, pointerEvents: 'none' },
        gestureStyle,
      ]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        <HatchPattern id={hatchId} />
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <ShapeElement key={index} shape={shape} />
          ))}
        </G>
        {readout && (
          <Circle
            cx={scales.toX(readout.timeMs)}
            cy={scales.toY(readout.km)}
            r={READOUT_RADIUS_PX}
            fill="none"
            stroke={theme.colors.text}
            strokeWidth={2}
          />
        )}
      </Svg>
    </Animated.View>
  );
}
