import { Injectable } from '@nestjs/common';
import {
  type BacklogFix,
  evaluateLine,
  evaluateMovements,
  resolveLineOccupancy,
  type TrainMovement,
  type TrainPosition,
} from '@railhead/domain';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { listPositions } from '../trains/train-queries.ts';
import { applyTransitions } from './alarm-writes.ts';
import { LiveInputsReader } from './live-inputs-reader.ts';
import { raiseOfflineEntries } from './offline-entries.ts';
import { rearmAlarm } from './rearm-alarm.ts';

interface MovementBatch {
  /** Every position of the line after the batch. */
  readonly positions: readonly TrainPosition[];
  /** One for each fix that advanced a position, in order. */
  readonly movements: readonly TrainMovement[];
}

@Injectable()
export class AlarmEvaluator {
  constructor(private readonly inputsReader: LiveInputsReader) {}

  /** Runs no query unless the revision or an alarm has changed. */
  async evaluateMovements(
    transaction: LineTransaction,
    { positions, movements }: MovementBatch
  ): Promise<void> {
    if (movements.length === 0) return;
    const inputs = await this.inputsReader.getInputs(transaction);
    const line = resolveLineOccupancy(
      { ...inputs, positions },
      transaction.nowMs
    );
    const transitions = evaluateMovements(line, inputs.activeAlarms, movements);
    await applyTransitions(transaction, transitions, inputs);
  }

  /** @param fixes Late fixes, oldest first, between the stored fixes that adjoin them. */
  async evaluateBacklog(
    transaction: LineTransaction,
    trainId: string,
    fixes: readonly BacklogFix[]
  ): Promise<void> {
    const inputs = await this.inputsReader.getInputs(transaction);
    const visits = await raiseOfflineEntries(
      transaction,
      { trainId, fixes },
      inputs
    );
    for (const visit of visits) await rearmAlarm(transaction, visit, inputs);
  }

  /** Call it last in a write that changes a zone or a train, after the audit entry. */
  async reevaluateLine(transaction: LineTransaction): Promise<void> {
    const { manager, lineId, nowMs } = transaction;
    const inputs = await this.inputsReader.getInputs(transaction);
    const positions = await listPositions(manager, lineId);
    const line = resolveLineOccupancy({ ...inputs, positions }, nowMs);
    const transitions = evaluateLine(line, inputs.activeAlarms);
    await applyTransitions(transaction, transitions, inputs);
  }
}
