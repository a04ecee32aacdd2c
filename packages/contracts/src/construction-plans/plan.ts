import { PLAN_STATUSES, PLAN_TYPES } from '@railhead/domain';
import { z } from 'zod';

import { idSchema, instantSchema, occupancySchema } from '../common/index.ts';
import { protectionZoneSchema } from '../zones/index.ts';

export const planTypeSchema = z.enum(PLAN_TYPES, 'Choose weekly or daily.');
export const planStatusSchema = z.enum(PLAN_STATUSES);

export const constructionPlanSchema = occupancySchema.extend({
  id: idSchema,
  lineId: idSchema,
  unitId: idSchema,
  unitName: z.string(),
  type: planTypeSchema,
  parentWeeklyId: idSchema.nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  content: z.string(),
  headcount: z.number().int(),
  machinery: z.string(),
  status: planStatusSchema,
  /** Null while the plan is private to its unit: a draft, or a cancelled draft. */
  submittedAt: instantSchema.nullable(),
  /** Cleared when the plan is submitted again. */
  rejectReason: z.string().nullable(),
  orderId: idSchema.nullable(),
  cancelReason: z.string().nullable(),
  cancellationAcknowledgedAt: instantSchema.nullable(),
});
export type ConstructionPlan = z.infer<typeof constructionPlanSchema>;

const PLAN_ACTIONS = [
  'drafted',
  'edited',
  'submitted',
  'approved',
  'rejected',
  'cancelled',
  'cancellation_acknowledged',
  'checked_in',
  'headcount_changed',
  'cleared',
] as const;

const planHistoryEntrySchema = z.object({
  action: z.enum(PLAN_ACTIONS),
  occurredAt: instantSchema,
  actorName: z.string(),
  reason: z.string().nullable(),
  headcount: z.number().int().nullable(),
});
export type PlanHistoryEntry = z.infer<typeof planHistoryEntrySchema>;

/** The only response that carries the contact. */
export const planDetailSchema = constructionPlanSchema.extend({
  contact: z.string().nullable(),
  orderNumber: z.string().nullable(),
  /** Null when there is no link, or when the reader cannot see the linked plan. */
  weeklyPlan: constructionPlanSchema.nullable(),
  /** Oldest first. */
  history: z.array(planHistoryEntrySchema),
});
export type PlanDetail = z.infer<typeof planDetailSchema>;

export const planOverlapsSchema = z.object({
  /** Approved plans, earliest first. */
  plans: z.array(constructionPlanSchema),
  /** Active zones. */
  zones: z.array(protectionZoneSchema),
});
export type PlanOverlaps = z.infer<typeof planOverlapsSchema>;

export const pendingPlanCountSchema = z.object({ count: z.number().int() });
export type PendingPlanCount = z.infer<typeof pendingPlanCountSchema>;

export interface PlanChanges {
  'plan:changed': { readonly planId: string };
}
