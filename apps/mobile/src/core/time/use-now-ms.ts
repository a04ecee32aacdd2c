import { MS_PER_SECOND } from '@railhead/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { useUserDependencies } from '../dependencies/user-dependencies';

/** A primitive derived from the server's time. Checked each second; renders only when it changes. */
export function useTimedValue<
  Value extends string | number | boolean | null | undefined,
>(deriveValue: (nowMs: number) => Value): Value {
  const { clock, lineSynchronizer } = useUserDependencies();
  const subscribeToClock = useCallback(
    (onTick: () => void) => clock.scheduleInterval(onTick, MS_PER_SECOND),
    [clock]
  );
  return useSyncExternalStore(subscribeToClock, () =>
    deriveValue(lineSynchronizer.getServerNowMs())
  );
}

/** The server's time, rounded down to `resolutionMs`. */
export function useNowMs(resolutionMs = MS_PER_SECOND): number {
  return useTimedValue((nowMs) => nowMs - (nowMs % resolutionMs));
}
