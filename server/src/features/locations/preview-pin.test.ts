import type { Point } from '@tracking/domain/distance';
import type { PinPreview } from '@tracking/domain/schemas/pin';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { daysAgo, FAR_AWAY, metersNorthOf } from '../../../testing/values.ts';

function preview(person: Person, { id }: { id: string }, pin: Point | null): Promise<PinPreview> {
  const query = pin ? `?lat=${pin.lat}&lng=${pin.lng}` : '';
  return person.get(`/locations/${id}/pin/preview${query}`);
}

/** One asset in place. Three were seen far away: today, 45 days ago and 90 days ago. */
async function assetsAtTwoSpots() {
  const company = await companyWithOneAsset();
  const { admin, asset, location } = company;
  await admin.scan(asset);
  for (const days of [0, 45, 90]) {
    await admin.scan(await admin.addAsset(location), { at: FAR_AWAY, scannedAt: daysAgo(days) });
  }
  return company;
}

test('a preview gives the distance, and counts only the lights that change colour', async () => {
  const { admin, location } = await assetsAtTwoSpots();

  expect(await preview(admin, location, FAR_AWAY)).toMatchObject({
    distanceM: expect.closeTo(1000),
    lightChanges: [
      { from: 'green', to: 'red', count: 1 },
      { from: 'red', to: 'yellow', count: 1 },
      { from: 'red', to: 'green', count: 1 },
    ],
  });
});

test.each([
  ['moving', FAR_AWAY],
  ['removing', null],
])('%s the pin gives each asset the light that the preview showed', async (_, pin) => {
  const { admin, location } = await assetsAtTwoSpots();
  const { assets } = await preview(admin, location, pin);

  await admin.edit(`/locations/${location.id}`, pin ?? { lat: null, lng: null });

  expect(assets).toHaveLength(3);
  for (const asset of assets) expect(await admin.read(asset)).toMatchObject(asset.after);
});

test('a preview names another location that has the new pin within its radius', async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Depot', ...metersNorthOf(FAR_AWAY, 299) });

  const { otherLocation } = await preview(admin, location, FAR_AWAY);

  expect(otherLocation).toEqual({ name: 'Storage · Depot', distanceM: expect.closeTo(299) });
});

test('a preview names no location that is further off', async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.addLocation(metersNorthOf(FAR_AWAY, 301));

  expect(await preview(admin, location, FAR_AWAY)).toMatchObject({ otherLocation: null });
});
