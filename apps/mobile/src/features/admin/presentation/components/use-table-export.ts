import type { TablePath } from '@railhead/contracts';

import { useCsvExport } from '@/core/printing/use-csv-export';

import { useAdminRepositories } from '../admin-repositories';

export function useTableExport(
  path: TablePath
): ReturnType<typeof useCsvExport> {
  const { lines } = useAdminRepositories();
  return useCsvExport(`${path.table}.csv`, () => lines.exportTable(path));
}
