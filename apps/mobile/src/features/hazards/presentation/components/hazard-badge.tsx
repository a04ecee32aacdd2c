import type { ReactNode } from 'react';

import { CountBadge } from '@/core/components';
import { useLiveLine } from '@/core/live-line/use-live-line';

import { useHazardList } from '../stores/use-hazard-list';

/** Counts the open hazards and the unconfirmed zones; red if there is such a zone. */
export function HazardBadge(): ReactNode {
  const openCount = useHazardList({ status: 'open' }).data?.length ?? 0;
  const unconfirmedCount = useLiveLine(
    ({ zones }) => zones.filter((zone) => zone.confirmedAt === null).length
  );
  return (
    <CountBadge
      count={openCount + unconfirmedCount}
      tone={unconfirmedCount > 0 ? 'danger' : 'warning'}
    />
  );
}
