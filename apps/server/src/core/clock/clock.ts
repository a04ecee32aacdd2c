/** The only source of the current time and of periodic work in the server. */
export abstract class Clock {
  abstract getNowMs(): number;

  /** Returns a function that cancels the interval. */
  abstract scheduleInterval(
    callback: () => Promise<void>,
    intervalMs: number
  ): () => void;
}

export class SystemClock implements Clock {
  getNowMs(): number {
    return Date.now();
  }

  scheduleInterval(
    callback: () => Promise<void>,
    intervalMs: number
  ): () => void {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  }
}
