import { DAY_MS, MINUTE_MS } from '@tracking/domain/time';

const TOLERANCE_MS = 5 * MINUTE_MS;
// A longer jump of a wrong clock is taken for a new date, not for time that has passed.
const LONGEST_PAUSE_MS = 30 * DAY_MS;

/** What the app knows about the phone's clock. Times are in milliseconds since 1970. */
export interface Correction {
  /** Added to the phone's clock to give the app's time. */
  offsetMs: number;
  /** The app's time when the clock was last read. */
  nowMs: number;
  /** The last time that the server gave. */
  serverMs: number;
}

export function isClockWrong({ offsetMs }: Correction): boolean {
  return Math.abs(offsetMs) > TOLERANCE_MS;
}

/** Corrects by the server's time. The request left at `askedMs`, and its reply came at `nowMs`. */
export function afterServerTime(last: Correction, serverMs: number, askedMs: number): Correction {
  const phoneMs = last.nowMs - last.offsetMs;
  // The server read its clock at some point during the request, which may have been slow.
  const earliestMs = serverMs;
  const latestMs = serverMs + Math.max(last.nowMs - askedMs, 0);

  const nearestMs = Math.min(Math.max(last.nowMs, earliestMs), latestMs);
  const isOffsetStillRight = nearestMs === last.nowMs;
  // A clock that is a little fast is left alone. A slow one would date work before the server's.
  const isPhoneRight = phoneMs >= earliestMs && phoneMs <= latestMs + TOLERANCE_MS;

  const nowMs = isPhoneRight && !isOffsetStillRight ? phoneMs : nearestMs;
  return { offsetMs: nowMs - phoneMs, nowMs, serverMs };
}

/** Updates from a reading of the phone's clock, which anyone may have set since the last. */
export function afterReading(last: Correction, phoneMs: number): Correction {
  if (wasSetAheadAndBack(last, phoneMs)) return { ...last, offsetMs: 0, nowMs: phoneMs };

  const correctedMs = isOffsetOutdated(last, phoneMs) ? phoneMs : phoneMs + last.offsetMs;
  // When the clock was set back, time goes on from the last reading, so work keeps its order.
  const nowMs = correctedMs < last.nowMs ? last.nowMs + 1 : correctedMs;
  return { ...last, offsetMs: nowMs - phoneMs, nowMs };
}

/** The clock was set far ahead with no server to tell, and has returned to a believable time. */
function wasSetAheadAndBack(last: Correction, phoneMs: number): boolean {
  return (
    phoneMs >= last.serverMs && phoneMs < last.nowMs - DAY_MS && jumpMs(last, phoneMs) < -DAY_MS
  );
}

/** Whether a clock that was known to be wrong has been set toward the right time. */
function isOffsetOutdated(last: Correction, phoneMs: number): boolean {
  const forwardMs = jumpMs(last, phoneMs);
  if (last.offsetMs < 0) {
    const stillAheadMs = phoneMs - last.nowMs;
    return forwardMs < -TOLERANCE_MS && stillAheadMs < Math.max(-forwardMs, DAY_MS);
  }
  // A jump of hours looks the same as hours asleep, so a smaller offset waits for the server.
  if (last.offsetMs <= DAY_MS || forwardMs < DAY_MS) return false;
  return forwardMs > Math.min(last.offsetMs / 2, LONGEST_PAUSE_MS);
}

/** How far the phone's own clock has moved since the last reading. */
function jumpMs(last: Correction, phoneMs: number): number {
  return phoneMs - (last.nowMs - last.offsetMs);
}
