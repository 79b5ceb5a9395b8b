import type { Clock } from '../device/device.ts';

export const systemClock: Clock = {
  now: () => new Date().toISOString(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
