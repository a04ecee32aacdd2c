import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@railhead/dev-support/databases';

/** Creates an empty database beside the one at `DATABASE_URL` and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const name = `railhead_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
