import { z } from 'zod';

import { idSchema, instantSchema, occupancySchema } from '../common/index.ts';
import {
  createHeadcountSchema,
  planReasonSchema,
} from '../construction-plans/index.ts';

export const workSiteSchema = occupancySchema.extend({
  /** Equal to the id of the approved daily plan. */
  id: idSchema,
  lineId: idSchema,
  unitId: idSchema,
  unitName: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  /** The checked-in headcount, or the planned one before check-in. */
  headcount: z.number().int(),
  checkedInAt: instantSchema.nullable(),
  /** The plan was cancelled. The site still exists until `endedAt` is set. */
  cancelledAt: instantSchema.nullable(),
  /** Set by "line clear", or by a cancellation acknowledged before the start. */
  endedAt: instantSchema.nullable(),
  /** Trains whose drivers confirmed a valid order that authorises entry. */
  authorisedTrainIds: z.array(idSchema),
});
export type WorkSite = z.infer<typeof workSiteSchema>;

/** `reason` is required from a dispatcher, who records a radio call. */
export const checkInSchema = z.object({
  headcount: createHeadcountSchema(1),
  reason: planReasonSchema.optional(),
});
export const lineClearSchema = checkInSchema.extend({
  headcount: createHeadcountSchema(0),
});
export type HeadcountReport = z.infer<typeof checkInSchema>;

export interface WorkSiteChanges {
  'work-site:changed': { readonly workSite: WorkSite };
}
