import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

const NO_PIN = { lat: null, lng: null };
const UPTOWN = metersNorthOf(PIN, 5000);

/** At Harbor Café, an editor scans its brewer and moves it to the Hotel's lobby, or to the depot. */
async function moveFromCard(pin: object, { agrees = true, toStorage = false } = {}) {
  const { admin, asset } = await companyWithOneAsset();
  const hotel = await admin.addAccount({ name: 'Hotel' });
  const site = toStorage ? { name: 'Depot' } : { name: 'Lobby', accountId: hotel.id };
  const target = await admin.addLocation({ ...site, ...pin });
  const phone = await phoneOf(admin);
  phone.agrees = agrees;
  await phone.tap('Scan');
  await phone.showCode('BR-001');
  await phone.tap('Move');
  await phone.tap(new RegExp(site.name));
  return { admin, asset, target, phone };
}

test('a move to a far site asks first, and names the distance', async () => {
  const { phone } = await moveFromCard(UPTOWN);

  expect(phone.questions).toMatchObject([{ message: expect.stringContaining('5.0 km') }]);
});

test('a far move that the member agrees to is green', async () => {
  const { admin, asset, target } = await moveFromCard(UPTOWN);

  expect(await admin.read(asset)).toMatchObject({ locationId: target.id, status: 'green' });
});

test('a far move that the member backs out of saves nothing', async () => {
  const { admin } = await moveFromCard(UPTOWN, { agrees: false });

  expect(await admin.allScans()).toEqual([]);
});

test('a move to a site in range asks nothing', async () => {
  const { phone } = await moveFromCard(metersNorthOf(PIN, 200));

  expect(phone.questions).toEqual([]);
});

test('a move pins its target when the member says that they stand there', async () => {
  const { admin, target } = await moveFromCard(NO_PIN);

  expect(await admin.get(`/locations/${target.id}`)).toMatchObject(PIN);
});

test('a move made somewhere else is saved, and sets no pin', async () => {
  const { admin, asset, target } = await moveFromCard(NO_PIN, { agrees: false });

  expect(await admin.read(asset)).toMatchObject({ locationId: target.id });
  expect(await admin.get(`/locations/${target.id}`)).toMatchObject(NO_PIN);
});

test("a move to storage made at a customer's asks nothing, and sets no pin", async () => {
  const { admin, target, phone } = await moveFromCard(NO_PIN, { toStorage: true });

  expect(phone.questions).toEqual([]);
  expect(await admin.get(`/locations/${target.id}`)).toMatchObject(NO_PIN);
});

async function moveHereOnVisit(pin: object) {
  const { admin } = await companyWithOneAsset();
  const visited = await admin.addLocation(pin);
  const phone = await phoneOf(admin);
  await phone.follow(`/visit?locationId=${visited.id}`);
  await phone.showCode('BR-001');
  await phone.tap('Move here');
  return { admin, visited, phone };
}

test('Move here pins a visited site that has no pin', async () => {
  const { admin, visited } = await moveHereOnVisit(NO_PIN);

  expect(await admin.get(`/locations/${visited.id}`)).toMatchObject(PIN);
});

test('Move here asks first when the visited site is far from the scan', async () => {
  const { phone } = await moveHereOnVisit(UPTOWN);

  expect(phone.questions).toMatchObject([{ message: expect.stringContaining('5.0 km') }]);
});
