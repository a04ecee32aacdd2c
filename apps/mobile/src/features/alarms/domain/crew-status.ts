import { HEARTBEAT_INTERVAL_MS, type WorkSite } from '@railhead/contracts';
import { type CrewThreat, listCrewThreats } from '@railhead/domain';

import type { AlertContext } from './alert';
import { resolveLiveOccupancy } from './live-occupancy';

/** A socket can look connected and be dead, so a missed heartbeat also counts as disconnected. */
const MAX_DATA_AGE_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

type CrewStatus =
  | { readonly kind: 'not_checked_in' | 'connecting' | 'disconnected' }
  | { readonly kind: 'connected'; readonly threats: readonly CrewThreat[] };

export function listCheckedInSites(
  workSites: readonly WorkSite[],
  unitId: string | null
): WorkSite[] {
  return workSites.filter(
    (workSite) => workSite.unitId === unitId && workSite.checkedInAt !== null
  );
}

export function getCrewStatus(
  { liveLine, connection, syncedAtMs, nowMs }: AlertContext,
  unitId: string | null
): CrewStatus {
  const workSites = listCheckedInSites(liveLine.workSites, unitId);
  if (workSites.length === 0) return { kind: 'not_checked_in' };

  if (connection === 'offline' || nowMs - syncedAtMs > MAX_DATA_AGE_MS) {
    return { kind: 'disconnected' };
  }
  // A unit receives positions only from its first snapshot after the check-in.
  const hasPositions = workSites.some(
    ({ checkedInAt }) => checkedInAt && Date.parse(checkedInAt) <= syncedAtMs
  );
  if (connection === 'connecting' || !hasPositions)
    return { kind: 'connecting' };

  const { trains } = resolveLiveOccupancy(liveLine, nowMs);
  return { kind: 'connected', threats: listCrewThreats(trains, workSites) };
}
