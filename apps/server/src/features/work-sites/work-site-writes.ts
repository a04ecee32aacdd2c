import type { ConstructionPlan, WorkSite } from '@railhead/contracts';

import { getRoleRoom, getUnitRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { WorkSiteEntity } from './work-site.entity.ts';
import { toWorkSite } from './work-site-queries.ts';

type WorkSiteFields = Pick<
  WorkSite,
  'headcount' | 'checkedInAt' | 'cancelledAt' | 'endedAt'
>;

function publishWorkSite(
  transaction: LineTransaction,
  workSite: WorkSite
): void {
  const { lineId, unitId } = workSite;
  const rooms = [
    getRoleRoom(lineId, 'dispatcher'),
    getRoleRoom(lineId, 'driver'),
    getRoleRoom(lineId, 'inspector'),
    getUnitRoom(lineId, unitId),
  ];
  transaction.publishEvent(rooms, 'work-site:changed', { workSite });
}

export async function createWorkSite(
  transaction: LineTransaction,
  plan: ConstructionPlan
): Promise<void> {
  const state = {
    id: plan.id,
    lineId: plan.lineId,
    headcount: plan.headcount,
    checkedInAt: null,
    cancelledAt: null,
    endedAt: null,
  };
  await transaction.manager.insert(WorkSiteEntity, state);
  publishWorkSite(transaction, toWorkSite({ ...state, plan }));
}

export async function updateWorkSite(
  transaction: LineTransaction,
  workSite: WorkSite,
  fields: Partial<WorkSiteFields>
): Promise<WorkSite> {
  await transaction.manager.update(WorkSiteEntity, workSite.id, fields);
  const changedWorkSite = { ...workSite, ...fields };
  publishWorkSite(transaction, changedWorkSite);
  return changedWorkSite;
}
