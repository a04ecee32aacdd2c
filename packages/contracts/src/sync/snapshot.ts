import { z } from 'zod';

import { alarmSchema } from '../alarms/index.ts';
import { instantSchema } from '../common/index.ts';
import { dispatchOrderSchema } from '../orders/index.ts';
import { fixRejectionSchema } from '../tracking/index.ts';
import { trainPositionSchema, trainSchema } from '../trains/index.ts';
import { workSiteSchema } from '../work-sites/index.ts';
import { protectionZoneSchema } from '../zones/index.ts';

/** The live state of a line at one revision, filtered for the requesting user. */
export const snapshotSchema = z.object({
  revision: z.number().int(),
  serverTime: instantSchema,
  /** A client reloads its cached line when this differs from `Line.version`. */
  lineVersion: z.number().int(),
  /** Active trains. */
  trains: z.array(trainSchema),
  /** One entry for each train that is on the line. */
  positions: z.array(trainPositionSchema),
  fixRejections: z.array(fixRejectionSchema),
  /** Active zones. */
  zones: z.array(protectionZoneSchema),
  /** Active and future work sites. */
  workSites: z.array(workSiteSchema),
  /** Unacknowledged alarms. */
  alarms: z.array(alarmSchema),
  /** Valid running orders with an unconfirmed receipt, oldest first. */
  orders: z.array(dispatchOrderSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
