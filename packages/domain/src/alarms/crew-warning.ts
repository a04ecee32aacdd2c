import { minBy } from 'es-toolkit';

import type { ChainageRange } from '../common/index.ts';
import { KMH_PER_M_PER_SECOND } from '../tracking/index.ts';
import {
  isRangeBehind,
  measureGapM,
  WARNING_DISTANCE_M,
} from './range-distance.ts';
import type { TrainOccupancy } from './train-occupancy.ts';

/** Most urgent first. Every kind but `distant` is within warning distance. */
const THREAT_KINDS = [
  'passing',
  'approaching',
  'unknown',
  'standing',
  'distant',
] as const;

/** What one train means for a crew. */
export interface CrewThreat {
  readonly kind: (typeof THREAT_KINDS)[number];
  readonly train: TrainOccupancy;
  readonly distanceM: number;
  /** Null unless the train is known to approach. */
  readonly arrivalSeconds: number | null;
}

function assessTrain(
  train: TrainOccupancy,
  workSite: ChainageRange
): CrewThreat | null {
  const distanceM = measureGapM(train.projectedRange, workSite);
  const isNear = distanceM <= WARNING_DISTANCE_M;
  const { speedKmh, velocityKmh } = train.position;
  const threat = { train, distanceM, arrivalSeconds: null };

  if (train.isEstimated || speedKmh === null) {
    return isNear ? { ...threat, kind: 'unknown' } : null;
  }
  if (velocityKmh === 0) return isNear ? { ...threat, kind: 'standing' } : null;
  if (distanceM === 0) return { ...threat, kind: 'passing' };
  if (isRangeBehind(workSite, train, velocityKmh > 0 ? 'up' : 'down')) {
    return null;
  }
  return {
    ...threat,
    kind: isNear ? 'approaching' : 'distant',
    arrivalSeconds: (distanceM * KMH_PER_M_PER_SECOND) / Math.abs(velocityKmh),
  };
}

/**
 * The most urgent train for a crew at any of `workSites`, on any track: a train
 * on the adjacent track is as dangerous to a person. Null when there is none.
 */
export function findCrewThreat(
  trains: readonly TrainOccupancy[],
  workSites: readonly ChainageRange[]
): CrewThreat | null {
  const threats = workSites.flatMap((workSite) =>
    trains.flatMap((train) => assessTrain(train, workSite) ?? [])
  );
  const mostUrgentKind = THREAT_KINDS.find((kind) =>
    threats.some((threat) => threat.kind === kind)
  );
  const mostUrgentThreats = threats.filter(
    ({ kind }) => kind === mostUrgentKind
  );
  return (
    minBy(
      mostUrgentThreats,
      ({ arrivalSeconds, distanceM }) => arrivalSeconds ?? distanceM
    ) ?? null
  );
}
