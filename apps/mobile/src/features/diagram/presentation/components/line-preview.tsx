import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useChartGesture } from '@/core/chart/use-chart-gesture';
import { useLayoutSize } from '@/core/chart/use-layout-size';
import { ZoomButtons } from '@/core/chart/zoom-buttons';
import { Row } from '@/core/components';
import { radii, spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { DiagramScaleContext } from './canvas/diagram-scale';
import { createHorizontalLanes } from './canvas/lanes';
import { type LineDrawing, LineLayers } from './canvas/line-layers';
import { describeLine } from './describe-line';
import { useChainageAxis } from './use-chainage-axis';

const HEIGHT_PX = 212;
const END_MARGIN_PX = 44;
const LANES = createHorizontalLanes(HEIGHT_PX);

/** The diagram of a line without its live state, for administration. */
export function LinePreview({
  line,
}: {
  readonly line: LineDrawing;
}): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const axis = useChainageAxis(line, {
    startPx: END_MARGIN_PX,
    endPx: width - END_MARGIN_PX,
  });
  const gesture = useChartGesture({ x: axis });

  return (
    <View onLayout={handleLayout}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={describeLine(line)}
          style={styles.canvas}
        >
          <DiagramScaleContext value={{ ...axis, lanes: LANES }}>
            <LineLayers line={line} />
          </DiagramScaleContext>
        </View>
      </GestureDetector>
      <Row style={styles.controls}>
        <ZoomButtons onZoom={axis.zoomCenter} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    height: HEIGHT_PX,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
