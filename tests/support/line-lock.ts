import { Client } from 'pg';
import { onTestFinished } from 'vitest';

/** Blocks every write to a line, and returns a function that releases the lock. */
export async function holdLineLock(server, lineId) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM line_state WHERE line_id = $1 FOR UPDATE', [
    lineId,
  ]);
  return () => client.query('ROLLBACK');
}
