// How much the time from a fix to its delivery may vary.
const JITTER_MS = 2000;
// Cached fixes can be delivered in a burst, which says nothing about how old they are.
const BURST_MS = 500;

interface Delivery {
  /** By the clock that stamped the fix. On Android that may be the satellites'. */
  stampedMs: number;
  /** By the phone's clock, which may be wrong by any amount. */
  arrivedMs: number;
}

/**
 * Gives a function that tells a fix's age in milliseconds, or null while that cannot be known.
 * One fix cannot show whether it is old or the phone's clock is fast. Two that arrive as far apart
 * as they were stamped are live, and so show how far apart the clocks are.
 */
export function createFixAgeEstimator(): (delivery: Delivery) => number | null {
  let clockOffsetMs: number | null = null;
  let previous: Delivery | null = null;

  return function ageOf(delivery) {
    const lagMs = delivery.arrivedMs - delivery.stampedMs;
    if (clockOffsetMs === null && Math.abs(lagMs) <= JITTER_MS) clockOffsetMs = 0;

    if (previous === null || Math.abs(delivery.arrivedMs - previous.arrivedMs) >= BURST_MS) {
      if (previous !== null && areInStep(previous, delivery)) clockOffsetMs = lagMs;
      previous = delivery;
    }
    if (clockOffsetMs === null) return null;

    const ageMs = lagMs - clockOffsetMs;
    // A fix from the future means that a clock has been changed since the offset was measured.
    return ageMs < -JITTER_MS ? null : Math.max(ageMs, 0);
  };
}

function areInStep(first: Delivery, second: Delivery): boolean {
  const arrivedApartMs = second.arrivedMs - first.arrivedMs;
  const stampedApartMs = second.stampedMs - first.stampedMs;
  return stampedApartMs > 0 && Math.abs(arrivedApartMs - stampedApartMs) <= JITTER_MS;
}
