import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList, previewList } from '../../../testing/imports.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { loadFile } from './stored-imports.ts';
import { clearOldImports } from './clear-old-imports.ts';

test.each([
  [29, 1],
  [31, 0],
])('after %i days, %i import is left, and its asset stays', async (days, left) => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', brewerList(1));
  server.clock.daysAhead = days;

  await clearOldImports(server);

  expect(await admin.list('/import')).toHaveLength(left);
  expect(await admin.list('/assets')).toHaveLength(1);
});

test.each([
  [6, 1],
  [8, 0],
])('after %i days, %i preview that was never imported is left', async (days, left) => {
  const { admin } = await emptyCompany();
  await previewList(admin, 'assets', brewerList(1));
  server.clock.daysAhead = days;

  await clearOldImports(server);

  expect(await admin.list('/import')).toHaveLength(left);
});

test('the file of an import that can still be undone is erased after a week', async () => {
  const { admin } = await emptyCompany();
  const { id } = await importList(admin, 'assets', brewerList(1));
  server.clock.daysAhead = 8;

  await clearOldImports(server);

  expect(await loadFile(server.db, { companyId: admin.company.id, id })).toHaveLength(0);
});
