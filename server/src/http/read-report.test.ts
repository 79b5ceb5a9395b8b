import { AsyncLocalStorage } from 'node:async_hooks';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { companyWithOneAsset } from '../../testing/companies.ts';
import { blockTable, queriesAreWaiting } from '../../testing/faults/block-table.ts';
import { requestFor, urlOf } from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture } from '../../testing/routes/fixture.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { companyWithBrewer, reportOf } from '../../testing/tax.ts';
import { createServer } from '../create-server.ts';

test('a tax report that is read while its year is reopened has the filed figures', async () => {
  const { admin } = await companyWithBrewer();
  await admin.call('POST', '/tax/filings', { year: 2024 });
  const reopening = await server.db.startTransaction().execute();
  await sql`lock table filed_assets`.execute(reopening);
  const report = reportOf(admin, 2024);
  await queriesAreWaiting(server.db, 1);

  await reopening.deleteFrom('filedYears').where('companyId', '=', admin.company.id).execute();
  await reopening.commit().execute();

  expect(await report).toMatchObject({ depreciationCents: 24_000, filing: { year: 2024 } });
});

test('a scan is saved while the reports and exports of several companies are stuck', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const others = await Promise.all(Array.from({ length: 4 }, () => companyWithOneAsset()));
  const block = await blockTable(server.db, 'filed_years', 'reads');
  const paths = ['/tax?year=2024', '/tax?year=2024&format=csv'];
  const stuck = others.flatMap(({ admin }) =>
    [...paths, ...paths, ...paths].map((path) => admin.get(path)),
  );
  await block.caughtQueries(6);

  await scanner.scan(asset);
  await block.lift();
  await Promise.all(stuck);

  expect(await scanner.lightOf(asset)).toBe('green');
});

/** A second server, which notes the queries that a request makes outside any transaction. */
function startWatchedServer() {
  const counts = new AsyncLocalStorage<{ looseQueries: number }>();
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult({ result }) {
      const count = counts.getStore();
      if (count) count.looseQueries += 1;
      return Promise.resolve(result);
    },
  });
  db.transaction = () => server.db.transaction();
  const watched = createServer({ ...server, db, mailer: null, logLevel: 'error' });
  onTestFinished(() => watched.close());

  async function countLooseQueries(url: string, token: string): Promise<number> {
    await watched.ready();
    const count = { looseQueries: 0 };
    const headers = { authorization: `Bearer ${token}` };
    await counts.run(count, async () => await watched.inject({ url: `/api${url}`, headers }));
    return count.looseQueries;
  }
  return countLooseQueries;
}

test('every reply of several queries is read through `readSnapshot` or `readReport`', async () => {
  const fixture = await createFixture();
  const countLooseQueries = startWatchedServer();
  const reads = Object.keys(ROUTES).filter((route) => route.startsWith('GET'));
  const { token } = fixture.admin;
  const forTheCaller = await countLooseQueries('/me', token);

  const readAtSeveralMoments: string[] = [];
  for (const route of reads) {
    const count = await countLooseQueries(urlOf(requestFor(route, fixture)), token);
    if (count - forTheCaller > 1) readAtSeveralMoments.push(route);
  }

  expect(forTheCaller).toBe(1);
  expect(readAtSeveralMoments).toEqual([]);
});
