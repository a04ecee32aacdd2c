import type { WorkSite } from '@railhead/contracts';
import { isWorkSiteActive } from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';

import { useUserDependencies } from '../dependencies/user-dependencies';
import { useTimedValue } from '../time/use-now-ms';
import { useLiveLine } from './use-live-line';

/** In chainage order. */
export function useActiveWorkSites(): readonly WorkSite[] {
  const { lineSynchronizer } = useUserDependencies();
  const workSites = useLiveLine((liveLine) => liveLine.workSites);
  const listActiveSites = (nowMs: number): WorkSite[] =>
    workSites.filter((workSite) => isWorkSiteActive(workSite, nowMs));
  // Time alone can start a work site.
  useTimedValue((nowMs) => listActiveSites(nowMs).length);
  return sortBy(listActiveSites(lineSynchronizer.getServerNowMs()), ['fromKm']);
}
