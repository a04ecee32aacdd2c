import { Injectable } from '@nestjs/common';
import type { CreateUser, UpdateUser, User } from '@railhead/contracts';
import { isEqual } from 'es-toolkit';
import { type EntityManager, Not } from 'typeorm';

import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { WriteTransaction } from '../../core/writes/write-transaction.ts';
import { UserEntity } from './account.entities.ts';
import { findOrCreateUser } from './find-or-create-user.ts';
import { resolveAssignment } from './resolve-assignment.ts';
import { SessionsService } from './sessions.service.ts';
import { type UserChange, UserChangeHooks } from './user-change-hooks.ts';
import { getUser } from './user-queries.ts';

class EmailTakenError extends InvalidStateError {
  constructor() {
    super('email_taken', 'A user with this email address already exists.');
  }
}

async function assertAdminExists(manager: EntityManager): Promise<void> {
  if (await manager.existsBy(UserEntity, { role: 'admin', active: true }))
    return;
  throw new InvalidStateError(
    'last_admin',
    'This is the last administrator. Make another user an administrator first.'
  );
}

function describeUser({ name, role, active }: User): string {
  return `${name} (${active ? (role ?? 'no role') : 'deactivated'})`;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly sessions: SessionsService,
    private readonly hooks: UserChangeHooks
  ) {}

  /** If the address is already awaiting assignment, that user is assigned. */
  createUser(request: WriteRequest, input: CreateUser): Promise<User> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const previous = await findOrCreateUser(manager, input.email);
      if (previous.role !== null || !previous.active)
        throw new EmailTakenError();

      const current = await resolveAssignment(manager, {
        ...previous,
        ...input,
      });
      await this.saveChange(transaction, { previous, current });
      await transaction.recordAudit({
        action: 'user.created',
        subjectId: current.id,
        summary: `Added user ${describeUser(current)}`,
      });
      return current;
    });
  }

  updateUser(
    request: WriteRequest,
    id: string,
    input: UpdateUser
  ): Promise<User> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const previous = await getUser(manager, id);
      const current = await resolveAssignment(manager, {
        ...previous,
        ...input,
      });
      if (isEqual(current, { ...previous })) return current;

      const sameEmail = { email: current.email, id: Not(id) };
      if (await manager.existsBy(UserEntity, sameEmail))
        throw new EmailTakenError();

      await this.saveChange(transaction, { previous, current });
      if (previous.role === 'admin') await assertAdminExists(manager);
      await transaction.recordAudit({
        action: 'user.updated',
        subjectId: id,
        summary: `Changed user ${describeUser(previous)} to ${describeUser(current)}`,
      });
      return current;
    });
  }

  private async saveChange(
    transaction: WriteTransaction,
    change: UserChange
  ): Promise<void> {
    const { id, ...fields } = change.current;
    await transaction.manager.update(UserEntity, { id }, fields);
    await this.hooks.runHooks(transaction, change);
    await this.sessions.applyUserChange(transaction, change);
  }
}
