import { addDays } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { dumpName, dumpsAmong } from './dump-names.ts';
import { expiredDumps } from './retention.ts';

const SERIES = '5f3a9c1e';

function nightly(firstDay: string, count: number, series = SERIES) {
  return Array.from({ length: count }, (_, day) =>
    dumpName(series, addDays(`${firstDay}T02:00:00.000Z`, day)),
  );
}

/** What a folder holds after each of these dumps was made, and the expired ones removed. */
function keptAfter(dumps: string[], folder: string[] = []) {
  const names = new Set(folder);
  for (const dump of dumps) {
    names.add(dump);
    for (const name of expiredDumps([...names], SERIES, dump)) names.delete(name);
  }
  return [...names];
}

test('two years of dumps leave the last 14 days, and the first of each of 12 months', () => {
  const dumps = nightly('2025-01-01', 730);
  const monthly = dumpsAmong(dumps, SERIES).filter(({ day }) => /^2026-..-01$/.test(day));

  expect(keptAfter(dumps)).toEqual([...monthly.map(({ name }) => name), ...dumps.slice(-14)]);
});

test('the first dump after years of none expires only one old dump', () => {
  const old = nightly('2020-03-01', 15);
  const [today = ''] = nightly('2026-06-01', 1);

  expect(expiredDumps([...old, today], SERIES, today)).toEqual([old[1]]);
});

test("dumps made by hand push out neither last night's dump nor earlier ones", () => {
  const nights = nightly('2026-03-02', 14);
  const byHand = ['10', '11', '12'].map((hour) =>
    dumpName(SERIES, `2026-03-15T${hour}:00:00.000Z`),
  );

  expect(keptAfter(byHand, nights)).toEqual([...nights, ...byHand]);
});

test('hourly dumps keep their latest six, and push out no daily or monthly one', () => {
  const nights = keptAfter(nightly('2025-01-01', 400));
  const hourly = nightly('2026-02-05', 20).map((name) => name.replace('.dump', '.hourly.dump'));

  expect(keptAfter(hourly, nights)).toEqual([...nights, ...hourly.slice(-6)]);
});

test('the last good dump stays, even when a wrong clock has dated the others later', () => {
  const future = keptAfter(nightly('2090-01-01', 400));
  const today = nightly('2026-03-15', 1);

  expect(keptAfter(today, future)).toContain(today[0]);
});

test("other files, and another database's dumps, never expire", () => {
  const renamed = nightly('2020-01-01', 3).map((name) => `${name}.keep`);
  const others = ['notes.txt', ...renamed, ...nightly('2020-01-01', 40, '00000000')];

  expect(keptAfter(nightly('2025-01-01', 400), others)).toEqual(expect.arrayContaining(others));
});
