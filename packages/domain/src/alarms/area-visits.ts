import type { ChainageRange } from '../common/index.ts';
import { applyFix, type TrackingState } from '../tracking/index.ts';
import type { AlarmOccurrence } from './alarm-latch.ts';
import { hasEnteredArea, isClearOfArea } from './area-entry.ts';
import { createEntryOccurrence } from './evaluate-alarms.ts';
import type { ProtectedArea } from './line-occupancy.ts';
import { joinRanges } from './range-distance.ts';
import {
  resolveOccupancyAtFix,
  type TrainFormation,
  type TrainOccupancy,
} from './train-occupancy.ts';

export interface BacklogFix {
  readonly time: string;
  readonly km: number;
}

interface ReplacedBounds extends ChainageRange {
  readonly replacedAt: string;
}

/** An area with the period in which it was, or still is, protected. */
export interface TimedArea extends ProtectedArea {
  readonly startAt: string;
  readonly endAt: string | null;
  /** The earlier bounds of a resized zone, oldest first. */
  readonly replacedBounds?: readonly ReplacedBounds[];
}

/** A run of fixes in which a train was not clear of an area. */
export interface AreaVisit {
  /** The entry if `hasEntry`, otherwise the last fix of the visit. */
  readonly occurrence: AlarmOccurrence;
  readonly hasEntry: boolean;
  /** The visit was in progress at the first fix, so it may have an alarm already. */
  readonly isContinuation: boolean;
  readonly startAt: string;
  readonly endAt: string;
}

interface Backlog {
  readonly train: TrainFormation;
  /** Oldest first. */
  readonly fixes: readonly BacklogFix[];
  readonly tunnels: readonly ChainageRange[];
}

function replayBacklog({ train, fixes, tunnels }: Backlog): TrainOccupancy[] {
  let state: TrackingState | null = null;
  return fixes.map(({ time, km }) => {
    const fix = { trainId: train.id, time, receivedAt: time, km };
    state = applyFix(state, fix, { tunnels, gradients: [] });
    return resolveOccupancyAtFix(train, state.position, tunnels);
  });
}

function joinVisits(earlier: AreaVisit, later: AreaVisit): AreaVisit {
  const { occurrence, hasEntry } = earlier.hasEntry ? earlier : later;
  return { ...earlier, occurrence, hasEntry, endAt: later.endAt };
}

function resolveAreaAt(area: TimedArea, instant: string): TimedArea {
  const bounds = area.replacedBounds?.find(
    ({ replacedAt }) => instant < replacedAt
  );
  return bounds ? { ...area, fromKm: bounds.fromKm, toKm: bounds.toKm } : area;
}

function listVisitsOfArea(
  trajectory: readonly TrainOccupancy[],
  currentArea: TimedArea,
  tunnels: readonly ChainageRange[]
): AreaVisit[] {
  const visits: AreaVisit[] = [];
  let wasClear = true;
  for (const [index, train] of trajectory.entries()) {
    const previous = trajectory[index - 1] ?? train;
    const startAt = previous.position.time;
    const endAt = train.position.time;
    if (endAt < currentArea.startAt) continue;
    if (currentArea.endAt !== null && startAt >= currentArea.endAt) break;

    const area = resolveAreaAt(currentArea, endAt);
    const hasEntry = hasEnteredArea(train, area, previous);
    const isClear = isClearOfArea(train, area, tunnels);
    if (wasClear && isClear && !hasEntry) continue;

    const occurrence = createEntryOccurrence(train, area, {
      occurredAt: endAt,
      previousFixAt: startAt,
    });
    const isContinuation = index === 0;
    const step = { occurrence, hasEntry, isContinuation, startAt, endAt };
    const openVisit = wasClear ? undefined : visits.pop();
    visits.push(openVisit ? joinVisits(openVisit, step) : step);
    wasClear = isClear;
  }
  return visits;
}

/** Omits each area that the whole of `trajectory` is clear of, so it needs no check for each fix. */
function listNearbyAreas(
  trajectory: readonly TrainOccupancy[],
  areas: readonly TimedArea[],
  tunnels: readonly ChainageRange[]
): TimedArea[] {
  const [first] = trajectory;
  if (!first) return [];
  const sweptTrain = {
    ...first,
    ...trajectory.reduce<ChainageRange>(joinRanges, first),
  };
  return areas.filter((area) => {
    const widestBounds = area.replacedBounds?.reduce<ChainageRange>(
      joinRanges,
      area
    );
    return !isClearOfArea(sweptTrain, { ...area, ...widestBounds }, tunnels);
  });
}

/** Replays the fixes that a terminal recorded offline against `areas`. */
export function listAreaVisits(
  backlog: Backlog,
  areas: readonly TimedArea[]
): AreaVisit[] {
  const trajectory = replayBacklog(backlog);
  return listNearbyAreas(trajectory, areas, backlog.tunnels).flatMap((area) =>
    listVisitsOfArea(trajectory, area, backlog.tunnels)
  );
}
