import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useChartAxis } from '@/core/chart/use-chart-axis';
import { useChartGesture } from '@/core/chart/use-chart-gesture';
import { useLayoutSize } from '@/core/chart/use-layout-size';
import { ZoomButtons } from '@/core/chart/zoom-buttons';
import { Column, Row } from '@/core/components';
import { radii } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { AxisGutter, PLOT_INSETS } from './axis-gutter';
import { listStationLabels, listTimeLabels } from './axis-labels';
import type { ChartContent, ChartReadout } from './chart-content';
import { ChartLegend } from './chart-legend';
import { ChartPlot } from './chart-plot';
import { type ChartViewport, createScales } from './chart-scales';
import { getChainageLimits, getTimeLimits } from './chart-viewport';
import { findReadout } from './find-readout';
import { ReadoutCard } from './readout-card';

const MIN_CANVAS_HEIGHT_PX = 200;
const INLINE_CANVAS_HEIGHT_PX = 340;

interface SpaceTimeChartProps {
  /** Read by screen readers. */
  readonly label: string;
  readonly content: ChartContent;
  readonly initialViewport: ChartViewport;
  /** An `inline` chart has a fixed height, and a vertical drag scrolls its page. */
  readonly layout: 'fill' | 'inline';
}

/** Time against chainage, with pinch, pan and tap for values. */
export function SpaceTimeChart({
  label,
  content,
  initialViewport,
  layout,
}: SpaceTimeChartProps): ReactNode {
  const styles = useStyles();
  const [readout, setReadout] = useState<ChartReadout | null>(null);
  const [canvasSize, handleLayout] = useLayoutSize();
  const width = canvasSize.width - PLOT_INSETS.left - PLOT_INSETS.right;
  const height = canvasSize.height - PLOT_INSETS.top - PLOT_INSETS.bottom;
  const timeAxis = useChartAxis({
    ...getTimeLimits(content, initialViewport.time),
    initialWindow: initialViewport.time,
    pixels: { startPx: 0, endPx: width },
  });
  const chainageAxis = useChartAxis({
    ...getChainageLimits(content.line, initialViewport.chainage),
    initialWindow: initialViewport.chainage,
    pixels: { startPx: height, endPx: 0 },
  });
  const time = timeAxis.window;
  const chainage = chainageAxis.window;
  const scales = useMemo(
    () => createScales({ time, chainage }, { width, height }),
    [time, chainage, width, height]
  );

  const movableChainageAxis = layout === 'fill' ? chainageAxis : undefined;
  const gesture = useCompetingGestures(
    useChartGesture({ x: timeAxis, y: movableChainageAxis }),
    useTapGesture({
      runOnJS: true,
      onActivate: (pixel) => setReadout(findReadout(content, scales, pixel)),
    })
  );
  const zoomChart = (factor: number): void => {
    timeAxis.zoomCenter(factor);
    movableChainageAxis?.zoomCenter(factor);
  };

  return (
    <Column gap="xs" style={layout === 'fill' && styles.grow}>
      <View onLayout={handleLayout} style={[styles.canvas, styles[layout]]}>
        <AxisGutter
          orientation="vertical"
          axis={chainageAxis}
          labels={listStationLabels(content, scales)}
        />
        <AxisGutter
          orientation="horizontal"
          axis={timeAxis}
          labels={listTimeLabels(content, scales)}
        />
        <GestureDetector
          gesture={gesture}
          touchAction={layout === 'inline' ? 'pan-y' : 'none'}
        >
          <View accessible role="img" aria-label={label} style={styles.plot}>
            {/* The key mounts a new drawing together with its transform, so no frame mixes two windows. */}
            <ChartPlot
              key={[time.start, time.end, chainage.start, chainage.end].join()}
              content={content}
              scales={scales}
              timeAxis={timeAxis}
              chainageAxis={chainageAxis}
              readout={readout}
            />
          </View>
        </GestureDetector>
        {readout && (
          <ReadoutCard
            readout={readout}
            edge={scales.toY(readout.km) > height / 2 ? 'top' : 'bottom'}
            onClose={() => setReadout(null)}
          />
        )}
      </View>
      <Row>
        <ChartLegend content={content} />
        <ZoomButtons onZoom={zoomChart} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.canvas,
  },
  grow: { flexGrow: 1 },
  fill: { flexGrow: 1, minHeight: MIN_CANVAS_HEIGHT_PX },
  inline: { height: INLINE_CANVAS_HEIGHT_PX },
  plot: { ...PLOT_INSETS, position: 'absolute', overflow: 'hidden' },
}));
