import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { setDriver } from '../../../../../server/testing/delivery-routes.ts';
import { addTask } from '../../../../../server/testing/tasks.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

/** The driver of North is asked to pick up the Brewer at Harbor Café, 2 km away. */
async function companyWithPickup() {
  const company = await companyWithOneAsset({
    location: { name: 'Main location', route: 'North', ...metersNorthOf(PIN, 2000) },
  });
  const { admin, location, asset } = company;
  const driver = await admin.addMember({ canMove: true }, 'Dana Driver');
  await setDriver(admin, 'North', driver);
  await addTask(admin, location, { assetIds: [asset.id], note: 'Ask for Pat' });
  return { ...company, driver };
}

test("a driver opens on Today, where an account's only site goes by the account's name", async () => {
  const { driver } = await companyWithPickup();

  await phoneOf(driver);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Harbor Café.*Pick up Brewer/ })).toBeVisible();
  expect(screen.queryByText(/Main location/)).toBeNull();
});

test('where an account has two sites, the row says which', async () => {
  const { admin, account, driver } = await companyWithPickup();
  await admin.addLocation({ accountId: account.id, name: 'Pier', ...metersNorthOf(PIN, 9000) });

  await phoneOf(driver);

  expect(await screen.findByRole('button', { name: /^Harbor Café.*Main location/ })).toBeVisible();
});

test("a task is at the top of any member's visit, with no signal", async () => {
  const { scanner, location } = await companyWithPickup();
  const phone = await phoneOf(scanner);
  await phone.goOffline();

  await phone.follow(`/visit?locationId=${location.id}`);

  expect(await screen.findByRole('button', { name: /^Pick up Brewer.*Ask for Pat/ })).toBeVisible();
});

test('a visit that is started from a task shows it done once the machine is moved', async () => {
  const { admin, driver, asset } = await companyWithPickup();
  const van = await admin.addLocation({ name: 'Van', isVehicle: true, lat: null, lng: null });
  const phone = await phoneOf(driver);
  await phone.goOffline();
  await phone.tap(/Pick up Brewer/);
  await phone.tap('Start visit');

  await phone.scan(asset, { kind: 'move', movedToLocationId: van.id });

  expect(await screen.findByRole('button', { name: /^Pick up Brewer.*Done/ })).toBeVisible();
});

test('a task that is opened from a visit leads back to it, and opens no second one', async () => {
  const { driver, location } = await companyWithPickup();
  const phone = await phoneOf(driver);
  await phone.follow(`/visit?locationId=${location.id}`);
  await phone.tap(/^Pick up Brewer/);

  await phone.tap('Continue visit');
  await phone.goBack();

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});

test('with no signal, a driver says why a task could not be done', async () => {
  const { driver } = await companyWithPickup();
  const phone = await phoneOf(driver);
  await phone.goOffline();
  await phone.tap(/Pick up Brewer/);
  await phone.tap('Could not do it');

  await phone.tap('The site was closed');
  await phone.tap('Tell the office');

  await phone.stopsShowing('Tell the office');
  expect(await screen.findByText('The site was closed')).toBeVisible();
});

test('a scanner who is asked to look for a machine closes the search by scanning it', async () => {
  const { admin, scanner, location, asset } = await companyWithOneAsset();
  const search = { kind: 'search' as const, assetIds: [asset.id], assigneeId: scanner.member.id };
  await addTask(admin, location, search);
  const phone = await phoneOf(scanner);
  await phone.goOffline();
  await phone.tap(/Look for Brewer/);
  await phone.tap('Start visit');

  await phone.scan(asset);

  expect(await screen.findByRole('button', { name: /^Look for Brewer.*Done/ })).toBeVisible();
});
