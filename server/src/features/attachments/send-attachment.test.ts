import { expect, test } from 'vitest';
import { attach, PDF } from '../../../testing/attachments.ts';
import { serverUrl } from '../../../testing/call-api.ts';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import '../../../testing/server-of-this-file.ts';

async function headersOf(person: Person, attachment: { id: string }) {
  const headers = { Authorization: `Bearer ${person.token}` };
  const response = await fetch(`${serverUrl()}/api/attachments/${attachment.id}/file`, { headers });
  await response.arrayBuffer();
  return Object.fromEntries(response.headers);
}

test("an account's files are only for those who may see revenue", async () => {
  const { admin, account } = await companyWithOneAsset();
  const member = await admin.addMember({ canModifyAssets: true, canAddLocations: true });
  const { id } = await attach(admin, { accountId: account.id });

  for (const path of [`?accountId=${account.id}`, `/${id}/file`, `/${id}/thumbnail`]) {
    expect(await member.attempt('GET', `/attachments${path}`)).toMatchObject({ status: 403 });
  }
});

test("no browser keeps an account's document", async () => {
  const { admin, account } = await companyWithOneAsset();

  const agreement = await attach(admin, { accountId: account.id }, PDF);

  expect(await headersOf(admin, agreement)).toMatchObject({ 'cache-control': 'no-store' });
});

test('a file is served as what it is, and its name stays text', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const manual = await attach(admin, { assetId: asset.id, name: '../a "b"\r\nX: 1.html' }, PDF);

  expect(await headersOf(admin, manual)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="a \\"b\\"X: 1.html.pdf"',
    'x-content-type-options': 'nosniff',
  });
});

test('a name in any alphabet is kept', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const manual = await attach(admin, { assetId: asset.id, name: 'Café 手册.PDF' }, PDF);

  const { 'content-disposition': disposition } = await headersOf(admin, manual);
  expect(disposition).toContain(encodeURIComponent('Café 手册.PDF'));
});

test('a PDF has no thumbnail', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const { id } = await attach(admin, { assetId: asset.id }, PDF);

  expect(await admin.attempt('GET', `/attachments/${id}/thumbnail`)).toMatchObject({ status: 404 });
});
