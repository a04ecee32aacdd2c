import type { ConstructionPlan, CreatePlan } from '@railhead/contracts';
import type { ApiSession } from '@railhead/dev-support/api-session';

import {
  createTestCrew,
  createTestLine,
  type RunningServer,
} from './test-line.ts';

/** `time` is `HH:mm` in the zone of the test line; the default `date` is the test clock's. */
export function toLineInstant(time: string, date = '2027-01-08') {
  return new Date(`${date}T${time}:00+08:00`).toISOString();
}

/** Monday 4 to Monday 11 January 2027, the week of the test clock. */
export const WEEKLY_PLAN_FIELDS = {
  type: 'weekly',
  startAt: toLineInstant('00:00', '2027-01-04'),
  endAt: toLineInstant('00:00', '2027-01-11'),
};

/** A submitted daily plan for 10:00-12:00, which starts one hour after the test clock. */
export function createPlanInput(overrides?: Partial<CreatePlan>) {
  return {
    type: 'daily',
    startAt: toLineInstant('10:00'),
    endAt: toLineInstant('12:00'),
    fromKm: 12,
    toKm: 13,
    track: 'up',
    content: 'Ballast tamping',
    headcount: 14,
    machinery: 'Tamper',
    status: 'submitted',
    ...overrides,
  };
}

/** A test line with its dispatcher and one construction unit's `crew` session. */
export async function createTestLineWithCrew(server: RunningServer) {
  const { line, dispatcher } = await createTestLine(server);
  return { line, dispatcher, crew: await createTestCrew(server, line) };
}

export function submitTestPlan(
  crew: ApiSession,
  overrides?: Partial<CreatePlan>
): Promise<ConstructionPlan> {
  return crew.postJson('/plans', createPlanInput(overrides));
}

/** Requires an uploaded seal. The id of a daily plan is also that of its work site. */
export async function approveTestPlan(
  { crew, dispatcher }: Record<'crew' | 'dispatcher', ApiSession>,
  overrides?: Partial<CreatePlan>
): Promise<ConstructionPlan> {
  const plan = await submitTestPlan(crew, overrides);
  return dispatcher.postJson(`/plans/${plan.id}/approve`);
}
