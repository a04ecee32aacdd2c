import type { Line } from '@railhead/contracts';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserDependencies } from '../dependencies/user-dependencies';
import type { LiveLine } from './line-replica';
import type { ConnectionStatus, LineSyncState } from './line-synchronizer';

/** Renders when the selected value changes, compared shallowly. */
export function useLineSync<Value>(
  selectValue: (state: LineSyncState) => Value
): Value {
  return useStore(
    useUserDependencies().lineSynchronizer.store,
    useShallow(selectValue)
  );
}

/** For every role except the administrator; their screens open only once the line is loaded. */
export function useLiveLine<Value>(
  selectValue: (liveLine: LiveLine) => Value
): Value {
  return useLineSync(({ liveLine }) => {
    if (!liveLine)
      throw new Error(
        'useLiveLine was called for a user without a loaded line'
      );
    return selectValue(liveLine);
  });
}

export function useLine(): Line {
  return useLiveLine(({ line }) => line);
}

export function useConnection(): ConnectionStatus {
  return useLineSync(({ connection }) => connection);
}
