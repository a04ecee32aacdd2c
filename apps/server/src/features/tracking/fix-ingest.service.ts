import { Injectable } from '@nestjs/common';
import type { FixOutcome } from '@railhead/contracts';
import type { FixReading } from '@railhead/domain';
import { memoize } from 'es-toolkit';

import type { LineActor } from '../../core/access/actor.ts';
import { ForbiddenError } from '../../core/errors/request-error.ts';
import { BatchQueue } from '../../core/queues/batch-queue.ts';
import { EventPublisher } from '../../core/realtime/event-publisher.ts';
import { getRoleRoom } from '../../core/realtime/rooms.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { AlarmEvaluator } from '../alarms/alarm-evaluator.ts';
import { LiveInputsReader } from '../alarms/live-inputs-reader.ts';
import { FixBatch } from './fix-batch.ts';
import { insertFixRows } from './fix-rows.ts';
import { createLineContext, type LineContext } from './line-context.ts';
import { PositionBroadcaster } from './position-broadcaster.ts';
import { TrainStateStore } from './train-state-store.ts';

const MAX_PENDING_SUBMISSION_COUNT = 20_000;

export interface FixSubmission {
  readonly actor: LineActor;
  readonly trainId: string;
  /** Oldest first. */
  readonly readings: readonly FixReading[];
}

export class WrongTrainError extends ForbiddenError {
  constructor() {
    super('You are not the driver of this train.');
  }
}

/** Writes fixes in batches, each in one transaction under the lock of its line. */
@Injectable()
export class FixIngestService {
  private readonly getLineQueue = memoize(
    (lineId: string) =>
      new BatchQueue<FixSubmission, FixOutcome[]>(
        (takeSubmissions) =>
          this.writeRunner.runLineWrite(
            { actor: null },
            lineId,
            (transaction) => this.writeBatch(transaction, takeSubmissions())
          ),
        MAX_PENDING_SUBMISSION_COUNT
      )
  );

  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly inputsReader: LiveInputsReader,
    private readonly stateStore: TrainStateStore,
    private readonly alarmEvaluator: AlarmEvaluator,
    private readonly broadcaster: PositionBroadcaster,
    private readonly publisher: EventPublisher
  ) {}

  /** Resolves after the commit, with one outcome for each reading. */
  ingestFixes(submission: FixSubmission): Promise<FixOutcome[]> {
    return this.getLineQueue(submission.actor.lineId).enqueueItem(submission);
  }

  private async writeBatch(
    transaction: LineTransaction,
    submissions: readonly FixSubmission[]
  ): Promise<(FixOutcome[] | Error)[]> {
    const context = createLineContext(
      await this.inputsReader.getInputs(transaction)
    );
    const storedStates = await this.stateStore.readStates(transaction);
    const batch = new FixBatch(transaction, context, storedStates);
    const results = submissions.map(({ actor, trainId, readings }) =>
      context.driverIdsByTrain.get(trainId) === actor.id
        ? readings.map((reading) => batch.addReading(trainId, reading))
        : new WrongTrainError()
    );

    await insertFixRows(transaction.manager, batch.rows);
    await this.stateStore.writeStates(transaction, batch.listChangedStates());
    await this.alarmEvaluator.evaluateMovements(transaction, {
      positions: batch.listPositions(),
      movements: batch.movements,
    });
    transaction.runAfterCommit(() => this.publishBatch(context, batch));
    return results;
  }

  private publishBatch(context: LineContext, batch: FixBatch): void {
    this.broadcaster.publishPositions(
      context,
      batch.movements.map(({ current }) => current)
    );

    const rejections = batch
      .listChangedStates()
      .flatMap(({ rejection }) => rejection ?? []);
    if (rejections.length === 0) return;
    const dispatcherRoom = getRoleRoom(context.line.id, 'dispatcher');
    this.publisher.emitEvent([dispatcherRoom], 'fix:rejected', rejections);
  }
}
