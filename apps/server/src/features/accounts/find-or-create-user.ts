import { MAX_NAME_LENGTH } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { UserEntity } from './account.entities.ts';

/** A new user has no role, and the local part of `email` as its name. */
export async function findOrCreateUser(
  manager: EntityManager,
  email: string
): Promise<UserEntity> {
  const name = email.replace(/@.*/, '').slice(0, MAX_NAME_LENGTH);
  await manager
    .createQueryBuilder()
    .insert()
    .into(UserEntity)
    .values({ email, name, active: true })
    .orIgnore()
    .execute();
  return manager.findOneByOrFail(UserEntity, { email });
}
