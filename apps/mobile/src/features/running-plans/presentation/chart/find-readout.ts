import {
  containsChainage,
  getPlannedTrajectory,
  toTimeWindow,
  type TrajectoryPoint,
} from '@railhead/domain';
import { minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';

import { formatTripRoute } from '../format-trip';
import type { ChartContent, ChartReadout } from './chart-content';
import {
  interpolatePixel,
  listMovements,
  measureLengthPx,
  type PixelSegment,
  toPixelSegments,
} from './chart-geometry';
import type { ChartScales, PixelPoint } from './chart-scales';

/** Half of a touch target. */
const TAP_RADIUS_PX = 24;

function projectOntoSegment(
  pixel: PixelPoint,
  segment: PixelSegment
): PixelPoint {
  const [start, end] = segment;
  const dotProduct =
    (pixel.x - start.x) * (end.x - start.x) +
    (pixel.y - start.y) * (end.y - start.y);
  return interpolatePixel(
    segment,
    clamp(dotProduct / measureLengthPx(segment) ** 2, 0, 1)
  );
}

/** For each segment of each train's line, the point nearest to `pixel`. */
function listLineReadouts(
  { trips, trajectories }: ChartContent,
  scales: ChartScales,
  pixel: PixelPoint
): ChartReadout[] {
  const projectOntoLine = (
    points: readonly TrajectoryPoint[]
  ): TrajectoryPoint[] =>
    toPixelSegments(listMovements(points), scales).map((segment) =>
      scales.toTrajectoryPoint(projectOntoSegment(pixel, segment))
    );
  return [
    ...trips.flatMap((trip) => {
      const description = joinDetails(
        trip.plan.trainCode,
        formatTripRoute(trip)
      );
      const href = `/trip/${trip.plan.id}`;
      return projectOntoLine(getPlannedTrajectory(trip)).map((point) => ({
        ...point,
        description,
        href,
      }));
    }),
    ...trajectories.flatMap(({ trainCode, trajectory }) => {
      const description = joinDetails(
        trainCode,
        formatMessage('workingDiagram.actual')
      );
      return projectOntoLine(trajectory).map((point) => ({
        ...point,
        description,
      }));
    }),
  ];
}

function describeArea(
  { line, planOccupancies }: ChartContent,
  { timeMs, km }: TrajectoryPoint
): ChartReadout {
  const point = { timeMs, km: clamp(km, line.startKm, line.endKm) };
  const plans = planOccupancies.filter((plan) => {
    const { startMs, endMs } = toTimeWindow(plan);
    return containsChainage(plan, km) && startMs <= timeMs && timeMs < endMs;
  });
  const plan = plans.find(({ type }) => type === 'daily') ?? plans[0];
  if (!plan) return point;
  const description = joinDetails(
    formatMessage(`workingDiagram.plan.${plan.type}`),
    plan.unitName,
    formatMessage(`track.phrase.${plan.track}`)
  );
  return { ...point, description, href: `/plan/${plan.id}` };
}

/** What a tap at `pixel` means: a marker, else a train's line, else the point itself. */
export function findReadout(
  content: ChartContent,
  scales: ChartScales,
  pixel: PixelPoint
): ChartReadout {
  const measureDistancePx = (readout: ChartReadout): number =>
    measureLengthPx([pixel, scales.toPixelPoint(readout)]);
  const findNearest = (
    readouts: readonly ChartReadout[]
  ): ChartReadout | undefined =>
    minBy(
      readouts.filter((readout) => measureDistancePx(readout) <= TAP_RADIUS_PX),
      measureDistancePx
    );
  return (
    findNearest(content.markers) ??
    findNearest(listLineReadouts(content, scales, pixel)) ??
    describeArea(content, scales.toTrajectoryPoint(pixel))
  );
}
