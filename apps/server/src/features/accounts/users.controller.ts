import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type Contact,
  contactSchema,
  createPageSchema,
  type CreateUser,
  createUserSchema,
  type Page,
  type UpdateUser,
  updateUserSchema,
  type User,
  type UserQuery,
  userQuerySchema,
  userSchema,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { ContactsService } from './contacts.service.ts';
import { getUser, listUsers } from './user-queries.ts';
import { UsersService } from './users.service.ts';

@Controller('users')
export class UsersController {
  constructor(
    private readonly manager: EntityManager,
    private readonly users: UsersService,
    private readonly contacts: ContactsService
  ) {}

  @Get()
  @AllowRoles('admin')
  @ResponseSchema(createPageSchema(userSchema))
  listUsers(
    @Query({ schema: userQuerySchema }) query: UserQuery
  ): Promise<Page<User>> {
    return listUsers(this.manager, query);
  }

  @Post()
  @AllowRoles('admin')
  @ResponseSchema(userSchema)
  createUser(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: createUserSchema }) input: CreateUser
  ): Promise<User> {
    return this.users.createUser(request, input);
  }

  @Get(':id')
  @AllowRoles('admin')
  @ResponseSchema(userSchema)
  getUser(@IdParam() id: string): Promise<User> {
    return getUser(this.manager, id);
  }

  @Patch(':id')
  @AllowRoles('admin')
  @ResponseSchema(userSchema)
  updateUser(
    @CurrentWrite() request: WriteRequest,
    @IdParam() id: string,
    @Body({ schema: updateUserSchema }) input: UpdateUser
  ): Promise<User> {
    return this.users.updateUser(request, id, input);
  }

  @Get(':id/contact')
  @AllowRoles('dispatcher')
  @ResponseSchema(contactSchema)
  getContact(
    @CurrentActor() actor: LineActor,
    @IdParam() id: string
  ): Promise<Contact> {
    return this.contacts.getContactOnLine(id, actor.lineId);
  }
}
