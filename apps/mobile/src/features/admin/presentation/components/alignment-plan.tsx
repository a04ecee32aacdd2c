import {
  type AlignmentPoint,
  formatChainage,
  measureDegreeLengths,
  type TableRow,
} from '@railhead/domain';
import { meanBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Polyline, Svg, Text } from 'react-native-svg';

import { formatMessage } from '@/core/i18n/format-message';
import { radii, typography } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

const VIEW = { width: 330, height: 220 };
/** The part of the view that the line can fill; the rest holds the labels. */
const PLOT = { width: 240, height: 150 };
const MAX_DRAWN_POINT_COUNT = 1000;
const MARKER_RADIUS_PX = 5;
const LABEL_RADIUS = 36;
const LABEL_OFFSETS = { above: -12, below: 21 };

interface PlanPoint {
  readonly x: number;
  readonly y: number;
  readonly km: number;
}

function measureSpan(values: readonly number[]): {
  center: number;
  size: number;
} {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, size: max - min };
}

/** Centres `points` in the view, with north up and one scale on both axes. */
function projectPoints(points: readonly AlignmentPoint[]): PlanPoint[] {
  const latSpan = measureSpan(points.map(({ lat }) => lat));
  const lonSpan = measureSpan(points.map(({ lon }) => lon));
  const { latM, lonM } = measureDegreeLengths(latSpan.center);
  const metresPerUnit = Math.max(
    (lonSpan.size * lonM) / PLOT.width,
    (latSpan.size * latM) / PLOT.height,
    Number.EPSILON
  );
  return points.map(({ lat, lon, km }) => ({
    x: VIEW.width / 2 + ((lon - lonSpan.center) * lonM) / metresPerUnit,
    y: VIEW.height / 2 - ((lat - latSpan.center) * latM) / metresPerUnit,
    km,
  }));
}

/** Places the label of `end` on the side that the line does not occupy. */
function getLabelOffset(end: PlanPoint, points: readonly PlanPoint[]): number {
  const nearbyPoints = points.filter(
    ({ x, y }) => Math.hypot(x - end.x, y - end.y) < LABEL_RADIUS
  );
  return meanBy(nearbyPoints, ({ y }) => y) < end.y
    ? LABEL_OFFSETS.below
    : LABEL_OFFSETS.above;
}

/** The alignment from above, which reveals swapped columns or a reversed direction. */
export function AlignmentPlan({
  rows,
}: {
  readonly rows: readonly TableRow[];
}): ReactNode {
  const { colors } = useAppTheme();
  const step = Math.ceil(rows.length / MAX_DRAWN_POINT_COUNT);
  const points = projectPoints(
    rows
      .filter((_row, index) => index % step === 0 || index === rows.length - 1)
      .filter((row) => 'lat' in row)
  );
  const [start, end] = [points.at(0), points.at(-1)];
  if (!start || !end) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage('admin.alignment.plan')}
      style={{ borderRadius: radii.lg, backgroundColor: colors.canvas }}
    >
      <Svg
        width="100%"
        height={VIEW.height}
        viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}
      >
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.track}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {[start, end].map((point) => (
          <G key={point.km} transform={`translate(${point.x} ${point.y})`}>
            <Circle
              r={MARKER_RADIUS_PX}
              fill={colors.raised}
              stroke={colors.track}
              strokeWidth={2.5}
            />
            <Text
              y={getLabelOffset(point, points)}
              textAnchor="middle"
              fill={colors.text}
              fontFamily={typography.captionStrong.fontFamily}
              fontSize={typography.captionStrong.fontSize}
            >
              {formatChainage(point.km)}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
