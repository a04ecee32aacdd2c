import type { Clock } from '@/core/adapters/system';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  scheduleInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
