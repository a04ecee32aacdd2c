import type { User } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { InvalidFieldError } from '../../core/errors/request-error.ts';
import { LineEntity } from '../lines/line.entities.ts';
import { UnitEntity } from './account.entities.ts';

/** Checks that `user` has the line and unit that its role needs, and drops the others. */
export async function resolveAssignment(
  manager: EntityManager,
  user: User
): Promise<User> {
  const { role, lineId, unitId } = user;
  if (role === null || role === 'admin')
    return { ...user, lineId: null, unitId: null };

  // Only a deactivated user can belong to a deactivated line or unit.
  const filter = user.active ? { active: true } : {};
  if (
    !lineId ||
    !(await manager.existsBy(LineEntity, { ...filter, id: lineId }))
  ) {
    throw new InvalidFieldError(
      'lineId',
      'Choose an active line for this role.'
    );
  }
  if (role !== 'unit') return { ...user, unitId: null };

  if (
    !unitId ||
    !(await manager.existsBy(UnitEntity, { ...filter, id: unitId }))
  ) {
    throw new InvalidFieldError(
      'unitId',
      'Choose an active construction unit for this role.'
    );
  }
  return user;
}
