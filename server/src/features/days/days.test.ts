import type { Day, Stop } from '@tracking/domain/schemas/day';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { FAR_AWAY, type ScanOptions } from '../../../testing/values.ts';

const DATE = '2026-03-02';

/** In New York, five hours behind UTC. */
async function companyInNewYork() {
  const company = await companyWithOneAsset();
  await company.admin.edit('/settings', { timeZone: 'America/New_York' });
  return company;
}

function at(utcTime: string, date = DATE): { scannedAt: string } {
  return { scannedAt: `${date}T${utcTime}:00.000Z` };
}

test("a day ends at the company's midnight", async () => {
  const { scanner, asset } = await companyInNewYork();
  await scanner.scan(asset, at('04:59'));
  await scanner.scan(asset, at('05:00'));

  expect(await scanner.list('/days')).toMatchObject([{ id: DATE }, { id: '2026-03-01' }]);
});

test('days are paged newest first, within the dates asked for', async () => {
  const { scanner, asset } = await companyInNewYork();
  const dates = ['2026-03-20', '2026-03-09', '2026-03-08', '2026-02-01', '2026-01-05'];
  for (const date of dates) await scanner.scan(asset, at('15:00', date));

  const days = await scanner.listAllPages<Day>('/days?limit=2&from=2026-02-01&to=2026-03-19');

  expect(days.map(({ id }) => id)).toEqual(dates.slice(1, 4));
});

test.each<[string, ScanOptions]>([
  ['typed', { typed: true }],
  ['noPosition', { at: null }],
  ['poorPosition', { accuracyM: 400 }],
  ['mockedPosition', { mocked: true, accuracyM: 400 }],
])('a machine counts as scanned and as %s, and that count lists its scan', async (count, scan) => {
  const { admin, scanner, asset, location } = await companyInNewYork();
  await scanner.scan(await admin.addAsset(location), at('15:00'));
  await scanner.scan(asset, { ...at('15:01'), ...scan });

  const [day] = await scanner.list<Day>('/days');

  const counted = Object.entries(day?.counts ?? {}).filter(([, machines]) => machines > 0);
  expect(Object.fromEntries(counted)).toEqual({ scanned: 2, [count]: 1 });
  expect(await scanner.list(`/days/scans?date=${DATE}&only=${count}`)).toMatchObject([
    { assetId: asset.id },
  ]);
});

test('a machine that was not found is not counted as scanned', async () => {
  const { scanner, asset, location } = await companyInNewYork();

  await scanner.scan(asset, { ...at('15:00'), kind: 'missing', locationId: location.id, at: null });

  expect(await scanner.list('/days')).toMatchObject([
    { counts: { scanned: 0, notFound: 1, noPosition: 0 } },
  ]);
});

test('scans in a row at one location are one stop, and a return is another', async () => {
  const { admin, scanner, asset, location } = await companyInNewYork();
  const depot = await admin.addLocation(FAR_AWAY);
  await scanner.scan(asset, at('14:00'));
  await scanner.scan(asset, at('14:05'));
  await scanner.scan(await admin.addAsset(depot), { ...at('14:30'), at: depot });
  await scanner.scan(asset, at('15:00'));

  const stops = await scanner.listAllPages<Stop>(`/days/stops?date=${DATE}&limit=2`);

  expect(stops.map(({ locationId }) => locationId)).toEqual([location.id, depot.id, location.id]);
  expect(stops[0]).toMatchObject({
    accountName: 'Harbor Café',
    firstScanAt: at('14:00').scannedAt,
    lastScanAt: at('14:05').scannedAt,
    counts: { scanned: 1 },
  });
  expect(await scanner.list('/days')).toMatchObject([{ stopCount: 3 }]);
});

test('the same location in the morning and the evening is two stops', async () => {
  const { scanner, asset } = await companyInNewYork();
  await scanner.scan(asset, at('12:00'));
  await scanner.scan(asset, at('22:00'));

  expect(await scanner.list(`/days/stops?date=${DATE}`)).toHaveLength(2);
});

test('a stop is where the person stood, and not where the machine is assigned', async () => {
  const { admin, scanner, asset } = await companyInNewYork();
  const depot = await admin.addLocation(FAR_AWAY);
  await scanner.scan(asset, { ...at('14:00'), at: depot });
  await scanner.scan(asset, { ...at('15:00'), at: { lat: 40, lng: -100 } });

  expect(await scanner.list(`/days/stops?date=${DATE}`)).toMatchObject([
    { locationId: depot.id },
    { locationId: null },
  ]);
});

test('a pickup is part of the stop at the customer, wherever the machine goes', async () => {
  const { admin, asset, location } = await companyInNewYork();
  const van = await admin.addLocation({ accountId: null, isVehicle: true, lat: null, lng: null });

  await admin.scan(asset, { ...at('14:00'), kind: 'move', locationId: van.id, at: location });

  expect(await admin.list(`/days/stops?date=${DATE}`)).toMatchObject([{ locationId: location.id }]);
});

test("a customer's machine that is booked in at the depot is a stop at the depot", async () => {
  const { admin, asset } = await companyInNewYork();
  const depot = await admin.addLocation({ ...FAR_AWAY, accountId: null });

  await admin.scan(asset, { ...at('14:00'), kind: 'move', locationId: depot.id, at: depot });

  expect(await admin.list(`/days/stops?date=${DATE}`)).toMatchObject([{ locationId: depot.id }]);
});

test.each([
  ['on a visit', true],
  ['in a quick scan', false],
])('an unknown tag %s does not split the stop', async (_, isVisit) => {
  const { scanner, asset, location } = await companyInNewYork();
  const visit = isVisit ? { visitedLocationId: location.id } : {};
  await scanner.scan(asset, at('14:00'));
  await scanner.scan({ code: 'NEW-001' }, { ...at('14:01'), ...visit, at: location });
  await scanner.scan(asset, at('14:02'));

  expect(await scanner.list('/days')).toMatchObject([{ stopCount: 1 }]);
});

test('a day of nothing but unknown tags is listed, with no stop', async () => {
  const { scanner } = await companyInNewYork();

  await scanner.scan({ code: 'NEW-001' }, at('14:00'));

  expect(await scanner.list('/days')).toMatchObject([{ id: DATE, stopCount: 0 }]);
});

test("an administrator reads another person's days, apart from their own", async () => {
  const { admin, scanner, asset } = await companyInNewYork();
  await scanner.scan(asset, at('15:00'));

  expect(await admin.list('/days')).toEqual([]);
  expect(await admin.get(`/days?memberId=${scanner.member.id}`)).toMatchObject({
    memberName: 'Sam Scanner',
    items: [{ id: DATE }],
  });
});

test.each(['/days', '/days/stops', '/days/scans'])(
  "%s refuses another person's days to an editor",
  async (path) => {
    const { admin, scanner } = await companyWithOneAsset();
    const editor = await admin.addEditor();

    const reply = await editor.attempt('GET', `${path}?date=${DATE}&memberId=${scanner.member.id}`);

    expect(reply.status).toBe(403);
  },
);

test("an administrator of another company finds nobody's stops", async () => {
  const { scanner, asset } = await companyInNewYork();
  await scanner.scan(asset, at('15:00'));
  const stranger = (await companyWithOneAsset()).admin;

  expect(await stranger.list(`/days/stops?date=${DATE}&memberId=${scanner.member.id}`)).toEqual([]);
});
