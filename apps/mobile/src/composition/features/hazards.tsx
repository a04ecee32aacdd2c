import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpHazardRepository } from '@/features/hazards/data/http-hazard-repository';
import { reportZoneDeliveries } from '@/features/hazards/data/report-zone-deliveries';
import { HazardBadge } from '@/features/hazards/presentation/components/hazard-badge';
import { HazardRepositoryContext } from '@/features/hazards/presentation/hazard-repository-context';
import { SentReportsProvider } from '@/features/hazards/presentation/stores/sent-reports';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

function ZoneDeliveryProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useUserDependencies();
  useEffect(() => reportZoneDeliveries(dependencies), [dependencies]);
  return children;
}

export const hazardsWiring: readonly FeatureWiring[] = [
  {
    roles: ['dispatcher', 'inspector'],
    Provider: createProvider(
      HazardRepositoryContext,
      ({ api }) => new HttpHazardRepository(api)
    ),
  },
  {
    roles: ['dispatcher', 'inspector'],
    Provider: SentReportsProvider,
    tabBadges: { hazards: HazardBadge },
  },
  { roles: ['driver'], Provider: ZoneDeliveryProvider },
];
