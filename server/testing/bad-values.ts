import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';

/** `BAD_VALUES=25 npx vitest run bad-` searches far wider than each run has time for. */
const GENERATED_FOR_A_FIELD = Number(process.env.BAD_VALUES ?? 2);

const BAD_TEXTS = ['a\0b', 'half \ud800', 'x'.repeat(3000), '0000-01-01', '-1'];
const WRONG_TYPES = ['', null, -1, 0.5, 1e300, {}];

// The ends of PostgreSQL's smallint, integer, bigint and real, of years, and of JavaScript's numbers.
const EDGE_NUMBERS = [
  0,
  1900,
  9999,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53 - 1),
  2 ** 63,
  1e39,
  5e-324,
];
const EDGE_DATES = ['0001-01-01', '1900-01-01', '1969-12-31', '2024-02-29', '9999-12-31'];
const EDGE_TIMES = [
  '0000-01-01T00:00:00.000Z',
  '0000-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00.000Z',
  '2016-12-31T23:59:60Z',
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59.9999999-23:59',
];

const anyCharacter = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
const specialCharacter = fc.constantFrom(...'\0\t\n\'"\\%_$*(),:{}[]/ a1\u0301');
const anyTime = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((time) => time.toISOString());

const anyValue = fc.oneof(
  fc.string({ unit: anyCharacter }),
  fc.string({ unit: specialCharacter }),
  fc.double(),
  fc.maxSafeInteger(),
  fc.bigInt().map(String),
  fc.uuid(),
  anyTime,
  anyTime.map((time) => time.slice(0, 10)),
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom<unknown>(...EDGE_NUMBERS, ...EDGE_DATES, ...EDGE_TIMES),
  fc.constantFrom<unknown>(true, false, [], '__proto__', 'constructor'),
);

const generated = await fc.sample(anyValue, { seed: 1, numRuns: 1000 * GENERATED_FOR_A_FIELD });

/** Gives the values to try instead of a good one. `place` names the field. */
type Replacer = (good: unknown, place: string) => unknown[];

/** Values of the same kind as `good`, at the ends of its range. */
export function edgeValues(good: unknown): unknown[] {
  if (typeof good === 'number') return EDGE_NUMBERS;
  if (typeof good !== 'string') return [];
  if (/^\d+$/.test(good)) return EDGE_NUMBERS;
  if (/^\d{4}-\d\d-\d\d$/.test(good)) return EDGE_DATES;
  return /^\d{4}-\d\d-\d\dT/.test(good) ? EDGE_TIMES : [];
}

function badValues(good: unknown, place: string): unknown[] {
  return [...BAD_TEXTS, ...WRONG_TYPES, ...edgeValues(good), ...generatedFor(place)];
}

/** For a path or a query, where every value is text. */
export function badTexts(good: unknown, place: string): string[] {
  return [...BAD_TEXTS, ...edgeValues(good), ...generatedFor(place)].map((value) =>
    typeof value === 'string' ? value : JSON.stringify(value),
  );
}

/** Copies of a JSON value, each with one part replaced. */
export function spoil(value: unknown, place: string, replacer: Replacer = badValues): unknown[] {
  const replaced = replacer(value, place);
  if (value === null || typeof value !== 'object') return replaced;

  const withOneBadPart = Object.entries(value).flatMap(([key, good]) =>
    spoil(good, `${place}.${key}`, replacer).map((bad): unknown =>
      Array.isArray(value) ? value.with(Number(key), bad) : { ...value, [key]: bad },
    ),
  );
  return [...replaced, ...withOneBadPart];
}

/** Each field gets values of its own, and the same ones on every run. */
function generatedFor(place: string): unknown[] {
  const start = crc32(place) % (generated.length - GENERATED_FOR_A_FIELD);
  return generated.slice(start, start + GENERATED_FOR_A_FIELD);
}
