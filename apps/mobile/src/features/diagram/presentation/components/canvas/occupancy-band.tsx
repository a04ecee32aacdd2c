import type { Occupancy } from '@railhead/domain';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { HatchPattern } from '@/core/chart/hatch-pattern';
import { spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { RangeAnchor } from './anchors';
import { isRangeRendered, useDiagramScale } from './diagram-scale';
import { centerLane, getTrackCenterPx, TRACK_SPACING_PX } from './lanes';

const MIN_LENGTH_PX = 8;
/** Larger than any band. On a device, `100%` keeps its first value when a zoom resizes the band. */
const HATCH_SIZE_PX = 5000;
/** The width on one track. A plan under review is wider, to frame what it overlaps. */
const BAND_WIDTHS_PX = { zone: 22, workSite: 18, plan: 32, wagons: 8 };

interface OccupancyBandProps {
  readonly kind: keyof typeof BAND_WIDTHS_PX;
  readonly occupancy: Occupancy;
}

export function OccupancyBand({
  kind,
  occupancy,
}: OccupancyBandProps): ReactNode {
  const styles = useStyles();
  const scale = useDiagramScale();
  const patternId = useId();
  if (!isRangeRendered(scale, occupancy)) return null;

  const widthPx =
    BAND_WIDTHS_PX[kind] + (occupancy.track === 'both' ? TRACK_SPACING_PX : 0);
  const lane = centerLane(
    getTrackCenterPx(scale.lanes, occupancy.track),
    widthPx
  );
  return (
    <RangeAnchor range={occupancy} lane={lane} minSizePx={MIN_LENGTH_PX}>
      <View testID={`${kind}-band`} style={[styles.band, styles[kind]]}>
        {kind === 'workSite' && (
          <Svg width="100%" height="100%">
            <HatchPattern id={patternId} />
            <Rect
              width={HATCH_SIZE_PX}
              height={HATCH_SIZE_PX}
              fill={`url(#${patternId})`}
            />
          </Svg>
        )}
      </View>
    </RangeAnchor>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  band: { flex: 1, borderRadius: spacing.xs, overflow: 'hidden' },
  zone: { backgroundColor: tones.danger.solid },
  workSite: { borderWidth: 1, borderColor: tones.warning.text },
  plan: { borderWidth: 3, borderColor: tones.primary.text },
  wagons: { backgroundColor: tones.live.solid },
}));
