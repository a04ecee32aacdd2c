import { minBy } from 'es-toolkit';

import {
  type ChainageRange,
  type Direction,
  MS_PER_SECOND,
} from '../common/index.ts';
import { measureAheadM, reverseDirection } from './motion.ts';
import type { TrainPosition } from './train-position.ts';

export const STALE_TIMEOUT_MS = 60 * MS_PER_SECOND;
const PORTAL_TIMEOUT_MS = 15 * MS_PER_SECOND;
const PORTAL_DISTANCE_M = 200;

export type TrainStatus =
  | { readonly kind: 'live' }
  | { readonly kind: 'stale' }
  | { readonly kind: 'tunnel'; readonly tunnel: ChainageRange };

/** The way that the train last moved; null if it stood still or that is unknown. */
export function getTravelDirection(position: TrainPosition): Direction | null {
  const { direction, reversing, lastSpeedKmh } = position;
  if (direction === null || lastSpeedKmh === 0) return null;
  return reversing ? reverseDirection(direction) : direction;
}

function findApproachedTunnel(
  position: TrainPosition,
  tunnels: readonly ChainageRange[]
): ChainageRange | undefined {
  const direction = getTravelDirection(position);
  if (!direction) return undefined;

  const measurePortalDistanceM = ({ fromKm, toKm }: ChainageRange): number =>
    measureAheadM(position.km, direction === 'up' ? fromKm : toKm, direction);
  const nearbyTunnels = tunnels.filter((tunnel) => {
    const distanceM = measurePortalDistanceM(tunnel);
    return distanceM >= 0 && distanceM <= PORTAL_DISTANCE_M;
  });
  return minBy(nearbyTunnels, measurePortalDistanceM);
}

/** What `position` says about the train at `nowMs`. Only `live` has live values. */
export function resolveTrainStatus(
  position: TrainPosition,
  tunnels: readonly ChainageRange[],
  nowMs: number
): TrainStatus {
  if (position.tunnel) return { kind: 'tunnel', tunnel: position.tunnel };

  const sinceArrivalMs = nowMs - Date.parse(position.receivedAt);
  if (sinceArrivalMs >= PORTAL_TIMEOUT_MS) {
    const tunnel = findApproachedTunnel(position, tunnels);
    if (tunnel) return { kind: 'tunnel', tunnel };
  }

  // A fix from a backlog is already old when it arrives.
  const ageMs = Math.max(sinceArrivalMs, nowMs - Date.parse(position.time));
  return { kind: ageMs > STALE_TIMEOUT_MS ? 'stale' : 'live' };
}

/** Marks a train that fell silent at a portal `inTunnel`, and removes its live values. */
export function resolveCurrentPosition(
  position: TrainPosition,
  tunnels: readonly ChainageRange[],
  nowMs: number
): TrainPosition {
  const { kind } = resolveTrainStatus(position, tunnels, nowMs);
  if (kind !== 'tunnel') return position;
  return { ...position, inTunnel: true, speedKmh: null, gradient: null };
}

/** The nearest station ahead in the direction of the train. */
export function findNextStation<Station extends { readonly km: number }>(
  { km, direction }: Pick<TrainPosition, 'km' | 'direction'>,
  stations: readonly Station[]
): Station | null {
  if (!direction) return null;
  const measureDistanceM = (station: Station): number =>
    measureAheadM(km, station.km, direction);
  const stationsAhead = stations.filter(
    (station) => measureDistanceM(station) > 0
  );
  return minBy(stationsAhead, measureDistanceM) ?? null;
}
