import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { typeMonths } from '../../../../../server/testing/revenue.ts';
import type { Person } from '../../../../../server/testing/person.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

async function openAccountsAs(person: Person): Promise<Phone> {
  const phone = await phoneOf(person);
  await phone.openTab('Accounts');
  await screen.findByText('Harbor Café');
  return phone;
}

async function openHarborCafeAs(person: Person): Promise<Phone> {
  const phone = await openAccountsAs(person);
  await phone.tap(/^Harbor Café/);
  return phone;
}

test('loaned value adds up all locations, and says how many assets lack a cost', async () => {
  const { admin, account } = await companyWithOneAsset({ asset: { costCents: 120_050 } });
  const patio = await admin.addLocation({ accountId: account.id });
  await admin.addAsset(patio, { costCents: 30_025 });
  await admin.addAsset(patio);

  await openAccountsAs(admin);

  expect(screen.getByText('$1,501 on loan')).toBeVisible();
  expect(screen.getByText('No cost for 1 asset')).toBeVisible();
});

test('an account whose costs are all unknown is not valued at zero', async () => {
  const { admin } = await companyWithOneAsset();

  await openAccountsAs(admin);

  expect(screen.getByText('No cost for 1 asset')).toBeVisible();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});

test('a scanner sees counts by light, and nothing about cost', async () => {
  const { scanner, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  await scanner.scan(asset, { at: metersNorthOf(PIN, 1000) });

  await openAccountsAs(scanner);

  expect(screen.getByLabelText('1 red')).toBeVisible();
  expect(screen.queryByText(/\$|No cost|Not known/)).not.toBeOnTheScreen();
});

test('offline, an account is found by its customer number', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addAccount({ name: 'Maple Diner', customerNumber: 'C-2041' });
  const phone = await openAccountsAs(admin);
  await phone.goOffline();

  await phone.type('Search accounts', '2041');

  await phone.stopsShowing('Harbor Café');
  expect(screen.getByText('Maple Diner')).toBeVisible();
});

test("an account lists its own assets and nobody else's", async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addAsset(await admin.addLocation(), { code: 'GR-777' });

  await openHarborCafeAs(admin);

  expect(await screen.findByText('BR-001')).toBeVisible();
  expect(screen.queryByText('GR-777')).not.toBeOnTheScreen();
});

test('an account shows its revenue to a member who may see it', async () => {
  const { admin, account } = await companyWithOneAsset();
  await admin.edit(`/accounts/${account.id}`, { annualRevenueCents: 1_000_000 });

  await openHarborCafeAs(admin);

  expect(await screen.findByLabelText('Annual revenue: $10,000')).toBeVisible();
});

test('revenue from fewer than twelve months is marked as an estimate', async () => {
  const { admin, account } = await companyWithOneAsset();
  await typeMonths(admin, account, [10_000]);

  await openHarborCafeAs(admin);

  expect(await screen.findByLabelText('Annual revenue: $1,200, Estimate')).toBeVisible();
});

test('an account offers a scanner no revenue and nothing to add or edit', async () => {
  const { scanner } = await companyWithOneAsset();

  await openHarborCafeAs(scanner);

  await screen.findByRole('button', { name: 'Directions' });
  expect(screen.queryByText('Annual revenue')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add|Edit|More actions)/ })).not.toBeOnTheScreen();
});

test("Directions hands the location to the phone's map app", async () => {
  const { scanner } = await companyWithOneAsset({ location: { address: '12 Pier Road' } });
  const phone = await openHarborCafeAs(scanner);

  await phone.tap('Directions');

  expect(phone.world.getState().directionsTo).toMatchObject({ address: '12 Pier Road', ...PIN });
});

test('every location of a chain can be reached', async () => {
  const { admin, account } = await companyWithOneAsset();
  for (const name of ['Kiosk', 'Lobby', 'Patio', 'Terrace']) {
    await admin.addLocation({ accountId: account.id, name });
  }
  const phone = await openHarborCafeAs(admin);

  await phone.tap('All locations');

  expect(await screen.findByText('Terrace')).toBeVisible();
});

test('company storage leads to the assets kept there', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addAsset(await admin.addLocation({ name: 'North depot' }), { code: 'GR-777' });
  const phone = await openAccountsAs(admin);

  await phone.tap(/^Company storage/);
  await phone.tap(/^North depot/);

  expect(await screen.findByText('GR-777')).toBeVisible();
  expect(screen.queryByText('BR-001')).not.toBeOnTheScreen();
});

test('a location says who entered its pin', async () => {
  const { scanner, location } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.follow(`/location/${location.id}`);

  await phone.tap('Details and photos');

  expect(await screen.findByLabelText(/^Pin: Entered by Ada Admin, /)).toBeVisible();
});

test("a location is headed by its customer's name", async () => {
  const { scanner, location } = await companyWithOneAsset({ location: { name: 'Main location' } });
  const phone = await phoneOf(scanner);

  await phone.follow(`/location/${location.id}`);

  expect(await screen.findByRole('heading', { name: 'Harbor Café' })).toBeVisible();
  expect(screen.queryByText(/Main location/)).not.toBeOnTheScreen();
});

test('a long list keeps its search field while a search shortens it', async () => {
  const { admin, location } = await companyWithOneAsset();
  for (let number = 1; number <= 8; number += 1) {
    await admin.addAsset(location, { code: `GR-00${number}` });
  }
  const phone = await openHarborCafeAs(admin);

  await phone.type('Search assets', 'GR-008');

  await phone.stopsShowing('GR-001');
  expect(screen.getByLabelText('Search assets')).toHaveDisplayValue('GR-008');
});
