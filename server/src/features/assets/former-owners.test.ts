import type { FormerOwner } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';

async function formerOwner(person: Person, code: string) {
  const { asset } = await person.get<FormerOwner>(`/assets/former-owner?code=${code}`);
  return asset;
}

test("a written-off asset's code leads to it", async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'stolen' });

  expect(await formerOwner(admin, asset.code)).toMatchObject({ deleteReason: 'stolen' });
});

test('a code that was replaced twice over still leads to its asset', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'SECOND' });
  await admin.edit(`/assets/${asset.id}`, { code: 'THIRD' });

  expect(await formerOwner(admin, asset.code)).toMatchObject({ id: asset.id, code: 'THIRD' });
});

test('a code that is in use again has no former owner', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  await admin.addAsset(location, { code: asset.code });

  expect(await formerOwner(admin, asset.code)).toBeNull();
});

test("another company's former code leads nowhere", async () => {
  const ours = await emptyCompany();
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'SECOND' });

  expect(await formerOwner(ours.admin, asset.code)).toBeNull();
});
