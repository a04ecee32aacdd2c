import type { Hazard, HazardQuery } from '@railhead/contracts';

import { type PagedQuery, usePagedQuery } from '@/core/queries/use-api-query';

import { useHazardRepository } from '../hazard-repository-context';

export function useHazardList(
  filter: Pick<HazardQuery, 'status' | 'reporterId'>
): PagedQuery<Hazard> {
  const repository = useHazardRepository();
  return usePagedQuery({
    queryKey: ['hazards', filter],
    loadPage: (cursor) => repository.listHazards({ ...filter, cursor }),
    refreshOn: ['hazard:changed', 'zone:changed'],
  });
}
