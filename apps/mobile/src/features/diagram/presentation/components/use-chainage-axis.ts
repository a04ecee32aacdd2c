import type { LineExtent } from '@railhead/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PixelRange } from '@/core/chart/axis-window';
import { type ChartAxis, useChartAxis } from '@/core/chart/use-chart-axis';

const MIN_SPAN_KM = 0.5;

/** An axis that starts on the whole line, and fits it again when its extent is edited. */
export function useChainageAxis(
  { startKm, endKm }: LineExtent,
  pixels: PixelRange
): ChartAxis {
  const bounds = { start: startKm, end: endKm };
  const axis = useChartAxis({ bounds, minSpan: MIN_SPAN_KM, pixels });
  const fittedBoundsRef = useRef(bounds);

  const fitChangedBounds = useEffectEvent(() => {
    if (
      fittedBoundsRef.current.start === startKm &&
      fittedBoundsRef.current.end === endKm
    )
      return;
    fittedBoundsRef.current = bounds;
    axis.showWindow(bounds);
  });
  useEffect(() => fitChangedBounds(), [startKm, endKm]);

  return axis;
}
