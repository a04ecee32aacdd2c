import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useUser } from '@/core/session/use-user';

import { OrderDocumentView } from './order-document-screen';
import { OrderStatusView } from './order-status-screen';

/** A unit's order has no receipts to follow, so a unit goes straight to the document. */
export function OrderDetail({
  orderId,
}: {
  readonly orderId: string;
}): ReactNode {
  const { role } = useUser();
  return role === 'unit' ? (
    <OrderDocumentView orderId={orderId} />
  ) : (
    <OrderStatusView orderId={orderId} />
  );
}

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDetail orderId={id} />;
}
