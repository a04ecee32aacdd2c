import { type PlanType, toTimeWindow } from '@railhead/domain';

import { formatAreaPath } from '../chart-geometry';
import type { ChartShape, LayerInput } from './chart-layer';

/** Tunnels and approved construction plans. */
export function drawAreas({
  content,
  scales,
  theme,
  hatchFill,
}: LayerInput): ChartShape[] {
  const { solid } = theme.tones.warning;
  const formatPlanPath = (type: PlanType): string =>
    formatAreaPath(
      content.planOccupancies
        .filter((plan) => plan.type === type)
        .map((plan) => ({ ...plan, ...toTimeWindow(plan) })),
      scales
    );
  return [
    { d: formatPlanPath('weekly'), fill: solid, fillOpacity: 0.12 },
    {
      d: formatAreaPath(content.line.tunnels, scales),
      fill: theme.colors.tunnel,
      fillOpacity: 0.5,
    },
    { d: formatPlanPath('daily'), fill: hatchFill, stroke: solid },
  ];
}

export function drawZones({
  content,
  scales,
  theme,
}: LayerInput): ChartShape[] {
  return [
    {
      d: formatAreaPath(content.zones, scales),
      fill: theme.tones.danger.solid,
    },
  ];
}
