import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import type { Person } from '../../../../../server/testing/person.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { companyWithVan } from '../../../../testing/loans.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { saveMyVan } from '../../store/my-van.ts';

const UPTOWN = metersNorthOf(PIN, 5000);

async function movingUptown(person: Person) {
  const phone = await phoneOf(person);
  await phone.standAt(UPTOWN);
  await phone.tap('Scan');
  await phone.showCode('BR-001');
  await phone.tap('Move');
  return phone;
}

test('installing a stock machine at a new customer takes six taps, and pins the site', async () => {
  const { admin } = await companyWithOneAsset();
  const stock = await admin.addAsset(await admin.addLocation({ name: 'Depot' }), {
    code: 'ES-001',
  });
  const phone = await phoneOf(await admin.addEditor());
  await phone.standAt(UPTOWN);

  await phone.tap('Scan');
  await phone.showCode('ES-001');
  await phone.tap('Move');
  await phone.tap('New account');
  await phone.type('Account name', 'Alder Bakery');
  await phone.tap('Save account');
  await phone.tap('Save location');
  await phone.tap('Move it there');

  await screen.findByText('Saved');
  expect(phone.questions).toEqual([]);
  const installed = await admin.read(stock);
  expect(installed).toMatchObject({ accountName: 'Alder Bakery', status: 'green' });
  expect(await admin.get(`/locations/${installed.locationId}`)).toMatchObject(UPTOWN);
});

test('leaving a new customer before its site is saved says that the account stays', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await movingUptown(admin);
  await phone.tap('New account');
  await phone.type('Account name', 'Alder Bakery');
  await phone.tap('Save account');
  await screen.findByText('Save location');

  const [, topSheetCancel] = screen.getAllByRole('button', { name: 'Cancel' });
  if (topSheetCancel === undefined) throw new Error('The second sheet has no Cancel.');
  await fireEvent.press(topSheetCancel);

  expect(phone.questions).toMatchObject([{ title: 'Leave without a location?' }]);
});

test("the member's van comes first, before the nearest site", async () => {
  const { admin, driver, van } = await companyWithVan();
  await admin.addLocation({ name: 'Depot', ...UPTOWN });
  const phone = await movingUptown(driver);

  await saveMyVan(phone.session, van.id);

  await waitFor(() => {
    const names = screen.getAllByText(/^(Van 2|Depot)$/).flatMap((name) => name.children);
    expect(names).toEqual(['Van 2', 'Depot']);
  });
});

test('a new location of a known account comes back chosen', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const phone = await movingUptown(admin);

  await phone.tap('New location');
  await phone.tap(/^Account/);
  await phone.tap(/^Harbor Café/);
  await phone.type('Location name', 'Uptown');
  await phone.tap('Save location');
  await phone.tap('Move it there');

  await screen.findByText('Saved');
  expect(await admin.read(asset)).toMatchObject({ locationName: 'Uptown' });
});

test.each([
  ['only move', { canMove: true }, []],
  ['add locations', { canAddLocations: true }, ['New location']],
  ['move, and edit accounts', { canMove: true, canEdit: true }, []],
])('a member who may %s is offered only what they can save', async (_words, grants, offered) => {
  const { admin } = await companyWithOneAsset();

  await movingUptown(await admin.addMember(grants));

  await screen.findByLabelText('Search locations');
  const labels = screen.queryAllByText(/^New (location|account)$/);
  expect(labels.flatMap((label) => label.children)).toEqual(offered);
});
