import { useRef } from 'react';

import { useDependencies } from '@/core/dependencies/app-dependencies';

const DOUBLE_TAP_WINDOW_MS = 600;

/** Ignores the second tap of a double tap, which would acknowledge the next alert unread. */
export function useDoubleTapGuard<Value>(
  handleTap: (value: Value) => void
): (value: Value) => void {
  const { clock } = useDependencies();
  const lastTapMsRef = useRef(-Infinity);
  return (value) => {
    const nowMs = clock.getNowMs();
    if (Math.abs(nowMs - lastTapMsRef.current) < DOUBLE_TAP_WINDOW_MS) return;
    lastTapMsRef.current = nowMs;
    handleTap(value);
  };
}
