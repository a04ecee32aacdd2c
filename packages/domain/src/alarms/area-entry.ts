import {
  type ChainageRange,
  intersectsRange,
  intersectsTrack,
} from '../common/index.ts';
import type { ProtectedArea } from './line-occupancy.ts';
import {
  joinConnectedTunnels,
  joinRanges,
  measureGapM,
} from './range-distance.ts';
import type { TrainFormation, TrainOccupancy } from './train-occupancy.ts';

const REARM_DISTANCE_M = 50;

function isEntryProhibited(
  train: TrainFormation,
  area: ProtectedArea
): boolean {
  return (
    intersectsTrack(train.track, area.track) &&
    !area.authorisedTrainIds.includes(train.id)
  );
}

/** Tests the whole range that `train` covered since it occupied `previousRange`. */
export function hasEnteredArea(
  train: TrainOccupancy,
  area: ProtectedArea,
  previousRange: ChainageRange = train
): boolean {
  return (
    intersectsRange(joinRanges(previousRange, train), area) &&
    isEntryProhibited(train, area)
  );
}

/**
 * Whether the entry alarm re-arms. A train at a portal is not clear of that
 * tunnel, because noise moves its fixes in and out.
 */
export function isClearOfArea(
  train: TrainOccupancy,
  area: ProtectedArea,
  tunnels: readonly ChainageRange[]
): boolean {
  if (!isEntryProhibited(train, area)) return true;
  const affectedTunnels = tunnels
    .filter((tunnel) => intersectsRange(tunnel, area))
    .map((tunnel) => joinConnectedTunnels(tunnel, tunnels));
  return [area, ...affectedTunnels].every(
    (range) => measureGapM(train, range) >= REARM_DISTANCE_M
  );
}
