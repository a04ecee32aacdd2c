import {
  findBlockedSectionIndexes,
  getPlannedTrajectory,
} from '@railhead/domain';

import {
  formatSegmentPath,
  listMovements,
  toPixelSegments,
} from '../chart-geometry';
import type { ChartShape, LayerInput } from './chart-layer';

export const PLANNED_STROKE = { strokeWidth: 1.5, strokeDasharray: '5 4' };
export const ACTUAL_STROKE = { strokeWidth: 2.5 };
export const ESTIMATED_STROKE = { ...ACTUAL_STROKE, strokeDasharray: '0.1 5' };
export const BLOCKED_STROKE = { strokeWidth: 3.5, strokeDasharray: '4 6' };

export function drawPlannedTrips({
  content,
  scales,
  theme,
}: LayerInput): ChartShape[] {
  const movements = content.trips.flatMap((trip) =>
    listMovements(getPlannedTrajectory(trip))
  );
  const blockedSections = content.trips.flatMap((trip) =>
    findBlockedSectionIndexes(trip, content.zones).flatMap(
      (index) => trip.sections[index] ?? []
    )
  );
  return [
    {
      ...PLANNED_STROKE,
      d: formatSegmentPath(toPixelSegments(movements, scales)),
      stroke: theme.colors.text,
    },
    {
      ...BLOCKED_STROKE,
      d: formatSegmentPath(toPixelSegments(blockedSections, scales)),
      stroke: theme.tones.danger.text,
    },
  ];
}

export function drawActualTrajectories({
  content,
  scales,
  theme,
}: LayerInput): ChartShape[] {
  const movements = content.trajectories.flatMap(({ trajectory }) =>
    listMovements(trajectory)
  );
  const formatPath = (estimated: boolean): string =>
    formatSegmentPath(
      toPixelSegments(
        movements.filter(({ end }) => end.estimated === estimated),
        scales
      )
    );
  const stroke = theme.tones.live.text;
  return [
    { ...ACTUAL_STROKE, d: formatPath(false), stroke },
    { ...ESTIMATED_STROKE, d: formatPath(true), stroke },
  ];
}
