import type { Train } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { FormerDriverEntity, TrainEntity } from './train.entities.ts';

/** @param train The train as it was before its driver changed. */
export async function recordDriverRelease(
  { manager, now }: LineTransaction,
  train: Train
): Promise<void> {
  if (train.driverUserId === null) return;
  await manager.save(FormerDriverEntity, {
    trainId: train.id,
    userId: train.driverUserId,
    releasedAt: now,
  });
}

/**
 * The time before which `userId` may report for `trainId`: `Infinity` for its
 * driver, and `-Infinity` for a user who never drove it. What a terminal
 * recorded offline can arrive after a change of driver.
 */
export async function getAssignmentEndMs(
  manager: EntityManager,
  trainId: string,
  userId: string
): Promise<number> {
  const isDriver = await manager.existsBy(TrainEntity, {
    id: trainId,
    driverUserId: userId,
  });
  if (isDriver) return Infinity;
  const formerDriver = await manager.findOneBy(FormerDriverEntity, {
    trainId,
    userId,
  });
  return formerDriver ? Date.parse(formerDriver.releasedAt) : -Infinity;
}
