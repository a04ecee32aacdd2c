import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AccessGuard } from './access.guard.ts';
import {
  SessionEntity,
  SignInCodeEntity,
  UnitEntity,
  UserContactEntity,
  UserEntity,
} from './account.entities.ts';
import { AuthController } from './auth.controller.ts';
import { ConnectionGateway } from './connection.gateway.ts';
import { ContactsService } from './contacts.service.ts';
import { ProfileController } from './profile.controller.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { UnitsController } from './units.controller.ts';
import { UnitsService } from './units.service.ts';
import { UserChangeHooks } from './user-change-hooks.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      SessionEntity,
      SignInCodeEntity,
      UnitEntity,
      UserContactEntity,
      UserEntity,
    ]),
  ],
  controllers: [
    AuthController,
    ProfileController,
    UnitsController,
    UsersController,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    ConnectionGateway,
    ContactsService,
    SessionsService,
    SignInCodesService,
    UnitsService,
    UserChangeHooks,
    UsersService,
  ],
  exports: [SessionsService, UserChangeHooks],
})
export class AccountsModule {}
