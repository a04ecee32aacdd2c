import { ALARM_KINDS } from '@railhead/domain';
import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  kmSchema,
  pageQuerySchema,
} from '../common/index.ts';

const alarmKindSchema = z.enum(ALARM_KINDS, 'Choose an alarm type.');

export const alarmSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  kind: alarmKindSchema,
  trainId: idSchema.nullable(),
  otherTrainId: idSchema.nullable(),
  zoneId: idSchema.nullable(),
  workSiteId: idSchema.nullable(),
  km: kmSchema,
  /** Who and where, as a sentence. Later changes to those records do not alter it. */
  summary: z.string(),
  /** Earlier than `raisedAt` for an entry that was made offline. */
  occurredAt: instantSchema,
  raisedAt: instantSchema,
  /** When the danger ended and the alarm re-armed; independent of acknowledgement. */
  clearedAt: instantSchema.nullable(),
  acknowledgedAt: instantSchema.nullable(),
  acknowledgedBy: idSchema.nullable(),
  acknowledgedByName: z.string().nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const alarmQuerySchema = pageQuerySchema.extend({
  kind: alarmKindSchema.optional(),
});
export type AlarmQuery = z.infer<typeof alarmQuerySchema>;

export interface AlarmChanges {
  /** The alarm was raised or acknowledged. */
  'alarm:changed': { readonly alarm: Alarm };
}
