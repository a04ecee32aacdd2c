import { Injectable } from '@nestjs/common';
import type { Line } from '@railhead/contracts';
import {
  applyFix,
  type FixReading,
  getAlignmentIndex,
  locateReading,
  toIsoInstant,
  type TrackingState,
} from '@railhead/domain';
import { And, EntityManager, LessThan, MoreThan } from 'typeorm';

import { WriteRunner } from '../../core/writes/write-runner.ts';
import { AlarmEvaluator } from '../alarms/alarm-evaluator.ts';
import { LineReader } from '../lines/line-reader.ts';
import type { FixSubmission } from './fix-ingest.service.ts';
import { createFixRow, type FixRow, insertFixRows } from './fix-rows.ts';
import { PositionFixEntity } from './position-fix.entity.ts';
import { MAX_ADJOINING_GAP_MS, splitIntoOutages } from './split-outages.ts';

/** Enough stored fixes to continue the speed window across two requests. */
const PRECEDING_FIX_COUNT = 3;
const FOLLOWING_FIX_COUNT = 600;
/** A single late fix was reordered in transit. It is not a run made offline. */
const MIN_OFFLINE_RUN_FIX_COUNT = 2;

interface LocatedReading extends FixReading {
  readonly km: number;
}

function locateReadings(
  line: Line,
  readings: readonly FixReading[]
): LocatedReading[] {
  const alignmentIndex = getAlignmentIndex(line);
  return readings.flatMap((reading) => {
    const assessment = locateReading(alignmentIndex, reading);
    return assessment.accepted ? { ...reading, km: assessment.km } : [];
  });
}

function deriveFixRows(
  line: Line,
  trainId: string,
  readings: readonly LocatedReading[]
): FixRow[] {
  const rows: FixRow[] = [];
  let state: TrackingState | null = null;
  for (const reading of readings) {
    const { time, km } = reading;
    state = applyFix(state, { trainId, time, receivedAt: time, km }, line);
    rows.push(createFixRow(reading, km, state.position));
  }
  return rows;
}

/** The fixes sent since the reconnect, which the live rules evaluated without `run`. */
async function appendFollowingFixes(
  manager: EntityManager,
  trainId: string,
  run: readonly LocatedReading[]
): Promise<readonly LocatedReading[]> {
  const endAt = run.at(-1)?.time;
  if (!endAt) return run;
  const gapEndAt = toIsoInstant(Date.parse(endAt) + MAX_ADJOINING_GAP_MS);
  const hasAdjoiningFix = await manager.existsBy(PositionFixEntity, {
    trainId,
    time: And(MoreThan(endAt), LessThan(gapEndAt)),
  });
  if (!hasAdjoiningFix) return run;
  const followingFixes = await manager.find(PositionFixEntity, {
    where: { trainId, time: MoreThan(endAt) },
    order: { time: 'ASC' },
    take: FOLLOWING_FIX_COUNT,
  });
  return [...run, ...followingFixes];
}

/** Adds fixes to the history of a train, without changing its live state. */
@Injectable()
export class LateFixesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader,
    private readonly alarmEvaluator: AlarmEvaluator
  ) {}

  /** Returns the count of accepted readings. Only the alarm check takes the line lock. */
  async storeLateFixes({
    actor,
    trainId,
    readings,
  }: FixSubmission): Promise<number> {
    const line = await this.lineReader.getLine(this.manager, actor.lineId);
    const fixes = locateReadings(line, readings);
    for (const outage of await splitIntoOutages(this.manager, trainId, fixes)) {
      const offlineRun = await this.storeOutage(line, trainId, outage);
      if (fixes.length < MIN_OFFLINE_RUN_FIX_COUNT) continue;
      await this.writeRunner.runLineWrite(
        { actor: null },
        line.id,
        async (transaction) =>
          this.alarmEvaluator.evaluateBacklog(
            transaction,
            trainId,
            await appendFollowingFixes(transaction.manager, trainId, offlineRun)
          )
      );
    }
    return fixes.length;
  }

  /** Returns `fixes`, preceded by the last fix before the outage. */
  private async storeOutage(
    line: Line,
    trainId: string,
    fixes: readonly LocatedReading[]
  ): Promise<LocatedReading[]> {
    const [oldestFix] = fixes;
    if (!oldestFix) return [];

    const precedingFixes = await this.listPrecedingFixes(
      trainId,
      oldestFix.time
    );
    const rows = deriveFixRows(line, trainId, [...precedingFixes, ...fixes]);
    await insertFixRows(this.manager, rows.slice(precedingFixes.length));
    return [...precedingFixes.slice(-1), ...fixes];
  }

  private async listPrecedingFixes(
    trainId: string,
    time: string
  ): Promise<LocatedReading[]> {
    const fixes = await this.manager.find(PositionFixEntity, {
      where: { trainId, time: LessThan(time) },
      order: { time: 'DESC' },
      take: PRECEDING_FIX_COUNT,
    });
    return fixes.toReversed();
  }
}
