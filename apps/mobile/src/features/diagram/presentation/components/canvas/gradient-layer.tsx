import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { formatSignedNumber } from '@/core/i18n/format-quantity';
import { radii } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import {
  type GradientRange,
  mergeGradients,
} from '../../../domain/simplify-ranges';
import { PointAnchor, RangeAnchor } from './anchors';
import { CanvasText } from './canvas-text';
import {
  getKmPerPixel,
  getLabelKm,
  isRangeRendered,
  useDiagramScale,
} from './diagram-scale';

const STEEP_PERMILLE = 15;
const MERGED_BAND_PX = 12;
const VERTICAL_LABEL_PX = 18;
const HORIZONTAL_LABEL_PX = 34;

export function GradientLayer({
  gradients,
}: {
  readonly gradients: readonly GradientRange[];
}): ReactNode {
  const { colors } = useAppTheme();
  const scale = useDiagramScale();
  const { gradients: lane, isVertical } = scale.lanes;
  if (!lane) return null;

  const kmPerPixel = getKmPerPixel(scale);
  const labelPx = isVertical ? VERTICAL_LABEL_PX : HORIZONTAL_LABEL_PX;
  const bands = mergeGradients(gradients, MERGED_BAND_PX * kmPerPixel).filter(
    (band) => isRangeRendered(scale, band)
  );
  const labelledBands = bands.filter(
    ({ fromKm, toKm }) => toKm - fromKm >= labelPx * kmPerPixel
  );

  return (
    <>
      {bands.map((band) => {
        const backgroundColor = interpolateColor(
          Math.abs(band.permille),
          [0, STEEP_PERMILLE],
          [colors.gentleGradient, colors.steepGradient]
        );
        return (
          <RangeAnchor
            key={band.fromKm}
            range={band}
            lane={lane}
            style={[
              styles.band,
              { backgroundColor, borderColor: colors.canvas },
            ]}
          />
        );
      })}
      {labelledBands.map((band) => (
        <PointAnchor
          key={band.fromKm}
          km={getLabelKm(scale, band, labelPx)}
          lane={lane}
          sizePx={labelPx}
        >
          <CanvasText style={styles.label}>
            {formatSignedNumber(band.permille)}
          </CanvasText>
        </PointAnchor>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  band: { borderRadius: radii.sm, borderWidth: StyleSheet.hairlineWidth },
  label: { textAlign: 'center', fontSize: 10 },
});
