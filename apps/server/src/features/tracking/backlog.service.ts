import { Injectable } from '@nestjs/common';
import type { BacklogOutcome, FixBacklog } from '@railhead/contracts';
import { Mutex, partition } from 'es-toolkit';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { TrainEntity, TrainStateEntity } from '../trains/train.entities.ts';
import { isLateFix } from './fix-batch.ts';
import {
  FixIngestService,
  IngestOverloadError,
  WrongTrainError,
} from './fix-ingest.service.ts';
import { LateFixesService } from './late-fixes.service.ts';

const MAX_PENDING_BACKLOG_COUNT = 250;

/**
 * Stores the fixes that a terminal buffered offline. One backlog is processed at
 * a time, so that backlogs cannot take the database connections of live fixes.
 */
@Injectable()
export class BacklogService {
  private readonly mutex = new Mutex();
  private pendingCount = 0;

  constructor(
    private readonly manager: EntityManager,
    private readonly lateFixes: LateFixesService,
    private readonly ingest: FixIngestService
  ) {}

  async ingestBacklog(
    actor: LineActor,
    backlog: FixBacklog
  ): Promise<BacklogOutcome> {
    if (this.pendingCount >= MAX_PENDING_BACKLOG_COUNT)
      throw new IngestOverloadError();

    this.pendingCount++;
    await this.mutex.acquire();
    try {
      const acceptedCount = await this.storeBacklog(actor, backlog);
      return {
        acceptedCount,
        rejectedCount: backlog.fixes.length - acceptedCount,
      };
    } finally {
      this.pendingCount--;
      this.mutex.release();
    }
  }

  /** Returns the count of accepted fixes. */
  private async storeBacklog(
    actor: LineActor,
    { trainId, fixes }: FixBacklog
  ): Promise<number> {
    const { manager } = this;
    const isDriver = await manager.existsBy(TrainEntity, {
      id: trainId,
      driverUserId: actor.id,
    });
    if (!isDriver) throw new WrongTrainError();

    // A fix that is late now stays late, so this read needs no lock.
    const state = await manager.findOneBy(TrainStateEntity, { trainId });
    const [lateReadings, newReadings] = partition(
      fixes.toSorted((a, b) => Date.parse(a.time) - Date.parse(b.time)),
      (reading) => state !== null && isLateFix(state, reading)
    );

    const lateCount = await this.lateFixes.storeLateFixes({
      actor,
      trainId,
      readings: lateReadings,
    });
    if (newReadings.length === 0) return lateCount;
    const outcomes = await this.ingest.ingestFixes({
      actor,
      trainId,
      readings: newReadings,
    });
    return lateCount + outcomes.filter(({ accepted }) => accepted).length;
  }
}
