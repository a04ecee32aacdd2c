import path from 'node:path';

import { snakeCase } from 'es-toolkit';
import { types } from 'pg';
import {
  DataSource,
  type DataSourceOptions,
  DefaultNamingStrategy,
} from 'typeorm';

import { ConfigError } from '../config/server-config.ts';
import { acquireNamedLock } from './named-lock.ts';

const CONNECT_TIMEOUT_MS = 10_000;
/** Releases the line lock of an instance that stopped without closing its sockets. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

// The default parser shifts a `date` by the time zone of the process.
types.setTypeParser(types.builtins.DATE, String);

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return customName ?? snakeCase(propertyName);
  }
}

export function createDataSourceOptions(
  url: string,
  poolSize?: number
): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    poolSize,
    applicationName: 'railhead',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: { idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS },
    parseInt8: true,
    installExtensions: false,
    invalidWhereValuesBehavior: { null: 'throw', undefined: 'throw' },
    namingStrategy: new SnakeCaseNamingStrategy(),
    migrations: [path.join(import.meta.dirname, '../../migrations/*.js')],
  };
}

/** Connects and applies pending migrations, one server instance at a time. */
export async function openDataSource(
  options: DataSourceOptions
): Promise<DataSource> {
  const dataSource = await new DataSource(options)
    .initialize()
    .catch((error: NodeJS.ErrnoException) => {
      throw new ConfigError(
        `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}.`
      );
    });
  await dataSource.transaction(async (manager) => {
    await manager.query('SET LOCAL idle_in_transaction_session_timeout = 0');
    await acquireNamedLock(manager, 'migrations');
    await dataSource.runMigrations();
  });
  return dataSource;
}
