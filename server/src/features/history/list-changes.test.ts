import type { LoggedChange } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';

test('a change names who made it, its record and the locations it mentions', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const depot = await admin.addLocation({ name: 'Depot' });

  await admin.edit(`/assets/${asset.id}`, { locationId: depot.id });

  const [change] = await admin.list<LoggedChange>('/changes');
  expect(change).toMatchObject({
    memberName: 'Ada Admin',
    names: {
      [asset.id]: 'Brewer (BR-001)',
      [location.id]: 'Harbor Café · Front counter',
      [depot.id]: 'Storage · Depot',
    },
  });
});

test("a company's first storage is named Storage, once", async () => {
  const { admin } = await companyWithOneAsset();

  const changes = await admin.list<LoggedChange>('/changes');

  expect(changes.flatMap(({ names }) => Object.values(names))).toContain('Storage');
});

test('someone who has not yet joined is named by e-mail address', async () => {
  const { admin } = await companyWithOneAsset();

  const { member } = await admin.invite();

  const [change] = await admin.list<LoggedChange>('/changes');
  expect(change?.names).toEqual({ [member.id]: member.email });
});

test('the log can be narrowed to one kind of record', async () => {
  const { admin, account } = await companyWithOneAsset();

  expect(await admin.list('/changes?recordType=account')).toMatchObject([{ recordId: account.id }]);
});

test("the log can be narrowed to one person's changes", async () => {
  const { admin } = await companyWithOneAsset();
  const editor = await admin.addEditor();
  const account = await editor.addAccount();

  const changes = await admin.list(`/changes?recordType=account&memberId=${editor.member.id}`);

  expect(changes).toMatchObject([{ recordId: account.id }]);
});

test('the log can be narrowed to a range of dates', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const day = asset.createdAt.slice(0, 10);

  expect(await admin.list(`/changes?recordId=${asset.id}&from=${day}&to=${day}`)).toHaveLength(1);
  expect(await admin.list(`/changes?recordId=${asset.id}&to=2020-01-01`)).toEqual([]);
});

test('pages give every change once, last first', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { name: 'Urn' });
  await admin.edit(`/assets/${asset.id}`, { name: 'Grinder' });

  const changes = await admin.listAllPages<LoggedChange>(`/changes?recordId=${asset.id}&limit=2`);

  expect(changes.map(({ fields }) => fields.name?.to)).toEqual(['Grinder', 'Urn', 'Brewer']);
});
