import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { newPhone } from '../../../../testing/phone.tsx';
import { NO_PIN, scanning } from '../../../../testing/scanning.ts';

test.each([
  ['012345678905', '0012345678905'],
  ['0012345678905', '012345678905'],
  [' br-001 ', 'BR-001\r\n'],
  ['BR-001', ']C1BR-001'],
])('the asset stored as %j is found by scanning %j', async (code, scanned) => {
  const { phone } = await scanning({ asset: { code }, isOnline: false });

  await phone.showCode(scanned);

  expect(await screen.findByRole('heading', { name: 'Brewer' })).toBeVisible();
});

test('URN1 does not find URN11', async () => {
  const { admin, location, phone } = await scanning({ asset: { code: 'URN11' } });
  await admin.addAsset(location, { code: 'URN1', name: 'Small urn' });
  await phone.refresh();

  await phone.showCode('URN1');

  expect(await screen.findByRole('heading', { name: 'Small urn' })).toBeVisible();
});

test("a deleted asset's code belongs to the asset that took it over", async () => {
  const { admin, asset, location, phone } = await scanning({ asset: { code: 'BR-009' } });
  await admin.call('DELETE', `/assets/${asset.id}`);
  const successor = await admin.addAsset(location, { code: 'BR-009', name: 'New brewer' });
  await phone.refresh();

  await phone.showCode('BR-009');
  await screen.findByRole('heading', { name: 'New brewer' });
  await phone.tap('Confirm');

  expect(await admin.allScans()).toMatchObject([{ assetId: successor.id }]);
});

test('an unknown tag is saved once, and reported', async () => {
  const { admin, phone } = await scanning();

  await phone.showCode('NEW-01');

  expect(await screen.findByText('Unknown tag, reported to admin')).toBeVisible();
  expect(await admin.allScans()).toMatchObject([{ kind: 'unknown', rawCode: 'NEW-01' }]);
});

test('an unknown tag that stays in the picture after its card is closed is saved once', async () => {
  const { admin, phone } = await scanning();
  await phone.showCode('NEW-01');
  await phone.tap('Scan next');

  await phone.holdCode('NEW-01', 11);

  expect(await admin.allScans()).toHaveLength(1);
});

test("an unknown tag's card says that it is waiting, until it is sent", async () => {
  const { phone } = await scanning({ isOnline: false });
  await phone.showCode('NEW-01');
  expect(await screen.findByText('Still waiting to be sent')).toBeVisible();

  await phone.goOnline();

  await phone.stopsShowing('Still waiting to be sent');
});

test('a code that only the server knows sets no pin, since no card said that it would', async () => {
  const { admin, location, phone } = await scanning({ location: NO_PIN });
  const urn = await admin.addAsset(location, { code: 'UR-001' });

  await phone.showCode('UR-001');

  expect(await admin.historyOf(urn)).toHaveLength(1);
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject(NO_PIN);
});

test('before the list has downloaded, a code is saved and not called unknown', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await newPhone();
  phone.faults.set('/sync', unavailable);
  await phone.signIn(scanner);
  await phone.tap('Scan');

  await phone.showCode('BR-001');

  expect(await screen.findByText('Saved, not matched yet')).toBeVisible();
  expect(await scanner.historyOf(asset)).toMatchObject([{ rawCode: 'BR-001' }]);
});
