import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  type CreateUser,
  createUserSchema,
  type User,
  userSchema,
} from '@railhead/contracts';

import { AllowRoles, AllowSignedIn } from '../../core/access/access-rule.ts';
import { type Actor, CurrentActor } from '../../core/access/actor.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { UsersService } from './users.service.ts';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('me')
  @AllowSignedIn()
  @ResponseSchema(userSchema)
  getProfile(@CurrentActor() actor: Actor): Promise<User> {
    return this.users.getUser(actor.id);
  }

  @Post('users')
  @AllowRoles('admin')
  @ResponseSchema(userSchema)
  createUser(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: createUserSchema }) input: CreateUser
  ): Promise<User> {
    return this.users.createUser(request, input);
  }
}
