import { once } from 'es-toolkit/function';
import { createWorkletRuntime, scheduleOnRN } from 'react-native-worklets';

import type { Clock, DeviceSystem, Unsubscribe } from '@/core/adapters/system';

const TICK_INTERVAL_MS = 1000;

interface Timer {
  readonly dueAtMs: number;
  readonly runCallback: () => void;
}

/** Calls `onTick` on the JavaScript thread from a thread that Android does not pause. */
function startTickerThread(onTick: () => void): unknown {
  return createWorkletRuntime({
    name: 'clock-ticker',
    initializer: () => {
      'worklet';
      setInterval(() => scheduleOnRN(onTick), TICK_INTERVAL_MS);
    },
  });
}

/**
 * Android pauses React Native's timers in the background. The timers of this
 * clock still fire there, at most `TICK_INTERVAL_MS` late.
 */
export function createBackgroundClock(
  system: Pick<DeviceSystem, 'watchForeground'>
): Clock {
  const timers = new Set<Timer>();

  function runDueTimers(): void {
    for (const { dueAtMs, runCallback } of timers) {
      if (dueAtMs <= Date.now()) runCallback();
    }
  }

  function scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const cancelTimer = (): void => {
      clearTimeout(timeoutId);
      timers.delete(timer);
    };
    const runCallback = (): void => {
      cancelTimer();
      callback();
    };
    const timer = { dueAtMs: Date.now() + delayMs, runCallback };
    const timeoutId = setTimeout(runCallback, delayMs);
    timers.add(timer);
    return cancelTimer;
  }

  function scheduleInterval(
    callback: () => void,
    intervalMs: number
  ): Unsubscribe {
    const runIteration = (): void => {
      cancelTimer = scheduleTimeout(runIteration, intervalMs);
      callback();
    };
    let cancelTimer = scheduleTimeout(runIteration, intervalMs);
    return () => cancelTimer();
  }

  // `once` also retains the runtime, which would stop when garbage collected.
  const ensureTicker = once(() => startTickerThread(runDueTimers));
  system.watchForeground((isInForeground) => {
    if (!isInForeground) ensureTicker();
  });

  return { getNowMs: () => Date.now(), scheduleTimeout, scheduleInterval };
}
