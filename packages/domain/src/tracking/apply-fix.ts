import { round } from 'es-toolkit';

import {
  type ChainageRange,
  containsChainage,
  roundChainage,
} from '../common/index.ts';
import {
  appendSample,
  EMPTY_MOTION,
  isReversing,
  measureVelocityKmh,
  type MotionHistory,
  updateHeading,
} from './motion.ts';
import type { TrainPosition } from './train-position.ts';
import { appendVelocitySample, estimateVelocityKmh } from './velocity.ts';

/** The tables of a line that a position depends on, in chainage order. */
export interface LineProfile {
  readonly tunnels: readonly ChainageRange[];
  readonly gradients: readonly (ChainageRange & {
    readonly permille: number;
  })[];
}

export type AcceptedFix = Pick<
  TrainPosition,
  'trainId' | 'time' | 'receivedAt' | 'km'
>;

export interface TrackingState {
  readonly position: TrainPosition;
  readonly motion: MotionHistory;
}

/** A boundary between two segments belongs to the one that starts there. */
function findGradient({ gradients }: LineProfile, km: number): number | null {
  const roundedKm = roundChainage(km);
  // A binary search for the first segment that starts after `km`.
  let low = 0;
  let high = gradients.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((gradients[middle]?.fromKm ?? Infinity) <= roundedKm) low = middle + 1;
    else high = middle;
  }
  const segment = gradients[low - 1];
  return segment && containsChainage(segment, km) ? segment.permille : null;
}

function applyTunnelFix(
  state: TrackingState | null,
  fix: AcceptedFix,
  { fromKm, toKm }: ChainageRange
): TrackingState {
  const previous = state?.position;
  return {
    position: {
      trainId: fix.trainId,
      time: fix.time,
      receivedAt: fix.receivedAt,
      km: previous?.km ?? fix.km,
      lastKnownAt: previous?.lastKnownAt ?? fix.time,
      speedKmh: null,
      direction: previous?.direction ?? null,
      gradient: null,
      inTunnel: true,
      tunnel: { fromKm, toKm },
      lastSpeedKmh: previous?.lastSpeedKmh ?? 0,
      velocityKmh: previous?.velocityKmh ?? 0,
      reversing: previous?.reversing ?? false,
    },
    motion: { ...(state?.motion ?? EMPTY_MOTION), samples: [] },
  };
}

function applySurfaceFix(
  state: TrackingState | null,
  { trainId, time, receivedAt, km }: AcceptedFix,
  gradient: number | null
): TrackingState {
  const previousMotion = state?.motion ?? EMPTY_MOTION;
  const sample = { timeMs: Date.parse(time), km };
  const samples = appendSample(previousMotion.samples, sample);
  const velocityKmh = measureVelocityKmh(samples);
  const speedKmh =
    velocityKmh === null ? null : round(Math.abs(velocityKmh), 2);
  const heading = updateHeading(previousMotion.heading, km, velocityKmh);
  const velocitySamples = appendVelocitySample(
    previousMotion.velocitySamples,
    sample
  );
  const motion = { samples, velocitySamples, heading };
  return {
    position: {
      trainId,
      time,
      receivedAt,
      km,
      lastKnownAt: time,
      speedKmh,
      direction: heading?.direction ?? null,
      gradient,
      inTunnel: false,
      tunnel: null,
      lastSpeedKmh: speedKmh ?? state?.position.lastSpeedKmh ?? 0,
      velocityKmh: estimateVelocityKmh(velocitySamples),
      reversing: isReversing(motion),
    },
    motion,
  };
}

/** Continues from a position whose history is unknown, keeping its direction. */
export function restoreTrackingState(position: TrainPosition): TrackingState {
  const { direction, km } = position;
  const heading = direction && { direction, furthestKm: km };
  return { position, motion: { ...EMPTY_MOTION, heading } };
}

/** The position reducer. Returns `state` itself unless `fix` is newer than it. */
export function applyFix(
  state: TrackingState | null,
  fix: AcceptedFix,
  line: LineProfile
): TrackingState {
  if (state && Date.parse(fix.time) <= Date.parse(state.position.time)) {
    return state;
  }
  const tunnel = line.tunnels.find((range) => containsChainage(range, fix.km));
  return tunnel
    ? applyTunnelFix(state, fix, tunnel)
    : applySurfaceFix(state, fix, findGradient(line, fix.km));
}
