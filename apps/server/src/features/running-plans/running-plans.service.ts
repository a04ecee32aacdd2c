import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type {
  CreateRunningPlan,
  Line,
  RunningPlan,
  UpdateRunningPlan,
} from '@railhead/contracts';
import {
  addLocalDays,
  createTripResolver,
  formatInTimeZone,
  getLastDayOffset,
  type LocatedStop,
  validateStops,
} from '@railhead/domain';
import { Not } from 'typeorm';

import {
  InvalidFieldError,
  InvalidStateError,
} from '../../core/errors/request-error.ts';
import { getLineRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineReader } from '../lines/line-reader.ts';
import { getTrain } from '../trains/train-queries.ts';
import {
  RunningPlanEntity,
  RunningPlanVersionEntity,
} from './running-plan.entities.ts';
import { getRunningPlan } from './running-plan-queries.ts';

/** Bounds the conflict check, which compares each pair of trips. */
const MAX_DAILY_TRIP_COUNT = 1000;

const AUDIT_VERBS = {
  created: 'Generated',
  updated: 'Changed',
  deleted: 'Deleted',
} as const;

function locateStops(input: CreateRunningPlan, line: Line): LocatedStop[] {
  const result = validateStops(input.stops, line.stations);
  if (result.ok) return result.stops;
  const { rowIndex, field, message } = result.error;
  throw new InvalidFieldError(`stops.${rowIndex}.${field}`, message);
}

async function savePlan(
  { manager, now }: LineTransaction,
  line: Line,
  input: CreateRunningPlan & Pick<RunningPlan, 'id' | 'version'>
): Promise<RunningPlan> {
  const { id, version, trainId, date } = input;
  const lineId = line.id;
  const train = await getTrain(manager, lineId, trainId);
  if (!train.active) {
    throw new InvalidFieldError('trainId', 'This train is out of service.');
  }
  const stops = locateStops(input, line);
  const otherTripCount = await manager.countBy(RunningPlanEntity, {
    id: Not(id),
    lineId,
    date,
  });
  if (otherTripCount >= MAX_DAILY_TRIP_COUNT) {
    throw new InvalidFieldError(
      'date',
      `A line can have at most ${MAX_DAILY_TRIP_COUNT} trips a day.`
    );
  }

  const endDate = addLocalDays(date, getLastDayOffset(stops));
  await manager.upsert(
    RunningPlanEntity,
    { id, lineId, trainId, date, endDate, stops, version, updatedAt: now },
    ['id']
  );
  return getRunningPlan(manager, line, id);
}

async function archivePlan(
  { manager, actor, now, nowMs }: LineTransaction,
  line: Line,
  plan: RunningPlan
): Promise<void> {
  const { origin } = createTripResolver(line.timeZone)(plan);
  const { id, trainId, date, stops, version } = plan;
  await manager.insert(RunningPlanVersionEntity, {
    runningPlanId: id,
    version,
    trainId,
    date,
    stops,
    replacedAt: now,
    replacedByName: actor?.name,
    tripStarted: origin.depMs <= nowMs,
  });
}

async function announceChange(
  transaction: LineTransaction,
  change: keyof typeof AUDIT_VERBS,
  { line, plan }: { readonly line: Line; readonly plan: RunningPlan }
): Promise<void> {
  const { origin, destination } = createTripResolver(line.timeZone)(plan);
  const departure = formatInTimeZone(
    origin.depMs,
    line.timeZone,
    "HH:mm 'on' d MMM yyyy"
  );
  await transaction.recordAudit({
    action: `running-plan.${change}`,
    subjectId: plan.id,
    summary: `${AUDIT_VERBS[change]} the trip of ${plan.trainCode} from ${origin.stationName} to ${destination.stationName} at ${departure}`,
    trainIds: [plan.trainId],
  });
  transaction.publishEvent([getLineRoom(line.id)], 'running-plan:changed', {
    runningPlanId: plan.id,
  });
}

@Injectable()
export class RunningPlansService {
  constructor(private readonly lineReader: LineReader) {}

  async createPlan(
    transaction: LineTransaction,
    input: CreateRunningPlan
  ): Promise<RunningPlan> {
    const line = await this.getLine(transaction);
    const plan = await savePlan(transaction, line, {
      ...input,
      id: randomUUID(),
      version: 1,
    });
    await announceChange(transaction, 'created', { line, plan });
    return plan;
  }

  async updatePlan(
    transaction: LineTransaction,
    id: string,
    changes: UpdateRunningPlan
  ): Promise<RunningPlan> {
    const line = await this.getLine(transaction);
    const current = await getRunningPlan(transaction.manager, line, id);
    if (changes.version !== undefined && changes.version !== current.version) {
      throw new InvalidStateError(
        'version_outdated',
        'Someone else changed this trip. Open it again to see their changes.'
      );
    }
    await archivePlan(transaction, line, current);
    const plan = await savePlan(transaction, line, {
      ...current,
      ...changes,
      version: current.version + 1,
    });
    await announceChange(transaction, 'updated', { line, plan });
    return plan;
  }

  async deletePlan(
    transaction: LineTransaction,
    id: string
  ): Promise<RunningPlan> {
    const line = await this.getLine(transaction);
    const plan = await getRunningPlan(transaction.manager, line, id);
    await archivePlan(transaction, line, plan);
    await transaction.manager.delete(RunningPlanEntity, { id });
    await announceChange(transaction, 'deleted', { line, plan });
    return plan;
  }

  private getLine({ manager, lineId }: LineTransaction): Promise<Line> {
    return this.lineReader.getLine(manager, lineId);
  }
}
