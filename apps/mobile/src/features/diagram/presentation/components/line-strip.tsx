import type { ChainageRange, Occupancy } from '@railhead/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useLayoutSize } from '@/core/chart/use-layout-size';
import { radii } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { DiagramScaleContext } from './canvas/diagram-scale';
import { STRIP_HEIGHT_PX, STRIP_LANES } from './canvas/lanes';
import { type LineDrawing, LineLayers } from './canvas/line-layers';
import { OccupancyBand } from './canvas/occupancy-band';
import { TrainIcon, type TrainIconProps } from './canvas/train-icon';

type OccupancyRecord = Occupancy & { readonly id: string };

interface LineStripProps extends PropsWithChildren {
  /** The text equivalent, for screen readers. */
  readonly label: string;
  readonly line: LineDrawing;
  /** The part of the line to show; must be longer than zero. */
  readonly range: ChainageRange;
  readonly zones?: readonly OccupancyRecord[];
  readonly workSites?: readonly OccupancyRecord[];
  /** Outlined in green. */
  readonly plan?: Occupancy;
  readonly train?: TrainIconProps;
}

/** A compact horizontal view of part of the line. `children` are further layers. */
export function LineStrip({
  label,
  line,
  range,
  zones,
  workSites,
  plan,
  train,
  children,
}: LineStripProps): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const shownWindow = { start: range.fromKm, end: range.toKm };
  const liveWindow = useDerivedValue(() => shownWindow);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={styles.strip}
    >
      <DiagramScaleContext
        value={{
          window: shownWindow,
          liveWindow,
          lanes: STRIP_LANES,
          pixels: { startPx: 0, endPx: width },
        }}
      >
        <LineLayers line={line} />
        {workSites?.map((workSite) => (
          <OccupancyBand
            key={workSite.id}
            kind="workSite"
            occupancy={workSite}
          />
        ))}
        {zones?.map((zone) => (
          <OccupancyBand key={zone.id} kind="zone" occupancy={zone} />
        ))}
        {plan && <OccupancyBand kind="plan" occupancy={plan} />}
        {train && <TrainIcon {...train} />}
        {children}
      </DiagramScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  strip: {
    height: STRIP_HEIGHT_PX,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: isDark ? colors.surface : colors.canvas,
  },
}));
