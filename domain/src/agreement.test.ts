import { expect, test } from 'vitest';
import { agreementNotice, endsBeforeStart } from './agreement.ts';

test('an agreement may start and end on one day', () => {
  const day = '2026-03-01';

  expect(endsBeforeStart({ agreementStartsOn: day, agreementEndsOn: day })).toBe(false);
});

test.each([
  ['2026-04-01', undefined],
  ['2026-03-31', 'Ends in 30 days'],
  ['2026-03-01', 'Ends today'],
  ['2026-02-28', 'Ended 1 day ago'],
])('on 1 March, an agreement that ends on %s reads %s', (endsOn, words) => {
  expect(agreementNotice(endsOn, '2026-03-01')?.words).toBe(words);
});
