import { codeKey } from '@tracking/domain/code';
import type { Clock } from '../../device/device.ts';

/** A code that comes again within this time is the same sticker, still in view. */
export const DUPLICATE_MS = 10_000;

export interface IgnoredCodes {
  has(code: string): boolean;
  add(code: string, forMs: number): void;
  /** Starts the code's time again, if it is still in the set. */
  renew(code: string): void;
  delete(code: string): void;
}

/** A set of codes, each of which leaves it after its own time. */
export function createIgnoredCodes(clock: Clock): IgnoredCodes {
  const entries = new Map<string, { sinceMs: number; forMs: number }>();
  const nowMs = (): number => Date.parse(clock.now());

  function has(code: string): boolean {
    const entry = entries.get(codeKey(code));
    // In both directions, or a clock that is put back an hour would block the code for that hour.
    return entry !== undefined && Math.abs(nowMs() - entry.sinceMs) < entry.forMs;
  }

  function renew(code: string): void {
    const entry = entries.get(codeKey(code));
    if (entry && has(code)) entry.sinceMs = nowMs();
  }

  return {
    has,
    add: (code, forMs) => entries.set(codeKey(code), { sinceMs: nowMs(), forMs }),
    renew,
    delete: (code) => entries.delete(codeKey(code)),
  };
}
