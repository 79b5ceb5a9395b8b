import type { ScanPosition } from '@tracking/domain/distance';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { suggestLocation } from './suggest-location.ts';

async function suggestionAfterFrontCounter(position: ScanPosition) {
  const { admin, account, location } = await companyWithOneAsset();
  const { session } = await handsetOf(admin);
  return suggestLocation(session, position, { ...location, accountName: account.name });
}

test('a poor fix that may be at the last site keeps it', async () => {
  const position = { ...metersNorthOf(PIN, 500), accuracyM: 400 };

  expect(await suggestionAfterFrontCounter(position)).toMatchObject({ name: 'Front counter' });
});

test.each([
  ['a good fix outside the radius', { ...metersNorthOf(PIN, 305), accuracyM: 10 }],
  ['a poor fix across town', { ...metersNorthOf(PIN, 2000), accuracyM: 3000 }],
  ['no position', { lat: null, lng: null, accuracyM: null }],
])('with %s, the last site is not chosen', async (_case, position) => {
  expect(await suggestionAfterFrontCounter(position)).toBeNull();
});

test('of several locations in range, none is chosen', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Next door' });
  const { session } = await handsetOf(admin);

  expect(await suggestLocation(session, { ...PIN, accuracyM: 10 }, null)).toBeNull();
});
