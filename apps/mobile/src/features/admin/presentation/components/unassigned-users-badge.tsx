import type { ReactNode } from 'react';

import { CountBadge } from '@/core/components';

import { useUserPages } from '../admin-queries';

/** Users awaiting assignment come first, so the first page holds them. */
export function UnassignedUsersBadge(): ReactNode {
  const { data: users = [] } = useUserPages({});
  const count = users.filter((user) => user.active && !user.role).length;
  return <CountBadge count={count} tone="warning" />;
}
