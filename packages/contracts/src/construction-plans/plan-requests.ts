import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  occupancySchema,
  pageQuerySchema,
} from '../common/index.ts';
import { orderTextSchema } from '../orders/index.ts';
import { planStatusSchema, planTypeSchema } from './plan.ts';

const MAX_CONTENT_LENGTH = 2000;
const MAX_MACHINERY_LENGTH = 400;
const MAX_CONTACT_LENGTH = 200;
const MAX_REASON_LENGTH = 1000;
const MAX_HEADCOUNT = 9999;

export function createHeadcountSchema(minCount: number): z.ZodInt {
  const message = `Enter a whole number from ${minCount} to ${MAX_HEADCOUNT}.`;
  return z.int(message).min(minCount, message).max(MAX_HEADCOUNT, message);
}

export const planReasonSchema = createTextSchema(MAX_REASON_LENGTH).min(
  1,
  'Give a reason.'
);

/** The rules of each field alone; `listPlanErrors` has those that span fields. */
export const planFieldsSchema = occupancySchema.extend({
  type: planTypeSchema,
  parentWeeklyId: idSchema.nullish(),
  startAt: instantSchema,
  endAt: instantSchema,
  content: createRequiredTextSchema(MAX_CONTENT_LENGTH),
  headcount: createHeadcountSchema(1),
  machinery: createTextSchema(MAX_MACHINERY_LENGTH).nullish(),
  /** Free text, such as a name and a phone number. Null or empty removes it. */
  contact: createTextSchema(MAX_CONTACT_LENGTH).nullish(),
  status: z
    .enum(['draft', 'submitted'], 'Choose draft or submitted.')
    .optional(),
});

/** Without `status`, the plan is a draft. */
export const createPlanSchema = planFieldsSchema.extend({
  id: idSchema.optional(),
});
export type CreatePlan = z.infer<typeof createPlanSchema>;

export const updatePlanSchema = planFieldsSchema.partial();
export type UpdatePlan = z.infer<typeof updatePlanSchema>;

/** Without `orderText`, the order has the generated text. */
export const approvePlanSchema = z
  .object({ orderText: orderTextSchema.optional() })
  .default({});
export type ApprovePlan = z.infer<typeof approvePlanSchema>;

export const rejectPlanSchema = z.object({ reason: planReasonSchema });
export type RejectPlan = z.infer<typeof rejectPlanSchema>;

export const cancelPlanSchema = z
  .object({ reason: createTextSchema(MAX_REASON_LENGTH).optional() })
  .default({});
export type CancelPlan = z.infer<typeof cancelPlanSchema>;

export const planQuerySchema = pageQuerySchema.extend({
  /** Selects plans that end after this instant. */
  from: instantSchema.optional(),
  /** Selects plans that start before this instant. */
  to: instantSchema.optional(),
  status: planStatusSchema.optional(),
  type: planTypeSchema.optional(),
  /** By `startAt`. */
  sort: z.enum(['earliest', 'latest']).default('latest'),
});
export type PlanQuery = z.infer<typeof planQuerySchema>;
