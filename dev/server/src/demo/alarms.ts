import type { Train } from '@railhead/contracts';

import type { DemoContext } from './demo-context.ts';

/** Stays inactive except while `npm run scenario` drives it. */
export const SCENARIO_TRAIN = {
  code: '57099',
  driver: { email: 'driver-57099@railhead.test', name: 'Omar Haddad' },
};

export async function seedAlarms({ admin, line }: DemoContext): Promise<void> {
  const { code, driver } = SCENARIO_TRAIN;
  const lineId = line.id;
  await admin.postJson('/users', { ...driver, role: 'driver', lineId });
  const train = await admin.postJson<Train>('/trains', {
    lineId,
    code,
    track: 'up',
  });
  await admin.patchJson(`/trains/${train.id}`, { active: false });
}
