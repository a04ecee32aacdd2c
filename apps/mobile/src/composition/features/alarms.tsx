import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { HttpAlarmRepository } from '@/features/alarms/data/http-alarm-repository';
import type { AlertSource } from '@/features/alarms/domain/alert';
import { listCheckedInSites } from '@/features/alarms/domain/crew-status';
import { createCrewAlertSource } from '@/features/alarms/presentation/alerts/crew-alert-source';
import { createDispatcherAlertSource } from '@/features/alarms/presentation/alerts/dispatcher-alert-source';
import { createDriverAlertSource } from '@/features/alarms/presentation/alerts/driver-alert-source';
import { AlarmBadge } from '@/features/alarms/presentation/components/alarm-badge';
import { DispatcherBanner } from '@/features/alarms/presentation/components/dispatcher-banner';
import { WarningBanner } from '@/features/alarms/presentation/components/warning-banner';
import {
  type AlertStore,
  createAlertStore,
} from '@/features/alarms/presentation/stores/alert-store';
import {
  AlarmRepositoryContext,
  AlertStoreContext,
} from '@/features/alarms/presentation/use-alerts';
import { useForegroundGuard } from '@/features/alarms/presentation/use-foreground-guard';
import { useTerminalStore } from '@/features/terminal/presentation/use-terminal';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

function useMonitoredStore(
  createSource: () => AlertSource
): StoreApi<AlertStore> {
  const dependencies = useUserDependencies();
  const [store] = useState(() =>
    createAlertStore(dependencies, createSource())
  );
  useEffect(() => store.getState().startMonitoring(), [store]);
  return store;
}

function useNotificationPermission(isNeeded: boolean): void {
  const { notifier } = useUserDependencies();
  useEffect(() => {
    if (isNeeded) void notifier.requestPermission();
  }, [notifier, isNeeded]);
}

function DriverAlertsProvider({ children }: PropsWithChildren): ReactNode {
  const { user } = useUserDependencies();
  const terminalStore = useTerminalStore();
  const store = useMonitoredStore(() =>
    createDriverAlertSource(user.id, () => {
      const { position, hasOwnPosition } = terminalStore.getState();
      return hasOwnPosition ? position : null;
    })
  );
  useEffect(
    () => terminalStore.subscribe(store.getState().refreshAlerts),
    [terminalStore, store]
  );
  return <AlertStoreContext value={store}>{children}</AlertStoreContext>;
}

function CrewAlertsProvider({ children }: PropsWithChildren): ReactNode {
  const { user, lineSynchronizer, socket } = useUserDependencies();
  const store = useMonitoredStore(() => createCrewAlertSource(user.unitId));
  const isCheckedIn = useLiveLine(
    ({ workSites }) => listCheckedInSites(workSites, user.unitId).length > 0
  );
  useEffect(() => {
    // The snapshot of a unit holds positions only while it is checked in.
    if (isCheckedIn && socket.connected)
      void lineSynchronizer.refreshSnapshot();
  }, [lineSynchronizer, socket, isCheckedIn]);
  useNotificationPermission(isCheckedIn);
  useForegroundGuard(isCheckedIn);
  return <AlertStoreContext value={store}>{children}</AlertStoreContext>;
}

function DispatcherAlertsProvider({ children }: PropsWithChildren): ReactNode {
  const store = useMonitoredStore(createDispatcherAlertSource);
  useNotificationPermission(true);
  return <AlertStoreContext value={store}>{children}</AlertStoreContext>;
}

export const alarmsWiring: readonly FeatureWiring[] = [
  { roles: ['driver'], Provider: DriverAlertsProvider, Banner: WarningBanner },
  { roles: ['unit'], Provider: CrewAlertsProvider, Banner: WarningBanner },
  {
    roles: ['dispatcher'],
    Provider: createProvider(
      AlarmRepositoryContext,
      ({ api }) => new HttpAlarmRepository(api)
    ),
  },
  {
    roles: ['dispatcher'],
    Provider: DispatcherAlertsProvider,
    Banner: DispatcherBanner,
    tabBadges: { diagram: AlarmBadge },
  },
];
