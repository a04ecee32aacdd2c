import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { AlarmRepository } from '../domain/alarm-repository';
import type { Alert } from '../domain/alert';
import type { AlertStore } from './stores/alert-store';

export const [AlarmRepositoryProvider, useAlarmRepository] =
  createRequiredContext<AlarmRepository>('AlarmRepositoryProvider');

export const [AlertStoreProvider, useAlertStore] =
  createRequiredContext<StoreApi<AlertStore>>('AlertStoreProvider');

export function useAlerts(): readonly Alert[] {
  return useStore(useAlertStore(), ({ alerts }) => alerts);
}
