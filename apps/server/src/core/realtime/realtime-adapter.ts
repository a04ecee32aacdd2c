import { type INestApplication, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import type { Server, ServerOptions } from 'socket.io';

import { RedisPublisher } from './redis-publisher.ts';

/** Both sides notice a dead link within the interval plus the timeout. */
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 5000;
const MAX_CLIENT_EVENT_SIZE_BYTES = 100_000;

const logger = new Logger('RealtimeAdapter');

function shareEvents(server: Server, redis: RedisPublisher): void {
  let isReconnection = false;
  redis.on('error', (error) =>
    logger.error({ err: error }, 'Connection to REDIS_URL failed')
  );
  redis.once('reconnecting', () => {
    isReconnection = true;
  });
  redis.on('ready', () => {
    // Other instances missed positions and sign-outs, which no heartbeat reveals.
    // A client that reconnects is authenticated again and reloads the snapshot.
    if (isReconnection) server.disconnectSockets(true);
  });
  server.adapter(createAdapter(redis));
}

/** Configures Socket.IO. With `redisUrl`, events reach the sockets of every instance. */
export class RealtimeAdapter extends IoAdapter {
  private redis?: RedisPublisher;

  constructor(
    app: INestApplication,
    private readonly redisUrl: string | undefined
  ) {
    super(app);
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    const server: Server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: PING_TIMEOUT_MS,
      maxHttpBufferSize: MAX_CLIENT_EVENT_SIZE_BYTES,
    });
    if (this.redisUrl) {
      this.redis = new RedisPublisher(this.redisUrl);
      shareEvents(server, this.redis);
    }
    return server;
  }

  override async close(server: Server): Promise<void> {
    await super.close(server);
    this.redis?.disconnect();
  }
}
