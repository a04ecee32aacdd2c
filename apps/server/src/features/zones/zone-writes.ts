import { randomUUID } from 'node:crypto';

import type { ProtectionZone } from '@railhead/contracts';
import {
  type ChainageRange,
  formatChainageRange,
  type Occupancy,
} from '@railhead/domain';

import { getLineRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import {
  ProtectionZoneEntity,
  ReplacedZoneBoundsEntity,
} from './zone.entities.ts';

function publishZone(transaction: LineTransaction, zone: ProtectionZone): void {
  transaction.publishEvent([getLineRoom(zone.lineId)], 'zone:changed', {
    zone,
  });
}

async function updateZone(
  transaction: LineTransaction,
  zone: ProtectionZone,
  changes: Partial<ProtectionZone>
): Promise<void> {
  await transaction.manager.update(ProtectionZoneEntity, zone.id, changes);
  publishZone(transaction, { ...zone, ...changes });
}

export async function createZone(
  transaction: LineTransaction,
  hazardId: string,
  occupancy: Occupancy
): Promise<void> {
  const zone: ProtectionZone = {
    ...occupancy,
    id: randomUUID(),
    lineId: transaction.lineId,
    hazardId,
    active: true,
    version: 1,
    createdAt: transaction.now,
    confirmedAt: null,
    liftedAt: null,
  };
  await transaction.manager.insert(ProtectionZoneEntity, zone);
  publishZone(transaction, zone);
  await transaction.recordAudit({
    action: 'zone.created',
    subjectId: zone.id,
    summary: `Created zone ${formatChainageRange(zone)}`,
  });
}

export async function confirmZone(
  transaction: LineTransaction,
  zone: ProtectionZone
): Promise<void> {
  await updateZone(transaction, zone, { confirmedAt: transaction.now });
  await transaction.recordAudit({
    action: 'zone.confirmed',
    subjectId: zone.id,
    summary: `Confirmed zone ${formatChainageRange(zone)}`,
  });
}

/** Setting the bounds is also a review, so it confirms the zone. */
export async function resizeZone(
  transaction: LineTransaction,
  zone: ProtectionZone,
  bounds: ChainageRange
): Promise<void> {
  await transaction.manager.insert(ReplacedZoneBoundsEntity, {
    zoneId: zone.id,
    version: zone.version,
    fromKm: zone.fromKm,
    toKm: zone.toKm,
    replacedAt: transaction.now,
  });
  await updateZone(transaction, zone, {
    ...bounds,
    version: zone.version + 1,
    confirmedAt: transaction.now,
  });
  await transaction.recordAudit({
    action: 'zone.resized',
    subjectId: zone.id,
    summary: `Confirmed zone ${formatChainageRange(bounds)}, changed from ${formatChainageRange(zone)}`,
  });
}

export async function liftZone(
  transaction: LineTransaction,
  zone: ProtectionZone
): Promise<void> {
  await updateZone(transaction, zone, {
    active: false,
    liftedAt: transaction.now,
  });
  await transaction.recordAudit({
    action: 'zone.lifted',
    subjectId: zone.id,
    summary: `Lifted zone ${formatChainageRange(zone)}`,
  });
}
