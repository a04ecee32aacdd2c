import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { AppAssociationController } from './app-association.controller.ts';
import { PasskeyChallengeEntity, PasskeyEntity } from './passkey.entities.ts';
import { PasskeyChallengesService } from './passkey-challenges.service.ts';
import { PasskeySignInController } from './passkey-sign-in.controller.ts';
import { PasskeySignInService } from './passkey-sign-in.service.ts';
import { PasskeysController } from './passkeys.controller.ts';
import { PasskeysService } from './passkeys.service.ts';
import { RelyingParty } from './relying-party.ts';

@Module({
  imports: [
    AccountsModule,
    TypeOrmModule.forFeature([PasskeyChallengeEntity, PasskeyEntity]),
  ],
  controllers: [
    AppAssociationController,
    PasskeySignInController,
    PasskeysController,
  ],
  providers: [
    PasskeyChallengesService,
    PasskeySignInService,
    PasskeysService,
    RelyingParty,
  ],
})
export class PasskeysModule {}
