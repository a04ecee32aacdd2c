import { MS_PER_SECOND } from '@railhead/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/core/adapters/system';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';

import type { Alert, AlertSource } from '../../domain/alert';
import { AlertAnnouncer } from '../../domain/alert-announcer';

export interface AlertStore {
  /** Most urgent first. */
  readonly alerts: readonly Alert[];
  /** Follows the line and the clock outside React, so that it also runs in the background. */
  startMonitoring(): Unsubscribe;
  refreshAlerts(): void;
  /** Stops the repeats of an alert on this device, and hides it if it is past. */
  acknowledgeAlert(id: string): void;
}

export function createAlertStore(
  {
    lineSynchronizer,
    clock,
    announcer,
  }: Pick<UserDependencies, 'lineSynchronizer' | 'clock' | 'announcer'>,
  listAlerts: AlertSource
): StoreApi<AlertStore> {
  const alertAnnouncer = new AlertAnnouncer(announcer);
  let acknowledgedIds: string[] = [];

  const applyAcknowledgement = (alert: Alert): Alert[] => {
    if (!acknowledgedIds.includes(alert.id)) return [alert];
    return alert.isPast ? [] : [{ ...alert, repeatIntervalMs: undefined }];
  };

  return createStore<AlertStore>((setState, getState) => ({
    alerts: [],

    startMonitoring() {
      const { refreshAlerts } = getState();
      const unsubscribe = lineSynchronizer.store.subscribe(refreshAlerts);
      const cancelInterval = clock.scheduleInterval(
        refreshAlerts,
        MS_PER_SECOND
      );
      refreshAlerts();
      return () => {
        unsubscribe();
        cancelInterval();
      };
    },

    refreshAlerts() {
      const { liveLine, connection, syncedAtMs } =
        lineSynchronizer.store.getState();
      if (!liveLine) return;
      const nowMs = lineSynchronizer.getServerNowMs();
      const currentAlerts = listAlerts({
        liveLine,
        connection,
        syncedAtMs,
        nowMs,
      });
      // An alert that ends and returns needs a new acknowledgement.
      acknowledgedIds = acknowledgedIds.filter((id) =>
        currentAlerts.some((alert) => alert.id === id)
      );

      const alerts = currentAlerts.flatMap(applyAcknowledgement);
      alertAnnouncer.updateAlerts(alerts, nowMs);
      setState({ alerts: replaceEqualDeep(getState().alerts, alerts) });
    },

    acknowledgeAlert(id) {
      acknowledgedIds.push(id);
      announcer.cancelAnnouncement(id);
      getState().refreshAlerts();
    },
  }));
}
