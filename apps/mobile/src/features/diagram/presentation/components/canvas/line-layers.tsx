import { DIRECTIONS, getLineRange, type LineExtent } from '@railhead/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import {
  type GradientRange,
  mergeRanges,
} from '../../../domain/simplify-ranges';
import { RangeAnchor } from './anchors';
import {
  getKmPerPixel,
  isRangeRendered,
  useDiagramScale,
} from './diagram-scale';
import { GradientLayer } from './gradient-layer';
import { centerLane, getTrackCenterPx } from './lanes';
import { type NamedFeatures, StationLayer } from './station-layer';
import { TickLayer } from './tick-layer';

const TRACK_WIDTH_PX = 3;
const TUNNEL_WIDTH_PX = 52;
const MIN_TUNNEL_GAP_PX = 1.5;

/** The parts of a line that the diagram draws; an import preview has them without ids. */
export interface LineDrawing extends LineExtent, NamedFeatures {
  readonly gradients: readonly GradientRange[];
}

/** The fixed part of the diagram: ticks, gradients, tunnels, tracks and stations. */
export const LineLayers = memo(function LineLayers({
  line,
}: {
  readonly line: LineDrawing;
}): ReactNode {
  const styles = useStyles();
  const scale = useDiagramScale();
  const { lanes } = scale;
  const tunnelBands = mergeRanges(
    line.tunnels,
    MIN_TUNNEL_GAP_PX * getKmPerPixel(scale)
  ).filter((band) => isRangeRendered(scale, band));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
      <TickLayer extent={line} />
      <GradientLayer gradients={line.gradients} />
      {tunnelBands.map((band) => (
        <RangeAnchor
          key={band.fromKm}
          range={band}
          lane={centerLane(lanes.centerPx, TUNNEL_WIDTH_PX)}
          style={styles.tunnel}
        />
      ))}
      {DIRECTIONS.map((track) => (
        <RangeAnchor
          key={track}
          range={getLineRange(line)}
          lane={centerLane(getTrackCenterPx(lanes, track), TRACK_WIDTH_PX)}
          style={styles.track}
        />
      ))}
      <StationLayer stations={line.stations} tunnels={line.tunnels} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  layers: { zIndex: 0 },
  tunnel: { borderRadius: radii.sm, backgroundColor: colors.tunnel },
  track: { backgroundColor: colors.track },
}));
