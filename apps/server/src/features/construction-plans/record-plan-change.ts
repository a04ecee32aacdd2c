import type { ConstructionPlan, PlanHistoryEntry } from '@railhead/contracts';
import { formatChainageRange, formatInTimeZone } from '@railhead/domain';

import { getRoleRoom, getUnitRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineEntity } from '../lines/line.entities.ts';
import { PlanHistoryEntryEntity } from './construction-plan.entities.ts';

export interface PlanChange {
  readonly action: PlanHistoryEntry['action'];
  readonly reason?: string;
  readonly headcount?: number;
}

const AUDIT_PHRASES: Record<PlanChange['action'], string> = {
  drafted: 'Saved',
  edited: 'Edited',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  cancellation_acknowledged: 'Acknowledged the cancellation of',
  checked_in: 'Checked in for',
  headcount_changed: 'Changed the headcount for',
  cleared: 'Reported the line clear for',
};

/** Dispatchers read the audit log, so the summary omits the details of a draft. */
function formatAuditSummary(
  plan: ConstructionPlan,
  { action, reason, headcount }: PlanChange,
  timeZone: string
): string {
  if (plan.submittedAt === null) return `${AUDIT_PHRASES[action]} a draft plan`;
  // A unit files the same limits daily, so only the date identifies a plan.
  const startDate = formatInTimeZone(plan.startAt, timeZone, 'd MMM yyyy');
  return [
    `${AUDIT_PHRASES[action]} the ${plan.type} plan of ${plan.unitName} at ${formatChainageRange(plan)} for ${startDate}`,
    headcount === undefined ? '' : `, headcount ${headcount}`,
    reason ? `: ${reason}` : '',
  ].join('');
}

/** Appends `change` to the plan's history and the audit log, and publishes `plan:changed`. */
export async function recordPlanChange(
  transaction: LineTransaction,
  plan: ConstructionPlan,
  change: PlanChange
): Promise<void> {
  await transaction.manager.insert(PlanHistoryEntryEntity, {
    ...change,
    planId: plan.id,
    occurredAt: transaction.now,
    actorName: transaction.actor?.name,
  });
  const { timeZone } = await transaction.manager.findOneOrFail(LineEntity, {
    select: { id: true, timeZone: true },
    where: { id: plan.lineId },
  });
  const recordName = change.headcount === undefined ? 'plan' : 'work-site';
  await transaction.recordAudit({
    action: `${recordName}.${change.action}`,
    subjectId: plan.id,
    summary: formatAuditSummary(plan, change, timeZone),
  });

  const rooms = [getUnitRoom(plan.lineId, plan.unitId)];
  // A rejected plan that became a draft must also leave the dispatchers' lists.
  if (plan.submittedAt !== null || plan.rejectReason !== null) {
    rooms.push(getRoleRoom(plan.lineId, 'dispatcher'));
  }
  transaction.publishEvent(rooms, 'plan:changed', { planId: plan.id });
}
