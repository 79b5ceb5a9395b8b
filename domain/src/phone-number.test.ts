import { expect, test } from 'vitest';
import { phoneUrl } from './phone-number.ts';

test.each([
  ['555-0100', 'tel:5550100'],
  ['(206) 555-0100', 'tel:2065550100'],
  ['+1 206.555.0100', 'tel:+12065550100'],
  ['206-555-0100 ext. 12', 'tel:2065550100,12'],
  ['Kitchen 555-0100 / bar 555-0101', 'tel:5550100'],
  ['555-0100#*21*', 'tel:5550100'],
])('%s dials as %s', (typed, url) => {
  expect(phoneUrl(typed)).toBe(url);
});

test.each(['Ask at the desk', 'ext. 12'])('%s cannot be dialled', (typed) => {
  expect(phoneUrl(typed)).toBeNull();
});
