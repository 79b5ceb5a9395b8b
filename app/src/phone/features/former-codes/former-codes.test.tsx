import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

const WRITTEN_OFF = /It was written off as lost on Jun 30, 2025/;

async function companyWithLostBrewer() {
  const company = await companyWithOneAsset();
  const loss = { deleteReason: 'lost', disposedOn: '2025-06-30' };
  await company.admin.call('DELETE', `/assets/${company.asset.id}`, loss);
  return company;
}

async function scanBrewer(phone: Phone, mode: 'Scan' | 'Quick scan' | 'Start visit') {
  await phone.tap(mode);
  await phone.showCode('BR-001');
}

test("offline, the card says that a code is a written-off asset's", async () => {
  const { scanner } = await companyWithLostBrewer();
  const phone = await phoneOf(scanner);
  await phone.goOffline();

  await scanBrewer(phone, 'Scan');

  expect(await screen.findByRole('heading', { name: 'This code was on Brewer' })).toBeVisible();
  expect(screen.getByText(WRITTEN_OFF)).toBeVisible();
});

test("a visit's row says so too, with no Restore for a member who may only scan", async () => {
  const { scanner } = await companyWithLostBrewer();

  await scanBrewer(await phoneOf(scanner), 'Start visit');

  expect(await screen.findByText(WRITTEN_OFF)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
});

test('a written-off code that is typed is not taken for a typo', async () => {
  const { scanner } = await companyWithLostBrewer();
  const phone = await phoneOf(scanner);
  await phone.tap('Scan');
  await phone.tap('Type code');
  await phone.type('Code on the sticker', 'BR-001');

  await phone.tap('Use code');

  expect(await screen.findByText(WRITTEN_OFF)).toBeVisible();
});

test("a replaced sticker's card leads to its asset", async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'BR-900' });
  const phone = await phoneOf(scanner);
  await scanBrewer(phone, 'Scan');

  await phone.tap('Open BR-900');

  expect(await screen.findByText('Details')).toBeVisible();
});

test("an asset that is restored from a quick scan's row takes that scan", async () => {
  const { admin } = await companyWithLostBrewer();
  const phone = await phoneOf(admin);
  await scanBrewer(phone, 'Quick scan');

  await phone.tap('Restore');

  expect(await screen.findByLabelText('Green: In place')).toBeVisible();
});

test('offline, Restore says that it failed', async () => {
  const { admin } = await companyWithLostBrewer();
  const phone = await phoneOf(admin);
  await phone.goOffline();
  await scanBrewer(phone, 'Scan');

  await phone.tap('Restore');

  expect(await screen.findByText('Could not restore')).toBeVisible();
});

test('an asset whose location was deactivated is restored to a chosen one', async () => {
  const { admin, asset, location } = await companyWithLostBrewer();
  await admin.edit(`/locations/${location.id}`, { active: false });
  const depot = await admin.addLocation({ name: 'Depot' });
  const phone = await phoneOf(admin);
  await scanBrewer(phone, 'Quick scan');

  await phone.tap('Restore');
  await phone.tap(/Depot/);

  await phone.stopsShowing('Restore');
  expect(await admin.read(asset)).toMatchObject({ deletedAt: null, locationId: depot.id });
});

test("the form that an editor's scan opens says what the code was", async () => {
  const { admin } = await companyWithLostBrewer();

  await scanBrewer(await phoneOf(admin), 'Scan');

  expect(await screen.findByRole('alert', { name: WRITTEN_OFF })).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('BR-001');
});

test('Restore on that form closes it, and adds no second asset', async () => {
  const { admin, asset } = await companyWithLostBrewer();
  const phone = await phoneOf(admin);
  await scanBrewer(phone, 'Scan');

  await phone.tap('Restore');

  await phone.stopsShowing('Save');
  expect(await admin.list('/assets')).toMatchObject([{ id: asset.id, status: 'green' }]);
});

test('Finish tagging says what a code was', async () => {
  const { admin } = await companyWithLostBrewer();
  const phone = await phoneOf(admin);
  await phone.goOffline();
  await phone.scan({ code: 'BR-001' });

  await phone.tap('Finish tagging');

  expect(await screen.findByText(WRITTEN_OFF)).toBeVisible();
});
