import { FIX_REJECTION_REASONS, type TrainPosition } from '@railhead/domain';
import { z } from 'zod';

import {
  type Acknowledgement,
  directionSchema,
  idSchema,
  instantSchema,
  kmSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from '../common/index.ts';

const MAX_BACKLOG_FIX_COUNT = 1000;

export const fixReadingSchema = z.object({
  time: instantSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().nullish(),
});

export const fixEventSchema = fixReadingSchema.extend({ trainId: idSchema });
export type FixEvent = z.infer<typeof fixEventSchema>;

export const fixBacklogSchema = z.object({
  trainId: idSchema,
  fixes: z
    .array(fixReadingSchema)
    .max(
      MAX_BACKLOG_FIX_COUNT,
      `Send at most ${MAX_BACKLOG_FIX_COUNT} fixes in one request.`
    ),
});
export type FixBacklog = z.infer<typeof fixBacklogSchema>;

/** A fix that was already stored counts as accepted, so a retry gets the same counts. */
export const backlogOutcomeSchema = z.object({
  acceptedCount: z.number().int(),
  rejectedCount: z.number().int(),
});
export type BacklogOutcome = z.infer<typeof backlogOutcomeSchema>;

export const positionFixSchema = fixEventSchema.extend({
  id: idSchema,
  accuracyM: z.number(),
  /** The projection of this fix, also inside a tunnel. */
  km: kmSchema,
  speedKmh: z.number().nullable(),
  direction: directionSchema.nullable(),
  gradient: z.number().nullable(),
  inTunnel: z.boolean(),
});
export type PositionFix = z.infer<typeof positionFixSchema>;

/** `from` is inclusive and `to` is exclusive. */
export const fixQuerySchema = pageQuerySchema.extend({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type FixQuery = z.infer<typeof fixQuerySchema>;

/** The newest rejected fix of a train; obsolete once a later one is accepted. */
export const fixRejectionSchema = z.object({
  trainId: idSchema,
  reason: z.enum(FIX_REJECTION_REASONS),
  receivedAt: instantSchema,
});
export type FixRejection = z.infer<typeof fixRejectionSchema>;

export type FixOutcome =
  | { readonly accepted: true }
  | { readonly accepted: false; readonly reason: FixRejection['reason'] };

export interface TrackingEvents {
  position: readonly TrainPosition[];
  'fix:rejected': readonly FixRejection[];
}

export interface TrackingClientEvents {
  fix: (
    fix: FixEvent,
    acknowledge: (reply: Acknowledgement<FixOutcome>) => void
  ) => void;
}
