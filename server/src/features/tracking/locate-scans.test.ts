import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { FAR_AWAY, metersNorthOf } from '../../../testing/values.ts';

const ONE_KM = expect.closeTo(1000, 0) as number;

/** The depot is 1 km from the café, to which the brewer is assigned. */
async function companyWithDepot() {
  const company = await companyWithOneAsset();
  return { ...company, depot: await company.admin.addLocation({ name: 'Depot', ...FAR_AWAY }) };
}

test('an off-site scan names the location at which it was made', async () => {
  const { admin, asset } = await companyWithDepot();

  await admin.scan(asset, { at: FAR_AWAY });

  expect(await admin.historyOf(asset)).toMatchObject([
    { seenAt: { locationName: 'Depot' }, offSiteM: ONE_KM },
  ]);
});

test('a scan in place names no other location', async () => {
  const { admin, asset } = await companyWithDepot();

  await admin.scan(asset);

  expect(await admin.historyOf(asset)).toMatchObject([{ seenAt: null, offSiteM: null }]);
});

test('a not-found report was seen nowhere', async () => {
  const { admin, asset, location } = await companyWithDepot();

  await admin.scan(asset, { kind: 'missing', locationId: location.id, at: FAR_AWAY });

  expect(await admin.historyOf(asset)).toMatchObject([{ seenAt: null, offSiteM: null }]);
});

test('a location is no longer named once its pin is corrected to somewhere else', async () => {
  const { admin, asset, depot } = await companyWithDepot();
  await admin.scan(asset, { at: FAR_AWAY });

  await admin.edit(`/locations/${depot.id}`, metersNorthOf(depot, 5000));

  expect(await admin.historyOf(asset)).toMatchObject([{ seenAt: null }]);
});

test('a move recorded far from its target keeps a distance of 0, and says how far', async () => {
  const { admin, asset, depot } = await companyWithDepot();

  await admin.scan(asset, { kind: 'move', locationId: depot.id });

  expect(await admin.historyOf(asset)).toMatchObject([
    { placedAsset: true, distanceM: 0, offSiteM: ONE_KM },
  ]);
});

test('a new tag recorded far from its site keeps a distance of 0, and says how far', async () => {
  const { admin, depot } = await companyWithDepot();
  const clientId = crypto.randomUUID();
  await admin.scan({ code: 'NEW-01' }, { clientId, kind: 'unknown' });

  const tagged = await admin.addAsset(depot, { code: 'NEW-01', scanClientId: clientId });

  expect(await admin.historyOf(tagged)).toMatchObject([
    { placedAsset: true, distanceM: 0, offSiteM: ONE_KM },
  ]);
});

test('an asset says at which other location it was last seen', async () => {
  const { scanner, asset } = await companyWithDepot();

  await scanner.scan(asset, { at: FAR_AWAY });

  expect(await scanner.get(`/assets/${asset.id}/last-seen`)).toMatchObject({
    seenAt: { locationName: 'Depot' },
  });
});

test('the export names where a stray was seen, and links to a map of the spot', async () => {
  const { admin, asset, depot } = await companyWithDepot();
  await admin.scan(asset, { at: FAR_AWAY });

  const rows = await csvRowsAt(admin, `/exports/scans?locationId=${depot.id}`);

  expect(rows).toMatchObject([
    {
      Stray: 'Yes',
      'Seen at location': 'Depot',
      Map: 'https://www.google.com/maps/search/?api=1&query=47.61519%2C-122.33210',
    },
  ]);
});

test('the export marks a mocked position, and neither names nor maps it', async () => {
  const { admin, asset } = await companyWithDepot();
  await admin.scan(asset, { at: FAR_AWAY, mocked: true });

  const rows = await csvRowsAt(admin, '/exports/scans');

  expect(rows).toMatchObject([{ 'Mocked position': 'Yes', 'Seen at location': '', Map: '' }]);
});
