import { Injectable } from '@nestjs/common';
import type { Line } from '@railhead/contracts';
import type { AlarmSubject } from '@railhead/domain';
import { type EntityManager, IsNull } from 'typeorm';

import type { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineReader } from '../lines/line-reader.ts';
import { listTrains } from '../trains/train-queries.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';
import { listActiveZones } from '../zones/zone-queries.ts';
import { AlarmEntity } from './alarm.entity.ts';
import type { AlarmRecords } from './alarm-summary.ts';

/** The records that fixes, alarms and snapshots need, other than positions and orders. */
export interface LiveInputs extends AlarmRecords {
  readonly line: Line;
  readonly activeAlarms: readonly AlarmSubject[];
}

interface CacheEntry {
  readonly inputsRevision: number;
  readonly inputs: LiveInputs;
}

@Injectable()
export class LiveInputsReader {
  private readonly entriesByLineId = new Map<string, CacheEntry>();

  constructor(private readonly lineReader: LineReader) {}

  getInputs(transaction: LineTransaction): Promise<LiveInputs> {
    const { manager, baseState, inputsRevision } = transaction;
    // Uncommitted changes may roll back, so they are never cached.
    return inputsRevision === baseState.inputsRevision
      ? this.getCommittedInputs(manager, baseState)
      : this.loadInputs(manager, baseState.lineId);
  }

  /** `manager` must hold the line lock, or have read `lineState` in its database snapshot. */
  async getCommittedInputs(
    manager: EntityManager,
    lineState: LineStateEntity
  ): Promise<LiveInputs> {
    const cachedInputs = this.findCachedInputs(lineState);
    if (cachedInputs) return cachedInputs;

    const { lineId, inputsRevision } = lineState;
    const inputs = await this.loadInputs(manager, lineId);
    this.entriesByLineId.set(lineId, { inputsRevision, inputs });
    return inputs;
  }

  findCachedInputs({
    lineId,
    inputsRevision,
  }: LineStateEntity): LiveInputs | null {
    const entry = this.entriesByLineId.get(lineId);
    return entry?.inputsRevision === inputsRevision ? entry.inputs : null;
  }

  private async loadInputs(
    manager: EntityManager,
    lineId: string
  ): Promise<LiveInputs> {
    const line = await this.lineReader.getLine(manager, lineId);
    return {
      line,
      tunnels: line.tunnels,
      trains: await listTrains(manager, lineId),
      zones: await listActiveZones(manager, lineId),
      workSites: await listOpenWorkSites(manager, lineId),
      activeAlarms: await manager.findBy(AlarmEntity, {
        lineId,
        clearedAt: IsNull(),
      }),
    };
  }
}
