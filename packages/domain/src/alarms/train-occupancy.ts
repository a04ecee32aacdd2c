import {
  type ChainageRange,
  createRange,
  type Direction,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type Occupancy,
  offsetChainage,
  type Track,
} from '../common/index.ts';
import {
  getTravelDirection,
  KMH_PER_M_PER_SECOND,
  measureAheadM,
  resolveTrainStatus,
  type TrainPosition,
} from '../tracking/index.ts';
import { joinConnectedTunnels, joinRanges } from './range-distance.ts';

const TUNNEL_EXIT_TOLERANCE_MS = 3 * MS_PER_MINUTE;
/** A younger position is not extrapolated. */
const PROJECTION_DELAY_MS = 3 * MS_PER_SECOND;
const MAX_CURRENT_AGE_MS = 15 * MS_PER_SECOND;
/** Within this time, an old fix can still be followed by the rest of its backlog. */
const BACKLOG_TIMEOUT_MS = 3 * MS_PER_SECOND;

export interface TrainFormation {
  readonly id: string;
  readonly code: string;
  readonly track: Track;
  readonly lengthM: number;
  readonly wagonSide: Direction;
}

/** The range that a train occupies: its wagons, and all of a tunnel that it is in. */
export interface TrainOccupancy extends Occupancy, TrainFormation {
  readonly position: TrainPosition;
  readonly status: 'live' | 'stale' | 'in_tunnel' | 'overdue_in_tunnel';
  /** The train is not live, or has been silent for over 15 s. */
  readonly isEstimated: boolean;
  /** The occupied range, extended at the last velocity since the last known position. */
  readonly projectedRange: ChainageRange;
}

export interface OccupancyContext {
  readonly tunnels: readonly ChainageRange[];
  readonly nowMs: number;
}

export function extendByWagons(
  { fromKm, toKm }: ChainageRange,
  { lengthM, wagonSide }: Pick<TrainFormation, 'lengthM' | 'wagonSide'>
): ChainageRange {
  return wagonSide === 'up'
    ? { fromKm, toKm: offsetChainage(toKm, lengthM) }
    : { fromKm: offsetChainage(fromKm, -lengthM), toKm };
}

/** A train without a known speed has no expected exit, so its duration is 0. */
function estimateTransitMs(
  position: TrainPosition,
  tunnel: ChainageRange
): number {
  const direction = getTravelDirection(position);
  if (direction === null) return 0;
  const exitKm = direction === 'up' ? tunnel.toKm : tunnel.fromKm;
  const distanceM = Math.max(0, measureAheadM(position.km, exitKm, direction));
  return (
    (distanceM * KMH_PER_M_PER_SECOND * MS_PER_SECOND) / position.lastSpeedKmh
  );
}

function isOverdueInTunnel(
  position: TrainPosition,
  tunnel: ChainageRange,
  nowMs: number
): boolean {
  const silenceMs = nowMs - Date.parse(position.receivedAt);
  // The present by the terminal's clock, if its newest fix arrived without delay.
  const terminalNowMs = Date.parse(position.time) + silenceMs;
  const endMs =
    silenceMs < BACKLOG_TIMEOUT_MS
      ? terminalNowMs
      : Math.max(terminalNowMs, nowMs);
  return (
    endMs - Date.parse(position.lastKnownAt) >=
    estimateTransitMs(position, tunnel) + TUNNEL_EXIT_TOLERANCE_MS
  );
}

function projectChainage(position: TrainPosition, nowMs: number): number {
  const ageMs = nowMs - Date.parse(position.lastKnownAt);
  if (ageMs < PROJECTION_DELAY_MS) return position.km;
  const offsetM =
    (position.velocityKmh * ageMs) / (KMH_PER_M_PER_SECOND * MS_PER_SECOND);
  return offsetChainage(position.km, offsetM);
}

function locateLocomotive(
  position: TrainPosition,
  { tunnels, nowMs }: OccupancyContext
): { status: TrainOccupancy['status']; range: ChainageRange } {
  const lastKnownRange = { fromKm: position.km, toKm: position.km };
  const trainStatus = resolveTrainStatus(position, tunnels, nowMs);
  if (trainStatus.kind !== 'tunnel') {
    return { status: trainStatus.kind, range: lastKnownRange };
  }

  const tunnel = joinConnectedTunnels(trainStatus.tunnel, tunnels);
  const isOverdue = isOverdueInTunnel(position, tunnel, nowMs);
  return {
    status: isOverdue ? 'overdue_in_tunnel' : 'in_tunnel',
    // Without a fix inside the tunnel, the train may have stopped before the portal.
    range: position.tunnel ? tunnel : joinRanges(tunnel, lastKnownRange),
  };
}

export function resolveTrainOccupancy(
  train: TrainFormation,
  position: TrainPosition,
  context: OccupancyContext
): TrainOccupancy {
  const { status, range } = locateLocomotive(position, context);
  const occupiedRange = extendByWagons(range, train);
  const silenceMs = context.nowMs - Date.parse(position.receivedAt);
  const projectedKm = projectChainage(position, context.nowMs);
  return {
    id: train.id,
    code: train.code,
    track: train.track,
    lengthM: train.lengthM,
    wagonSide: train.wagonSide,
    fromKm: occupiedRange.fromKm,
    toKm: occupiedRange.toKm,
    position,
    status,
    isEstimated: status !== 'live' || silenceMs > MAX_CURRENT_AGE_MS,
    projectedRange:
      range.fromKm <= projectedKm && projectedKm <= range.toKm
        ? occupiedRange
        : extendByWagons(joinRanges(range, createRange(projectedKm)), train),
  };
}

/** The occupancy at the time of the fix, before any silence is interpreted. */
export function resolveOccupancyAtFix(
  train: TrainFormation,
  position: TrainPosition,
  tunnels: readonly ChainageRange[]
): TrainOccupancy {
  const nowMs = Math.min(
    Date.parse(position.time),
    Date.parse(position.receivedAt)
  );
  return resolveTrainOccupancy(train, position, { tunnels, nowMs });
}
