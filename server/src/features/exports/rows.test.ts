import { lightLimits } from '@tracking/domain/light';
import { assetQuerySchema } from '@tracking/domain/schemas/asset';
import { historyQuerySchema } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, scanOf, unique } from '../../../testing/values.ts';
import { BATCH_SIZE, rowsAtOnce, rowsByIds, type Rows, rowsByLargePages } from './rows.ts';
import type { ExportContext } from './table.ts';
import { assetTable } from './tables/assets.ts';
import { scanTable } from './tables/history.ts';

const CODES = Array.from({ length: BATCH_SIZE + 1 }, () => unique('BR'));

function contextOf({ member, company }: Person): ExportContext {
  const now = server.clock.now();
  return { ...server, member, company, now, limits: lightLimits(company, now) };
}

async function readWithPause<Row>(
  rows: Rows<Row>,
  afterFirstBatch: (batch: Row[]) => Promise<unknown>,
): Promise<Row[]> {
  const all: Row[] = [];
  for await (const batch of rows.batches()) {
    if (all.length === 0) await afterFirstBatch(batch);
    all.push(...batch);
  }
  return all;
}

test('scans that change the order in mid-export make no asset come twice or not at all', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await importList(admin, 'assets', ['Code,Name', ...CODES.map((code) => `${code},Brewer`)]);
  const { rows } = await assetTable(contextOf(admin), assetQuerySchema.parse({ sort: 'light' }));

  const exported = await readWithPause(rows, (batch) =>
    scanner.send(batch.slice(0, 10).map((first) => scanOf(first))),
  );

  expect(exported.map(({ code }) => code).toSorted()).toEqual([asset.code, ...CODES].toSorted());
});

test('a scan that arrives in mid-export makes no earlier scan come twice or not at all', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.send(CODES.map((code) => scanOf({ code }, { scannedAt: daysAgo(1) })));
  const { rows } = scanTable(contextOf(admin), historyQuerySchema.parse({}));

  const exported = await readWithPause(rows, () => scanner.scan(asset));

  expect(exported.map(({ rawCode }) => rawCode).toSorted()).toEqual(CODES.toSorted());
});

test('more half-read exports than the pool has connections hold up no scan', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  for (let count = 0; count < 20; count += 1) {
    const { rows } = await assetTable(contextOf(admin), assetQuerySchema.parse({}));
    await rows.batches().next();
  }

  await scanner.scan(asset);

  expect(await scanner.lightOf(asset)).toBe('green');
});

test('only one batch is read before it is asked for', async () => {
  const readIds: string[] = [];
  const rows = rowsByIds([...CODES, ...CODES], (ids) => {
    readIds.push(...ids);
    return Promise.resolve(ids.map((id) => ({ id })));
  });

  await rows.batches().next();

  expect(readIds).toHaveLength(2 * BATCH_SIZE);
});

test('a batch that was read ahead and failed fails the export', async () => {
  const rows = rowsByIds(CODES, (ids) =>
    ids.length === BATCH_SIZE ? Promise.resolve([]) : Promise.reject(new Error('Cut off')),
  );

  await expect(Array.fromAsync(rows.batches())).rejects.toThrow('Cut off');
});

test('a list that is read at once comes whole and in order', async () => {
  const rows = await rowsAtOnce(() => Promise.resolve({ items: CODES, nextCursor: null }));

  const batches = await Array.fromAsync(rows.batches());

  expect(batches.flat()).toEqual(CODES);
});

test('a list that is read in large pages gives each of its rows once, in order', async () => {
  const all = Array.from({ length: 45_000 }, (_, index) => index);
  const rows = rowsByLargePages(({ cursor = '0', limit }) => {
    const end = Number(cursor) + limit;
    const nextCursor = end < all.length ? String(end) : null;
    return Promise.resolve({ items: all.slice(Number(cursor), end), nextCursor });
  });

  const batches = await Array.fromAsync(rows.batches());

  expect(batches.flat()).toEqual(all);
});
