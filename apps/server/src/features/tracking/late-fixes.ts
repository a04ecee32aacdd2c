import type { FixOutcome, Line } from '@railhead/contracts';
import {
  applyFix,
  type FixReading,
  locateReading,
  type TrackingState,
} from '@railhead/domain';
import { type EntityManager, LessThan } from 'typeorm';

import { createFixRow, type FixRow, insertFixRows } from './fix-rows.ts';
import { getAlignmentIndex } from './line-context.ts';
import { PositionFixEntity } from './position-fix.entity.ts';

/** Enough stored fixes to continue the speed window across two requests. */
const PRECEDING_FIX_COUNT = 3;

interface LateReadings {
  readonly line: Line;
  readonly trainId: string;
  /** Oldest first. */
  readonly readings: readonly FixReading[];
}

async function replayPrecedingFixes(
  manager: EntityManager,
  { line, trainId, readings: [oldestReading] }: LateReadings
): Promise<TrackingState | null> {
  if (!oldestReading) return null;
  const fixes = await manager.find(PositionFixEntity, {
    where: { trainId, time: LessThan(oldestReading.time) },
    order: { time: 'DESC' },
    take: PRECEDING_FIX_COUNT,
  });

  let state: TrackingState | null = null;
  for (const { time, km } of fixes.toReversed()) {
    state = applyFix(state, { trainId, time, receivedAt: time, km }, line);
  }
  return state;
}

/** Adds readings to the history of a train. No live state changes, so it takes no lock. */
export async function storeLateFixes(
  manager: EntityManager,
  lateReadings: LateReadings
): Promise<FixOutcome[]> {
  const { line, trainId, readings } = lateReadings;
  const outcomes: FixOutcome[] = [];
  const rows: FixRow[] = [];
  let state = await replayPrecedingFixes(manager, lateReadings);
  for (const reading of readings) {
    const assessment = locateReading(getAlignmentIndex(line), reading);
    outcomes.push(assessment);
    if (!assessment.accepted) continue;

    const { time } = reading;
    const { km } = assessment;
    state = applyFix(state, { trainId, time, receivedAt: time, km }, line);
    rows.push(createFixRow(reading, km, state.position));
  }
  await insertFixRows(manager, rows);
  return outcomes;
}
