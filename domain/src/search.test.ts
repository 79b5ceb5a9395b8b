import { expect, test } from 'vitest';
import { accountSearchText, searchText } from './search.ts';

test('a search with plain spaces finds a name with doubled and no-break ones', () => {
  expect(accountSearchText({ name: 'Old  Pier\u00a0Diner' })).toContain(searchText('old pier d'));
});

test('a search does not match across a name and a number', () => {
  const text = accountSearchText({ name: 'Pier', customerNumber: '39' });

  expect(text).not.toContain(searchText('pier 39'));
});
