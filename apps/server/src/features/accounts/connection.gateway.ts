import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import { ROLES } from '@railhead/contracts';
import { isEqual } from 'es-toolkit';

import { assertAccess } from '../../core/access/access-rule.ts';
import { RequestRateLimiter } from '../../core/access/request-rate-limiter.ts';
import {
  RateLimitError,
  UnauthorizedError,
} from '../../core/errors/request-error.ts';
import { toRequestError } from '../../core/errors/to-request-error.ts';
import { getUserRoom, listActorRooms } from '../../core/realtime/rooms.ts';
import type {
  ActorSocket,
  RealtimeServer,
} from '../../core/realtime/socket-types.ts';
import { refuseUnknownEvents } from '../../core/realtime/unknown-events.ts';
import { SessionsService } from './sessions.service.ts';

const MAX_SOCKETS_PER_USER = 50;

/** Authenticates each socket before it connects, and joins it to its rooms. */
@WebSocketGateway()
export class ConnectionGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RequestRateLimiter
  ) {}

  afterInit(server: RealtimeServer): void {
    server.use(async (socket, next) => {
      try {
        await this.authenticateSocket(socket);
        next();
      } catch (error) {
        const { message, body } = toRequestError(error);
        next(Object.assign(new Error(message), { data: body }));
      }
    });
  }

  async handleConnection(socket: ActorSocket): Promise<void> {
    refuseUnknownEvents(socket);
    await socket.join(listActorRooms(socket.data.actor));

    // An account change between authentication and joining missed this socket.
    const currentActor = await this.sessions
      .authenticateToken(socket.handshake.auth.token)
      .catch(() => null);
    if (!isEqual(currentActor, socket.data.actor)) socket.conn.close();
  }

  private async authenticateSocket(socket: ActorSocket): Promise<void> {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string')
      throw new UnauthorizedError('token_missing', 'Sign in to continue.');

    const actor = await this.sessions.authenticateToken(token);
    await this.rateLimiter.consumeUserQuota(actor.id);
    assertAccess(ROLES, actor);
    const socketCount =
      socket.nsp.adapter.rooms.get(getUserRoom(actor.id))?.size ?? 0;
    if (socketCount >= MAX_SOCKETS_PER_USER)
      throw new RateLimitError('This account has too many open connections.');
    socket.data.actor = actor;
  }
}
