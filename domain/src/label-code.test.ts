import { expect, test } from 'vitest';
import { codeKey } from './code.ts';
import { labelCode, suggestPrefix } from './label-code.ts';

test('a new code is its own key, even with a prefix of digits alone', () => {
  expect(codeKey(labelCode('0123456', 42))).toBe('0123456-000042');
});

test.each([
  ['Cascade Coffee', 'CC'],
  ['Émile & Sons Coffee Supply', 'ESC'],
  ['東京コーヒー', 'TAG'],
])('%s is offered the prefix %s', (name, prefix) => {
  expect(suggestPrefix(name)).toBe(prefix);
});
