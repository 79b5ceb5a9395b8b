import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockReturnValue());
afterEach(() => jest.restoreAllMocks());

async function crashedWithUnsentScan() {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.goOffline();
  await phone.scan(asset);
  phone.session.device.camera.View = () => {
    throw new Error('The camera broke.');
  };
  await phone.tap('Scan');
  await screen.findByText('Something went wrong');
  return { admin, phone };
}

test('a screen that crashes says that scans are safe', async () => {
  await crashedWithUnsentScan();

  expect(screen.getByText(/Your scans are safe/)).toBeVisible();
});

test('scans are still sent after a crash', async () => {
  const { admin, phone } = await crashedWithUnsentScan();

  await phone.goOnline();

  expect(await admin.allScans()).toHaveLength(1);
});

test('there is a way back to Home from a screen that always crashes', async () => {
  const { phone } = await crashedWithUnsentScan();

  await phone.tap('Back to Home');

  expect(await screen.findByRole('button', { name: 'Quick scan' })).toBeVisible();
});
