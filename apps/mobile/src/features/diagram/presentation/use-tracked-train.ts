import type { FixRejection } from '@railhead/contracts';
import {
  resolveTrainStatus,
  STALE_TIMEOUT_MS,
  type TrainPosition,
  type TrainStatus,
} from '@railhead/domain';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useTimedValue } from '@/core/time/use-now-ms';

export interface TrackedTrain {
  readonly position: TrainPosition;
  readonly status: TrainStatus;
}

/** Subscribes to one train. Null while that train is not on the line. */
export function useTrackedTrain(trainId: string): TrackedTrain | null {
  const { lineSynchronizer } = useUserDependencies();
  const { tunnels } = useLine();
  const position = useLiveLine(({ positions }) => positions[trainId]);
  // Time alone can make a position stale.
  useTimedValue(
    (nowMs) => position && resolveTrainStatus(position, tunnels, nowMs).kind
  );
  if (!position) return null;
  return {
    position,
    status: resolveTrainStatus(
      position,
      tunnels,
      lineSynchronizer.getServerNowMs()
    ),
  };
}

/** Why the train's fixes are being rejected, if they are. */
export function useRejectionReason(
  trainId: string
): FixRejection['reason'] | null {
  const rejection = useLiveLine(({ fixRejections }) => fixRejections[trainId]);
  return useTimedValue((nowMs) =>
    rejection && nowMs - Date.parse(rejection.receivedAt) <= STALE_TIMEOUT_MS
      ? rejection.reason
      : null
  );
}
