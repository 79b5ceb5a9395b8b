import { expect, test } from 'vitest';
import { guessType } from './guess-type.ts';

test.each([
  ['Min lbs', ['40', '', 'N/A', '1,250.5'], 'number'],
  ['Rent', ['$40', '$12.50'], 'number'],
  ['Filter changed', ['9/15/2026', '2026-01-03', '-'], 'date'],
  ['Filter changed', ['9/15/2026', 'never'], 'text'],
  ['Rent', ['$40', '€12'], 'text'],
  ['Run', ['R5', 'R12'], 'text'],
  ['Hose', ['6 ft', '12 ft'], 'text'],
  ['Plate', ['0412', '7731'], 'text'],
  ['SIM', ['8931440400000000012'], 'text'],
  ['Agreement #', ['77', '78'], 'text'],
  ['OrderNumber', ['20240301'], 'text'],
])('"%s" with %j is %s', (header, cells, type) => {
  expect(guessType(header, cells, '2026-03-01')).toBe(type);
});
