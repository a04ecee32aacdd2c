import { sortBy } from 'es-toolkit';

import {
  type ChainageRange,
  type Direction,
  intersectsRange,
  intersectsTrack,
} from '../common/index.ts';
import { findClosingPair } from './closing-trains.ts';
import type { LineOccupancy, ProtectedArea } from './line-occupancy.ts';
import {
  isRangeBehind,
  joinConnectedTunnels,
  joinRanges,
  measureGapM,
  WARNING_DISTANCE_M,
} from './range-distance.ts';
import type { TrainOccupancy } from './train-occupancy.ts';

const LEVELS_BY_URGENCY = ['alarm', 'warning', 'notice'] as const;
export type WarningLevel = (typeof LEVELS_BY_URGENCY)[number];

interface WarningBase {
  readonly level: WarningLevel;
  /** The least that the distance can be. */
  readonly distanceM: number;
}

export interface AreaWarning extends WarningBase {
  readonly kind: 'area';
  readonly area: ProtectedArea;
  readonly relation: 'inside' | 'ahead' | 'nearby';
}

export interface TrainWarning extends WarningBase {
  readonly kind: 'train';
  readonly otherTrain: TrainOccupancy;
  readonly closingSpeedKmh: number;
}

interface TunnelWarning extends WarningBase {
  readonly kind: 'tunnel_overdue';
}

export type DriverWarning = AreaWarning | TrainWarning | TunnelWarning;

/** Null when the train may move either way: stopped, reversing or unknown. */
function getLookaheadDirection({ position }: TrainOccupancy): Direction | null {
  const isStopped = position.lastSpeedKmh === 0 || position.velocityKmh === 0;
  return isStopped || position.reversing ? null : position.direction;
}

function isIgnoredRange(train: TrainOccupancy, range: ChainageRange): boolean {
  const direction = getLookaheadDirection(train);
  return direction !== null && isRangeBehind(range, train, direction);
}

/** Includes each tunnel within warning distance, since no fix will come from inside it. */
function getLookaheadRange(
  train: TrainOccupancy,
  tunnels: readonly ChainageRange[]
): ChainageRange {
  return tunnels
    .filter(
      (tunnel) =>
        measureGapM(train.projectedRange, tunnel) <= WARNING_DISTANCE_M &&
        !isIgnoredRange(train, tunnel)
    )
    .map((tunnel) => joinConnectedTunnels(tunnel, tunnels))
    .reduce(joinRanges, train.projectedRange);
}

function createAreaWarning(
  train: TrainOccupancy,
  area: ProtectedArea
): AreaWarning {
  const isAuthorised = area.authorisedTrainIds.includes(train.id);
  if (intersectsRange(train, area)) {
    const level = isAuthorised ? 'notice' : 'alarm';
    return { kind: 'area', area, level, relation: 'inside', distanceM: 0 };
  }
  const { direction } = train.position;
  const isBehind = direction !== null && isRangeBehind(area, train, direction);
  return {
    kind: 'area',
    area,
    level: isAuthorised ? 'notice' : 'warning',
    relation: direction === null || isBehind ? 'nearby' : 'ahead',
    distanceM: measureGapM(train.projectedRange, area),
  };
}

export function listAreaWarnings(
  train: TrainOccupancy,
  { areas, tunnels }: LineOccupancy
): AreaWarning[] {
  const lookaheadRange = getLookaheadRange(train, tunnels);
  return areas
    .filter(
      (area) =>
        intersectsTrack(train.track, area.track) &&
        measureGapM(lookaheadRange, area) <= WARNING_DISTANCE_M &&
        !isIgnoredRange(train, area)
    )
    .map((area) => createAreaWarning(train, area));
}

function listTrainWarnings(
  train: TrainOccupancy,
  { trains }: LineOccupancy
): DriverWarning[] {
  return trains.flatMap((otherTrain): DriverWarning[] => {
    const pair =
      otherTrain === train ? null : findClosingPair(train, otherTrain);
    if (!pair || pair.level === 'distant') return [];
    const { level, distanceM, closingSpeedKmh } = pair;
    return [{ kind: 'train', otherTrain, level, distanceM, closingSpeedKmh }];
  });
}

/** Most urgent first: by level, then by distance. Empty for a train without a position. */
export function listDriverWarnings(
  line: LineOccupancy,
  trainId: string
): DriverWarning[] {
  const train = line.trains.find(({ id }) => id === trainId);
  if (!train) return [];

  const warnings = [
    ...listAreaWarnings(train, line),
    ...listTrainWarnings(train, line),
  ];
  if (train.status === 'overdue_in_tunnel') {
    warnings.push({
      kind: 'tunnel_overdue',
      level: 'alarm',
      distanceM: Infinity,
    });
  }
  return sortBy(warnings, [
    ({ level }) => LEVELS_BY_URGENCY.indexOf(level),
    'distanceM',
  ]);
}
