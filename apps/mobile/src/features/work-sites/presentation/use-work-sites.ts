import type { WorkSite } from '@railhead/contracts';
import { isWorkSiteActive } from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';

import { createRequiredContext } from '@/core/dependencies/create-required-context';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useNowMs } from '@/core/time/use-now-ms';

import type { WorkSiteRepository } from '../domain/work-site-repository';

export const [WorkSiteRepositoryContext, useWorkSiteRepository] =
  createRequiredContext<WorkSiteRepository>('WorkSiteRepositoryContext');

/** In chainage order. */
export function useActiveWorkSites(): WorkSite[] {
  const nowMs = useNowMs();
  return useLiveLine(({ workSites }) =>
    sortBy(
      workSites.filter((workSite) => isWorkSiteActive(workSite, nowMs)),
      ['fromKm']
    )
  );
}
