import type { ReactNode } from 'react';

import type { ApiQuery } from '../queries/use-api-query';
import { ErrorState, LoadingState } from './state-views';

interface QueryViewProps<Data> {
  readonly query: ApiQuery<Data>;
  readonly children: (data: Data) => ReactNode;
}

/** Loaded data stays visible when a later reload fails. */
export function QueryView<Data>({
  query,
  children: renderData,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return renderData(query.data);
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
