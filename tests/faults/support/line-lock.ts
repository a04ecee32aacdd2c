import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Holds the lock of every line until `releaseLock` or the end of the test. */
export async function holdLineLock(server) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN; SELECT FROM line_state FOR UPDATE');

  async function countWaitingWriters() {
    const rows = await server.runQuery(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    return rows.length;
  }

  return {
    waitForWriters: (count) =>
      expect.poll(countWaitingWriters).toBeGreaterThanOrEqual(count),
    releaseLock: () => client.query('ROLLBACK'),
  };
}
