import { expect, test } from 'vitest';
import { renameClashes } from './merge-names.ts';

function newNames(joining: string[], staying: string[], accountName = 'Harbor'): string[] {
  const named = (names: string[]) => names.map((name) => ({ id: name, name }));
  return [...renameClashes(named(joining), named(staying), accountName).values()];
}

test('only a name that the survivor has, in any case, gets its old account added', () => {
  expect(newNames(['Main', 'Patio'], ['MAIN', 'Lobby'])).toEqual(['Main (Harbor)']);
});

test('a new name that either account has already gets a number', () => {
  expect(newNames(['Main', 'Main (Harbor)'], ['Main', 'Main (Harbor) 2'])).toEqual([
    'Main (Harbor) 3',
  ]);
});

test('a new name is no longer than a name may be', () => {
  const longest = 'x'.repeat(200);

  expect(newNames([longest], [longest], 'y'.repeat(200))[0]).toHaveLength(200);
});
