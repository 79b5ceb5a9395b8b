import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { commitList, importList, previewList } from '../../../../testing/imports.ts';

const HEADER = 'Account,Location,Active';
const KINDS = ['accounts', 'locations'] as const;
const UPDATE = { updateExisting: true };

async function companyWithEmptyBar() {
  const { admin } = await emptyCompany();
  const inn = await admin.addAccount({ name: 'Inn' });
  return { admin, inn, bar: await admin.addLocation({ accountId: inn.id, name: 'Bar' }) };
}

test.each(KINDS)('an update deactivates empty %s', async (kind) => {
  const { admin } = await companyWithEmptyBar();

  await importList(admin, kind, [HEADER, 'Inn,Bar,Inactive'], UPDATE);

  expect(await admin.list(`/${kind}?q=inn`)).toMatchObject([{ active: false }]);
});

test.each(KINDS)('%s that hold assets are not deactivated', async (kind) => {
  const { admin } = await companyWithOneAsset();

  const preview = await previewList(admin, kind, [HEADER, 'Harbor Café,Front counter,No'], UPDATE);

  expect(preview.errors).toMatchObject([{ field: 'active' }]);
});

test.each(KINDS)('%s that gained an asset since the preview are rejected', async (kind) => {
  const { admin, bar } = await companyWithEmptyBar();
  const preview = await previewList(admin, kind, [HEADER, 'Inn,Bar,No'], UPDATE);
  await admin.addAsset(bar);

  expect(await commitList(admin, preview)).toMatchObject({ state: 'done', rejectedRows: 1 });
});

test.each(['Inn,Bar,Yes', 'Inn,Patio,Yes', 'Inn,Patio,'])(
  'the row "%s" gives a deactivated account no active location',
  async (line) => {
    const { admin, inn } = await companyWithEmptyBar();
    await admin.edit(`/accounts/${inn.id}`, { active: false });

    const preview = await previewList(admin, 'locations', [HEADER, line], UPDATE);

    expect(preview.errors).toMatchObject([{ message: 'This account is deactivated.' }]);
  },
);
