import { z } from 'zod';

import {
  type Acknowledgement,
  idSchema,
  instantSchema,
  occupancySchema,
} from '../common/index.ts';

export const protectionZoneSchema = occupancySchema.extend({
  id: idSchema,
  lineId: idSchema,
  hazardId: idSchema.nullable(),
  active: z.boolean(),
  /** Increases when the bounds change. */
  version: z.number().int(),
  createdAt: instantSchema,
  /** Null until a dispatcher has reviewed the zone. */
  confirmedAt: instantSchema.nullable(),
  liftedAt: instantSchema.nullable(),
});
export type ProtectionZone = z.infer<typeof protectionZoneSchema>;

export const zoneDeliveredSchema = z.object({
  zoneId: idSchema,
  version: z.int32().positive(),
});
export type ZoneDelivered = z.infer<typeof zoneDeliveredSchema>;

export interface ZoneChanges {
  'zone:changed': { readonly zone: ProtectionZone };
}

export interface ZoneClientEvents {
  'zone:delivered': (
    delivery: ZoneDelivered,
    acknowledge: (reply: Acknowledgement) => void
  ) => void;
}
