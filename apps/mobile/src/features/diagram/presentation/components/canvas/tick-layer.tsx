import { formatChainage, type LineExtent } from '@railhead/domain';
import { Fragment, type ReactNode } from 'react';

import { chooseTickStep, listTicks } from '@/core/chart/ticks';
import { useAppTheme } from '@/core/theme/use-app-theme';

import { PointAnchor } from './anchors';
import { CanvasText } from './canvas-text';
import {
  getKmPerPixel,
  getLabelledRange,
  useDiagramScale,
} from './diagram-scale';

const TICK_STEPS_KM = [
  0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000,
];
const VERTICAL_SPACING_PX = 40;
const HORIZONTAL_SPACING_PX = 72;

/** A whole kilometre omits its metres; a narrow column breaks before them. */
function formatTick(km: number, isVertical: boolean): string {
  const label = formatChainage(km).replace('+000', '');
  return isVertical ? label.replace('+', '\n+') : label;
}

export function TickLayer({
  extent,
}: {
  readonly extent: LineExtent;
}): ReactNode {
  const { colors } = useAppTheme();
  const scale = useDiagramScale();
  const { isVertical, ticks, grid } = scale.lanes;
  const spacingPx = isVertical ? VERTICAL_SPACING_PX : HORIZONTAL_SPACING_PX;
  const stepKm = chooseTickStep(
    TICK_STEPS_KM,
    spacingPx * getKmPerPixel(scale)
  );
  const { fromKm, toKm } = getLabelledRange(scale, spacingPx);
  const tickWindow = {
    start: Math.max(fromKm, extent.startKm),
    end: Math.min(toKm, extent.endKm),
  };

  return listTicks(tickWindow, stepKm).map((km) => (
    <Fragment key={formatChainage(km)}>
      {grid && (
        <PointAnchor
          km={km}
          lane={grid}
          sizePx={1}
          style={{ backgroundColor: colors.grid }}
        />
      )}
      <PointAnchor
        km={km}
        lane={ticks}
        sizePx={spacingPx}
        style={!isVertical && { alignItems: 'center' }}
      >
        <CanvasText tone="neutral" numberOfLines={2}>
          {formatTick(km, isVertical)}
        </CanvasText>
      </PointAnchor>
    </Fragment>
  ));
}
