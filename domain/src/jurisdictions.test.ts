import { expect, test } from 'vitest';
import { groupByJurisdiction, nameOfSubtotal } from './jurisdictions.ts';
import type { Jurisdiction } from './schemas/jurisdiction.ts';

function outlineOf(places: Jurisdiction[]): string[] {
  return groupByJurisdiction(places).map(
    (group) => `${nameOfSubtotal(group)} ${group.rows.length}`,
  );
}

test('spellings that differ only in case or spaces are one place', () => {
  const places = [
    { state: 'in', county: 'LAPORTE', city: 'CAÑON  CITY' },
    { state: 'IN', county: 'La Porte', city: 'Cañon City' },
  ];

  expect(outlineOf(places)).toEqual(['IN 2', 'La Porte 2', 'Cañon City 2']);
});

test('cities of one name in two states stay apart', () => {
  const places = [
    { state: 'OR', county: 'Lane', city: 'Springfield' },
    { state: 'IL', county: 'Sangamon', city: 'Springfield' },
  ];

  expect(outlineOf(places)).toEqual([
    'IL 1',
    'Sangamon 1',
    'Springfield 1',
    'OR 1',
    'Lane 1',
    'Springfield 1',
  ]);
});

test('places with no name are a group of their own, after the others', () => {
  const places = [
    { state: 'WA', county: null, city: null },
    { state: 'WA', county: 'King', city: 'Seattle' },
  ];

  expect(outlineOf(places)).toEqual(['WA 2', 'King 1', 'Seattle 1', 'No county 1', 'No city 1']);
});
