import { Injectable } from '@nestjs/common';
import type { CreateUser, User } from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import {
  InvalidStateError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { UserEntity } from './account.entities.ts';
import { findOrCreateUser } from './find-or-create-user.ts';
import { resolveAssignment } from './resolve-assignment.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  async getUser(id: string): Promise<User> {
    const user = await this.manager.findOneBy(UserEntity, { id });
    if (!user) throw new NotFoundError('user');
    return user;
  }

  /** If the address is already awaiting assignment, that user is assigned. */
  createUser(request: WriteRequest, input: CreateUser): Promise<User> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const user = await findOrCreateUser(manager, input.email);
      if (user.role !== null || !user.active) {
        throw new InvalidStateError(
          'email_taken',
          'A user with this email address already exists.'
        );
      }
      const assignment = await resolveAssignment(manager, input);
      await transaction.recordAudit({
        action: 'user.created',
        subjectId: user.id,
        summary: `Added user ${input.name}`,
      });
      return manager.save(UserEntity, {
        ...user,
        ...assignment,
        name: input.name,
      });
    });
  }
}
