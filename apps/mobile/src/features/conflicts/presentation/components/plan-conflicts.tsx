import type { PlanType } from '@railhead/domain';
import type { ReactNode } from 'react';

import { AppText, QueryView, Section } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiQuery } from '@/core/queries/use-api-query';

import { CONFLICT_EVENTS, useConflictRepository } from '../conflict-queries';
import { ConflictRow } from './conflict-row';

interface PlanConflictsProps {
  readonly planId: string;
  readonly type: PlanType;
}

/** The planned trips that cross the work site of a construction plan. For dispatchers. */
export function PlanConflicts({ planId, type }: PlanConflictsProps): ReactNode {
  const repository = useConflictRepository();
  const query = useApiQuery({
    queryKey: ['conflicts', 'plan', planId],
    loadData: () => repository.listPlanConflicts(planId),
    refreshOn: [...CONFLICT_EVENTS, 'plan:changed'],
  });
  return (
    <Section title={formatMessage('conflict.planTitle')}>
      <QueryView query={query}>
        {(conflicts) =>
          conflicts.length === 0 ? (
            <AppText tone="neutral">
              {formatMessage(`conflict.planClear.${type}`)}
            </AppText>
          ) : (
            conflicts.map((conflict) => (
              <ConflictRow
                key={conflict.runningPlanId}
                conflict={conflict}
                currentRecordId={planId}
              />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
