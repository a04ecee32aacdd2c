import type {
  Compliance,
  ComplianceQuery,
  TrainTrajectory,
} from '@railhead/contracts';
import { MS_PER_MINUTE } from '@railhead/domain';

import { createRequiredContext } from '@/core/dependencies/create-required-context';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

import type { ComplianceRepository } from '../domain/compliance-repository';

/** Fixes publish no change event, so their results are polled. */
const COMPLIANCE_REFRESH_INTERVAL_MS = MS_PER_MINUTE / 2;
/** Live positions extend a trajectory; a reload only adds late uploads. */
const TRAJECTORY_REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;

export const [ComplianceRepositoryContext, useComplianceRepository] =
  createRequiredContext<ComplianceRepository>('ComplianceRepositoryContext');

export function useCompliance(query: ComplianceQuery): ApiQuery<Compliance> {
  const repository = useComplianceRepository();
  return useApiQuery({
    queryKey: ['compliance', query],
    loadData: () => repository.getCompliance(query),
    refreshOn: ['running-plan:changed'],
    refetchInterval: COMPLIANCE_REFRESH_INTERVAL_MS,
  });
}

export function useDayTrajectories(
  date: string
): ApiQuery<readonly TrainTrajectory[]> {
  const repository = useComplianceRepository();
  return useApiQuery({
    queryKey: ['trajectories', date],
    loadData: () => repository.listTrajectories(date),
    refetchInterval: TRAJECTORY_REFRESH_INTERVAL_MS,
  });
}
