import { Injectable } from '@nestjs/common';
import type { AlarmSubject } from '@railhead/domain';
import { IsNull } from 'typeorm';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineReader } from '../lines/line-reader.ts';
import { listTrains } from '../trains/train-queries.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';
import { listActiveZones } from '../zones/zone-queries.ts';
import { AlarmEntity } from './alarm.entity.ts';
import type { AlarmRecords } from './alarm-summary.ts';

/** Every input of the alarm rules but the positions. Each change advances `revision`. */
export interface AlarmInputs extends AlarmRecords {
  readonly revision: number;
  readonly activeAlarms: readonly AlarmSubject[];
}

@Injectable()
export class AlarmInputsReader {
  private readonly inputsByLineId = new Map<string, AlarmInputs>();

  constructor(private readonly lineReader: LineReader) {}

  findCachedInputs(lineId: string, revision: number): AlarmInputs | null {
    const inputs = this.inputsByLineId.get(lineId);
    return inputs?.revision === revision ? inputs : null;
  }

  async getInputs(transaction: LineTransaction): Promise<AlarmInputs> {
    const { lineId, revision, baseRevision } = transaction;
    // Uncommitted changes may roll back, so they are never cached.
    if (revision !== baseRevision) return this.loadInputs(transaction);

    const inputs =
      this.findCachedInputs(lineId, revision) ??
      (await this.loadInputs(transaction));
    this.inputsByLineId.set(lineId, inputs);
    return inputs;
  }

  private async loadInputs({
    manager,
    lineId,
    revision,
  }: LineTransaction): Promise<AlarmInputs> {
    const { tunnels } = await this.lineReader.getLine(manager, lineId);
    return {
      revision,
      tunnels,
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
