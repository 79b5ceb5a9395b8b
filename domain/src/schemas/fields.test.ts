import { expect, test } from 'vitest';
import { requiredText } from './fields.ts';

const name = requiredText(200);

test.each([
  ['a zero-width space', '\u200B'],
  ['joiners between spaces', ' \u200D \u2060 '],
  ['a soft hyphen and a direction mark', '\u00AD\u200F'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
  ['a control character', '\u0007'],
])('a name of only %s is refused', (_what, text) => {
  expect(name.safeParse(text).error?.issues[0]?.message).toBe('Fill this in.');
});

test.each(['نان\u200Cوایی', '👩\u200D🍳', '#'])('the name %s is kept as it is', (text) => {
  expect(name.parse(text)).toBe(text);
});
