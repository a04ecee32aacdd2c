import {
  type ChainageRange,
  createRange,
  intersectsRange,
  M_PER_KM,
  MS_PER_SECOND,
} from '../common/index.ts';
import type { TrajectoryPoint } from '../running-plans/index.ts';

export const MAX_TRAJECTORY_POINT_COUNT = 1000;
/** Above the noise of an accepted fix, so a parked train draws one line. */
export const TRAJECTORY_TOLERANCE_M = 20;
const MAX_FIX_INTERVAL_MS = 60 * MS_PER_SECOND;
const MAX_FIX_INTERVAL_AT_TUNNEL_MS = 5 * MS_PER_SECOND;

export interface RecordedFix extends TrajectoryPoint {
  readonly inTunnel: boolean;
}

export interface ActualPoint extends TrajectoryPoint {
  /** The movement from the previous point crosses a gap or a tunnel. */
  readonly estimated: boolean;
}

/** Whether the time between two consecutive fixes leaves the movement unknown. */
export function isEstimatedMovement(
  previous: TrajectoryPoint,
  fix: TrajectoryPoint,
  tunnels: readonly ChainageRange[]
): boolean {
  const intervalMs = fix.timeMs - previous.timeMs;
  if (intervalMs <= MAX_FIX_INTERVAL_AT_TUNNEL_MS) return false;
  if (intervalMs > MAX_FIX_INTERVAL_MS) return true;
  const range = createRange(previous.km, fix.km);
  return tunnels.some((tunnel) => intersectsRange(tunnel, range));
}

/**
 * Swinging-door compression, in linear time: a line grows while its slope
 * keeps every skipped point within `scale` times the tolerance.
 */
function compressPoints(
  points: readonly ActualPoint[],
  scale: number
): ActualPoint[] {
  const [first] = points;
  if (!first) return [];
  const toleranceKm = (scale * TRAJECTORY_TOLERANCE_M) / M_PER_KM;
  // Without a minimum, a train parked at a portal would defeat the point limit.
  const minLineDurationMs = (scale - 1) * MAX_FIX_INTERVAL_MS;
  const vertices = [first];
  let anchor = first;
  let previous = first;
  let estimated = false;
  let minSlope = -Infinity;
  let maxSlope = Infinity;

  for (const point of points.slice(1)) {
    const slope = (point.km - anchor.km) / (point.timeMs - anchor.timeMs);
    const changesStyle =
      point.estimated !== estimated &&
      previous.timeMs - anchor.timeMs > minLineDurationMs;
    if (changesStyle || slope < minSlope || slope > maxSlope) {
      vertices.push({ ...previous, estimated });
      anchor = previous;
      estimated = false;
      minSlope = -Infinity;
      maxSlope = Infinity;
    }
    const durationMs = point.timeMs - anchor.timeMs;
    const distanceKm = point.km - anchor.km;
    minSlope = Math.max(minSlope, (distanceKm - toleranceKm) / durationMs);
    maxSlope = Math.min(maxSlope, (distanceKm + toleranceKm) / durationMs);
    estimated ||= point.estimated;
    previous = point;
  }
  if (previous !== anchor) vertices.push({ ...previous, estimated });
  return vertices;
}

/**
 * Reduces `fixes`, in time order, to at most {@link MAX_TRAJECTORY_POINT_COUNT}
 * points for drawing. The error is measured in chainage at each fix's time, so
 * stops and reversals remain.
 */
export function simplifyTrajectory(
  fixes: readonly RecordedFix[],
  tunnels: readonly ChainageRange[]
): ActualPoint[] {
  const points = fixes.map((fix, index) => {
    const previous = fixes[index - 1] ?? fix;
    const estimated =
      previous.inTunnel ||
      fix.inTunnel ||
      isEstimatedMovement(previous, fix, tunnels);
    return { timeMs: fix.timeMs, km: fix.km, estimated };
  });
  for (let scale = 1; ; scale *= 2) {
    const vertices = compressPoints(points, scale);
    if (vertices.length <= MAX_TRAJECTORY_POINT_COUNT) return vertices;
  }
}
