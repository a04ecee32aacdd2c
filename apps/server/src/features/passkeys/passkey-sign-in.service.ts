import { Injectable, Logger } from '@nestjs/common';
import {
  type PasskeyAssertion,
  type PasskeyRequestOptions,
  passkeyRequestOptionsSchema,
} from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { UnauthorizedError } from '../../core/errors/request-error.ts';
import { PasskeyEntity } from './passkey.entities.ts';
import {
  CHALLENGE_LIFETIME_MS,
  PasskeyChallengesService,
} from './passkey-challenges.service.ts';
import { RelyingParty } from './relying-party.ts';

@Injectable()
export class PasskeySignInService {
  private readonly logger = new Logger(PasskeySignInService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly challenges: PasskeyChallengesService,
    private readonly clock: Clock,
    private readonly relyingParty: RelyingParty
  ) {}

  async createOptions(): Promise<PasskeyRequestOptions> {
    const options = await generateAuthenticationOptions({
      rpID: this.relyingParty.id,
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    await this.challenges.storeChallenge({
      challenge: options.challenge,
      userId: null,
    });
    return passkeyRequestOptionsSchema.parse(options);
  }

  /** Returns the id of the user whose passkey signed `assertion`. */
  async authenticateUser(assertion: PasskeyAssertion): Promise<string> {
    const passkey = await this.manager.findOneBy(PasskeyEntity, {
      credentialId: assertion.id,
    });
    if (!passkey) {
      throw new UnauthorizedError(
        'passkey_unknown',
        'This passkey no longer belongs to an account. Sign in with an emailed code.'
      );
    }
    await this.manager.update(
      PasskeyEntity,
      { id: passkey.id },
      {
        signatureCount: await this.verifyAssertion(assertion, passkey),
        lastUsedAt: toIsoInstant(this.clock.getNowMs()),
      }
    );
    return passkey.userId;
  }

  /** Returns the new signature count. */
  private async verifyAssertion(
    assertion: PasskeyAssertion,
    passkey: PasskeyEntity
  ): Promise<number> {
    try {
      const result = await verifyAuthenticationResponse({
        response: { ...assertion, clientExtensionResults: {} },
        expectedChallenge: (challenge) =>
          this.challenges.consumeChallenge(this.manager, {
            challenge,
            userId: null,
          }),
        expectedOrigin: this.relyingParty.origins,
        expectedRPID: this.relyingParty.id,
        credential: {
          id: passkey.credentialId,
          publicKey: new Uint8Array(passkey.publicKey),
          counter: passkey.signatureCount,
        },
      });
      if (result.verified) return result.authenticationInfo.newCounter;
    } catch (error) {
      this.logger.warn({ reason: String(error) }, 'Assertion refused');
    }
    throw new UnauthorizedError(
      'passkey_refused',
      'The passkey could not be verified. Try again, or sign in with an emailed code.'
    );
  }
}
