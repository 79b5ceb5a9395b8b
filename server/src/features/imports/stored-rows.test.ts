import type { ImportRow } from '@tracking/domain/schemas/import';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { brewerList, commitList, importList, previewList } from '../../../testing/imports.ts';

test('rows that the commit rejects are listed, however far apart they are', async () => {
  const { admin, location } = await companyWithOneAsset();
  const preview = await previewList(admin, 'assets', brewerList(900));
  const takenCodes = ['BR-1099', 'BR-1100', 'BR-1899'];
  for (const code of takenCodes) await admin.addAsset(location, { code });

  await commitList(admin, preview);

  const path = `/import/${preview.id}/rows?outcome=rejected&limit=1`;
  const rejected = await admin.listAllPages<ImportRow>(path);
  expect(rejected.map((row) => row.values.code)).toEqual(takenCodes);
});

test('a stored file of very long rows is previewed again and committed in full', async () => {
  const { admin } = await emptyCompany();
  const [header, ...lines] = brewerList(40);
  const list = [`${header},Story`, ...lines.map((line) => `${line},${'é'.repeat(20_000)}`)];

  const done = await importList(admin, 'assets', list, { updateExisting: true });

  expect(done).toMatchObject({ committedRows: 40, rejectedRows: 0 });
});
