import type { RunningPlan } from '@railhead/contracts';
import {
  createTripResolver,
  resolveTrips,
  type TimedOccupancy,
  toZoneOccupancies,
  type Trip,
} from '@railhead/domain';
import { useMemo } from 'react';

import { createRequiredContext } from '@/core/dependencies/create-required-context';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

import type {
  RunningPlanFilter,
  RunningPlanRepository,
} from '../domain/running-plan-repository';

export const [RunningPlanRepositoryContext, useRunningPlanRepository] =
  createRequiredContext<RunningPlanRepository>('RunningPlanRepositoryContext');

export type PlannedTrip = Trip<RunningPlan>;

/** In order of departure. */
export function useTrips(
  filter: RunningPlanFilter
): ApiQuery<readonly PlannedTrip[]> {
  const repository = useRunningPlanRepository();
  const { timeZone } = useLine();
  return useApiQuery({
    queryKey: ['running-plans', filter],
    loadData: () =>
      repository
        .listPlans(filter)
        .map((plans) => resolveTrips(plans, timeZone)),
    refreshOn: ['running-plan:changed', 'train:changed'],
  });
}

export function useTrip(id: string): ApiQuery<PlannedTrip> {
  const repository = useRunningPlanRepository();
  const { timeZone } = useLine();
  return useApiQuery({
    queryKey: ['running-plan', id],
    loadData: () => repository.getPlan(id).map(createTripResolver(timeZone)),
    refreshOn: ['running-plan:changed', 'train:changed'],
  });
}

/** The active zones, with the time from which each blocks a trip. */
export function useZoneOccupancies(): readonly TimedOccupancy[] {
  const { timeZone } = useLine();
  const zones = useLiveLine((liveLine) => liveLine.zones);
  return useMemo(() => toZoneOccupancies(zones, timeZone), [zones, timeZone]);
}
