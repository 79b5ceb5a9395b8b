import { screen } from '@testing-library/react-native';
import { FAR_AWAY } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';
import { companyWithSpare } from '../../../../testing/service.ts';
import { saveMyVan } from '../../store/my-van.ts';

type Company = Awaited<ReturnType<typeof companyWithSpare>>;

async function phoneWithVan({ technician, van }: Company) {
  const phone = await phoneOf(technician);
  await saveMyVan(phone.session, van.id);
  return phone;
}

/** From Home to the camera that waits for the replacement. */
async function startSwap(phone: Phone) {
  await phone.tap('Scan');
  await phone.showCode('BR-001');
  await phone.tap('Swap');
}

async function finishSwap(phone: Phone) {
  await phone.showCode('BR-002');
  await phone.tap('Swap them');
  await phone.stopsShowing('Swap them');
  await phone.settle();
}

test('swapping a broken machine for one from my van takes three taps', async () => {
  const company = await companyWithSpare();
  const { admin, asset, spare, location, van } = company;
  const phone = await phoneWithVan(company);

  await startSwap(phone);
  await finishSwap(phone);

  expect(phone.questions).toEqual([]);
  expect(await admin.read(spare)).toMatchObject({ locationId: location.id, status: 'green' });
  expect(await admin.read(asset)).toMatchObject({ locationId: van.id });
});

test('a saved swap says where the broken machine went', async () => {
  const phone = await phoneWithVan(await companyWithSpare());
  await startSwap(phone);

  await finishSwap(phone);

  expect(await screen.findByText('Replaces BR-001, now in Van 2')).toBeVisible();
});

test('a member who only scans is offered no swap', async () => {
  const { scanner } = await companyWithSpare();
  const phone = await phoneOf(scanner);

  await phone.tap('Scan');
  await phone.showCode('BR-001');

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
});

test.each([
  ['the broken machine’s own sticker', 'BR-001', 'That is BR-001, the broken one.'],
  ['an unknown sticker', 'ZZ-999', 'No asset has that sticker'],
])('%s is no replacement', async (_, code, words) => {
  const phone = await phoneWithVan(await companyWithSpare());
  await startSwap(phone);

  await phone.showCode(code);

  expect(await screen.findByText(words)).toBeVisible();
});

test('a written-off machine is no replacement', async () => {
  const company = await companyWithSpare();
  await company.admin.call('DELETE', `/assets/${company.spare.id}`, { deleteReason: 'sold' });
  const phone = await phoneWithVan(company);
  await startSwap(phone);

  await phone.showCode('BR-002');

  expect(await screen.findByText('That sticker was on Spare brewer')).toBeVisible();
});

test('a replacement that is broken and on loan elsewhere gets a warning for each', async () => {
  const company = await companyWithSpare();
  const { admin, spare, account } = company;
  const patio = await admin.addLocation({ accountId: account.id, name: 'Patio', ...FAR_AWAY });
  await admin.edit(`/assets/${spare.id}`, { working: false, locationId: patio.id });
  const phone = await phoneWithVan(company);
  await startSwap(phone);

  await phone.showCode('BR-002');

  expect(await screen.findByText('BR-002 is non-working too')).toBeVisible();
  expect(screen.getByText('BR-002 is on loan to Harbor Café · Patio')).toBeVisible();
});

test('a machine that stands at another customer’s is replaced there', async () => {
  const company = await companyWithSpare();
  const { admin, spare, account } = company;
  const patio = await admin.addLocation({ accountId: account.id, name: 'Patio', ...FAR_AWAY });
  const phone = await phoneWithVan(company);
  await phone.standAt(FAR_AWAY);

  await startSwap(phone);
  await finishSwap(phone);

  expect(await admin.read(spare)).toMatchObject({ locationId: patio.id });
});

test('a swap far from any site asks first, and saves nothing if the member backs out', async () => {
  const company = await companyWithSpare();
  const phone = await phoneWithVan(company);
  await phone.standAt(FAR_AWAY);
  phone.agrees = false;
  await startSwap(phone);

  await phone.showCode('BR-002');
  await phone.tap('Swap them');

  expect(phone.questions).toMatchObject([{ message: expect.stringContaining('1.0 km') }]);
  expect(await company.admin.historyOf(company.spare)).toEqual([]);
});

test('a swap on a visit leaves nothing missing or unexpected', async () => {
  const phone = await phoneWithVan(await companyWithSpare());
  await phone.goOffline();
  await phone.tap('Start visit');
  await phone.showCode('BR-001');
  await phone.tap(/BR-001/);
  await phone.tap('Swap');

  await finishSwap(phone);

  expect(await screen.findByText(/^Found/)).toBeVisible();
  expect(await screen.findByText('Spare brewer')).toBeVisible();
  expect(screen.queryByText(/^(Unexpected|Still to find)/)).toBeNull();
});

test('with no signal, the history already names the other machine', async () => {
  const company = await companyWithSpare();
  const phone = await phoneWithVan(company);
  await phone.goOffline();
  await startSwap(phone);
  await finishSwap(phone);

  await phone.follow(`/asset/${company.asset.id}`);

  expect(await screen.findByText('Replaced by Spare brewer (BR-002)')).toBeVisible();
});

test('the van can be changed under More', async () => {
  const company = await companyWithSpare();
  await company.admin.addLocation({ name: 'Warehouse', ...FAR_AWAY });
  const phone = await phoneWithVan(company);
  await phone.openTab('More');

  await phone.tap('My van or storage: Van 2');
  await phone.tap(/Warehouse/);

  expect(await screen.findByRole('button', { name: 'My van or storage: Warehouse' })).toBeVisible();
});
