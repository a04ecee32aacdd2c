import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import { AppButton, EmptyState, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';

import { WorkSiteCard } from '../components/work-site-card';
import { useActiveWorkSites } from '../use-work-sites';

export function ActiveWorkSitesScreen(): ReactNode {
  const line = useLine();
  const workSites = useActiveWorkSites();
  return (
    <Screen title={formatMessage('workSites.title')} subtitle={line.name}>
      {workSites.map((workSite) => (
        <WorkSiteCard key={workSite.id} workSite={workSite}>
          <AppButton
            variant="secondary"
            label={formatMessage('workSite.open')}
            onPress={() => router.push(`/work-site/${workSite.id}`)}
          />
        </WorkSiteCard>
      ))}
      {workSites.length === 0 && (
        <EmptyState icon={HardHat} title={formatMessage('workSites.empty')} />
      )}
    </Screen>
  );
}
