import type { ConstructionPlan, PlanDetail } from '@railhead/contracts';
import type { UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { createRequiredContext } from '@/core/dependencies/create-required-context';
import type { AppError } from '@/core/errors/app-error';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

import type { PlanDecision, PlanRepository } from '../domain/plan-repository';
import { listUnsentPlans, type UnsentPlan } from '../domain/unsent-plans';

export const [PlanRepositoryContext, usePlanRepository] =
  createRequiredContext<PlanRepository>('PlanRepositoryContext');

export function usePlanDetail(planId: string): ApiQuery<PlanDetail> {
  const repository = usePlanRepository();
  return useApiQuery({
    queryKey: ['plans', 'detail', planId],
    loadData: () => repository.getPlan(planId),
    refreshOn: ['plan:changed'],
  });
}

export function useUnsentPlans(): UnsentPlan[] {
  return listUnsentPlans(useOutboxItems());
}

interface DecisionCallbacks {
  readonly onSuccess?: () => void;
  readonly onError?: (error: AppError) => void;
}

export function usePlanDecision({
  onSuccess,
  onError,
}: DecisionCallbacks = {}): UseMutationResult<
  ConstructionPlan,
  AppError,
  PlanDecision
> {
  const repository = usePlanRepository();
  const { haptics } = useDependencies();
  return useApiMutation({
    sendWrite: (decision: PlanDecision, idempotencyKey) =>
      repository.sendDecision(decision, idempotencyKey),
    onSuccess: () => {
      haptics.playPattern('confirm');
      onSuccess?.();
    },
    onError,
  });
}
