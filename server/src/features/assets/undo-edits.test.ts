import type {
  BulkEditResult,
  BulkResult,
  SharedFields,
} from '@tracking/domain/schemas/bulk-assets';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import type { Person } from '../../../testing/person.ts';

async function editAll(person: Person, assets: { id: string }[], changes: SharedFields) {
  const body = { assetIds: assets.map(({ id }) => id), changes };
  const { changeIds } = await person.call<BulkEditResult>('POST', '/assets/edit', body);
  return changeIds;
}

function undo(person: Person, changeIds: string[]) {
  return person.call<BulkResult>('POST', '/assets/edit/undo', { changeIds });
}

test('each asset gets its own old values back', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const field = await addField(admin);
  const old = { costCents: 200, category: 'Urn', extra: { [field.id]: '110 V' } };
  const second = await admin.addAsset(location, { code: 'BR-002', ...old });
  const values = { costCents: 900, category: 'Kettle', extra: { [field.id]: '220 V' } };
  const changeIds = await editAll(admin, [asset, second], values);

  await undo(admin, changeIds);

  expect(await admin.list('/assets')).toEqual([
    { ...asset, version: 3 },
    { ...second, version: 3 },
  ]);
});

test('a field that was changed again is left', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const changeIds = await editAll(admin, [asset], { make: 'Fetco' });
  await admin.edit(`/assets/${asset.id}`, { make: 'Bunn' });

  const { skipped } = await undo(admin, changeIds);

  expect(skipped).toMatchObject([{ reason: 'It has been changed again since.' }]);
  expect(await admin.read(asset)).toMatchObject({ make: 'Bunn' });
});

test('a later change to another field neither stops the undo nor is lost', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const changeIds = await editAll(admin, [asset], { make: 'Fetco' });
  await admin.edit(`/assets/${asset.id}`, { model: 'CBS' });

  await undo(admin, changeIds);

  expect(await admin.read(asset)).toMatchObject({ make: null, model: 'CBS' });
});

test('an old cost that is below the present salvage value is not put back', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 100 } });
  const changeIds = await editAll(admin, [asset], { costCents: 900 });
  await admin.edit(`/assets/${asset.id}`, { salvageCents: 500 });

  expect(await undo(admin, changeIds)).toMatchObject({
    changedIds: [],
    skipped: [{ id: asset.id }],
  });
});

test('a choice that has left its list is not put back', async () => {
  const { admin, location } = await companyWithOneAsset();
  const field = await addField(admin, { type: 'choice', options: ['110 V', '220 V'] });
  const asset = await admin.addAsset(location, { extra: { [field.id]: '110 V' } });
  const changeIds = await editAll(admin, [asset], { extra: { [field.id]: '220 V' } });
  await admin.edit(`/fields/${field.id}`, { options: ['220 V'] });

  expect(await undo(admin, changeIds)).toMatchObject({
    changedIds: [],
    skipped: [{ id: asset.id }],
  });
});

test('undoing a second time changes nothing', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const changeIds = await editAll(admin, [asset], { make: 'Fetco' });
  await undo(admin, changeIds);

  expect(await undo(admin, changeIds)).toEqual({ changedIds: [], skipped: [] });
});

test('only an administrator may undo that use tax is paid', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const changeIds = await editAll(admin, [asset], { useTaxPaid: true });

  await expect(undo(await admin.addEditor(), changeIds)).rejects.toThrow('403');
});

test('a change of code is refused', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'BR-999' });
  const changeIds = (await admin.list<LoggedChange>('/changes?limit=1')).map(({ id }) => id);

  await expect(undo(admin, changeIds)).rejects.toThrow('400');
});

test('another company’s edit is refused', async () => {
  const [own, other] = await Promise.all([companyWithOneAsset(), companyWithOneAsset()]);
  const changeIds = await editAll(other.admin, [other.asset], { make: 'Fetco' });

  await expect(undo(own.admin, changeIds)).rejects.toThrow('400');
});
