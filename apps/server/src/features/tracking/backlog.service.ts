import { Injectable } from '@nestjs/common';
import type { BacklogOutcome, FixBacklog } from '@railhead/contracts';
import { partition } from 'es-toolkit';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { TaskQueue } from '../../core/queues/task-queue.ts';
import { getAssignmentEndMs } from '../trains/driver-assignments.ts';
import { TrainStateEntity } from '../trains/train.entities.ts';
import { isLateFix } from './fix-batch.ts';
import {
  FixIngestService,
  type FixSubmission,
  WrongTrainError,
} from './fix-ingest.service.ts';
import { LateFixesService } from './late-fixes.service.ts';

/** Stores the fixes that a terminal buffered offline. */
@Injectable()
export class BacklogService {
  private readonly queue = new TaskQueue({
    concurrency: 1,
    maxPendingCount: 250,
  });

  constructor(
    private readonly manager: EntityManager,
    private readonly lateFixes: LateFixesService,
    private readonly ingest: FixIngestService
  ) {}

  async ingestBacklog(
    actor: LineActor,
    backlog: FixBacklog
  ): Promise<BacklogOutcome> {
    const acceptedCount = await this.queue.runTask(() =>
      this.storeBacklog(actor, backlog)
    );
    return {
      acceptedCount,
      rejectedCount: backlog.fixes.length - acceptedCount,
    };
  }

  /** Returns the count of accepted fixes. */
  private async storeBacklog(
    actor: LineActor,
    { trainId, fixes }: FixBacklog
  ): Promise<number> {
    const endMs = await getAssignmentEndMs(this.manager, trainId, actor.id);
    const readings = fixes
      .filter(({ time }) => Date.parse(time) < endMs)
      .sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
    const submission = { actor, trainId, readings };
    if (endMs === Infinity) return this.storeDriverFixes(submission);

    if (readings.length === 0) throw new WrongTrainError();
    // A former driver completes the history, but no longer moves the train.
    return this.lateFixes.storeLateFixes(submission);
  }

  private async storeDriverFixes(submission: FixSubmission): Promise<number> {
    const [late, live] = await this.splitLateFixes(submission);
    const lateCount = await this.lateFixes.storeLateFixes(late);
    const newestReading = live.readings.at(-1);
    if (!newestReading) return lateCount;

    const outcomes = await this.ingest.ingestFixes(live);
    // A `fix` event that committed meanwhile made these fixes late too.
    const state = await this.findTrainState(submission.trainId);
    if (state?.position && state.position.time > newestReading.time)
      await this.lateFixes.storeLateFixes(live);
    return lateCount + outcomes.filter(({ accepted }) => accepted).length;
  }

  /** A fix that is late now stays late, so this read needs no lock. */
  private async splitLateFixes(
    submission: FixSubmission
  ): Promise<[late: FixSubmission, live: FixSubmission]> {
    const state = await this.findTrainState(submission.trainId);
    const [lateReadings, liveReadings] = partition(
      submission.readings,
      (reading) => state !== null && isLateFix(state, reading)
    );
    return [
      { ...submission, readings: lateReadings },
      { ...submission, readings: liveReadings },
    ];
  }

  private findTrainState(trainId: string): Promise<TrainStateEntity | null> {
    return this.manager.findOneBy(TrainStateEntity, { trainId });
  }
}
