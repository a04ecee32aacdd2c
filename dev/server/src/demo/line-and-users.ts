import type { CreateUser, Line, Train, Unit } from '@railhead/contracts';
import type { ApiSession } from '@railhead/dev-support/api-session';
import { DEMO_LINE } from '@railhead/dev-support/demo-line';
import { DEMO_TRAINS, type DemoTrain } from '@railhead/dev-support/demo-trains';
import { type DemoUser, TEST_LOGINS } from '@railhead/dev-support/test-logins';

import type { DemoSessions } from '../demo-sessions.ts';
import type { DemoContext, SeededTrain } from './demo-context.ts';

const SIGNAL_CREW_MEMBER = {
  email: 'signals@railhead.test',
  name: 'Hana Sato',
};

export async function seedLineAndUsers(
  sessions: DemoSessions
): Promise<DemoContext> {
  const admin = await sessions.signIn(TEST_LOGINS.admin.email);
  await admin.patchJson('/me', { name: TEST_LOGINS.admin.name });
  const line = await admin.postJson<Line>('/lines', DEMO_LINE);

  async function createUser(user: CreateUser): Promise<ApiSession> {
    await admin.postJson('/users', { ...user, lineId: line.id });
    return sessions.signIn(user.email);
  }

  async function createCrew(
    unitName: string,
    member: DemoUser
  ): Promise<ApiSession> {
    const unit = await admin.postJson<Unit>('/units', { name: unitName });
    return createUser({ ...member, role: 'unit', unitId: unit.id });
  }

  async function createTrain(
    schedule: DemoTrain,
    index: number
  ): Promise<SeededTrain> {
    const driver = await createUser({ ...schedule.driver, role: 'driver' });
    // A range that is reserved for fiction.
    const contactPhone = `+44 7700 90010${index}`;
    await driver.http.put('/me/contact', { contactPhone });
    const train = await admin.postJson<Train>('/trains', {
      lineId: line.id,
      code: schedule.code,
      track: schedule.track,
      driverUserId: driver.user.id,
    });
    return { train, driver, schedule };
  }

  return {
    nowMs: Date.now(),
    line,
    admin,
    dispatcher: await createUser({
      ...TEST_LOGINS.dispatcher,
      role: 'dispatcher',
    }),
    inspector: await createUser({
      ...TEST_LOGINS.inspector,
      role: 'inspector',
    }),
    trackCrew: await createCrew('No. 2 Track Laying Unit', TEST_LOGINS.unit),
    signalCrew: await createCrew('Signal and Power Unit', SIGNAL_CREW_MEMBER),
    trains: await Promise.all(DEMO_TRAINS.map(createTrain)),
  };
}
