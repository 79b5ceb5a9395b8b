import { changeLineText, describeChange } from '@tracking/domain/change-words';
import type { Account } from '@tracking/domain/schemas/account';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';

const VOLTAGES = { type: 'choice' as const, options: ['110 V', '220 V'] };

/** The asset has a value in each: `lease` is not for everyone, and `voltage` is. */
async function companyWithTwoFields() {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  const lease = await addField(admin, { name: 'Lease', type: 'number' });
  const voltage = await addField(admin, { name: 'Voltage', ...VOLTAGES, forEveryone: true });
  await admin.edit(`/assets/${asset.id}`, { extra: { [lease.id]: 45.5, [voltage.id]: '110 V' } });
  return { ...company, lease, voltage };
}

test('a new asset keeps its extra values, with a choice as the list spells it', async () => {
  const { admin, location, voltage } = await companyWithTwoFields();

  const asset = await admin.addAsset(location, { extra: { [voltage.id]: '220 v' } });

  expect(asset.extra).toEqual({ [voltage.id]: '220 V' });
});

test('an account has extra fields of its own', async () => {
  const { admin, account } = await companyWithOneAsset();
  const since = await addField(admin, { recordType: 'account', type: 'date' });

  const extra = { [since.id]: '2020-02-29' };
  const saved = await admin.edit<Account>(`/accounts/${account.id}`, { extra });

  expect(saved.extra).toEqual(extra);
});

test('an edit empties the fields given as null, and leaves the others', async () => {
  const { admin, asset, lease, voltage } = await companyWithTwoFields();

  await admin.edit(`/assets/${asset.id}`, { extra: { [lease.id]: null } });

  expect((await admin.read(asset)).extra).toEqual({ [voltage.id]: '110 V' });
});

test('saving the same values again is no edit', async () => {
  const { admin, asset } = await companyWithTwoFields();
  const before = await admin.read(asset);

  const after = await admin.edit(`/assets/${asset.id}`, {});

  expect(after).toEqual(before);
});

test.each([
  { field: { type: 'number' as const }, value: '12', message: 'Enter a number.' },
  { field: { type: 'date' as const }, value: '2027-02-30', message: 'Give a real date' },
  { field: { type: 'text' as const }, value: 'a\0b', message: 'cannot store' },
  { field: VOLTAGES, value: '12 V', message: 'Choose one from the list.' },
])('a wrong $field.type is refused under its field', async ({ field, value, message }) => {
  const { admin, asset } = await companyWithOneAsset();
  const { id, name } = await addField(admin, field);

  const edit = { version: asset.version, extra: { [id]: value } };
  const { body } = await admin.attempt('PUT', `/assets/${asset.id}`, edit);

  expect(body).toMatchObject({
    message: expect.stringContaining(name),
    fields: { [`extra.${id}`]: expect.stringContaining(message) },
  });
});

test("an asset cannot take an account's field", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const { id } = await addField(admin, { recordType: 'account' });

  const edit = { version: asset.version, extra: { [id]: 'x' } };
  const reply = await admin.attempt('PUT', `/assets/${asset.id}`, edit);

  expect(reply.status).toBe(400);
});

test('a scanner-only member gets only the fields that are for everyone', async () => {
  const { scanner, asset, voltage } = await companyWithTwoFields();

  const page = await scanner.get<SyncPage>('/sync');

  expect(page.fields).toEqual([voltage]);
  expect(page.assets[0]?.extra).toEqual({ [voltage.id]: '110 V' });
  expect((await scanner.read(asset)).extra).toEqual({ [voltage.id]: '110 V' });
});

test('a phone starts its lists again when a field stops being for everyone', async () => {
  const { admin, scanner, voltage } = await companyWithTwoFields();
  const { cursor } = await scanner.get<SyncPage>('/sync');

  await admin.edit(`/fields/${voltage.id}`, { forEveryone: false });

  const page = await scanner.get<SyncPage>(`/sync?cursor=${cursor}`);
  expect(page.reset).toBe(true);
  expect(page.assets[0]?.extra).toEqual({});
});

test("a deleted field's values are no longer given", async () => {
  const { admin, asset, lease, voltage } = await companyWithTwoFields();

  await admin.call('DELETE', `/fields/${lease.id}`);

  expect((await admin.read(asset)).extra).toEqual({ [voltage.id]: '110 V' });
});

test('the change log names an extra field', async () => {
  const { admin, asset, voltage } = await companyWithTwoFields();

  await admin.edit(`/assets/${asset.id}`, { extra: { [voltage.id]: '220 V' } });

  const changes = await admin.list<LoggedChange>(`/changes?recordId=${asset.id}&limit=1`);
  const lines = changes.flatMap((change) => describeChange(change, admin.company));
  expect(lines.map(changeLineText)).toEqual(['Voltage: 110 V → 220 V']);
});

test('a choice that is in use cannot be taken off the list', async () => {
  const { admin, voltage } = await companyWithTwoFields();

  const edit = { version: voltage.version, options: ['220 V'] };
  const { body } = await admin.attempt('PUT', `/fields/${voltage.id}`, edit);

  expect(body).toMatchObject({ fields: { options: expect.stringContaining('"110 V" is in use') } });
});

test.each(['serial', 'VOLTAGE'])('a field cannot be named %s, as one is already', async (name) => {
  const { admin } = await companyWithTwoFields();

  const reply = await admin.attempt('POST', '/fields', { recordType: 'asset', name, type: 'text' });

  expect(reply.status).toBe(409);
});
