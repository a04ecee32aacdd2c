import { runQuery } from '@railhead/dev-support/databases';
import { TEST_LOGINS } from '@railhead/dev-support/test-logins';
import { createAdmin } from '@railhead/server';

import type { DemoSessions } from '../demo-sessions.ts';
import { seedAlarms } from './alarms.ts';
import { seedConstructionPlans } from './construction-plans.ts';
import { seedHazards } from './hazards.ts';
import { seedLineAndUsers } from './line-and-users.ts';
import { seedOrders } from './orders.ts';
import { seedRunningPlans } from './running-plans.ts';

const FEATURE_SEEDERS = [
  seedHazards,
  // Uploads the seal, which approving a construction plan requires.
  seedOrders,
  seedConstructionPlans,
  seedRunningPlans,
  seedAlarms,
];

/** Creates the demo data through the public API, unless the database has users. */
export async function seedDemoData(
  databaseUrl: string,
  sessions: DemoSessions
): Promise<void> {
  const users = await runQuery(databaseUrl, 'SELECT FROM app_user LIMIT 1');
  if (users.length > 0) return;

  await createAdmin(databaseUrl, TEST_LOGINS.admin.email);
  const context = await seedLineAndUsers(sessions);
  for (const seedFeature of FEATURE_SEEDERS) {
    // Seeding is not repeated, so one failure must not skip the other features.
    await seedFeature(context).catch((error: unknown) =>
      console.error(`${seedFeature.name} failed:`, error)
    );
  }
}
