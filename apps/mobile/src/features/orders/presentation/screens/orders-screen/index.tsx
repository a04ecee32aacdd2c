import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { EmptyState, SplitView } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { OrderDetail } from '../order-screen';
import { OrderRegister } from './_order-register';

export function OrdersScreen(): ReactNode {
  return (
    <SplitView
      renderList={(selection) => <OrderRegister {...selection} />}
      renderDetail={(orderId) => <OrderDetail orderId={orderId} />}
      getDetailHref={(orderId) => `/order/${orderId}`}
      emptyDetail={
        <EmptyState
          icon={FileText}
          title={formatMessage('orders.selectOrder')}
        />
      }
    />
  );
}
