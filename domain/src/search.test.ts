import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchesSearch, searchText, searchTextOf } from './search.ts';

test.each([
  ['words in any order', 'brewer fetco', ['Fetco twin brewer']],
  ['words from different parts', 'gull pike', ['Gull Cafe', '12 Pike St']],
  ['part of a word', 'rewe', ['Twin brewer']],
  ['plain letters for accented ones', 'mahlkonig', ['Mahlkönig']],
  ['accented letters for plain ones', 'Café', ['CAFE']],
  ['plain letters for ł, ø and ß', 'lodz soren strasse', ['Łódź', 'Søren', 'Straße']],
  ['a serial without its hyphens', 'AX202400917', ['AX-2024-00917']],
  ['hyphens where there are spaces', 'bean-to-cup', ['Bean to cup']],
  ['a name without its apostrophe', 'joes garage', ['Joe’s Garage']],
  ['a query with a stray ampersand', 'smith & sons', ['Smith and Sons']],
  ['a code as a USB scanner types it', ']C1GR-002', ['GR-002']],
  ['two letters that start a word', 'ca', ['Harbor Cafe']],
  ['a short number after zeros', 'kt 42', ['KT0042']],
  ['a short model name', 'a2', ['Fetco A-2']],
  ['two characters of a script without spaces', '咖啡', ['星巴克咖啡店']],
  ['an empty query', ' ', ['Brewer']],
])('a record is found by %s', (_by, query, parts) => {
  expect(matchesSearch(searchTextOf(parts), query)).toBe(true);
});

test.each([
  ['a query with one word that it lacks', 'fetco grinder', ['Fetco brewer']],
  ['one word that spans two parts', 'pier39', ['Pier', '39']],
  ['two letters from the middle of a word', 'ar', ['Harbor']],
  ['punctuation alone', '%', ['100% Arabica?']],
])('a record is not found by %s', (_by, query, parts) => {
  expect(matchesSearch(searchTextOf(parts), query)).toBe(false);
});

test('any name finds itself', async () => {
  const character = fc.constantFrom(...Array.from('aZ019 -.’&éŁßİΣя咖한𠮷½\u200b\u00a0'));
  const names = fc.string({ unit: character }).filter((name) => searchText(name) !== '');

  await fc.assert(
    fc.property(names, (name) => matchesSearch(searchTextOf([name]), name)),
    { seed: 1, numRuns: 1000 },
  );
});
