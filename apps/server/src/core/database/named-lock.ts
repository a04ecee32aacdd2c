import type { EntityManager } from 'typeorm';

/** Holds an advisory lock on `name` until the transaction of `manager` ends. */
export async function acquireNamedLock(
  manager: EntityManager,
  name: string
): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    name,
  ]);
}
