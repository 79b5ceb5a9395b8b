import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

/** A scanner's list of a never-scanned Brewer and a green Crème grinder. */
async function openListOfTwo(): Promise<Phone> {
  const { admin, scanner, location } = await companyWithOneAsset();
  const grinder = { name: 'Crème grinder', code: 'GR-777', serial: 'SN4242' };
  await admin.scan(await admin.addAsset(location, grinder));
  const phone = await phoneOf(scanner);
  await phone.openTab('Assets');
  await screen.findByText('Crème grinder');
  return phone;
}

test.each([
  ['name', 'creme'],
  ['code', 'gr-7'],
  ['serial', '4242'],
])('offline, an asset is found by part of its %s', async (_, text) => {
  const phone = await openListOfTwo();
  await phone.goOffline();

  await phone.type('Search assets', text);

  await phone.stopsShowing('Brewer');
  expect(screen.getByText('Crème grinder')).toBeVisible();
});

test('a count narrows the list to its light', async () => {
  const phone = await openListOfTwo();

  await phone.tap('Yellow, 1');

  await phone.stopsShowing('Crème grinder');
  expect(screen.getByText('Brewer')).toBeVisible();
});

test('the counts follow the search', async () => {
  const phone = await openListOfTwo();

  await phone.type('Search assets', 'grinder');

  expect(await screen.findByRole('button', { name: 'Yellow, 0' })).toBeVisible();
});

test('a percent sign in a search is only text', async () => {
  const phone = await openListOfTwo();

  await phone.type('Search assets', '%');

  expect(await screen.findByText('No asset matches')).toBeVisible();
});

test('a scanner is not offered Add', async () => {
  await openListOfTwo();

  expect(screen.queryByRole('button', { name: 'Add' })).not.toBeOnTheScreen();
});
