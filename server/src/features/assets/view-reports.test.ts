import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';

test('a bookkeeper sees what an asset cost, and whether its use tax is paid', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 100 } });
  const bookkeeper = await admin.addMember({ canViewReports: true });

  expect(await bookkeeper.read(asset)).toMatchObject({ costCents: 100, useTaxPaid: false });
});

test('an editor who may view reports still cannot mark use tax paid', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const editor = await admin.addMember({ canModifyAssets: true, canViewReports: true });

  const edit = { version: asset.version, useTaxPaid: true };

  expect(await editor.attempt('PUT', `/assets/${asset.id}`, edit)).toMatchObject({ status: 403 });
});
