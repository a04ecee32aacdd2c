import { getSnapshot } from './test-line.ts';
import { issueTestOrder } from './test-orders.ts';
import { approveTestPlan, toLineInstant } from './test-plans.ts';

/** An active work site at K12-13 on the up track, until 12:00, with its crew checked in. */
export async function openTestWorkSite(sessions, overrides = {}) {
  const plan = await approveTestPlan(sessions, {
    startAt: toLineInstant('09:00'),
    ...overrides,
  });
  await sessions.crew.postJson(`/work-sites/${plan.id}/check-in`, {
    headcount: plan.headcount,
  });
  return plan;
}

export function issueEntryOrder(sessions, plan) {
  return issueTestOrder(sessions, { planId: plan.id, authorisesEntry: true });
}

/** Sends four fixes, one a second, that end now at `km` with the signed `velocityKmh`. */
export async function sendRun(terminal, km, velocityKmh) {
  for (const offsetSeconds of [-3, -2, -1, 0]) {
    await terminal.sendFix(
      km + (velocityKmh * offsetSeconds) / 3600,
      offsetSeconds
    );
  }
}

/** The unacknowledged alarms that `session` sees. */
export async function listOpenAlarms(session) {
  return (await getSnapshot(session)).alarms;
}
