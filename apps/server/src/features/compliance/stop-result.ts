import type { RunningPlan, StopResult } from '@railhead/contracts';
import {
  formatInTimeZone,
  type StopComparison,
  toIsoInstant,
} from '@railhead/domain';

export function toStopResult(
  { stop, plannedMs, actualMs, ...result }: StopComparison,
  plan: RunningPlan,
  timeZone: string
): StopResult {
  return {
    runningPlanId: plan.id,
    trainId: plan.trainId,
    date: plan.date,
    stationId: stop.stationId,
    stationName: stop.stationName,
    km: stop.km,
    ...result,
    plannedTime: stop[result.field] ?? '',
    plannedAt: toIsoInstant(plannedMs),
    actualTime:
      actualMs === null
        ? null
        : formatInTimeZone(actualMs, timeZone, 'HH:mm:ss'),
    actualAt: actualMs === null ? null : toIsoInstant(actualMs),
  };
}
