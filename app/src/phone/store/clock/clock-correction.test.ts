import { DAY_MS, MINUTE_MS } from '@tracking/domain/time';
import { afterReading, afterServerTime, type Correction } from './clock-correction.ts';

const NOON = Date.parse('2027-01-08T12:00:00Z');
const HOUR_MS = 60 * MINUTE_MS;
const YEAR_MS = 365 * DAY_MS;

/** The server said noon, in no time, to a phone whose clock was this far ahead. */
function syncedAtNoon(errorMs: number): Correction {
  const phoneMs = NOON + errorMs;
  return afterServerTime({ offsetMs: 0, nowMs: phoneMs, serverMs: 0 }, NOON, phoneMs);
}

describe("given the server's time", () => {
  test.each([
    ['11 years slow', -11 * YEAR_MS],
    ['2 minutes slow', -2 * MINUTE_MS],
    ['6 minutes fast', 6 * MINUTE_MS],
    ['3 years fast', 3 * YEAR_MS],
  ])('a clock that is %s is corrected, and stays so over a weekend', (_, errorMs) => {
    const monday = NOON + 3 * DAY_MS;

    expect(afterReading(syncedAtNoon(errorMs), monday + errorMs).nowMs).toBe(monday);
  });

  test("a clock that shows yesterday's date stays corrected overnight", () => {
    const errorMs = -DAY_MS - MINUTE_MS;
    const morning = NOON + 20 * HOUR_MS;

    expect(afterReading(syncedAtNoon(errorMs), morning + errorMs).nowMs).toBe(morning);
  });

  test('a clock that is 5 minutes fast is left alone', () => {
    expect(syncedAtNoon(5 * MINUTE_MS).offsetMs).toBe(0);
  });

  test('a reply that waited an hour for the app to wake changes no correction', () => {
    const errorMs = -10 * MINUTE_MS;
    const awake = afterReading(syncedAtNoon(errorMs), NOON + HOUR_MS + errorMs);

    expect(afterServerTime(awake, NOON, NOON).nowMs).toBe(NOON + HOUR_MS);
  });

  test('a clock that has been put right loses its correction', () => {
    const putRight = afterReading(syncedAtNoon(-2 * MINUTE_MS), NOON);

    expect(afterServerTime(putRight, NOON, putRight.nowMs).offsetMs).toBe(0);
  });
});

describe('with no server to ask', () => {
  const IN_2016 = Date.parse('2016-01-01T00:00:00Z');

  test('a clock that is reset goes on from its last reading', () => {
    const atOne = afterReading(syncedAtNoon(0), NOON + HOUR_MS);

    expect(afterReading(atOne, IN_2016).nowMs).toBe(NOON + HOUR_MS + 1);
  });

  test('time keeps running after a reset', () => {
    const reset = afterReading(syncedAtNoon(0), IN_2016);

    expect(afterReading(reset, IN_2016 + 10_000).nowMs - reset.nowMs).toBe(10_000);
  });

  test('a clock that is set back by an hour does not turn time back', () => {
    const atThree = afterReading(syncedAtNoon(0), NOON + 3 * HOUR_MS);

    expect(afterReading(atThree, NOON + 2 * HOUR_MS).nowMs).toBeGreaterThan(atThree.nowMs);
  });

  test.each([
    ['11 years slow', -11 * YEAR_MS],
    ['2 days slow', -2 * DAY_MS],
    ['3 hours fast', 3 * HOUR_MS],
    ['3 years fast', 3 * YEAR_MS],
  ])('a clock that was %s and is put right is believed', (_, errorMs) => {
    expect(afterReading(syncedAtNoon(errorMs), NOON + HOUR_MS).nowMs).toBe(NOON + HOUR_MS);
  });

  test('a slow clock that is set only part of the way dates nothing ahead', () => {
    expect(afterReading(syncedAtNoon(-11 * YEAR_MS), NOON - 8 * YEAR_MS).nowMs).toBe(NOON + 1);
  });

  test('a clock that is years fast is not believed for being set back an hour', () => {
    const phoneMs = NOON + 3 * YEAR_MS - HOUR_MS;

    expect(afterReading(syncedAtNoon(3 * YEAR_MS), phoneMs).nowMs).toBe(NOON + 1);
  });

  test('a clock that is set years ahead and then put right is believed again', () => {
    const ahead = afterReading(syncedAtNoon(0), NOON + 3 * YEAR_MS);

    expect(afterReading(ahead, NOON + HOUR_MS).nowMs).toBe(NOON + HOUR_MS);
  });
});
