import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';

import { AppModule } from './app.module.ts';
import type { ServerConfig } from './core/config/server-config.ts';
import { CoreModule, type ServerAdapters } from './core/core.module.ts';
import { ErrorFilter } from './core/errors/error.filter.ts';
import { validationPipe } from './core/errors/validation.pipe.ts';
import { configureHttp } from './core/http/configure-http.ts';
import { enableGracefulShutdown } from './core/http/graceful-shutdown.ts';
import { RealtimeAdapter } from './core/realtime/realtime-adapter.ts';

/** Connects to the database, applies pending migrations and builds the server. */
export async function createApp(
  config: ServerConfig,
  adapters: ServerAdapters
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [CoreModule.forRoot(config, adapters)] },
    { abortOnError: false, bodyParser: false, logger: false }
  );
  app.useLogger(app.get(Logger));
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(validationPipe);
  app.useWebSocketAdapter(new RealtimeAdapter(app, config.REDIS_URL));
  enableGracefulShutdown(app);
  configureHttp(app, config);
  return app;
}
