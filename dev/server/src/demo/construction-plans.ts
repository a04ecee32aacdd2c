import type { ConstructionPlan, CreatePlan } from '@railhead/contracts';
import type { ApiSession } from '@railhead/dev-support/api-session';
import {
  addLocalDays,
  getLocalDate,
  MS_PER_HOUR,
  resolveLocalTimeMs,
  toIsoInstant,
} from '@railhead/domain';

import type { DemoContext } from './demo-context.ts';

const SHIFT_DURATION_MS = 12 * MS_PER_HOUR;

/** On the down track, which no simulated train uses at this chainage. */
const TAMPING = {
  type: 'daily',
  fromKm: 12.2,
  toKm: 12.9,
  track: 'down',
  content: 'Ballast tamping and track lining',
  headcount: 14,
  machinery: 'Tamper, ballast regulator',
  contact: 'Marco Silva +44 20 7946 0114',
} as const;

const CABLING = {
  type: 'daily',
  fromKm: 12.6,
  toKm: 13.4,
  track: 'both',
  content: 'Pull signal cable under both tracks',
  headcount: 6,
  machinery: 'Cable winch',
  contact: 'Site office +44 20 7946 0287',
} as const;

function submitPlan(
  crew: ApiSession,
  input: CreatePlan
): Promise<ConstructionPlan> {
  return crew.postJson('/plans', { status: 'submitted', ...input });
}

export async function seedConstructionPlans({
  nowMs,
  line: { timeZone },
  dispatcher,
  trackCrew,
  signalCrew,
}: DemoContext): Promise<void> {
  const today = getLocalDate(nowMs, timeZone);
  const getInstant = (dayOffset: number, time: string): string =>
    toIsoInstant(
      resolveLocalTimeMs(addLocalDays(today, dayOffset), time, timeZone)
    );

  const weeklyPlan = await submitPlan(trackCrew, {
    ...TAMPING,
    type: 'weekly',
    startAt: getInstant(0, '00:00'),
    endAt: getInstant(7, '00:00'),
    fromKm: 11,
    toKm: 13.6,
    content: 'Second ballast lift towards Millbrook',
  });
  const shiftStartMs = nowMs - (nowMs % MS_PER_HOUR);
  const currentPlan = await submitPlan(trackCrew, {
    ...TAMPING,
    parentWeeklyId: weeklyPlan.id,
    startAt: toIsoInstant(shiftStartMs),
    endAt: toIsoInstant(shiftStartMs + SHIFT_DURATION_MS),
  });
  await dispatcher.postJson(`/plans/${weeklyPlan.id}/approve`);
  await dispatcher.postJson(`/plans/${currentPlan.id}/approve`);
  await trackCrew.postJson(`/work-sites/${currentPlan.id}/check-in`, {
    headcount: TAMPING.headcount,
  });

  await submitPlan(trackCrew, {
    ...TAMPING,
    parentWeeklyId: weeklyPlan.id,
    startAt: getInstant(1, '12:00'),
    endAt: getInstant(1, '18:00'),
    fromKm: 11.4,
    toKm: 12.1,
  });
  await submitPlan(signalCrew, {
    ...CABLING,
    startAt: getInstant(0, '23:00'),
    endAt: getInstant(1, '04:00'),
  });

  const rejectedPlan = await submitPlan(trackCrew, {
    ...TAMPING,
    startAt: getInstant(2, '08:00'),
    endAt: getInstant(2, '17:00'),
    fromKm: 20.4,
    toKm: 22,
    track: 'both',
    content: 'Flash-butt rail welding',
    headcount: 9,
    machinery: 'Mobile welder',
  });
  await dispatcher.postJson(`/plans/${rejectedPlan.id}/reject`, {
    reason: 'The down track must stay open for 57003. Take the up track only.',
  });
  await submitPlan(trackCrew, {
    ...TAMPING,
    status: 'draft',
    startAt: getInstant(3, '08:00'),
    endAt: getInstant(3, '12:00'),
    content: 'Track geometry survey',
    headcount: 3,
    machinery: 'Survey trolley',
  });
}
