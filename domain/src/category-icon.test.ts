import { expect, test } from 'vitest';
import { iconForCategory } from './category-icon.ts';

test.each([
  ['BREWERS', 'coffee'],
  ['Coffee grinder', 'grinder'],
  ['Water cooler', 'water'],
  ['Juice machine', 'drink'],
  ['Service cart', 'box'],
])('the category "%s" starts with the icon %s', (name, icon) => {
  expect(iconForCategory(name)).toBe(icon);
});
