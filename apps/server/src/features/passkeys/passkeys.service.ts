import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  type CreatePasskey,
  type Passkey,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  passkeyCreationOptionsSchema,
  passkeySchema,
} from '@railhead/contracts';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { cose, decodeAttestationObject } from '@simplewebauthn/server/helpers';
import { EntityManager } from 'typeorm';

import {
  InvalidStateError,
  NotFoundError,
  ValidationError,
} from '../../core/errors/request-error.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { UserEntity } from '../accounts/account.entities.ts';
import { UserChangeHooks } from '../accounts/user-change-hooks.ts';
import { PasskeyEntity } from './passkey.entities.ts';
import {
  CHALLENGE_LIFETIME_MS,
  PasskeyChallengesService,
} from './passkey-challenges.service.ts';
import { RelyingParty } from './relying-party.ts';

const MAX_PASSKEY_COUNT = 20;
const ALGORITHM_IDS = [cose.COSEALG.ES256, cose.COSEALG.RS256];
/**
 * What authenticators send when no attestation is requested. Verifying another
 * format would download revocation lists from URLs in the client's certificates.
 */
const ATTESTATION_FORMATS = ['none', 'packed'];

function assertAttestationFormat({ response }: PasskeyAttestation): void {
  const bytes = Buffer.from(response.attestationObject, 'base64url');
  const format = decodeAttestationObject(new Uint8Array(bytes)).get('fmt');
  if (!ATTESTATION_FORMATS.includes(format)) {
    throw new Error(`Attestation format "${format}" was not requested`);
  }
}

async function assertBelowLimit(
  manager: EntityManager,
  userId: string
): Promise<void> {
  if ((await manager.countBy(PasskeyEntity, { userId })) >= MAX_PASSKEY_COUNT) {
    throw new InvalidStateError(
      'too_many_passkeys',
      `You have ${MAX_PASSKEY_COUNT} passkeys. Remove one before adding another.`
    );
  }
}

@Injectable()
export class PasskeysService implements OnModuleInit {
  private readonly logger = new Logger(PasskeysService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly challenges: PasskeyChallengesService,
    private readonly relyingParty: RelyingParty,
    private readonly userChangeHooks: UserChangeHooks,
    private readonly writeRunner: WriteRunner
  ) {}

  onModuleInit(): void {
    // A new address can mean that the account passes to another person.
    this.userChangeHooks.addHook(async ({ manager }, { previous, current }) => {
      if (previous.email === current.email) return;
      await manager.delete(PasskeyEntity, { userId: current.id });
    });
  }

  async listPasskeys(userId: string): Promise<Passkey[]> {
    const passkeys = await this.manager.find(PasskeyEntity, {
      where: { userId },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return passkeys.map((passkey) => passkeySchema.parse(passkey));
  }

  async createOptions(userId: string): Promise<PasskeyCreationOptions> {
    await assertBelowLimit(this.manager, userId);
    const user = await this.manager.findOneByOrFail(UserEntity, { id: userId });
    const passkeys = await this.manager.findBy(PasskeyEntity, { userId });
    const options = await generateRegistrationOptions({
      rpID: this.relyingParty.id,
      rpName: this.relyingParty.name,
      userID: new TextEncoder().encode(userId),
      userName: user.email,
      userDisplayName: user.name,
      timeout: CHALLENGE_LIFETIME_MS,
      supportedAlgorithmIDs: ALGORITHM_IDS,
      excludeCredentials: passkeys.map(({ credentialId }) => ({
        id: credentialId,
      })),
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
    });
    await this.challenges.storeChallenge({
      challenge: options.challenge,
      userId,
    });
    return passkeyCreationOptionsSchema.parse(options);
  }

  createPasskey(
    request: WriteRequest,
    { name, attestation }: CreatePasskey
  ): Promise<Passkey> {
    const userId = request.actor.id;
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager, now } = transaction;
      await assertBelowLimit(manager, userId);
      const credential = await this.verifyAttestation(
        manager,
        userId,
        attestation
      );
      if (
        await manager.existsBy(PasskeyEntity, { credentialId: credential.id })
      ) {
        throw new InvalidStateError(
          'passkey_exists',
          'This passkey has already been added.'
        );
      }

      const passkey = await manager.save(PasskeyEntity, {
        userId,
        name,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey),
        signatureCount: credential.counter,
        createdAt: now,
        lastUsedAt: null,
      });
      await transaction.recordAudit({
        action: 'passkey.added',
        subjectId: passkey.id,
        summary: 'Added a passkey.',
      });
      return passkeySchema.parse(passkey);
    });
  }

  deletePasskey(request: WriteRequest, id: string): Promise<void> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { affected } = await transaction.manager.delete(PasskeyEntity, {
        id,
        userId: request.actor.id,
      });
      if (affected === 0) throw new NotFoundError('passkey');
      await transaction.recordAudit({
        action: 'passkey.removed',
        subjectId: id,
        summary: 'Removed a passkey.',
      });
    });
  }

  private async verifyAttestation(
    manager: EntityManager,
    userId: string,
    attestation: PasskeyAttestation
  ): Promise<WebAuthnCredential> {
    try {
      assertAttestationFormat(attestation);
      const { registrationInfo } = await verifyRegistrationResponse({
        response: { ...attestation, clientExtensionResults: {} },
        expectedChallenge: (challenge) =>
          this.challenges.consumeChallenge(manager, { challenge, userId }),
        expectedOrigin: this.relyingParty.origins,
        expectedRPID: this.relyingParty.id,
        supportedAlgorithmIDs: ALGORITHM_IDS,
      });
      if (registrationInfo) return registrationInfo.credential;
    } catch (error) {
      this.logger.warn({ reason: String(error) }, 'Attestation refused');
    }
    throw new ValidationError('The passkey could not be verified. Try again.');
  }
}
