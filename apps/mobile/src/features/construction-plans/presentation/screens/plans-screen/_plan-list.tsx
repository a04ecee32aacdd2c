import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import {
  AppButton,
  Column,
  EmptyState,
  type ListSelection,
  PagedList,
  Screen,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { usePagedQuery } from '@/core/queries/use-api-query';
import { useUser } from '@/core/session/use-user';
import { useLineDate } from '@/core/time/use-line-time';

import { type PlanFilter, toPlanQuery } from '../../../domain/plan-filter';
import { PlanRow, UnsentPlanRow } from '../../components/plan-row';
import { usePlanRepository, useUnsentPlans } from '../../plan-queries';
import { PlanFilters } from './_plan-filters';

export function PlanList({ selectedId, openItem }: ListSelection): ReactNode {
  const repository = usePlanRepository();
  const line = useLine();
  const today = useLineDate();
  const isUnit = useUser().role === 'unit';
  const unsentPlans = useUnsentPlans();
  const [selectedFilter, setSelectedFilter] = useState<PlanFilter>({
    period: 'upcoming',
    date: today,
    status: undefined,
  });
  const filter =
    selectedFilter.period === 'upcoming'
      ? { ...selectedFilter, date: today }
      : selectedFilter;
  const planQuery = toPlanQuery(filter, line.timeZone);
  const query = usePagedQuery({
    queryKey: ['plans', 'list', planQuery],
    loadPage: (cursor) => repository.listPlans({ ...planQuery, cursor }),
    refreshOn: ['plan:changed'],
  });

  return (
    <Screen
      layout="list"
      title={formatMessage('tab.plans')}
      footer={
        isUnit && (
          <AppButton
            icon={Plus}
            label={formatMessage('plans.new')}
            onPress={() => router.push('/plan/new')}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          <Column gap="sm">
            <PlanFilters filter={filter} onChange={setSelectedFilter} />
            {unsentPlans.map((unsentPlan) => (
              <UnsentPlanRow key={unsentPlan.planId} unsentPlan={unsentPlan} />
            ))}
          </Column>
        }
        renderItem={(plan) => (
          <PlanRow
            plan={plan}
            isSelected={plan.id === selectedId}
            onPress={() => openItem(plan.id)}
          />
        )}
        emptyState={
          unsentPlans.length === 0 && (
            <EmptyState
              icon={ClipboardList}
              title={formatMessage('plans.empty')}
              message={formatMessage(
                isUnit ? 'plans.empty.unit' : 'plans.empty.dispatcher'
              )}
            />
          )
        }
      />
    </Screen>
  );
}
