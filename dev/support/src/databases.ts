import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

/** `DATABASE_URL`, or a `railhead_dev` database on localhost. */
export function getDevDatabaseUrl(): string {
  const userName = encodeURIComponent(
    process.env.PGUSER ?? userInfo().username
  );
  return (
    process.env.DATABASE_URL || `postgres://${userName}@localhost/railhead_dev`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[]
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const rows = await runQuery(
    maintenanceUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name]
  );
  if (rows.length === 0)
    await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${name} WITH (FORCE)`
  );
}
