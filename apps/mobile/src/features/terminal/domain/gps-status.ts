import type { Line } from '@railhead/contracts';
import { resolveTrainStatus, type TrainPosition } from '@railhead/domain';

import type { LocationAccess } from './location-watcher';
import type { SharingState } from './sharing-session';

/** Shorter than the dispatcher's 60 s, because a driver would act on a frozen speed. */
const SIGNAL_TIMEOUT_MS = 15_000;

export type GpsStatus =
  | Exclude<LocationAccess, 'granted' | 'pending'>
  | 'good'
  | 'searching'
  | 'no_signal'
  | 'poor_accuracy'
  | 'off_alignment'
  | 'unsurveyed'
  | 'tunnel';

/** The cause that the driver should deal with first, or `good`. */
export function resolveGpsStatus(
  { access, position, newestReading }: SharingState,
  line: Line,
  nowMs: number
): GpsStatus {
  if (access !== 'granted' && access !== 'pending') return access;
  if (line.alignment.length === 0) return 'unsurveyed';
  if (
    position &&
    resolveTrainStatus(position, line.tunnels, nowMs).kind === 'tunnel'
  ) {
    return 'tunnel';
  }
  if (!newestReading) return 'searching';
  if (nowMs - newestReading.receivedAtMs >= SIGNAL_TIMEOUT_MS)
    return 'no_signal';
  return newestReading.rejectionReason ?? 'good';
}

export function isPositionCurrent(
  position: TrainPosition | null,
  line: Line,
  nowMs: number
): boolean {
  return (
    position !== null &&
    nowMs - Date.parse(position.receivedAt) < SIGNAL_TIMEOUT_MS &&
    resolveTrainStatus(position, line.tunnels, nowMs).kind === 'live'
  );
}
