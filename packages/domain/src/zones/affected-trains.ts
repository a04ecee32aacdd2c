import { isRangeBehind, type TrainOccupancy } from '../alarms/index.ts';
import { intersectsTrack, type Occupancy } from '../common/index.ts';
import { getTravelDirection } from '../tracking/index.ts';

/** A train on the track of `zone` is affected unless it is seen to be moving away. */
export function isTrainAffected(
  train: TrainOccupancy,
  zone: Occupancy
): boolean {
  if (!intersectsTrack(train.track, zone.track)) return false;
  const direction = getTravelDirection(train.position);
  if (train.status !== 'live' || direction === null) return true;
  return !isRangeBehind(zone, train, direction);
}
