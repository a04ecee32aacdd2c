/** 09:00 on Friday 8 January 2027 in Asia/Shanghai, the zone of the test line. */
export const TEST_START_MS = Date.parse('2027-01-08T01:00:00.000Z');

/** A clock for the server and the app that moves only when a test advances it. */
export class FakeClock {
  nowMs;
  timers = new Set();

  constructor(nowMs = TEST_START_MS) {
    this.nowMs = nowMs;
  }

  getNowMs() {
    return this.nowMs;
  }

  scheduleTimeout(callback, delayMs) {
    return this.addTimer({ callback, dueMs: this.nowMs + delayMs });
  }

  scheduleInterval(callback, intervalMs) {
    return this.addTimer({
      callback,
      dueMs: this.nowMs + intervalMs,
      intervalMs,
    });
  }

  /** Jumps forward, then runs and awaits each due timer once, earliest first. */
  async advanceTime(durationMs) {
    this.nowMs += durationMs;
    const dueTimers = [...this.timers]
      .filter((timer) => timer.dueMs <= this.nowMs)
      .sort((a, b) => a.dueMs - b.dueMs);
    for (const timer of dueTimers) {
      if (!this.timers.has(timer)) continue;
      if (timer.intervalMs) timer.dueMs = this.nowMs + timer.intervalMs;
      else this.timers.delete(timer);
      await timer.callback();
    }
  }

  addTimer(timer) {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }
}
