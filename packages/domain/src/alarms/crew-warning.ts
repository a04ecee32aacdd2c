import { sortBy, uniqBy } from 'es-toolkit';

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
 * One threat for each train that concerns a crew at any of `workSites`, most
 * urgent first. Every track counts: the adjacent one is as dangerous to a person.
 */
export function listCrewThreats(
  trains: readonly TrainOccupancy[],
  workSites: readonly ChainageRange[]
): CrewThreat[] {
  const threats = workSites.flatMap((workSite) =>
    trains.flatMap((train) => assessTrain(train, workSite) ?? [])
  );
  const sortedThreats = sortBy(threats, [
    ({ kind }) => THREAT_KINDS.indexOf(kind),
    ({ arrivalSeconds, distanceM }) => arrivalSeconds ?? distanceM,
  ]);
  return uniqBy(sortedThreats, ({ train }) => train.id);
}
