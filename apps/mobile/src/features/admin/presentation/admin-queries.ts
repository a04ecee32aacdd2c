import type { LineSummary, TablePath, Unit, User } from '@railhead/contracts';

import { loadAllPages } from '@/core/api/load-all-pages';
import type { AppResult } from '@/core/errors/app-error';
import {
  type ApiQuery,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from '@/core/queries/use-api-query';

import type { TableContent } from '../domain/line-repository';
import type {
  RecordFilter,
  RecordRepository,
} from '../domain/record-repository';
import { useAdminRepositories } from './admin-repositories';

export function listAllRecords<Item, Fields>(
  repository: RecordRepository<Item, Fields>,
  filter: RecordFilter = {}
): AppResult<readonly Item[]> {
  return loadAllPages((cursor) => repository.listRecords(filter, cursor));
}

export function useAllLines(): ApiQuery<readonly LineSummary[]> {
  const { lines } = useAdminRepositories();
  return useApiQuery({
    queryKey: ['admin', 'all-lines'],
    loadData: () => loadAllPages((cursor) => lines.listLines(cursor)),
  });
}

export function useAllUnits(): ApiQuery<readonly Unit[]> {
  const { units } = useAdminRepositories();
  return useApiQuery({
    queryKey: ['admin', 'all-units'],
    loadData: () => listAllRecords(units),
  });
}

export function useUserPages(filter: RecordFilter): PagedQuery<User> {
  const { users } = useAdminRepositories();
  return usePagedQuery({
    queryKey: ['admin', 'users', filter],
    keepsPreviousItems: filter.search !== undefined,
    loadPage: (cursor) => users.listRecords(filter, cursor),
  });
}

export function useLineSummary(id: string): ApiQuery<LineSummary> {
  const { lines } = useAdminRepositories();
  return useApiQuery({
    queryKey: ['admin', 'line', id],
    loadData: () => lines.getLine(id),
  });
}

export function useTableContent(path: TablePath): ApiQuery<TableContent> {
  const { lines } = useAdminRepositories();
  return useApiQuery({
    queryKey: ['admin', 'table', path],
    loadData: () => lines.getTable(path),
  });
}
