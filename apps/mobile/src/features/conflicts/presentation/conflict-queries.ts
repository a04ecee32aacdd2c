import type { Conflict, PlanOccupancy } from '@railhead/contracts';

import { createRequiredContext } from '@/core/dependencies/create-required-context';
import {
  type ApiQuery,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from '@/core/queries/use-api-query';

import type { ConflictRepository } from '../domain/conflict-repository';

export const [ConflictRepositoryContext, useConflictRepository] =
  createRequiredContext<ConflictRepository>('ConflictRepositoryContext');

/** The changes that can create or clear a planned conflict. */
export const CONFLICT_EVENTS = [
  'running-plan:changed',
  'train:changed',
  'work-site:changed',
  'zone:changed',
] as const;

/** A conflict is not stored, so `id` is its index in the list. */
type ListedConflict = Conflict & { readonly id: string };

export function useDayConflicts(date: string): PagedQuery<ListedConflict> {
  const repository = useConflictRepository();
  return usePagedQuery({
    queryKey: ['conflicts', 'day', date],
    loadPage: (cursor) =>
      repository
        .listDayConflicts(date, cursor)
        .map(({ items, nextCursor }) => ({
          items: items.map((item, index) => ({
            ...item,
            id: `${cursor}:${index}`,
          })),
          nextCursor,
        })),
    refreshOn: CONFLICT_EVENTS,
  });
}

export function useTripConflicts(
  runningPlanId: string
): ApiQuery<readonly Conflict[]> {
  const repository = useConflictRepository();
  return useApiQuery({
    queryKey: ['conflicts', 'trip', runningPlanId],
    loadData: () => repository.listTripConflicts(runningPlanId),
    refreshOn: CONFLICT_EVENTS,
  });
}

export function usePlanOccupancies(
  date: string
): ApiQuery<readonly PlanOccupancy[]> {
  const repository = useConflictRepository();
  return useApiQuery({
    queryKey: ['plan-occupancies', date],
    loadData: () => repository.listPlanOccupancies(date),
    refreshOn: ['plan:changed'],
  });
}
