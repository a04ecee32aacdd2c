import { useEffect, useEffectEvent } from 'react';

import { centerWindow, getSpan } from '@/core/chart/axis-window';
import type { ChartAxis } from '@/core/chart/use-chart-axis';
import { useLiveLine } from '@/core/live-line/use-live-line';

const MAX_FOLLOW_SPAN_KM = 12;

/** Keeps `axis` centred on one train for as long as it is mounted. */
export function TrainFollower({
  trainId,
  axis,
}: {
  readonly trainId: string;
  readonly axis: ChartAxis;
}): null {
  const km = useLiveLine(({ positions }) => positions[trainId]?.km);
  const centerAxis = useEffectEvent((maxSpanKm: number) => {
    if (km !== undefined)
      axis.showWindow(
        centerWindow(km, Math.min(getSpan(axis.window), maxSpanKm))
      );
  });
  useEffect(() => centerAxis(Infinity), [km]);
  useEffect(() => centerAxis(MAX_FOLLOW_SPAN_KM), [trainId]);
  return null;
}
