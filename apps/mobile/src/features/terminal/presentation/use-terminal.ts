import type { Train } from '@railhead/contracts';
import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/core/dependencies/create-required-context';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';

import type { TerminalStore } from './stores/terminal-store';

export const [TerminalStoreContext, useTerminalStore] = createRequiredContext<
  StoreApi<TerminalStore>
>('TerminalStoreContext');

export function useTerminal<Value>(
  selectValue: (store: TerminalStore) => Value
): Value {
  return useStore(useTerminalStore(), selectValue);
}

/** The train that the signed-in user drives. */
export function useOwnTrain(): Train | undefined {
  const { id } = useUser();
  return useLiveLine(({ trains }) =>
    trains.find(({ driverUserId }) => driverUserId === id)
  );
}
