import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpHazardRepository } from '@/features/hazards/data/http-hazard-repository';
import { reportZoneDeliveries } from '@/features/hazards/data/report-zone-deliveries';
import { HazardsTabBadge } from '@/features/hazards/presentation/components/hazards-tab-badge';
import { HazardRepositoryContext } from '@/features/hazards/presentation/hazard-repository-context';
import { SentReportsProvider } from '@/features/hazards/presentation/stores/sent-reports';

import type { FeatureWiring } from '../feature-wiring';

function HazardsProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useUserDependencies();
  const [repository] = useState(() => new HttpHazardRepository(api));
  return (
    <HazardRepositoryContext value={repository}>
      <SentReportsProvider>{children}</SentReportsProvider>
    </HazardRepositoryContext>
  );
}

function ZoneDeliveryProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useUserDependencies();
  useEffect(() => reportZoneDeliveries(dependencies), [dependencies]);
  return children;
}

export const hazardsWiring: readonly FeatureWiring[] = [
  {
    roles: ['dispatcher', 'inspector'],
    Provider: HazardsProvider,
    tabBadges: { hazards: HazardsTabBadge },
  },
  { roles: ['driver'], Provider: ZoneDeliveryProvider },
];
