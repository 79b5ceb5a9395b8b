import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { blockTable } from '../../../testing/faults/block-table.ts';
import { brewerList, importForm, previewList } from '../../../testing/imports.ts';
import { server } from '../../../testing/server-of-this-file.ts';

test('a preview that is cancelled is dropped, and the next one is made', async () => {
  const { admin } = await emptyCompany();
  const block = await blockTable(server.db, 'import_rows');
  const leaving = new AbortController();
  const cancelled = fetch(`${server.url}/api/import`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${admin.token}` },
    body: importForm('assets', brewerList(1)),
    signal: leaving.signal,
  }).catch(() => {});
  await block.caughtWrite();

  leaving.abort();
  const next = previewList(admin, 'assets', brewerList(2));
  await block.caughtWrite(2);
  await block.lift();
  await Promise.all([cancelled, next]);

  expect(await admin.list('/import')).toMatchObject([{ validRows: 2 }]);
});
