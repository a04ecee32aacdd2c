import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpEventLogRepository } from '@/features/event-log/data/http-event-log-repository';
import { EventLogRepositoryContext } from '@/features/event-log/presentation/event-log-repository-context';
import { HttpOrderRepository } from '@/features/orders/data/http-order-repository';
import { OrderCache } from '@/features/orders/data/order-cache';
import { reportOrderDeliveries } from '@/features/orders/data/report-order-deliveries';
import { announceCorrections } from '@/features/orders/presentation/announce-corrections';
import { announceOrders } from '@/features/orders/presentation/announce-orders';
import { OrderPopup } from '@/features/orders/presentation/components/order-popup';
import { OverdueOrderBadge } from '@/features/orders/presentation/components/overdue-order-badge';
import {
  OrderInboxContext,
  OrderRepositoryContext,
} from '@/features/orders/presentation/orders-context';
import { OrderInbox } from '@/features/orders/presentation/stores/order-inbox';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

const OrdersProvider = createProvider(
  OrderRepositoryContext,
  ({ api, fileStorage, lineSynchronizer, user }) => {
    const keyPrefix = [
      'orders',
      user.id,
      user.role,
      user.unitId ?? user.lineId,
    ].join(':');
    return new HttpOrderRepository({
      api,
      cache: new OrderCache(fileStorage, keyPrefix),
      getServerNowMs: () => lineSynchronizer.getServerNowMs(),
    });
  }
);

function TerminalOrdersProvider({ children }: PropsWithChildren): ReactNode {
  const {
    announcer,
    clock,
    keyValueStorage,
    lineSynchronizer,
    outbox,
    socket,
    user,
  } = useUserDependencies();
  const [inbox] = useState(
    () =>
      new OrderInbox({
        lineSynchronizer,
        outbox,
        keyValueStorage,
        userId: user.id,
        storageKey: `sent-confirmations:${user.id}`,
      })
  );
  useEffect(
    () => announceOrders(inbox, { announcer, clock }),
    [inbox, announcer, clock]
  );
  useEffect(() => inbox.watchOrders(), [inbox]);
  useEffect(
    () => reportOrderDeliveries({ socket, lineSynchronizer }),
    [socket, lineSynchronizer]
  );
  return <OrderInboxContext value={inbox}>{children}</OrderInboxContext>;
}

function UnitOrdersProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useUserDependencies();
  useEffect(() => announceCorrections(dependencies), [dependencies]);
  return children;
}

export const ordersWiring: readonly FeatureWiring[] = [
  { roles: ['dispatcher', 'unit', 'driver'], Provider: OrdersProvider },
  { roles: ['unit'], Provider: UnitOrdersProvider },
  { roles: ['driver'], Provider: TerminalOrdersProvider, Overlay: OrderPopup },
  {
    roles: ['dispatcher'],
    Provider: createProvider(
      EventLogRepositoryContext,
      ({ api }) => new HttpEventLogRepository(api)
    ),
    tabBadges: { orders: OverdueOrderBadge },
  },
];
