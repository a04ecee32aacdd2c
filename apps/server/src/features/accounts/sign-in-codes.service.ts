import { hash, randomInt } from 'node:crypto';

import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toIsoInstant,
} from '@railhead/domain';
import { EntityManager, LessThan, MoreThan } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { acquireNamedLock } from '../../core/database/named-lock.ts';
import {
  RateLimitError,
  UnauthorizedError,
  UnavailableError,
} from '../../core/errors/request-error.ts';
import { Mailer } from '../../core/mail/mailer.ts';
import { SignInCodeEntity } from './account.entities.ts';
import { CODE_LIFETIME_MINUTES, createSignInEmail } from './sign-in-email.ts';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;
const CODE_QUOTAS = [
  { windowMs: MS_PER_DAY, maxCount: 30, advice: 'Try again tomorrow.' },
  { windowMs: MS_PER_HOUR, maxCount: 10, advice: 'Try again in an hour.' },
];

const REFUSAL_MESSAGES = {
  code_wrong: 'That code is not right. Check the newest email and try again.',
  code_expired: 'That code is no longer valid. Request a new one.',
};

type AttemptOutcome = 'accepted' | keyof typeof REFUSAL_MESSAGES;

function hashCode(email: string, code: string): string {
  return hash('sha256', `${email}:${code}`);
}

@Injectable()
export class SignInCodesService implements OnModuleInit {
  private readonly logger = new Logger(SignInCodesService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly scheduler: Scheduler
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask('delete-old-codes', MS_PER_HOUR, async () => {
      await this.manager.delete(SignInCodeEntity, {
        createdAt: LessThan(this.getWindowStart(MS_PER_DAY)),
      });
    });
  }

  /** Emails a code that replaces every earlier code of `email`. */
  async sendCode(email: string): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0'
    );
    const { id } = await this.storeCode(email, code);
    try {
      await this.mailer.sendMail(createSignInEmail(email, code));
    } catch (error) {
      // An SMTP reply can quote the recipient, which is contact data.
      const reason = String(error).replaceAll(email, '<recipient>');
      this.logger.error({ reason }, 'Sending through SMTP_URL failed');
      await this.manager.delete(SignInCodeEntity, { id });
      throw new UnavailableError(
        'The email could not be sent. Try again shortly.'
      );
    }
  }

  async consumeCode(email: string, code: string): Promise<void> {
    // The refusal is thrown after the commit, so that a wrong attempt counts.
    const outcome = await this.recordAttempt(email, code);
    if (outcome !== 'accepted')
      throw new UnauthorizedError(outcome, REFUSAL_MESSAGES[outcome]);
  }

  private storeCode(email: string, code: string): Promise<SignInCodeEntity> {
    return this.manager.transaction(async (manager) => {
      await acquireNamedLock(manager, `sign-in:${email}`);
      for (const { windowMs, maxCount, advice } of CODE_QUOTAS) {
        const codeCount = await manager.countBy(SignInCodeEntity, {
          email,
          createdAt: MoreThan(this.getWindowStart(windowMs)),
        });
        if (codeCount >= maxCount)
          throw new RateLimitError(`Too many codes were requested. ${advice}`);
      }
      return manager.save(SignInCodeEntity, {
        email,
        codeHash: hashCode(email, code),
        createdAt: toIsoInstant(this.clock.getNowMs()),
        remainingAttemptCount: MAX_ATTEMPT_COUNT,
      });
    });
  }

  private recordAttempt(email: string, code: string): Promise<AttemptOutcome> {
    return this.manager.transaction(async (manager) => {
      await acquireNamedLock(manager, `sign-in:${email}`);
      const validSince = this.getWindowStart(
        CODE_LIFETIME_MINUTES * MS_PER_MINUTE
      );
      const newestCode = await manager.findOne(SignInCodeEntity, {
        where: { email, createdAt: MoreThan(validSince) },
        order: { id: 'DESC' },
      });
      if (!newestCode || newestCode.remainingAttemptCount === 0)
        return 'code_expired';

      const isCorrect = newestCode.codeHash === hashCode(email, code);
      const remainingAttemptCount = isCorrect
        ? 0
        : newestCode.remainingAttemptCount - 1;
      await manager.update(
        SignInCodeEntity,
        { id: newestCode.id },
        { remainingAttemptCount }
      );
      return isCorrect ? 'accepted' : 'code_wrong';
    });
  }

  private getWindowStart(windowMs: number): string {
    return toIsoInstant(this.clock.getNowMs() - windowMs);
  }
}
