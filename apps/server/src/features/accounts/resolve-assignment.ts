import type { User } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { InvalidFieldError } from '../../core/errors/request-error.ts';
import { LineEntity } from '../lines/line.entities.ts';
import { UnitEntity } from './account.entities.ts';

type Assignment = Pick<User, 'role' | 'lineId' | 'unitId'>;

/** Checks that `role` has the line and unit that it needs, and drops the others. */
export async function resolveAssignment(
  manager: EntityManager,
  { role = null, lineId, unitId }: Partial<Assignment>
): Promise<Assignment> {
  if (role === null || role === 'admin')
    return { role, lineId: null, unitId: null };

  if (!lineId || !(await manager.existsBy(LineEntity, { id: lineId }))) {
    throw new InvalidFieldError('lineId', 'Choose a line for this role.');
  }
  if (role !== 'unit') return { role, lineId, unitId: null };

  if (
    !unitId ||
    !(await manager.existsBy(UnitEntity, { id: unitId, active: true }))
  ) {
    throw new InvalidFieldError(
      'unitId',
      'Choose a construction unit for this role.'
    );
  }
  return { role, lineId, unitId };
}
