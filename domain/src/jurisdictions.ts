import type { Jurisdiction, JurisdictionFilter, SubtotalName } from './schemas/jurisdiction.ts';
import { compareNames } from './sort-order.ts';
import { nameKey } from './text.ts';

/** From the largest to the smallest. */
export const JURISDICTION_LEVELS = ['state', 'county', 'city'] as const;
export type JurisdictionLevel = (typeof JURISDICTION_LEVELS)[number];

export const LEVEL_LABELS: Record<JurisdictionLevel, string> = {
  state: 'State',
  county: 'County',
  city: 'City',
};

export interface JurisdictionGroup<Row> extends SubtotalName {
  rows: Row[];
}

/** "La Porte" and "LAPORTE" are one place. */
function keyOf(name: string | null): string {
  return nameKey(name ?? '').replace(/\s/g, '');
}

export function isInJurisdiction(place: Jurisdiction, filter: JurisdictionFilter): boolean {
  return JURISDICTION_LEVELS.every((level) => {
    const wanted = filter[level];
    return wanted === undefined || keyOf(wanted) === keyOf(place[level]);
  });
}

/** Each state, followed by each of its counties, each followed by its cities. */
export function groupByJurisdiction<Row extends Jurisdiction>(
  rows: Row[],
): JurisdictionGroup<Row>[] {
  const groups: JurisdictionGroup<Row>[] = [];
  for (const [state, inState] of groupByName(rows, 'state')) {
    groups.push({ level: 'state', state, county: null, city: null, rows: inState });
    for (const [county, inCounty] of groupByName(inState, 'county')) {
      groups.push({ level: 'county', state, county, city: null, rows: inCounty });
      for (const [city, inCity] of groupByName(inCounty, 'city')) {
        groups.push({ level: 'city', state, county, city, rows: inCity });
      }
    }
  }
  return groups;
}

/** In order of name. The rows that have none come last, as a group of their own. */
export function groupByName<Row extends Jurisdiction>(
  rows: Row[],
  level: JurisdictionLevel,
): [name: string | null, rows: Row[]][] {
  const byKey = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row[level]);
    const group = byKey.get(key) ?? [];
    group.push(row);
    byKey.set(key, group);
  }

  const unnamed = byKey.get('');
  byKey.delete('');
  const named = [...byKey.values()]
    .map((group): [string, Row[]] => [bestSpelling(group.map((row) => row[level] ?? '')), group])
    .sort(([one], [other]) => compareNames(one, other));
  return unnamed ? [...named, [null, unnamed]] : named;
}

/** "Seattle" before "SEATTLE", that before "seattle", and the same one in whatever order they come. */
function bestSpelling(spellings: string[]): string {
  const sorted = [...new Set(spellings.map((name) => name.replace(/\s+/g, ' ')))].sort();
  const isCapitalized = (name: string): boolean =>
    name.length > 2 && name !== name.toUpperCase() && name !== name.toLowerCase();
  return sorted.find(isCapitalized) ?? sorted[0] ?? '';
}

/** A subtotal's own name, such as "King" or "No county". */
export function nameOfSubtotal(subtotal: SubtotalName): string {
  return subtotal[subtotal.level] ?? `No ${subtotal.level}`;
}

/** The filter that finds the locations behind a subtotal. */
export function filterOfSubtotal({ level, state, county, city }: SubtotalName): JurisdictionFilter {
  return {
    state: state ?? '',
    county: level === 'state' ? undefined : (county ?? ''),
    city: level === 'city' ? (city ?? '') : undefined,
  };
}
