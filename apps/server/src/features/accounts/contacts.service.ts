import { Injectable } from '@nestjs/common';
import type { Contact } from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { NotFoundError } from '../../core/errors/request-error.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { UserContactEntity, UserEntity } from './account.entities.ts';

/** The only reader and writer of users' phone numbers. */
@Injectable()
export class ContactsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  async getContact(userId: string): Promise<Contact> {
    const contact = await this.manager.findOneBy(UserContactEntity, { userId });
    return { contactPhone: contact?.phone ?? null };
  }

  async getContactOnLine(userId: string, lineId: string): Promise<Contact> {
    const where = { id: userId, lineId, active: true };
    if (!(await this.manager.existsBy(UserEntity, where)))
      throw new NotFoundError('user');
    return this.getContact(userId);
  }

  async saveContact(
    request: WriteRequest,
    { contactPhone: phone }: Contact
  ): Promise<Contact> {
    const userId = request.actor.id;
    // The write returns nothing: its result is stored with the idempotency key.
    await this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      if (phone === null) await manager.delete(UserContactEntity, { userId });
      else await manager.save(UserContactEntity, { userId, phone });
      await transaction.recordAudit({
        action: 'contact.updated',
        subjectId: userId,
        summary: 'Changed their contact phone',
      });
    });
    return { contactPhone: phone };
  }
}
