import type { TrainPosition } from '@railhead/domain';
import { z } from 'zod';

import {
  type Acknowledgement,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/index.ts';

export const fixReadingSchema = z.object({
  time: instantSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().nullish(),
});

export const fixEventSchema = fixReadingSchema.extend({ trainId: idSchema });
export type FixEvent = z.infer<typeof fixEventSchema>;

/** The newest rejected fix of a train; obsolete once a later one is accepted. */
export const fixRejectionSchema = z.object({
  trainId: idSchema,
  reason: z.enum(['poor_accuracy', 'off_alignment', 'future_time']),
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
