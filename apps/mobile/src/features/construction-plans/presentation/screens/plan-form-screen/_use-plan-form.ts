import { type ConstructionPlan, planFieldsSchema } from '@railhead/contracts';
import { getLocalDayRange, listPlanErrors } from '@railhead/domain';
import type { UseFormReturn } from 'react-hook-form';

import { loadAllPages } from '@/core/api/load-all-pages';
import { useAppForm } from '@/core/forms';
import { useLine } from '@/core/live-line/use-live-line';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useLineDate } from '@/core/time/use-line-time';

import type { PlanInput } from '../../../domain/plan-input';
import { usePlanRepository } from '../../plan-queries';

export type PlanFormState = UseFormReturn<PlanInput>;

/** The unit's current and future weekly plans that a daily plan can link to. */
export function useWeeklyPlans(): ConstructionPlan[] {
  const repository = usePlanRepository();
  const from = getLocalDayRange(useLineDate(), useLine().timeZone).startAt;
  const { data: plans = [] } = useApiQuery({
    queryKey: ['plans', 'weekly', from],
    loadData: () =>
      loadAllPages((cursor) =>
        repository.listPlans({ type: 'weekly', sort: 'earliest', from, cursor })
      ),
    refreshOn: ['plan:changed'],
  });
  return plans.filter(({ status }) => status !== 'cancelled');
}

export function usePlanForm(
  input: PlanInput,
  weeklyPlans: readonly ConstructionPlan[]
): PlanFormState {
  const line = useLine();
  const schema = planFieldsSchema.superRefine(
    (plan, context) => {
      const weeklyPlan =
        weeklyPlans.find(({ id }) => id === plan.parentWeeklyId) ?? null;
      for (const { path, message } of listPlanErrors(plan, {
        line,
        weeklyPlan,
      })) {
        context.addIssue({ code: 'custom', path: [path], message });
      }
    },
    // By default a refinement is skipped while any field is still empty.
    { when: () => true }
  );
  return useAppForm(schema, input);
}
