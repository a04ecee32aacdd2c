import { randomUUID } from 'node:crypto';

import type {
  DispatchOrder,
  OrderReceipt,
  ProtectionZone,
} from '@railhead/contracts';

interface SampleRecords {
  readonly zone: ProtectionZone;
  readonly order: DispatchOrder;
  readonly receipt: OrderReceipt;
}

/** A zone, and an order about it to one train, both dated `now`. */
export function createSampleRecords(now: string): SampleRecords {
  const lineId = randomUUID();
  const zoneLimits = { fromKm: 9.8, toKm: 10.2, track: 'both' } as const;
  const zone: ProtectionZone = {
    id: randomUUID(),
    lineId,
    hazardId: randomUUID(),
    ...zoneLimits,
    active: true,
    version: 1,
    createdAt: now,
    confirmedAt: null,
    liftedAt: null,
  };
  const receipt: OrderReceipt = {
    orderId: randomUUID(),
    trainId: randomUUID(),
    trainCode: '57001',
    status: 'sent',
    deliveredAt: null,
    confirmedAt: null,
    confirmedBy: null,
    confirmerName: null,
    overdueAt: null,
    overdueAcknowledgedAt: null,
  };
  const order: DispatchOrder = {
    id: receipt.orderId,
    lineId,
    number: `${now.slice(0, 10).replaceAll('-', '')}-001`,
    sequence: 1,
    kind: 'running',
    text: 'Stop before K9+800 and wait for a further order.',
    issuedBy: randomUUID(),
    issuerName: 'Dana Chen',
    issuedAt: now,
    planId: null,
    zoneId: zone.id,
    unitId: null,
    unitName: null,
    planLimits: null,
    zoneLimits,
    period: null,
    sealApplied: false,
    sealVersion: null,
    authorisesEntry: false,
    supersedesOrderId: null,
    supersedesNumber: null,
    replacedBy: null,
    voidedAt: null,
    receipts: [receipt],
  };
  return { zone, order, receipt };
}
