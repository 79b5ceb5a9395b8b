import { expect, test } from 'vitest';
import { codeOrder, compareNames, nameOrder } from './sort-order.ts';

test.each([
  ['numbers by their value', ['KT-2', 'KT-009', 'KT-10', 'KT-10-2', 'KT-100']],
  ['accented letters among the plain ones', ['Dune', 'Éclair', 'Elm', 'Łódź', 'Lyon', 'Zinc']],
  ['upper and lower case together', ['apple', 'Banana', 'cherry']],
  ['a word before its longer forms', ['Oak', 'Oak Street', 'Oakland']],
  ['without regard to punctuation', ['Joel', 'Joe’s', 'KT 1', 'KT-2', 'KT3', '"Zed"']],
])('a list sorts %s', (_how, sorted) => {
  expect(sorted.toReversed().toSorted(compareNames)).toEqual(sorted);
});

test('two codes that read alike do not tie', () => {
  expect(codeOrder('KT-02')).not.toBe(codeOrder('KT 2'));
});

test("the longest name's order fits into PostgreSQL's index", () => {
  expect(new TextEncoder().encode(nameOrder('ﷺ한'.repeat(100))).length).toBeLessThan(2000);
});
