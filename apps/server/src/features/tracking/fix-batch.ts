import type { FixOutcome } from '@railhead/contracts';
import {
  applyFix,
  assessFix,
  type FixReading,
  getAlignmentIndex,
  type TrackingState,
  type TrainMovement,
  type TrainPosition,
} from '@railhead/domain';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { createFixRow, type FixRow } from './fix-rows.ts';
import type { LineContext } from './line-context.ts';
import type { TrainState } from './train-state-store.ts';

const EMPTY_STATE = {
  position: null,
  motion: null,
  rejection: null,
  removedAt: null,
};

/** A late fix belongs to the history of a train, but not to its live state. */
export function isLateFix(
  { position, removedAt }: TrainState,
  { time }: FixReading
): boolean {
  const timeMs = Date.parse(time);
  if (position) return timeMs <= Date.parse(position.time);
  return removedAt !== null && timeMs < Date.parse(removedAt);
}

function getTrackingState({
  position,
  motion,
}: TrainState): TrackingState | null {
  return position && motion && { position, motion };
}

/** Applies the fixes of one transaction in memory, and collects what it must write. */
export class FixBatch {
  readonly rows: FixRow[] = [];
  readonly movements: TrainMovement[] = [];
  private readonly changedStates = new Map<string, TrainState>();

  constructor(
    private readonly transaction: LineTransaction,
    private readonly context: LineContext,
    private readonly storedStates: ReadonlyMap<string, TrainState>
  ) {}

  addReading(trainId: string, reading: FixReading): FixOutcome {
    const { now: receivedAt, nowMs } = this.transaction;
    const { line } = this.context;
    const state = this.getState(trainId);
    const isLate = isLateFix(state, reading);

    const assessment = assessFix(getAlignmentIndex(line), reading, nowMs);
    if (!assessment.accepted) {
      const rejection = { trainId, reason: assessment.reason, receivedAt };
      if (!isLate) this.changedStates.set(trainId, { ...state, rejection });
      return assessment;
    }

    const fix = { trainId, time: reading.time, receivedAt, km: assessment.km };
    const { position, motion } = applyFix(
      isLate ? null : getTrackingState(state),
      fix,
      line
    );
    this.rows.push(createFixRow(reading, fix.km, position));
    if (!isLate) {
      this.movements.push({ previous: state.position, current: position });
      this.changedStates.set(trainId, {
        ...state,
        position,
        motion,
        rejection: null,
      });
    }
    return { accepted: true };
  }

  listChangedStates(): TrainState[] {
    return [...this.changedStates.values()];
  }

  /** The position of every train on the line after this batch. */
  listPositions(): TrainPosition[] {
    const unchangedStates = [...this.storedStates.values()].filter(
      ({ trainId }) => !this.changedStates.has(trainId)
    );
    return [...unchangedStates, ...this.changedStates.values()]
      .map(({ position }) => position)
      .filter((position) => position !== null);
  }

  private getState(trainId: string): TrainState {
    return (
      this.changedStates.get(trainId) ??
      this.storedStates.get(trainId) ?? { trainId, ...EMPTY_STATE }
    );
  }
}
