import type { SightedAsset } from '@tracking/domain/schemas/attention';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN } from '../../../testing/values.ts';

async function candidatesOfFirstRow(admin: Person) {
  const [row] = await admin.list<SightedAsset>('/attention/wrong-place');
  return row?.sighting?.candidates;
}

describe('wrong place', () => {
  async function seenOnVisitNextDoor() {
    const company = await companyWithOneAsset();
    const nextDoor = await company.admin.addLocation({
      name: 'Next door',
      ...metersNorthOf(PIN, 40),
    });
    await company.scanner.scan(company.asset, { locationId: nextDoor.id, scannedAt: daysAgo(1) });
    return company;
  }

  test('the locations within the radius of the last scan are offered, nearest first', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    await admin.addLocation({ name: 'Down the road', ...metersNorthOf(FAR_AWAY, 299) });
    await admin.addLocation({ name: 'Out of range', ...metersNorthOf(FAR_AWAY, 301) });
    await admin.addLocation({ name: 'Next door', ...metersNorthOf(FAR_AWAY, -40) });

    await scanner.scan(asset, { at: FAR_AWAY });

    expect(await candidatesOfFirstRow(admin)).toMatchObject([
      { locationName: 'Next door', distanceM: expect.closeTo(40) },
      { locationName: 'Down the road', distanceM: expect.closeTo(299) },
    ]);
  });

  test('a deactivated location is not offered, even if it was the one visited', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const closed = await admin.addLocation(FAR_AWAY);
    await scanner.scan(asset, { at: FAR_AWAY, locationId: closed.id });

    await admin.edit(`/locations/${closed.id}`, { active: false });

    expect(await candidatesOfFirstRow(admin)).toEqual([]);
  });

  test("another company's location is not offered", async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    await companyWithOneAsset({ location: FAR_AWAY });

    await scanner.scan(asset, { at: FAR_AWAY });

    expect(await candidatesOfFirstRow(admin)).toEqual([]);
  });

  test('a location across the date line is offered', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    await admin.addLocation({ lat: 0, lng: -179.999 });

    await scanner.scan(asset, { at: { lat: 0, lng: 179.999 } });

    expect(await candidatesOfFirstRow(admin)).toMatchObject([
      { distanceM: expect.closeTo(222.39) },
    ]);
  });

  test('with no location in range, the scan is told by its spot and distance, not by a name', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    await admin.addLocation(metersNorthOf(FAR_AWAY, 301));

    await scanner.scan(asset, { at: FAR_AWAY });

    expect(await admin.list('/attention/wrong-place')).toMatchObject([
      { sighting: { place: null, spot: FAR_AWAY, offSiteM: expect.closeTo(1000) } },
    ]);
  });

  test('the location of a visit that was left open far away is neither named nor offered', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const lastStop = await admin.addLocation(metersNorthOf(PIN, 20_000));

    await scanner.scan(asset, { at: FAR_AWAY, locationId: lastStop.id });

    expect(await admin.list('/attention/wrong-place')).toMatchObject([
      { sighting: { place: null, candidates: [] } },
    ]);
  });

  test('an asset scanned on a visit next door is listed', async () => {
    const { admin } = await seenOnVisitNextDoor();

    expect(await admin.list('/attention/wrong-place')).toMatchObject([
      { status: 'yellow', sighting: { place: { locationName: 'Next door', visited: true } } },
    ]);
  });

  test('the location visited is offered though the scan had no position', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const cellar = await admin.addLocation({ name: 'Cellar' });

    await scanner.scan(asset, { at: null, locationId: cellar.id });

    expect(await candidatesOfFirstRow(admin)).toMatchObject([
      { locationName: 'Cellar', distanceM: null },
    ]);
  });

  test('an asset seen on a visit elsewhere leaves the list when it is scanned again', async () => {
    const { admin, scanner, asset } = await seenOnVisitNextDoor();

    await scanner.scan(asset);

    expect(await admin.list('/attention/wrong-place')).toEqual([]);
  });

  test('an asset seen on a visit elsewhere leaves the list when it is reassigned anywhere', async () => {
    const { admin, asset } = await seenOnVisitNextDoor();
    const third = await admin.addLocation(FAR_AWAY);

    await admin.edit(`/assets/${asset.id}`, { locationId: third.id });

    expect(await admin.list('/attention/wrong-place')).toEqual([]);
  });

  test('an older scan that arrives late does not take it off the list', async () => {
    const { admin, scanner, asset, location } = await seenOnVisitNextDoor();

    await scanner.scan(asset, { locationId: location.id, scannedAt: daysAgo(2) });

    expect(await admin.list('/attention/wrong-place')).toHaveLength(1);
  });

  test('an asset scanned on a visit to its own location is not listed', async () => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();

    await scanner.scan(asset, { locationId: location.id });

    expect(await admin.list('/attention/wrong-place')).toEqual([]);
  });
});

describe('not found and long overdue', () => {
  test('an asset that was not found says where, when and by whom it was last seen', async () => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();
    const scannedAt = daysAgo(20);
    await scanner.scan(asset, { at: metersNorthOf(PIN, 40), scannedAt });

    await admin.scan(asset, { kind: 'missing', locationId: location.id });

    const place = { accountName: 'Harbor Café', distanceM: expect.closeTo(40) };
    expect(await admin.list('/attention/missing')).toMatchObject([
      { reason: 'notFound', sighting: { scannedAt, memberName: 'Sam Scanner', place } },
    ]);
  });

  test('an asset that was not found comes with the report and its note', async () => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();

    await scanner.scan(asset, { kind: 'missing', locationId: location.id, note: 'Sent to repair' });

    expect(await admin.list('/attention/missing')).toMatchObject([
      { notFoundReport: { memberName: 'Sam Scanner', note: 'Sent to repair' } },
    ]);
  });

  test('an asset seen in place is told by its own location, though a neighbour is nearer', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const neighbour = await admin.addLocation(metersNorthOf(PIN, 40));

    await scanner.scan(asset, { at: neighbour, scannedAt: daysAgo(61) });

    expect(await admin.list('/attention/missing')).toMatchObject([
      { sighting: { place: { locationName: 'Front counter' } } },
    ]);
  });

  test.each([
    ['mocked', { mocked: true }],
    ['very vague', { accuracyM: 3000 }],
  ])('a %s position names no location and no spot', async (_, fix) => {
    const { admin, scanner, asset } = await companyWithOneAsset();

    await scanner.scan(asset, { ...fix, scannedAt: daysAgo(61) });

    expect(await admin.list('/attention/missing')).toMatchObject([
      { sighting: { place: null, spot: null, candidates: [] } },
    ]);
  });

  test('an asset that was not found before it was ever scanned has no sighting', async () => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();

    await scanner.scan(asset, { kind: 'missing', locationId: location.id });

    expect(await admin.list('/attention/missing')).toMatchObject([{ sighting: null }]);
  });

  test('an asset that is merely overdue is not listed', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();

    await scanner.scan(asset, { scannedAt: daysAgo(45) });

    expect(await admin.list('/attention/missing')).toEqual([]);
  });

  test('a reassigned asset stays red and listed', async () => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();
    await scanner.scan(asset, { kind: 'missing', locationId: location.id, scannedAt: daysAgo(1) });
    const other = await admin.addLocation();

    await admin.edit(`/assets/${asset.id}`, { locationId: other.id });

    expect(await admin.list('/attention/missing')).toMatchObject([{ status: 'red' }]);
  });

  test('the pages give each asset once, the dearest first and unknown costs last', async () => {
    const { admin, scanner, location } = await companyWithOneAsset();
    for (const costCents of [500, null, 90_000, 0, 500]) {
      await scanner.scan(await admin.addAsset(location, { costCents }), { scannedAt: daysAgo(61) });
    }

    const rows = await admin.listAllPages<SightedAsset>('/attention/missing?limit=2');

    expect(rows.map((row) => row.costCents)).toEqual([90_000, 500, 500, 0, null]);
  });
});

describe('unconfirmed', () => {
  test.each([
    ['no position', { at: null }],
    ['a poor fix', { at: FAR_AWAY, accuracyM: 101 }],
    ['a fix of unknown accuracy', { at: FAR_AWAY, accuracyM: 0 }],
  ])('after a scan with %s, the last good fix is shown', async (_, lastScan) => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const scannedAt = daysAgo(10);
    await scanner.scan(asset, { scannedAt: daysAgo(20) });
    await scanner.scan(asset, { scannedAt, at: metersNorthOf(PIN, 25), accuracyM: 100 });

    await scanner.scan(asset, lastScan);

    expect(await admin.list('/attention/unconfirmed')).toMatchObject([
      { sighting: { scannedAt, place: { distanceM: expect.closeTo(25) } } },
    ]);
  });

  test('a poor fix at a location with no pin is listed, with no good fix to show', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset({
      location: { lat: null, lng: null },
    });

    await scanner.scan(asset, { accuracyM: 1500 });

    expect(await admin.list('/attention/unconfirmed')).toMatchObject([{ sighting: null }]);
  });

  test('a stray whose own location has no pin is listed, with where it was seen', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset({
      location: { lat: null, lng: null },
    });
    await admin.addLocation({ name: 'Hotel', ...FAR_AWAY });

    await scanner.scan(asset, { kind: 'quick', at: FAR_AWAY });

    expect(await admin.list('/attention/unconfirmed')).toMatchObject([
      { sighting: { place: { locationName: 'Hotel' } } },
    ]);
  });

  test('an asset that was only reassigned from the desk is not listed', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    await scanner.scan(asset, { scannedAt: daysAgo(1) });
    const other = await admin.addLocation(FAR_AWAY);

    await admin.edit(`/assets/${asset.id}`, { locationId: other.id });

    expect(await admin.list('/attention/unconfirmed')).toEqual([]);
  });

  test('the pages give each asset once, the latest scanned first', async () => {
    const { admin, scanner, location } = await companyWithOneAsset();
    for (const days of [2, 1, 3]) {
      const asset = await admin.addAsset(location, { code: `DAY-${days}` });
      await scanner.scan(asset, { at: null, scannedAt: daysAgo(days) });
    }

    const rows = await admin.listAllPages<SightedAsset>('/attention/unconfirmed?limit=1');

    expect(rows.map((row) => row.code)).toEqual(['DAY-1', 'DAY-2', 'DAY-3']);
  });
});
