import { useState } from 'react';

interface PullToRefresh {
  readonly refreshing: boolean;
  readonly onRefresh: () => void;
}

/** Shows the spinner for a pull only, not for a reload in the background. */
export function usePullToRefresh(
  reloadData: (() => Promise<unknown>) | undefined
): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: async () => {
      setRefreshing(true);
      await reloadData?.();
      setRefreshing(false);
    },
  };
}
