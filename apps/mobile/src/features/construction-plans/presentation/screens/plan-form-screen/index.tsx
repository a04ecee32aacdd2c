import { localDateSchema } from '@railhead/contracts';
import { addLocalDays } from '@railhead/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useLine } from '@/core/live-line/use-live-line';
import { useLineDate } from '@/core/time/use-line-time';

import {
  copyPlanToDate,
  createEmptyInput,
  linkWeeklyPlan,
  toPlanInput,
} from '../../../domain/plan-input';
import { useUnsentPlans } from '../../plan-queries';
import { PlanForm } from './_plan-form';
import { PlanLoader } from './_plan-loader';

/** With `copyDate`, copies the plan `sourcePlanId`; without it, adds a daily plan to that weekly plan. */
export function NewPlanScreen(): ReactNode {
  const params = useLocalSearchParams<{
    sourcePlanId?: string;
    copyDate?: string;
  }>();
  const { system } = useDependencies();
  const { timeZone } = useLine();
  const [planId] = useState(() => system.createUuid());
  const emptyInput = createEmptyInput(addLocalDays(useLineDate(), 1), timeZone);
  const copyDate = localDateSchema.safeParse(params.copyDate).data;

  if (!params.sourcePlanId)
    return <PlanForm isNew planId={planId} input={emptyInput} />;
  return (
    <PlanLoader planId={params.sourcePlanId}>
      {(source) => (
        <PlanForm
          isNew
          planId={planId}
          input={
            copyDate
              ? copyPlanToDate(source, copyDate, timeZone)
              : linkWeeklyPlan(
                  { ...emptyInput, contact: source.contact },
                  source,
                  timeZone
                )
          }
        />
      )}
    </PlanLoader>
  );
}

/** Edits the unsent version of a plan if there is one, and otherwise the stored one. */
export function EditPlanScreen(): ReactNode {
  const { planId, outboxItemId } = useLocalSearchParams<{
    planId?: string;
    outboxItemId?: string;
  }>();
  const unsentPlans = useUnsentPlans();
  // Retained, so that the form stays open if the item is sent in the meantime.
  const [unsentPlan] = useState(() =>
    unsentPlans.find(
      (plan) => plan.planId === planId || plan.firstItem.id === outboxItemId
    )
  );

  if (unsentPlan) {
    return (
      <PlanForm
        isNew={false}
        planId={unsentPlan.planId}
        input={unsentPlan.input}
        rejectReason={unsentPlan.firstItem.errorMessage}
      />
    );
  }
  if (!planId) return <Redirect href="/plans" />;
  return (
    <PlanLoader planId={planId}>
      {(plan) => (
        <PlanForm
          isNew={false}
          planId={planId}
          input={toPlanInput(plan)}
          rejectReason={plan.rejectReason}
        />
      )}
    </PlanLoader>
  );
}
