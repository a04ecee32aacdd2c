import type { Seal } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { SealEntity } from './seal.entity.ts';

/** Null until an administrator has uploaded a seal. */
export function findCurrentSealVersion(
  manager: EntityManager
): Promise<number | null> {
  return manager.maximum(SealEntity, 'version');
}

export async function getSeal(
  manager: EntityManager,
  version: number
): Promise<Seal> {
  const { image, ...fields } = await manager.findOneByOrFail(SealEntity, {
    version,
  });
  return {
    ...fields,
    imageUri: `data:image/png;base64,${image.toString('base64')}`,
  };
}
