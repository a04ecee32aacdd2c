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
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { UnitsController } from './units.controller.ts';
import { UnitsService } from './units.service.ts';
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
  controllers: [AuthController, UnitsController, UsersController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    ConnectionGateway,
    SessionsService,
    SignInCodesService,
    UnitsService,
    UsersService,
  ],
  exports: [SessionsService, UsersService],
})
export class AccountsModule {}
