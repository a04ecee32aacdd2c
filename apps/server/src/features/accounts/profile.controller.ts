import { Body, Controller, Get, Patch, Put } from '@nestjs/common';
import {
  type Contact,
  contactSchema,
  type UpdateProfile,
  updateProfileSchema,
  type User,
  userSchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowSignedIn } from '../../core/access/access-rule.ts';
import { type Actor, CurrentActor } from '../../core/access/actor.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { ContactsService } from './contacts.service.ts';
import { getUser } from './user-queries.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class ProfileController {
  constructor(
    private readonly manager: EntityManager,
    private readonly users: UsersService,
    private readonly contacts: ContactsService
  ) {}

  @Get()
  @AllowSignedIn()
  @ResponseSchema(userSchema)
  getProfile(@CurrentActor() actor: Actor): Promise<User> {
    return getUser(this.manager, actor.id);
  }

  @Patch()
  @AllowSignedIn()
  @ResponseSchema(userSchema)
  updateProfile(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: updateProfileSchema }) input: UpdateProfile
  ): Promise<User> {
    return this.users.updateUser(request, request.actor.id, input);
  }

  @Get('contact')
  @AllowSignedIn()
  @ResponseSchema(contactSchema)
  getContact(@CurrentActor() actor: Actor): Promise<Contact> {
    return this.contacts.getContact(actor.id);
  }

  @Put('contact')
  @AllowSignedIn()
  @ResponseSchema(contactSchema)
  saveContact(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: contactSchema }) input: Contact
  ): Promise<Contact> {
    return this.contacts.saveContact(request, input);
  }
}
