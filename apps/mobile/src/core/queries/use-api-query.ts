import type { LineChanges } from '@railhead/contracts';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PageLoader } from '../api/load-all-pages';
import { useUserDependencies } from '../dependencies/user-dependencies';
import type { AppError, AppResult } from '../errors/app-error';
import { reloadQueries, unwrapResult } from './query-client';

interface SharedOptions {
  readonly queryKey: QueryKey;
  readonly enabled?: boolean;
  /** Server events after which the query reloads. */
  readonly refreshOn?: readonly (keyof LineChanges)[];
}

interface ApiQueryOptions<Data>
  extends
    SharedOptions,
    Pick<
      UseQueryOptions<Data, AppError>,
      'staleTime' | 'refetchInterval' | 'placeholderData'
    > {
  readonly loadData: () => AppResult<Data>;
}

interface PagedQueryOptions<Item> extends SharedOptions {
  readonly loadPage: PageLoader<Item>;
  /** Shows the items of the previous `queryKey` while the next loads, as a search does. */
  readonly keepsPreviousItems?: boolean;
}

export type ApiQuery<Data> = UseQueryResult<Data, AppError>;
export type PagedQuery<Item> = UseInfiniteQueryResult<
  readonly Item[],
  AppError
>;

function useRefreshOnEvents(
  queryKey: QueryKey,
  eventNames: readonly string[] = []
): void {
  const { socket, queryClient } = useUserDependencies();
  const handleEvent = useEffectEvent((name: string) => {
    if (eventNames.includes(name))
      void reloadQueries(queryClient, { queryKey, exact: true });
  });
  useEffect(() => {
    const listener = (name: string): void => handleEvent(name);
    socket.onAny(listener);
    return () => void socket.offAny(listener);
  }, [socket]);
}

export function useApiQuery<Data>({
  loadData,
  refreshOn,
  ...options
}: ApiQueryOptions<Data>): ApiQuery<Data> {
  useRefreshOnEvents(options.queryKey, refreshOn);
  return useQuery({ ...options, queryFn: () => unwrapResult(loadData()) });
}

/** `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  loadPage,
  keepsPreviousItems,
  refreshOn,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  useRefreshOnEvents(options.queryKey, refreshOn);
  return useInfiniteQuery({
    ...options,
    initialPageParam: '',
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    queryFn: ({ pageParam }) => unwrapResult(loadPage(pageParam || undefined)),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
