import type { Instant } from '@tracking/domain/time';
import type { Clock, Device } from '../../device/device.ts';
import {
  afterReading,
  afterServerTime,
  isClockWrong,
  type Correction,
} from './clock-correction.ts';
import { clampFutureTimes, readCorrection, saveCorrection } from './saved-correction.ts';

/** The phone's clock, corrected by what the server has said of the time. */
interface CorrectedClock extends Clock {
  /** Reads the stored correction. To be called at launch. */
  load(): Promise<void>;
  /** To be called as the reply comes in. `askedAt` is this clock's time when the request left. */
  syncWithServer(serverTime: Instant, askedAt: Instant): void;
  isPhoneClockWrong(): boolean;
}

export interface CorrectedDevice extends Device {
  clock: CorrectedClock;
}

export function withCorrectedClock(device: Device): CorrectedDevice {
  return { ...device, clock: createCorrectedClock(device) };
}

function createCorrectedClock({ clock, outboxDb }: Device): CorrectedClock {
  let correction: Correction | null = null;

  async function load(): Promise<void> {
    correction = await readCorrection(outboxDb);
  }

  function now(): Instant {
    if (correction === null) return clock.now();

    const before = correction;
    correction = afterReading(before, Date.parse(clock.now()));
    if (correction.offsetMs !== before.offsetMs) save(correction);
    return new Date(correction.nowMs).toISOString();
  }

  function syncWithServer(serverTime: Instant, askedAt: Instant): void {
    const serverMs = Date.parse(serverTime);
    const nowMs = Date.parse(now());
    const before = correction ?? { offsetMs: 0, nowMs, serverMs };

    correction = afterServerTime(before, serverMs, Date.parse(askedAt));
    save(correction);
    if (correction.nowMs < nowMs) clampFutureTimes(outboxDb, now()).catch(ignoreFullDisk);
  }

  function save(latest: Correction): void {
    saveCorrection(outboxDb, latest).catch(ignoreFullDisk);
  }

  return {
    now,
    after: (ms, callback) => clock.after(ms, callback),
    load,
    syncWithServer,
    isPhoneClockWrong: () => correction !== null && isClockWrong(correction),
  };
}

/** The correction holds in memory, and the next download stores it again. */
function ignoreFullDisk(): void {}
