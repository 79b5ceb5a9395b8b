import type { Instant } from '@tracking/domain/time';
import type { Clock } from '../src/phone/device/device.ts';

export interface TestClock extends Clock {
  /** Jumps ahead, then fires the timers that have come due. */
  pass(ms: number): void;
  /** Jumps ahead and fires nothing, as for an app that is asleep. */
  skip(ms: number): void;
  /** Sets the phone's clock this far ahead of the true time. No time passes. */
  setWrongBy(ms: number): void;
  /** The time, whatever the phone's clock says. */
  trueNow(): Instant;
  /** Timers die with the app. */
  dropTimers(): void;
}

/** Time passes only when a test says so, so a slow machine changes no result. */
export function createTestClock(): TestClock {
  let nowMs = Date.now();
  let errorMs = 0;
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  return {
    now: () => new Date(nowMs + errorMs).toISOString(),
    trueNow: () => new Date(nowMs).toISOString(),
    after(ms, callback) {
      const timer = { dueMs: nowMs + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    pass(ms) {
      nowMs += ms;
      const due = [...timers].filter((timer) => timer.dueMs <= nowMs);
      for (const timer of due.sort((a, b) => a.dueMs - b.dueMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
    skip(ms) {
      nowMs += ms;
    },
    setWrongBy(ms) {
      errorMs = ms;
    },
    dropTimers: () => timers.clear(),
  };
}
