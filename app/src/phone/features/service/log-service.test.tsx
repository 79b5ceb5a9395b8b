import { fireEvent, screen } from '@testing-library/react-native';
import type { Person } from '../../../../../server/testing/person.ts';
import { serviceOf } from '../../../../../server/testing/service.ts';
import { daysAgo } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';
import { companyWithDueAsset, companyWithFault } from '../../../../testing/service.ts';

async function cardOpenedBy(person: Person): Promise<Phone> {
  const phone = await phoneOf(person);
  await phone.tap('Scan');
  await phone.showCode('BR-001');
  return phone;
}

test('a repair takes three taps from Home, and its scan is saved too', async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await cardOpenedBy(technician);

  await phone.tap('Log service');
  await phone.tap('Save as repaired');

  expect(await technician.read(asset)).toMatchObject({ working: true, status: 'green' });
  expect(await technician.historyOf(asset)).toHaveLength(2);
  expect(await serviceOf(technician, asset)).toMatchObject([{ kind: 'repair', costCents: null }]);
});

test('the card of a broken machine tells its fault, who reported it, and its warranty', async () => {
  const { admin, scanner, asset } = await companyWithFault();
  await admin.edit(`/assets/${asset.id}`, { warrantyEndsOn: '2099-03-01' });

  await cardOpenedBy(scanner);

  expect(await screen.findByText('Leaks at the valve')).toBeVisible();
  expect(screen.getByText(/^Reported by Sam Scanner, \d days? ago$/)).toBeVisible();
  expect(screen.getByText('Under warranty until Mar 1, 2099')).toBeVisible();
});

test('a member who may not service is not offered Log service', async () => {
  const { scanner } = await companyWithFault();

  await cardOpenedBy(scanner);

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeVisible();
  expect(screen.queryByText('Log service')).toBeNull();
});

test('maintenance on a broken machine leaves it broken', async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await cardOpenedBy(technician);
  await phone.tap('Log service');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Maintenance' }));
  await phone.tap('Save maintenance');

  expect(await serviceOf(technician, asset)).toMatchObject([{ kind: 'maintenance' }]);
  expect(await technician.read(asset)).toMatchObject({ working: false });
});

test('a cost that is no amount is refused, and the note is kept', async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await cardOpenedBy(technician);
  await phone.tap('Log service');
  await phone.type('Note (optional)', 'New valve');
  await phone.type('Cost in USD (optional)', 'lots');

  await phone.tap('Save as repaired');

  expect(await screen.findByText('Not saved. Check the marked fields.')).toBeVisible();
  expect(screen.getByDisplayValue('New valve')).toBeVisible();
  expect(await serviceOf(technician, asset)).toEqual([]);
});

test("a record made on the asset's screen with no signal shows in its history", async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await phoneOf(technician);
  await phone.goOffline();
  await phone.follow(`/asset/${asset.id}`);

  await phone.tap('Log service');
  await phone.type('Note (optional)', 'New valve');
  await phone.type('Cost in USD (optional)', '42.50');
  await phone.tap('Save as repaired');

  expect(await screen.findByText('“New valve”')).toBeVisible();
  expect(screen.getByText(/^Tess Tech · .* · Cost \$42\.50$/)).toBeVisible();
  expect(screen.getByText('Not sent yet')).toBeVisible();
  await phone.stopsShowing('Non-working');
});

test("the history shows the server's service records among the scans", async () => {
  const { scanner, asset } = await companyWithDueAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(200) });
  await scanner.scan(asset);
  const phone = await phoneOf(scanner);

  await phone.follow(`/asset/${asset.id}`);

  await screen.findByText('Maintenance');
  const titles = await screen.findAllByText(/^(Scanned.*|Maintenance)$/);
  expect(titles).toHaveLength(3);
  expect(titles[1]).toHaveTextContent('Maintenance');
});

test("maintenance that a visit's checklist shows as due is logged from its row", async () => {
  const { technician } = await companyWithDueAsset();
  const phone = await phoneOf(technician);
  await phone.goOffline();
  await phone.tap('Start visit');
  await phone.showCode('BR-001');

  await phone.tap('Found: Brewer, BR-001. Maintenance due');
  await phone.tap('Log service');
  await phone.tap('Save maintenance');

  expect(await screen.findByLabelText('Found: Brewer, BR-001')).toBeVisible();
});
