import { createTestClock } from '../../../../testing/test-clock.ts';
import { createIgnoredCodes, DUPLICATE_MS } from './ignored-codes.ts';

function ignoringOneCode() {
  const clock = createTestClock();
  const ignored = createIgnoredCodes(clock);
  ignored.add('BR-001', DUPLICATE_MS);
  return { clock, ignored };
}

test('a code whose time has run out is not brought back by being seen', () => {
  const { clock, ignored } = ignoringOneCode();
  clock.pass(DUPLICATE_MS);

  ignored.renew('BR-001');

  expect(ignored.has('BR-001')).toBe(false);
});

test('a clock that is put back an hour does not block a code for that hour', () => {
  const { clock, ignored } = ignoringOneCode();

  clock.skip(-60 * 60_000);

  expect(ignored.has('BR-001')).toBe(false);
});
