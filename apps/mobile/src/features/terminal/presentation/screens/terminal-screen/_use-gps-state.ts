import type { TrainPosition } from '@railhead/domain';

import { useLine } from '@/core/live-line/use-live-line';
import { useTimedValue } from '@/core/time/use-now-ms';

import {
  type GpsStatus,
  isPositionCurrent,
  resolveGpsStatus,
} from '../../../domain/gps-status';
import { useTerminal } from '../../use-terminal';

interface OwnPosition {
  readonly position: TrainPosition | null;
  /** False when `position` is only the last known one. */
  readonly isCurrent: boolean;
}

export function useGpsStatus(): GpsStatus {
  const line = useLine();
  const state = useTerminal((store) => store);
  return useTimedValue((nowMs) => resolveGpsStatus(state, line, nowMs));
}

export function useOwnPosition(): OwnPosition {
  const line = useLine();
  const position = useTerminal((store) => store.position);
  const isCurrent = useTimedValue((nowMs) =>
    isPositionCurrent(position, line, nowMs)
  );
  return { position, isCurrent };
}
