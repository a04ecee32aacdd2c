import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { PagedQuery } from '../queries/use-api-query';
import { spacing } from '../theme/theme';
import { QueryView } from './query-view';
import { ErrorState, LoadingState } from './state-views';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PagedListProps<Item> {
  readonly query: PagedQuery<Item>;
  readonly renderItem: (item: Item) => ReactElement;
  readonly emptyState: ReactNode;
  /** Replaces the default view of a first page that failed to load. */
  readonly errorState?: ReactElement;
  /** Scrolls with the list, and is also shown while it is loading or failed. */
  readonly header?: ReactElement;
}

function RowSeparator(): ReactNode {
  return <Divider />;
}

function NextPageState({
  query,
}: {
  readonly query: PagedQuery<unknown>;
}): ReactNode {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (query.isFetchNextPageError)
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  return null;
}

/** A virtualized list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { readonly id: string | number }>({
  query,
  renderItem,
  emptyState,
  errorState,
  header,
}: PagedListProps<Item>): ReactNode {
  const pullToRefresh = usePullToRefresh(query.refetch);

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage)
      void query.fetchNextPage();
  };

  return (
    <FlashList
      {...pullToRefresh}
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      // The default would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.isLoadingError && errorState ? (
          errorState
        ) : (
          <QueryView query={query}>{() => emptyState}</QueryView>
        )
      }
      ListFooterComponent={<NextPageState query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
