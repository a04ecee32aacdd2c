import { Socket } from 'node:net';
import path from 'node:path';

import { noop, snakeCase } from 'es-toolkit';
import { type PoolConfig, types } from 'pg';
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
/** Includes the time that a statement waits for a lock. */
const STATEMENT_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 10_000;
/** Exceeds the timeouts above, so it expires only when PostgreSQL stops answering. */
const SOCKET_TIMEOUT_MS = 12_000;

// The default parser shifts a `date` by the time zone of the process.
types.setTypeParser(types.builtins.DATE, String);

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return customName ?? snakeCase(propertyName);
  }
}

/**
 * The `query_timeout` of node-postgres is no substitute: it returns the
 * connection to the pool with its transaction still open.
 */
function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

const POOL_OPTIONS: PoolConfig = {
  idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
  stream: createSocketWithTimeout,
  // An error before TypeORM adds its own listener would end the process.
  onConnect: (client) => void client.on('error', noop),
};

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
    extra: POOL_OPTIONS,
    parseInt8: true,
    installExtensions: false,
    invalidWhereValuesBehavior: { null: 'throw', undefined: 'throw' },
    namingStrategy: new SnakeCaseNamingStrategy(),
  };
}

/** Runs for one instance at a time, on connections without the timeouts of `POOL_OPTIONS`. */
async function applyMigrations(options: DataSourceOptions): Promise<void> {
  const dataSource = new DataSource({
    ...options,
    extra: {},
    entities: [],
    migrations: [path.join(import.meta.dirname, '../../migrations/*.js')],
  });
  await dataSource.initialize().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}.`
    );
  });
  await dataSource
    .transaction(async (manager) => {
      await acquireNamedLock(manager, 'migrations');
      await dataSource.runMigrations();
    })
    .catch((error: Error) => {
      throw new ConfigError(
        `Cannot migrate the database at DATABASE_URL: ${error.message}.`
      );
    })
    .finally(() => dataSource.destroy());
}

/** Applies pending migrations, then connects. */
export async function openDataSource(
  options: DataSourceOptions
): Promise<DataSource> {
  await applyMigrations(options);
  return new DataSource(options).initialize();
}
