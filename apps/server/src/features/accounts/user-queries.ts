import {
  idSchema,
  nameSchema,
  type Page,
  type User,
  type UserQuery,
} from '@railhead/contracts';
import { omit } from 'es-toolkit';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import { createContainsPattern } from '../../core/database/like-pattern.ts';
import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { UserEntity } from './account.entities.ts';

const USER_ORDER: PageOrder = {
  keySchema: z.object({ sortRank: z.int32(), name: nameSchema, id: idSchema }),
  direction: 'ASC',
};

export async function getUser(
  manager: EntityManager,
  id: string
): Promise<User> {
  const user = await manager.findOneBy(UserEntity, { id });
  if (!user) throw new NotFoundError('user');
  return user;
}

/** Users awaiting assignment come first and deactivated users last. */
export async function listUsers(
  manager: EntityManager,
  { search, role, lineId, ...pageQuery }: UserQuery
): Promise<Page<User>> {
  const builder = manager
    .createQueryBuilder(UserEntity, 'account')
    .addSelect('account.sortRank');
  if (role) builder.andWhere({ role });
  if (lineId) builder.andWhere({ lineId });
  if (search) {
    builder.andWhere(
      '(account.name ILIKE :pattern OR account.email ILIKE :pattern)',
      { pattern: createContainsPattern(search) }
    );
  }
  const page = await readPage(builder, pageQuery, USER_ORDER);
  return { ...page, items: page.items.map((user) => omit(user, ['sortRank'])) };
}
