import { Injectable } from '@nestjs/common';
import type {
  BacklogOutcome,
  FixBacklog,
  FixOutcome,
} from '@railhead/contracts';
import { Mutex, partition } from 'es-toolkit';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { LineReader } from '../lines/line-reader.ts';
import { TrainEntity, TrainStateEntity } from '../trains/train.entities.ts';
import { isLateFix } from './fix-batch.ts';
import {
  FixIngestService,
  IngestOverloadError,
  WrongTrainError,
} from './fix-ingest.service.ts';
import { storeLateFixes } from './late-fixes.ts';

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
    private readonly lineReader: LineReader,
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
      const outcomes = await this.storeBacklog(actor, backlog);
      const acceptedCount = outcomes.filter(({ accepted }) => accepted).length;
      return { acceptedCount, rejectedCount: outcomes.length - acceptedCount };
    } finally {
      this.pendingCount--;
      this.mutex.release();
    }
  }

  private async storeBacklog(
    actor: LineActor,
    { trainId, fixes }: FixBacklog
  ): Promise<FixOutcome[]> {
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

    const line = await this.lineReader.getLine(manager, actor.lineId);
    const lateOutcomes = await storeLateFixes(manager, {
      line,
      trainId,
      readings: lateReadings,
    });
    if (newReadings.length === 0) return lateOutcomes;
    const newOutcomes = await this.ingest.ingestFixes({
      actor,
      trainId,
      readings: newReadings,
    });
    return [...lateOutcomes, ...newOutcomes];
  }
}
