import { hash, randomBytes } from 'node:crypto';

import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Session } from '@railhead/contracts';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toIsoInstant,
} from '@railhead/domain';
import {
  EntityManager,
  type FindOptionsWhere,
  IsNull,
  LessThan,
  Not,
} from 'typeorm';

import type { Actor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { UnauthorizedError } from '../../core/errors/request-error.ts';
import { EventPublisher } from '../../core/realtime/event-publisher.ts';
import { getSessionRoom, getUserRoom } from '../../core/realtime/rooms.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { WriteTransaction } from '../../core/writes/write-transaction.ts';
import {
  type SessionEndReason,
  SessionEntity,
  UserEntity,
} from './account.entities.ts';
import type { UserChange } from './user-change-hooks.ts';

const TOKEN_BYTE_COUNT = 32;
const IDLE_LIFETIME_MS = 30 * MS_PER_DAY;
/** `lastUsedAt` is written at most this often, to keep reads free of writes. */
const USAGE_RESOLUTION_MS = 10 * MS_PER_MINUTE;

const END_MESSAGES: Record<SessionEndReason, string> = {
  signed_out: 'You have signed out.',
  session_replaced:
    'You signed in on another device, so this one was signed out.',
  account_deactivated:
    'This account is deactivated. Contact your administrator.',
  email_changed:
    'The email address of this account changed. Sign in with the new one.',
};

interface SessionRow extends Actor {
  readonly lastUsedAt: Date;
  readonly endReason: SessionEndReason | null;
}

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly publisher: EventPublisher,
    private readonly scheduler: Scheduler,
    private readonly writeRunner: WriteRunner
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask(
      'delete-idle-sessions',
      MS_PER_HOUR,
      async () => {
        const idleSince = toIsoInstant(
          this.clock.getNowMs() - IDLE_LIFETIME_MS
        );
        await this.manager.delete(SessionEntity, {
          lastUsedAt: LessThan(idleSince),
        });
      }
    );
  }

  /** A driver's earlier session ends, so that a train has one position source. */
  createSession(userId: string): Promise<Session> {
    return this.writeRunner.runGlobalWrite(
      { actor: null },
      async (transaction) => {
        const { manager, now } = transaction;
        const user = await manager.findOneByOrFail(UserEntity, { id: userId });
        if (!user.active)
          throw new UnauthorizedError(
            'account_deactivated',
            END_MESSAGES.account_deactivated
          );
        if (user.role === 'driver')
          await this.endSessions(transaction, { userId }, 'session_replaced');

        const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
        await manager.insert(SessionEntity, {
          userId,
          tokenHash: hash('sha256', token),
          lastUsedAt: now,
        });
        return { token, user };
      }
    );
  }

  async authenticateToken(token: string): Promise<Actor> {
    const nowMs = this.clock.getNowMs();
    const [row] = await this.manager.query<SessionRow[]>(
      `SELECT u.id, u.name, u.role, u.line_id AS "lineId", u.unit_id AS "unitId",
              s.id AS "sessionId", s.last_used_at AS "lastUsedAt", s.end_reason AS "endReason"
       FROM session s JOIN app_user u ON u.id = s.user_id
       WHERE s.token_hash = $1 AND s.last_used_at > $2`,
      [hash('sha256', token), toIsoInstant(nowMs - IDLE_LIFETIME_MS)]
    );
    if (!row)
      throw new UnauthorizedError(
        'session_expired',
        'Your session has ended. Sign in again.'
      );

    const { lastUsedAt, endReason, ...actor } = row;
    if (endReason)
      throw new UnauthorizedError(endReason, END_MESSAGES[endReason]);
    if (nowMs - lastUsedAt.getTime() > USAGE_RESOLUTION_MS) {
      await this.manager.update(
        SessionEntity,
        { id: actor.sessionId },
        { lastUsedAt: toIsoInstant(nowMs) }
      );
    }
    return actor;
  }

  signOut(actor: Actor): Promise<void> {
    return this.writeRunner.runGlobalWrite({ actor }, (transaction) =>
      this.endSessions(transaction, { id: actor.sessionId }, 'signed_out')
    );
  }

  /** Ends the sessions that the change invalidates, and makes the others reconnect. */
  async applyUserChange(
    transaction: WriteTransaction,
    { previous, current }: UserChange
  ): Promise<void> {
    const userId = current.id;
    if (!current.active) {
      await this.endSessions(transaction, { userId }, 'account_deactivated');
    } else if (current.email !== previous.email) {
      await this.endSessions(transaction, { userId }, 'email_changed');
    } else if (current.role === 'driver') {
      await this.endOlderSessions(transaction, userId);
    }
    transaction.runAfterCommit(() => {
      const room = getUserRoom(userId);
      this.publisher.emitEvent([room], 'session:changed', { userId });
      this.publisher.disconnectRoom(room);
    });
  }

  /** Ends every session of the user except the most recently used one. */
  private async endOlderSessions(
    transaction: WriteTransaction,
    userId: string
  ): Promise<void> {
    const newestSession = await transaction.manager.findOne(SessionEntity, {
      where: { userId, endReason: IsNull() },
      order: { lastUsedAt: 'DESC' },
    });
    if (!newestSession) return;
    const filter = { userId, id: Not(newestSession.id) };
    await this.endSessions(transaction, filter, 'session_replaced');
  }

  /** Invalidates the matching tokens and closes their sockets after the commit. */
  private async endSessions(
    transaction: WriteTransaction,
    filter: FindOptionsWhere<SessionEntity>,
    endReason: SessionEndReason
  ): Promise<void> {
    const where = { ...filter, endReason: IsNull() };
    const sessions = await transaction.manager.findBy(SessionEntity, where);
    await transaction.manager.update(SessionEntity, where, { endReason });
    transaction.runAfterCommit(() => {
      for (const session of sessions) {
        const room = getSessionRoom(session.id);
        this.publisher.emitEvent([room], 'session:ended', {
          code: endReason,
          message: END_MESSAGES[endReason],
        });
        this.publisher.disconnectRoom(room);
      }
    });
  }
}
