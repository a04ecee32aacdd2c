import { clamp } from 'es-toolkit';

import { toIsoInstant } from '../common/index.ts';
import type { TrainPosition } from '../tracking/index.ts';
import {
  AlarmLatch,
  type AlarmOccurrence,
  type AlarmSubject,
  type AlarmTransition,
  createAlarmSubject,
} from './alarm-latch.ts';
import { hasEnteredArea, isClearOfArea } from './area-entry.ts';
import { findClosingPair, listClosingPairs } from './closing-trains.ts';
import type { LineOccupancy, ProtectedArea } from './line-occupancy.ts';
import {
  resolveOccupancyAtFix,
  type TrainOccupancy,
} from './train-occupancy.ts';

/** The change of a train's position by one fix. */
export interface TrainMovement {
  readonly previous: TrainPosition | null;
  readonly current: TrainPosition;
}

interface Evaluation {
  readonly line: LineOccupancy;
  readonly trainsById: ReadonlyMap<string | null, TrainOccupancy>;
  readonly areasById: ReadonlyMap<string | null, ProtectedArea>;
  readonly latch: AlarmLatch;
  readonly now: string;
}

type OccurrenceTimes = Pick<AlarmOccurrence, 'occurredAt' | 'previousFixAt'>;

export function createEntryOccurrence(
  train: TrainOccupancy,
  area: ProtectedArea,
  times: OccurrenceTimes
): AlarmOccurrence {
  const trainId = train.id;
  const subject =
    area.kind === 'zone'
      ? createAlarmSubject('zone_entry', { trainId, zoneId: area.id })
      : createAlarmSubject('work_site_entry', { trainId, workSiteId: area.id });
  const km = clamp(train.position.km, area.fromKm, area.toKm);
  return { ...subject, ...times, km };
}

function isEntryAlarm({ kind }: AlarmSubject): boolean {
  return kind === 'zone_entry' || kind === 'work_site_entry';
}

function startEvaluation(
  line: LineOccupancy,
  activeAlarms: readonly AlarmSubject[]
): Evaluation {
  return {
    line,
    trainsById: new Map(line.trains.map((train) => [train.id, train])),
    areasById: new Map(line.areas.map((area) => [area.id, area])),
    latch: new AlarmLatch(activeAlarms),
    now: toIsoInstant(line.nowMs),
  };
}

function evaluateEntries(
  { line, areasById, latch }: Evaluation,
  [previous, train]: readonly [TrainOccupancy, TrainOccupancy],
  times: OccurrenceTimes
): void {
  for (const area of line.areas) {
    if (hasEnteredArea(train, area, previous)) {
      latch.raiseAlarm(createEntryOccurrence(train, area, times));
    }
  }
  latch.clearAlarms(times.occurredAt, (subject) => {
    if (subject.trainId !== train.id || !isEntryAlarm(subject)) return false;
    const area = areasById.get(subject.zoneId ?? subject.workSiteId);
    return !area || isClearOfArea(train, area, line.tunnels);
  });
}

/** One approach is one alarm: it re-arms when the trains stop closing. */
function evaluateProximity({ line, trainsById, latch, now }: Evaluation): void {
  for (const { lower, upper, level } of listClosingPairs(line.trains)) {
    if (level !== 'alarm') continue;
    const isLowerFaster =
      lower.position.velocityKmh >= -upper.position.velocityKmh;
    const [train, otherTrain] = isLowerFaster ? [lower, upper] : [upper, lower];
    latch.raiseAlarm({
      ...createAlarmSubject('train_proximity', {
        trainId: train.id,
        otherTrainId: otherTrain.id,
      }),
      km: train.position.km,
      occurredAt: now,
    });
  }
  latch.clearAlarms(now, (subject) => {
    if (subject.kind !== 'train_proximity') return false;
    const train = trainsById.get(subject.trainId);
    const otherTrain = trainsById.get(subject.otherTrainId);
    return !train || !otherTrain || !findClosingPair(train, otherTrain);
  });
}

function evaluateTunnels({ line, trainsById, latch, now }: Evaluation): void {
  for (const { id, status, position } of line.trains) {
    if (status !== 'overdue_in_tunnel') continue;
    latch.raiseAlarm({
      ...createAlarmSubject('tunnel_overdue', { trainId: id }),
      km: position.km,
      occurredAt: now,
    });
  }
  latch.clearAlarms(now, ({ kind, trainId }) => {
    if (kind !== 'tunnel_overdue') return false;
    const status = trainsById.get(trainId)?.status;
    return status !== 'overdue_in_tunnel' && status !== 'in_tunnel';
  });
}

function evaluateOverruns({ line, areasById, latch, now }: Evaluation): void {
  for (const { id, isOverrun, fromKm } of line.areas) {
    if (!isOverrun) continue;
    latch.raiseAlarm({
      ...createAlarmSubject('work_site_overrun', { workSiteId: id }),
      km: fromKm,
      occurredAt: now,
    });
  }
  latch.clearAlarms(
    now,
    ({ kind, workSiteId }) =>
      kind === 'work_site_overrun' && !areasById.get(workSiteId)?.isOverrun
  );
}

/** The transitions that new fixes cause. `line` is the state after `movements`. */
export function evaluateMovements(
  line: LineOccupancy,
  activeAlarms: readonly AlarmSubject[],
  movements: readonly TrainMovement[]
): AlarmTransition[] {
  const evaluation = startEvaluation(line, activeAlarms);
  for (const { previous, current } of movements) {
    const train = evaluation.trainsById.get(current.trainId);
    if (!train) continue;
    evaluateEntries(
      evaluation,
      [
        resolveOccupancyAtFix(train, previous ?? current, line.tunnels),
        resolveOccupancyAtFix(train, current, line.tunnels),
      ],
      { occurredAt: current.time, previousFixAt: previous?.time }
    );
  }
  evaluateProximity(evaluation);
  evaluateTunnels(evaluation);
  return evaluation.latch.transitions;
}

/** The transitions that time, or a changed zone, work site or train, causes. */
export function evaluateLine(
  line: LineOccupancy,
  activeAlarms: readonly AlarmSubject[]
): AlarmTransition[] {
  const evaluation = startEvaluation(line, activeAlarms);
  const { latch, now, trainsById } = evaluation;
  for (const train of line.trains) {
    evaluateEntries(evaluation, [train, train], {
      occurredAt: now,
      previousFixAt: train.position.time,
    });
  }
  latch.clearAlarms(
    now,
    (subject) => isEntryAlarm(subject) && !trainsById.has(subject.trainId)
  );
  evaluateProximity(evaluation);
  evaluateTunnels(evaluation);
  evaluateOverruns(evaluation);
  return latch.transitions;
}
