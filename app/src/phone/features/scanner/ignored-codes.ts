import { codeKey } from '@tracking/domain/code';
import type { Clock } from '../../device/device.ts';

/** A code that comes again within this time of its scan is the same sticker, still in view. */
export const DUPLICATE_MS = 10_000;

interface IgnoredCodes {
  has(code: string): boolean;
  add(code: string, forMs: number): void;
  delete(code: string): void;
}

/** A set of codes, each of which leaves it after its own time. */
export function createIgnoredCodes(clock: Clock): IgnoredCodes {
  const ignoredUntil = new Map<string, number>();
  const nowMs = (): number => Date.parse(clock.now());

  return {
    has: (code) => nowMs() < (ignoredUntil.get(codeKey(code)) ?? 0),
    add: (code, forMs) => ignoredUntil.set(codeKey(code), nowMs() + forMs),
    delete: (code) => ignoredUntil.delete(codeKey(code)),
  };
}
