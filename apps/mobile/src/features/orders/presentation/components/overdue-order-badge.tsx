import { isReceiptOverdue } from '@railhead/domain';
import type { ReactNode } from 'react';

import { CountBadge } from '@/core/components';
import { useLiveLine } from '@/core/live-line/use-live-line';

export function OverdueOrderBadge(): ReactNode {
  const overdueCount = useLiveLine(
    ({ orders }) =>
      orders.filter((order) => order.receipts.some(isReceiptOverdue)).length
  );
  return <CountBadge count={overdueCount} tone="danger" />;
}
