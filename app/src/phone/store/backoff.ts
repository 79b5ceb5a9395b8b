import type { Clock, Stop } from '../device/device.ts';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 2 * 60_000;

interface Backoff {
  /** Sets the one pending retry, each time twice as far off. */
  schedule(): void;
  /** Cancels it, and starts from the shortest wait again. */
  reset(): void;
}

export function createBackoff(clock: Clock, retry: () => void): Backoff {
  let waitMs = FIRST_WAIT_MS;
  let cancel: Stop | undefined;

  return {
    schedule() {
      cancel?.();
      cancel = clock.after(waitMs, retry);
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    },
    reset() {
      cancel?.();
      waitMs = FIRST_WAIT_MS;
    },
  };
}
