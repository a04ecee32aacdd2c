import { randomUUID } from 'node:crypto';

import type { ConstructionPlan, Hazard } from '@railhead/contracts';
import {
  getScheduledKm,
  TEST_DRIVER_TRAIN,
} from '@railhead/dev-support/demo-trains';
import {
  type AlarmKind,
  formatChainage,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  offsetChainage,
  toIsoInstant,
} from '@railhead/domain';
import { round } from 'es-toolkit';

import { SCENARIO_TRAIN } from '../demo/alarms.ts';
import {
  driveScenarioTrain,
  type ScenarioContext,
} from './scenario-context.ts';

const OBSTACLE_DISTANCE_KM = 0.8;
const WORK_SITE_HALF_LENGTH_M = 150;
const HEADCOUNT = 6;
const OVERRUN_DELAY_MS = 15 * MS_PER_SECOND;
/** On the up track beyond the route of every demo train. */
const OVERRUN_KM = 23;
const RIDGE_TUNNEL_PORTAL_KM = 25.6;
const TUNNEL_RUN_START_KM = 25.3;
const TUNNEL_RUN_SPEED_KMH = 100;

/** Starts a situation on the demo line and returns what to watch for. */
type Scenario = (context: ScenarioContext) => Promise<string>;

/** A chainage on the route of the test driver's train, and the time to reach it. */
function locateObstacle(): { km: number; delaySeconds: number } {
  const nowMs = Date.now();
  const startKm = getScheduledKm(TEST_DRIVER_TRAIN, nowMs);
  for (let delaySeconds = 0; ; delaySeconds++) {
    const km = getScheduledKm(
      TEST_DRIVER_TRAIN,
      nowMs + delaySeconds * MS_PER_SECOND
    );
    if (Math.abs(km - startKm) >= OBSTACLE_DISTANCE_KM) {
      return { km: round(km, 2), delaySeconds };
    }
  }
}

async function openWorkSite(
  { crew, dispatcher, cleanup }: ScenarioContext,
  km: number,
  durationMs: number
): Promise<void> {
  const { id } = await crew.postJson<ConstructionPlan>('/plans', {
    type: 'daily',
    status: 'submitted',
    startAt: toIsoInstant(Date.now() - MS_PER_MINUTE),
    endAt: toIsoInstant(Date.now() + durationMs),
    fromKm: offsetChainage(km, -WORK_SITE_HALF_LENGTH_M),
    toKm: offsetChainage(km, WORK_SITE_HALF_LENGTH_M),
    track: 'up',
    content: 'Replace rail fastenings',
    headcount: HEADCOUNT,
    machinery: 'Hand tools',
  });
  await dispatcher.postJson(`/plans/${id}/approve`);
  await crew.postJson(`/work-sites/${id}/check-in`, { headcount: HEADCOUNT });
  cleanup.defer(() =>
    crew.postJson(`/work-sites/${id}/line-clear`, { headcount: HEADCOUNT })
  );
}

export const ALARM_SCENARIOS: Record<AlarmKind, Scenario> = {
  zone_entry: async ({ dispatcher, cleanup }) => {
    const { km, delaySeconds } = locateObstacle();
    const { id } = await dispatcher.postJson<Hazard>('/hazards', {
      id: randomUUID(),
      km,
      track: 'up',
      risk: 'high',
      description: 'Broken rail, reported by radio',
    });
    cleanup.defer(() => dispatcher.postJson(`/hazards/${id}/close`));
    return `${TEST_DRIVER_TRAIN.code} enters a zone at ${formatChainage(km)} within ${delaySeconds} seconds. Watch as the driver or the dispatcher.`;
  },

  work_site_entry: async (context) => {
    const { km, delaySeconds } = locateObstacle();
    await openWorkSite(context, km, MS_PER_HOUR);
    return `${TEST_DRIVER_TRAIN.code} reaches a crew at ${formatChainage(km)} within ${delaySeconds} seconds. Watch as the driver, the unit or the dispatcher.`;
  },

  work_site_overrun: async (context) => {
    await openWorkSite(context, OVERRUN_KM, OVERRUN_DELAY_MS);
    return `The crew at ${formatChainage(OVERRUN_KM)} overruns in ${OVERRUN_DELAY_MS / MS_PER_SECOND} seconds. Watch as the unit or the dispatcher.`;
  },

  train_proximity: async (context) => {
    const { km, delaySeconds } = locateObstacle();
    await driveScenarioTrain(context, () => km);
    return `${TEST_DRIVER_TRAIN.code} closes on ${SCENARIO_TRAIN.code}, which stands at ${formatChainage(km)}, within ${delaySeconds} seconds. Watch as the driver or the dispatcher.`;
  },

  tunnel_overdue: async (context) => {
    await driveScenarioTrain(context, (elapsedMs) => {
      const km =
        TUNNEL_RUN_START_KM + (TUNNEL_RUN_SPEED_KMH * elapsedMs) / MS_PER_HOUR;
      return km < RIDGE_TUNNEL_PORTAL_KM ? km : null;
    });
    return `${SCENARIO_TRAIN.code} stops in Ridge Tunnel and is overdue in 4 minutes. Watch as the dispatcher.`;
  },
};
