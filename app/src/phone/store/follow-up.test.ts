import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../server/testing/values.ts';
import { Handset } from '../../../testing/handset.ts';
import { OutdatedReadingError, recordFollowUp } from './follow-up.ts';
import type { Decision } from './record-scan.ts';

const DOWN_THE_ROAD = metersNorthOf(PIN, 2200);
const MARK: Decision = { kind: 'quick', working: false };

/** The asset has been scanned on a visit to a hotel with no pin, a minute ago by the server. */
async function scannedAtHotel({ hasFix = true } = {}) {
  const { admin, asset } = await companyWithOneAsset();
  const hotel = await admin.addLocation({ name: 'Hotel', lat: null, lng: null });
  const depot = await admin.addLocation({ name: 'Depot', lat: null, lng: null });
  const phone = new Handset();
  phone.clock.skip(-60_000);
  await phone.signIn(admin);
  await phone.set({ isGpsHanging: !hasFix });
  const { id: scanId } = await phone.scan(asset, {
    at: hasFix ? PIN : null,
    visitedLocationId: hotel.id,
  });

  async function followUp(decision: Decision) {
    const current = (await phone.read(asset)) ?? asset;
    await recordFollowUp(phone.session, { asset: current, scanId }, decision);
    await phone.settle();
  }

  async function driveOff() {
    await phone.passTime(40_000);
    await phone.set({ position: DOWN_THE_ROAD, isGpsHanging: false });
  }

  return { admin, asset, hotel, depot, phone, followUp, driveOff };
}

test('a move made after leaving has the position at which the sticker was read', async () => {
  const { admin, asset, hotel, followUp, driveOff } = await scannedAtHotel();
  await driveOff();

  await followUp({ kind: 'move', movedToLocationId: hotel.id });

  expect(await admin.historyOf(asset)).toMatchObject([{ kind: 'move', ...PIN }, { kind: 'quick' }]);
});

test('a move to the location visited pins it where the sticker was read', async () => {
  const { admin, hotel, followUp, driveOff } = await scannedAtHotel();
  await driveOff();

  await followUp({ kind: 'move', movedToLocationId: hotel.id });

  expect(await admin.get(`/locations/${hotel.id}`)).toMatchObject(PIN);
});

test("a move to storage does not pin it at the customer's", async () => {
  const { admin, depot, followUp } = await scannedAtHotel();

  await followUp({ kind: 'move', movedToLocationId: depot.id });

  expect(await admin.get(`/locations/${depot.id}`)).toMatchObject({ lat: null });
});

test('each decision from one row is dated just after the one before', async () => {
  const { hotel, depot, phone, followUp, driveOff } = await scannedAtHotel();
  const readMs = Date.parse(phone.clock.now());
  await driveOff();

  await followUp({ kind: 'move', movedToLocationId: depot.id });
  await followUp({ kind: 'move', movedToLocationId: hotel.id });

  const msAfterReading = phone.postedScans.map(({ scannedAt }) => Date.parse(scannedAt) - readMs);
  expect(msAfterReading).toEqual([0, 1, 2]);
});

test('marking an asset non-working after a pickup leaves it green where it was moved to', async () => {
  const { admin, asset, phone, followUp } = await scannedAtHotel();
  const workshop = await admin.addLocation({ name: 'Workshop', ...DOWN_THE_ROAD });
  await phone.refresh();
  await followUp({ kind: 'move', movedToLocationId: workshop.id });

  await followUp(MARK);

  const expected = { locationId: workshop.id, working: false, status: 'green' };
  expect([await phone.read(asset), await admin.read(asset)]).toMatchObject([expected, expected]);
});

test('a sticker that was read with no position gets none from a later decision', async () => {
  const { admin, asset, followUp, driveOff } = await scannedAtHotel({ hasFix: false });
  await driveOff();

  await followUp(MARK);

  expect(await admin.read(asset)).toMatchObject({ working: false, lastLat: null });
});

test('a decision made while the scan still waits for its fix gets that fix too', async () => {
  const { admin, asset, phone, followUp } = await scannedAtHotel({ hasFix: false });
  await phone.passTime(2000);
  await followUp(MARK);

  await phone.set({ isGpsHanging: false });

  expect(await admin.historyOf(asset)).toMatchObject([PIN, PIN]);
});

test("a move that a colleague's later move would override is refused", async () => {
  const { admin, asset, hotel, depot, phone, followUp } = await scannedAtHotel();
  await admin.scan(asset, { kind: 'move', locationId: depot.id });
  await phone.refresh();

  const moving = followUp({ kind: 'move', movedToLocationId: hotel.id });

  await expect(moving).rejects.toThrow(OutdatedReadingError);
});

test('a move from the row of a sticker that has since been read far away is refused', async () => {
  const { asset, hotel, phone, followUp, driveOff } = await scannedAtHotel();
  await driveOff();
  await phone.scan(asset, { kind: 'confirm', at: DOWN_THE_ROAD });

  const moving = followUp({ kind: 'move', movedToLocationId: hotel.id });

  await expect(moving).rejects.toThrow(OutdatedReadingError);
});
