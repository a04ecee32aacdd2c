import { type INestApplication, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import type { Server, ServerOptions } from 'socket.io';

/** Both sides notice a dead link within the interval plus the timeout. */
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 5000;

/** Configures Socket.IO. With `redisUrl`, events reach the sockets of every instance. */
export class RealtimeAdapter extends IoAdapter {
  private readonly redis?: Redis;

  constructor(app: INestApplication, redisUrl: string | undefined) {
    super(app);
    if (redisUrl) {
      const logger = new Logger(RealtimeAdapter.name);
      this.redis = new Redis(redisUrl);
      this.redis.on('error', (error) =>
        logger.error({ err: error }, 'Connection to REDIS_URL failed')
      );
    }
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    const server: Server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: PING_TIMEOUT_MS,
    });
    if (this.redis) server.adapter(createAdapter(this.redis));
    return server;
  }

  override async close(server: Server): Promise<void> {
    await super.close(server);
    this.redis?.disconnect();
  }
}
