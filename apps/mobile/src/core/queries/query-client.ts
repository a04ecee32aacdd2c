import { QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { AppResult } from '../errors/app-error';

/** A failed request shows its error at once; a reconnect or the user retries it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** TanStack Query expects a failure as a rejection. */
export async function unwrapResult<Value>(
  pendingResult: AppResult<Value>
): Promise<Value> {
  const result = await pendingResult;
  if (result.isErr()) throw result.error;
  return result.value;
}

/**
 * Reloads the queries that match `filters`. A request in flight may predate the
 * change, so it is followed by another; a burst of calls shares both requests.
 */
export async function reloadQueries(
  queryClient: QueryClient,
  filters?: QueryFilters
): Promise<void> {
  const hasRequestInFlight = queryClient.isFetching(filters) > 0;
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  if (hasRequestInFlight)
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}
