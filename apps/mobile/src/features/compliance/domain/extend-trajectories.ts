import type { Train, TrainTrajectory } from '@railhead/contracts';
import {
  type ChainageRange,
  isEstimatedMovement,
  type TrainPosition,
} from '@railhead/domain';
import { groupBy, unionBy } from 'es-toolkit/array';

interface LiveMovements {
  /** In time order. */
  readonly positions: readonly TrainPosition[];
  readonly trains: readonly Train[];
  readonly tunnels: readonly ChainageRange[];
}

/** Appends to each train's trajectory the positions that are newer than its end. */
export function extendTrajectories(
  recorded: readonly TrainTrajectory[],
  { positions, trains, tunnels }: LiveMovements
): TrainTrajectory[] {
  const positionsByTrain = groupBy(positions, (position) => position.trainId);
  const unrecorded = trains.map(({ id, code }) => ({
    trainId: id,
    trainCode: code,
    trajectory: [],
  }));
  return unionBy<TrainTrajectory, string>(
    recorded,
    unrecorded,
    (train) => train.trainId
  ).map((train) => {
    const trajectory = [...train.trajectory];
    for (const { lastKnownAt, km } of positionsByTrain[train.trainId] ?? []) {
      const point = { timeMs: Date.parse(lastKnownAt), km };
      const previous = trajectory.at(-1);
      if (previous && point.timeMs <= previous.timeMs) continue;
      trajectory.push({
        ...point,
        estimated: isEstimatedMovement(previous ?? point, point, tunnels),
      });
    }
    return { ...train, trajectory };
  });
}
