import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList } from '../../../testing/imports.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { clearOldImports } from './clear-old-imports.ts';

test.each([
  [6, 1],
  [8, 0],
])('after %i days, %i import is left, and its asset stays', async (days, left) => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', brewerList(1));
  server.clock.daysAhead = days;

  await clearOldImports(server);

  expect(await admin.list('/import')).toHaveLength(left);
  expect(await admin.list('/assets')).toHaveLength(1);
});
