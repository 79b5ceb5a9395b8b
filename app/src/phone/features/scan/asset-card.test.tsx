import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import type { Person } from '../../../../../server/testing/person.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

const UPTOWN = metersNorthOf(PIN, 5000);

async function cardOpenedUptown(person: Person) {
  const phone = await phoneOf(person);
  await phone.standAt(UPTOWN);
  await phone.tap('Scan');
  await phone.showCode('BR-001');
  return phone;
}

async function shopsInOrder() {
  const names = await screen.findAllByText(/ shop/);
  return names.flatMap((name) => name.children);
}

test('confirming one asset takes two taps from Home', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);

  await phone.tap('Scan');
  await phone.showCode('BR-001');
  await phone.tap('Confirm');

  expect(await scanner.lightOf(asset)).toBe('green');
});

test('Mark non-working travels as a scan, with its note', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await cardOpenedUptown(scanner);

  await phone.tap('Mark non-working');
  await phone.type('What is wrong? (optional)', 'Leaks at the valve');
  await phone.tap('Save as non-working');

  expect(await scanner.historyOf(asset)).toMatchObject([
    { working: false, note: 'Leaks at the valve' },
  ]);
});

test('reporting a fault takes three taps from Home, and needs no note', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);

  await phone.tap('Scan');
  await phone.showCode('BR-001');
  await phone.tap('Mark non-working');
  await phone.tap('Save as non-working');

  expect(await scanner.read(asset)).toMatchObject({ working: false });
});

test('the saved row shows that the asset is now non-working', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await cardOpenedUptown(scanner);

  await phone.tap('Mark non-working');
  await phone.tap('Save as non-working');

  await screen.findByText('Saved');
  expect(await screen.findByText('Non-working')).toBeVisible();
});

test('a typed note is not thrown away without a question', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await cardOpenedUptown(scanner);
  await phone.tap('Mark non-working');
  await phone.type('What is wrong? (optional)', 'Leaks');

  await phone.tap('Cancel');

  expect(phone.questions).toMatchObject([{ title: 'Discard your note?' }]);
});

test('a member who may only scan is offered no move', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  await admin.addLocation(UPTOWN);

  await cardOpenedUptown(scanner);

  await screen.findByRole('button', { name: 'Confirm' });
  expect(screen.queryByRole('button', { name: /Move/ })).toBeNull();
});

test('moving an asset to where the phone stands takes two taps from Home', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const shop = await admin.addLocation({ name: 'Uptown shop', ...UPTOWN });
  const phone = await cardOpenedUptown(await admin.addEditor());

  await phone.tap('Move to Storage · Uptown shop');

  expect(await admin.read(asset)).toMatchObject({ locationId: shop.id, status: 'green' });
});

test('where several locations are in range, one button opens them in a sheet, nearest first', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Book shop', ...metersNorthOf(UPTOWN, 200) });
  await admin.addLocation({ name: 'Tea shop', ...metersNorthOf(UPTOWN, -20) });
  await admin.addLocation({ name: 'Far shop', ...metersNorthOf(UPTOWN, 301) });

  const phone = await cardOpenedUptown(admin);

  await phone.tap('Move to one of 2 nearby');

  expect((await shopsInOrder()).slice(0, 2)).toEqual(['Tea shop', 'Book shop']);
});

test('the picker lists the nearest first, and a location with no pin last', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Airport shop', lat: null, lng: null });
  await admin.addLocation({ name: 'Book shop', ...metersNorthOf(UPTOWN, 2000) });
  await admin.addLocation({ name: 'Tea shop', ...metersNorthOf(UPTOWN, 900) });
  const phone = await cardOpenedUptown(admin);

  await phone.tap('Move');

  expect(await shopsInOrder()).toEqual(['Tea shop', 'Book shop', 'Airport shop']);
});

test("with no signal, a location can be found by its account's name and moved to", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const account = await admin.addAccount({ name: 'Joe’s Café' });
  const patio = await admin.addLocation({ accountId: account.id, name: 'Patio' });
  await admin.addLocation({ name: 'Tea shop' });
  const phone = await cardOpenedUptown(admin);
  await phone.goOffline();
  await phone.tap('Move');
  await screen.findByText('Tea shop');

  await phone.type('Search locations', "joe's cafe");
  await phone.stopsShowing('Tea shop');
  await phone.tap(/Patio/);
  await phone.goOnline();

  expect(await admin.read(asset)).toMatchObject({ locationId: patio.id });
});

describe('after reading the sticker in place and driving uptown', () => {
  async function drivenOff() {
    const { admin } = await companyWithOneAsset();
    await admin.addLocation({ name: 'Uptown shop', ...UPTOWN });
    const phone = await phoneOf(admin);
    await phone.tap('Scan');
    await phone.showCode('BR-001');
    const reading = { ...PIN, scannedAt: phone.clock.now() };
    await phone.passTime(120_000);
    await phone.standAt(UPTOWN);
    return { phone, reading };
  }

  test.each([
    ['Confirm', ['Confirm']],
    ['Mark non-working', ['Mark non-working', 'Save as non-working']],
    ['Move', ['Move', /^Uptown shop/]],
  ])('%s saves where and when the sticker was read', async (_name, buttons) => {
    const { phone, reading } = await drivenOff();

    for (const button of buttons) await phone.tap(button);

    expect(phone.postedScans).toMatchObject([reading]);
  });

  test('the card still shows the asset in place, and suggests no move', async () => {
    await drivenOff();

    expect(await screen.findByLabelText('Green: In place')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Move to/ })).toBeNull();
  });
});

test('a mocked position suggests no move', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Uptown shop', ...UPTOWN });
  const phone = await phoneOf(admin);
  await phone.set({ position: UPTOWN, isGpsMocked: true });
  await phone.tap('Scan');

  await phone.showCode('BR-001');
  await phone.passTime(5000);

  await screen.findByLabelText('Distance: Not known');
  expect(screen.queryByRole('button', { name: /^Move to/ })).toBeNull();
});
