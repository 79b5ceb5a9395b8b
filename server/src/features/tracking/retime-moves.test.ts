import type { NewLocation } from '@tracking/domain/schemas/location';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN } from '../../../testing/values.ts';

const PICKUP_DAY = daysAgo(3).slice(0, 10);
const DAY_BEFORE = daysAgo(4).slice(0, 10);

/** What can be recorded of the day on which the café's brewer went to the depot. */
async function pickupDay(depotFields: Partial<NewLocation> = FAR_AWAY) {
  const company = await companyWithOneAsset();
  const { admin, asset, location } = company;
  const depot = await admin.addLocation({ name: 'Depot', ...depotFields });
  const hotel = await admin.addLocation({ name: 'Hotel', ...metersNorthOf(PIN, 9000) });
  const move = { assetIds: [asset.id], locationId: depot.id, movedOn: PICKUP_DAY };
  const at = (time: string) => ({ scannedAt: `${PICKUP_DAY}T${time}:00Z` });

  const events = {
    deskMove: () => admin.call('POST', '/assets/move', move),
    scanAtCafe: () => admin.scan(asset, at('09:00')),
    laterScanAtCafe: () => admin.scan(asset, at('10:00')),
    notFoundAtCafe: () =>
      admin.scan(asset, { ...at('12:00'), kind: 'missing', locationId: location.id }),
    scanAtDepot: () => admin.scan(asset, { ...at('15:00'), at: depot }),
    moveToHotel: () =>
      admin.scan(asset, { ...at('09:30'), kind: 'move', locationId: hotel.id, at: hotel }),
  };
  return { ...company, depot, events };
}

type EventName = keyof Awaited<ReturnType<typeof pickupDay>>['events'];

test.each<[string, EventName[]]>([
  ['before the move is entered', ['scanAtCafe', 'scanAtDepot', 'deskMove']],
  ['after the move is entered', ['deskMove', 'scanAtDepot', 'scanAtCafe']],
])("the pickup day's scans stay where they were made, if they arrive %s", async (_, order) => {
  const { admin, asset, events } = await pickupDay();

  for (const name of order) await events[name]();

  expect(await admin.historyOf(asset)).toMatchObject([
    { locationName: 'Depot', distanceM: 0 },
    { locationName: 'Front counter', distanceM: 0 },
  ]);
});

test('a machine last scanned at the customer on the pickup day is yellow, not red', async () => {
  const { admin, asset, events } = await pickupDay();
  await events.scanAtCafe();

  await events.deskMove();

  expect(await admin.read(asset)).toMatchObject({ locationName: 'Depot', reason: 'notConfirmed' });
});

test("a late scan from the customer's does not pin the new location there", async () => {
  const { admin, depot, events } = await pickupDay({ lat: null, lng: null });
  await events.deskMove();

  await events.scanAtCafe();

  expect(await admin.get(`/locations/${depot.id}`)).toMatchObject({ lat: null });
});

test('for tax, the machine still changes location on the pickup day', async () => {
  const { admin, events } = await pickupDay();
  await events.scanAtCafe();

  await events.deskMove();

  const heldOn = (date: string) => admin.list(`/tax/property/assets?date=${date}`);
  expect(await heldOn(DAY_BEFORE)).toMatchObject([{ locationName: 'Front counter' }]);
  expect(await heldOn(PICKUP_DAY)).toMatchObject([{ locationName: 'Depot' }]);
});

test('the order in which the desk move and the scans arrive does not matter', async () => {
  async function outcomeOf(order: EventName[]) {
    const { admin, asset, events } = await pickupDay();
    for (const name of order) await events[name]();
    const { reason, locationName, assignedAt } = await admin.read(asset);
    const attributedTo = (await admin.historyOf(asset)).map((scan) => scan.locationName);
    return { reason, locationName, assignedAt, attributedTo };
  }
  const anyOrder = fc.shuffledSubarray<EventName>(
    ['deskMove', 'scanAtCafe', 'laterScanAtCafe', 'notFoundAtCafe', 'scanAtDepot', 'moveToHotel'],
    { minLength: 4 },
  );

  await fc.assert(
    fc.asyncProperty(anyOrder, async (order) => {
      expect(await outcomeOf(order)).toEqual(await outcomeOf(order.toReversed()));
    }),
    { seed: 1, numRuns: 15, endOnFailure: true },
  );
});
