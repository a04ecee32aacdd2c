import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MS_PER_HOUR, MS_PER_MINUTE, toIsoInstant } from '@railhead/domain';
import { EntityManager, IsNull, LessThan, MoreThan } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { PasskeyChallengeEntity } from './passkey.entities.ts';

export const CHALLENGE_LIFETIME_MS = 5 * MS_PER_MINUTE;

type Challenge = Pick<PasskeyChallengeEntity, 'challenge' | 'userId'>;

@Injectable()
export class PasskeyChallengesService implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask(
      'delete-expired-challenges',
      MS_PER_HOUR,
      async () => {
        await this.manager.delete(PasskeyChallengeEntity, {
          expiresAt: LessThan(toIsoInstant(this.clock.getNowMs())),
        });
      }
    );
  }

  async storeChallenge(challenge: Challenge): Promise<void> {
    await this.manager.insert(PasskeyChallengeEntity, {
      ...challenge,
      expiresAt: toIsoInstant(this.clock.getNowMs() + CHALLENGE_LIFETIME_MS),
    });
  }

  /**
   * Returns true at most once for a challenge. This is the only replay check for
   * synced passkeys, whose signature count is always zero.
   */
  async consumeChallenge(
    manager: EntityManager,
    { challenge, userId }: Challenge
  ): Promise<boolean> {
    const { affected } = await manager.delete(PasskeyChallengeEntity, {
      challenge,
      userId: userId ?? IsNull(),
      expiresAt: MoreThan(toIsoInstant(this.clock.getNowMs())),
    });
    return affected === 1;
  }
}
