import type { CountedLocation } from '@tracking/domain/schemas/location';
import { beforeAll, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { metersNorthOf } from '../../../testing/values.ts';

let scanner: Person;

/**
 * | Location      | Account     | Route | Assets            |
 * | Storage       |             |       | none, and no pin  |
 * | Van           |             |       | none              |
 * | Bar           | Alder Hotel | 10    | one red           |
 * | Cellar        | Alder Hotel |       | none; deactivated |
 * | Front counter | Harbor Café | 9     | green and yellow  |
 */
beforeAll(async () => {
  const company = await companyWithOneAsset({ location: { route: '9' } });
  const { admin, location: counter, asset } = company;
  scanner = company.scanner;
  await scanner.scan(asset);
  await admin.addAsset(counter);
  await admin.call('DELETE', `/assets/${(await admin.addAsset(counter)).id}`);

  await admin.addLocation({ name: 'Van', isVehicle: true, lat: null, lng: null });
  const hotel = await admin.addAccount({ name: 'Alder Hotel' });
  const bar = await admin.addLocation({ accountId: hotel.id, name: 'Bar', route: '10' });
  await scanner.scan(await admin.addAsset(bar), { at: metersNorthOf(bar, 1000) });
  const cellar = await admin.addLocation({ accountId: hotel.id, name: 'Cellar' });
  await admin.edit(`/locations/${cellar.id}`, { active: false });
}, 60_000);

async function namesFor(query: string) {
  const locations = await scanner.listAllPages<CountedLocation>(
    `/locations/counts?limit=1&${query}`,
  );
  return locations.map((location) => location.name);
}

test('a location counts its live assets by light', async () => {
  expect(await scanner.list('/locations/counts?q=harbor')).toMatchObject([
    { counts: { green: 1, yellow: 1, red: 0 } },
  ]);
});

test('the tax rate is absent for all but administrators', async () => {
  const [location] = await scanner.list('/locations/counts');

  expect(location).not.toHaveProperty('useTaxRate');
});

test.each([
  ['storage=true', ['Storage', 'Van']],
  ['storage=false&active=true', ['Bar', 'Front counter']],
  ['lacksPin=true', ['Storage']],
  ['active=false', ['Cellar']],
  ['route=10', ['Bar']],
])('the filter %s gives %j', async (filter, names) => {
  expect(await namesFor(filter)).toEqual(names);
});

test.each([
  ['account', ['Storage', 'Van', 'Bar', 'Cellar', 'Front counter']],
  ['-name', ['Van', 'Storage', 'Front counter', 'Cellar', 'Bar']],
  ['route', ['Front counter', 'Bar', 'Cellar', 'Storage', 'Van']],
  ['-route', ['Bar', 'Front counter', 'Van', 'Storage', 'Cellar']],
  ['assets', ['Cellar', 'Storage', 'Van', 'Bar', 'Front counter']],
  ['-red', ['Bar', 'Van', 'Storage', 'Front counter', 'Cellar']],
])('sorted by %s, the pages give %j', async (sort, names) => {
  expect(await namesFor(`sort=${sort}`)).toEqual(names);
});

test('the names of the routes come with their numbers in order', async () => {
  expect(await scanner.get('/locations/routes')).toEqual({ routes: ['9', '10'] });
});
