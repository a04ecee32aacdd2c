import { z } from 'zod';

import { idSchema, instantSchema, kmSchema } from '../common/index.ts';

export const alarmSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  kind: z.enum([
    'zone_entry',
    'work_site_entry',
    'work_site_overrun',
    'train_proximity',
    'tunnel_overdue',
  ]),
  trainId: idSchema.nullable(),
  otherTrainId: idSchema.nullable(),
  zoneId: idSchema.nullable(),
  workSiteId: idSchema.nullable(),
  km: kmSchema,
  raisedAt: instantSchema,
  acknowledgedAt: instantSchema.nullable(),
  acknowledgedBy: idSchema.nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export interface AlarmChanges {
  'alarm:changed': { readonly alarm: Alarm };
}
