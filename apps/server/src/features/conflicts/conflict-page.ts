import type {
  Conflict,
  Page,
  PageQuery,
  ProtectionZone,
  RunningPlan,
  WorkSite,
} from '@railhead/contracts';
import {
  type PlannedConflict,
  roundChainage,
  toIsoInstant,
} from '@railhead/domain';

import { InvalidFieldError } from '../../core/errors/request-error.ts';

const OFFSET_CURSOR_PATTERN = /^\d{0,9}$/;

export interface ConflictReport {
  readonly conflicts: readonly PlannedConflict<RunningPlan>[];
  /** The records that an `occupancyId` of `conflicts` refers to. */
  readonly workSites: readonly Pick<WorkSite, 'id' | 'unitName'>[];
  readonly zones: readonly ProtectionZone[];
}

function toConflict(
  conflict: PlannedConflict<RunningPlan>,
  { workSites, zones }: ConflictReport
): Conflict {
  const base = {
    km: roundChainage(conflict.km),
    time: toIsoInstant(conflict.timeMs),
    runningPlanId: conflict.plan.id,
    trainId: conflict.plan.trainId,
    trainCode: conflict.plan.trainCode,
  };
  switch (conflict.kind) {
    case 'train_train':
      return {
        ...base,
        kind: conflict.kind,
        encounter: conflict.encounter,
        otherRunningPlanId: conflict.otherPlan.id,
        otherTrainId: conflict.otherPlan.trainId,
        otherTrainCode: conflict.otherPlan.trainCode,
      };
    case 'train_work_site': {
      const { kind, occupancyId: planId } = conflict;
      const site = workSites.find(({ id }) => id === planId);
      return { ...base, kind, planId, unitName: site?.unitName ?? '' };
    }
    case 'train_zone': {
      const { kind, occupancyId: zoneId } = conflict;
      const zone = zones.find(({ id }) => id === zoneId);
      return { ...base, kind, zoneId, hazardId: zone?.hazardId ?? null };
    }
  }
}

/** A page of `report` in time order. Conflicts are not stored, so the cursor is an offset. */
export function createConflictPage(
  report: ConflictReport,
  { cursor = '', limit }: PageQuery
): Page<Conflict> {
  if (!OFFSET_CURSOR_PATTERN.test(cursor)) {
    throw new InvalidFieldError('cursor', 'The page cursor is not valid.');
  }
  const startIndex = Number(cursor);
  const endIndex = startIndex + limit;
  const items = report.conflicts
    .toSorted((a, b) => a.timeMs - b.timeMs)
    .slice(startIndex, endIndex)
    .map((conflict) => toConflict(conflict, report));
  const hasNextPage = endIndex < report.conflicts.length;
  return { items, nextCursor: hasNextPage ? String(endIndex) : null };
}
