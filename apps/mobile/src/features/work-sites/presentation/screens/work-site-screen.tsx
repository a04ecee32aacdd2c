import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { AppButton, Column, QueryView, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiQuery } from '@/core/queries/use-api-query';
import { PlanContact } from '@/features/construction-plans/presentation/components/plan-contact';
import { PlanHistory } from '@/features/construction-plans/presentation/components/plan-history';
import { PlanRow } from '@/features/construction-plans/presentation/components/plan-row';
import { usePlanDetail } from '@/features/construction-plans/presentation/plan-queries';

import { ReportButtons } from '../components/report-buttons';
import { WorkSiteCard } from '../components/work-site-card';
import { useWorkSiteRepository } from '../work-site-repository-context';

/** The dispatcher's view of a work site, with the entries for radio calls. */
export function WorkSiteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const repository = useWorkSiteRepository();
  const planQuery = usePlanDetail(id);
  const siteQuery = useApiQuery({
    queryKey: ['work-sites', id],
    loadData: () => repository.getWorkSite(id),
    refreshOn: ['work-site:changed', 'line:changed'],
  });
  const openSite = siteQuery.data?.endedAt === null ? siteQuery.data : null;

  return (
    <Screen
      title={formatMessage('workSite.title')}
      footer={openSite && <ReportButtons workSite={openSite} />}
      onRefresh={() => Promise.all([siteQuery.refetch(), planQuery.refetch()])}
    >
      <QueryView query={siteQuery}>
        {(workSite) => (
          <>
            <WorkSiteCard workSite={workSite}>
              {openSite?.cancelledAt === null && (
                <AppButton
                  variant="secondary"
                  icon={Send}
                  label={formatMessage('plan.sendOrder')}
                  onPress={() => router.push(`/order/new?planId=${id}`)}
                />
              )}
            </WorkSiteCard>
            <QueryView query={planQuery}>
              {(plan) => (
                <>
                  <Column>
                    <PlanContact contact={plan.contact} />
                    <PlanRow plan={plan} />
                  </Column>
                  <PlanHistory entries={plan.history} />
                </>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
