import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { AlarmRepository } from '../domain/alarm-repository';
import type { Alert } from '../domain/alert';
import type { AlertStore } from './stores/alert-store';

export const [AlarmRepositoryContext, useAlarmRepository] =
  createRequiredContext<AlarmRepository>('AlarmRepositoryContext');

export const [AlertStoreContext, useAlertStore] =
  createRequiredContext<StoreApi<AlertStore>>('AlertStoreContext');

export function useAlerts(): readonly Alert[] {
  return useStore(useAlertStore(), ({ alerts }) => alerts);
}
