import type { BulkResult, SharedFields } from '@tracking/domain/schemas/bulk-assets';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import type { Person } from '../../../testing/person.ts';
import { companyWithBrewer } from '../../../testing/tax.ts';

function editAll(person: Person, assets: { id: string }[], changes: SharedFields) {
  const assetIds = assets.map(({ id }) => id);
  return person.call<BulkResult>('POST', '/assets/edit', { assetIds, changes });
}

test('the chosen assets get the value, and no others', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const second = await admin.addAsset(location, { code: 'BR-002', model: 'Old' });
  await admin.addAsset(location, { code: 'BR-003' });

  await editAll(admin, [asset, second], { model: 'CBS' });

  expect(await admin.list('/assets')).toMatchObject([
    { model: 'CBS' },
    { model: 'CBS' },
    { model: null },
  ]);
});

test('each asset’s change is logged with its own old value', async () => {
  const { admin, asset, location } = await companyWithOneAsset({ asset: { costCents: 100 } });
  const second = await admin.addAsset(location, { costCents: 200 });

  await editAll(admin, [asset, second], { costCents: null });

  expect(await admin.list('/changes?limit=2')).toMatchObject([
    { recordId: second.id, fields: { costCents: { from: 200, to: null } } },
    { recordId: asset.id, fields: { costCents: { from: 100, to: null } } },
  ]);
});

test('an asset that has the category already, in another case, is left as it is', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { category: 'Brewer' } });

  const result = await editAll(admin, [asset], { category: 'BREWER' });

  expect(result).toMatchObject({ changedIds: [], skipped: [] });
  expect(await admin.read(asset)).toMatchObject({ version: asset.version });
});

test('one extra field is emptied, and the others stay', async () => {
  const { admin, location } = await companyWithOneAsset();
  const [voltage, color] = [await addField(admin), await addField(admin)];
  const extra = { [voltage.id]: '110 V', [color.id]: 'Red' };
  const asset = await admin.addAsset(location, { extra });

  await editAll(admin, [asset], { extra: { [voltage.id]: '' } });

  expect((await admin.read(asset)).extra).toEqual({ [color.id]: 'Red' });
});

test('an extra value is held to its field’s rule', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const field = await addField(admin, { type: 'choice', options: ['110 V'] });

  const edit = editAll(admin, [asset], { extra: { [field.id]: '9 V' } });

  await expect(edit).rejects.toThrow('Choose one from the list');
});

test('an asset whose salvage value would pass its cost is skipped, and the rest change', async () => {
  const { admin, asset, location } = await companyWithOneAsset({ asset: { costCents: 100 } });
  const dear = await admin.addAsset(location, { costCents: 900 });

  const result = await editAll(admin, [asset, dear], { salvageCents: 500 });

  expect(result).toMatchObject({
    changedIds: [dear.id],
    skipped: [{ code: 'BR-001', reason: 'Salvage value cannot be more than the cost.' }],
  });
});

test('a recorded tax payment is not undone', async () => {
  const { admin, asset } = await companyWithBrewer();
  await admin.call('POST', '/tax/payments', { year: 2024, all: true });

  const { skipped } = await editAll(admin, [asset], { useTaxPaid: false });

  expect(skipped[0]?.reason).toContain('A payment is recorded');
  expect(await admin.read(asset)).toMatchObject({ useTaxPaid: true });
});

test('an asset that was deleted meanwhile is skipped', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

  const result = await editAll(admin, [asset], { make: 'Fetco' });

  expect(result).toMatchObject({ changedIds: [], skipped: [{ reason: 'It has been deleted.' }] });
});

test('a purchase date in the future is refused for all', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const edit = editAll(admin, [asset], { purchaseDate: '2999-01-01' });

  await expect(edit).rejects.toThrow('cannot be in the future');
});

test('only an administrator may say that use tax is paid', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const editor = await admin.addEditor();

  await expect(editAll(editor, [asset], { useTaxPaid: true })).rejects.toThrow('403');
});

test('a field that belongs to one machine is refused', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const body = { assetIds: [asset.id], changes: { make: 'Fetco', serial: 'A1' } };

  expect(await admin.attempt('POST', '/assets/edit', body)).toMatchObject({ status: 400 });
});

test('another company’s asset is refused', async () => {
  const [own, other] = await Promise.all([companyWithOneAsset(), companyWithOneAsset()]);

  const edit = editAll(own.admin, [own.asset, other.asset], { make: 'Fetco' });

  await expect(edit).rejects.toThrow('assetIds');
});
