import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LoggerModule } from 'nestjs-pino';

import { RequestRateLimiter } from './access/request-rate-limiter.ts';
import { Clock } from './clock/clock.ts';
import { Scheduler } from './clock/scheduler.ts';
import { SERVER_CONFIG, type ServerConfig } from './config/server-config.ts';
import {
  createDataSourceOptions,
  openDataSource,
} from './database/data-source.ts';
import { HealthController } from './http/health.controller.ts';
import { createLoggerOptions } from './logging/logger-options.ts';
import { Mailer } from './mail/mailer.ts';
import { EventPublisher } from './realtime/event-publisher.ts';
import { AuditEntryEntity } from './writes/audit-entry.entity.ts';
import { LineStateEntity } from './writes/line-state.entity.ts';
import { ResponseExpiry } from './writes/response-expiry.ts';
import { WriteRunner } from './writes/write-runner.ts';

export interface ServerAdapters {
  readonly clock: Clock;
  readonly mailer: Mailer;
}

@Module({})
export class CoreModule {
  static forRoot(
    config: ServerConfig,
    adapters: ServerAdapters
  ): DynamicModule {
    const databaseOptions = createDataSourceOptions(
      config.DATABASE_URL,
      config.DATABASE_POOL_SIZE
    );
    const providers = [
      { provide: SERVER_CONFIG, useValue: config },
      { provide: Clock, useValue: adapters.clock },
      { provide: Mailer, useValue: adapters.mailer },
      EventPublisher,
      RequestRateLimiter,
      Scheduler,
      WriteRunner,
    ];
    return {
      module: CoreModule,
      global: true,
      imports: [
        LoggerModule.forRoot(createLoggerOptions(config)),
        TypeOrmModule.forRootAsync({
          useFactory: () => ({
            ...databaseOptions,
            autoLoadEntities: true,
            toRetry: () => false,
          }),
          dataSourceFactory: (options = databaseOptions) =>
            openDataSource(options),
        }),
        TypeOrmModule.forFeature([AuditEntryEntity, LineStateEntity]),
      ],
      controllers: [HealthController],
      providers: [...providers, ResponseExpiry],
      exports: providers,
    };
  }
}
