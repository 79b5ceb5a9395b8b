import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { importList, previewList } from '../../../../testing/imports.ts';

const HEADER = 'Account,Location,Latitude,Longitude,Vehicle';

test("a new location is stored with its account, and found by that account's name", async () => {
  const { admin } = await emptyCompany();
  const list = [
    'Account,Location,Address,Route,Notes,Latitude,Longitude,Use-tax rate (%)',
    'Pier Diner,Bar,1 Dock St,North,Ring twice,47.6062,-122.3321,7.3125',
  ];

  await importList(admin, 'locations', list, { createPlaces: true });

  expect(await admin.list('/locations?q=pier')).toMatchObject([
    {
      accountName: 'Pier Diner',
      name: 'Bar',
      address: '1 Dock St',
      route: 'North',
      notes: 'Ring twice',
      lat: 47.6062,
      lng: -122.3321,
      useTaxRate: 7.3125,
    },
  ]);
});

test('a location with no account is company storage', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'locations', [HEADER, ',Van 1,,,yes']);

  expect(await admin.list('/locations?q=van')).toMatchObject([
    { accountId: null, isVehicle: true },
  ]);
});

test.each([
  ['has no name', 'locationName', ['Harbor Café,,,,']],
  ['exists', 'locationName', ['Harbor Café,FRONT COUNTER,,,']],
  ['is repeated', 'locationName', ['Harbor Café,Patio,,,', ',Patio,,,', 'harbor café,patio,,,']],
  ['has an unknown account', 'accountName', ['Pier Diner,Bar,,,']],
  ['has half a pin', 'lat', ['Harbor Café,Patio,47.6062,,']],
  ["is a customer's vehicle", 'isVehicle', ['Harbor Café,Van,,,yes']],
  ['is a vehicle with a pin', 'isVehicle', [',Van,47.6062,-122.3321,yes']],
])('a location that %s is rejected', async (_fault, field, lines) => {
  const { admin } = await companyWithOneAsset();

  const preview = await previewList(admin, 'locations', [HEADER, ...lines]);

  expect(preview.errors).toMatchObject([{ row: lines.length + 1, field }]);
});

test('an update with empty coordinates keeps the pin', async () => {
  const { admin, location } = await companyWithOneAsset();
  const list = [`${HEADER},Route`, 'Harbor Café,Front counter,,,,North'];

  await importList(admin, 'locations', list, { updateExisting: true });

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({
    lat: location.lat,
    route: 'North',
  });
});

test('a changed pin has the assets there measured again', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset);
  const list = [HEADER, 'Harbor Café,Front counter,47.6162,-122.3321,'];

  await importList(admin, 'locations', list, { updateExisting: true });

  expect(await admin.lightOf(asset)).toBe('red');
});

test('the first storage location is filled in only while it is blank', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'locations', ['Location,Address', 'Storage,1 Dock St']);
  await importList(admin, 'locations', ['Location,Address', 'Storage,9 Hill Rd']);

  expect(await admin.list('/locations')).toMatchObject([{ address: '1 Dock St' }]);
});

test('a new location at 0,0 is stored with no pin', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'locations', [HEADER, ',Old yard,0.0,0,', ',Quito yard,0,-78.5,']);

  expect(await admin.list('/locations?q=yard')).toMatchObject([
    { lat: null, lng: null, lastPinChange: null },
    { lat: 0, lng: -78.5 },
  ]);
});

test('an update with 0,0 leaves the pin that a location has', async () => {
  const { admin, location } = await companyWithOneAsset();
  const list = ['Account,Location,Latitude,Longitude,Route', 'Harbor Café,Front counter,0,0,North'];

  await importList(admin, 'locations', list, { updateExisting: true });

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({
    lat: location.lat,
    route: 'North',
  });
});

test('two sites with one street address keep their own towns', async () => {
  const { admin } = await emptyCompany();
  const list = [
    'Location,Address,City,State,Zip',
    'North Depot,12 Main St,Dover,NJ,07801',
    'South Depot,12 Main St,Salem,NJ,08079',
  ];

  await importList(admin, 'locations', list);

  expect(await admin.list('/locations?q=depot')).toMatchObject([
    { address: '12 Main St', city: 'Dover', state: 'NJ', postalCode: '07801' },
    { address: '12 Main St', city: 'Salem', state: 'NJ', postalCode: '08079' },
  ]);
});
