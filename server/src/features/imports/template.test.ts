import { IMPORT_KINDS, RECORD_KINDS } from '@tracking/domain/import/fields';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import { previewList } from '../../../testing/imports.ts';

test("the template ends in the company's extra fields for that kind of list", async () => {
  const { admin } = await emptyCompany();
  await addField(admin, { recordType: 'account', name: '=Terms, net' });
  await addField(admin, { recordType: 'asset', name: 'Voltage' });

  const template = await admin.get<string>('/import/template?kind=accounts');

  expect(template).toMatch(/Account,Customer number,.*,Notes,"'=Terms, net"\r\n$/);
});

test.each(IMPORT_KINDS)('every column of the template for %s is matched', async (kind) => {
  const { admin } = await emptyCompany();
  await addField(admin, { recordType: 'asset', name: 'Type' });
  const template = await admin.get<string>(`/import/template?kind=${kind}`);

  const { columns } = await previewList(admin, kind, [`${template}Harbor`]);

  expect(columns.filter(({ field }) => field === null)).toEqual([]);
});

test.each(RECORD_KINDS)(
  'no column of our own export of %s is said to be left out',
  async (kind) => {
    const { admin } = await companyWithOneAsset();
    const exported = await admin.get<string>(`/exports/${kind}`);

    const { leftOutColumns } = await previewList(admin, kind, [exported]);

    expect(leftOutColumns).toEqual([]);
  },
);
