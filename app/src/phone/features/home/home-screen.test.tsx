import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@tracking/domain/time';
import { companyWithOneAsset, emptyCompany } from '../../../../../server/testing/companies.ts';
import { daysAgo, metersNorthOf } from '../../../../../server/testing/values.ts';
import { newerServer, unavailable } from '../../../../testing/faults.ts';
import { newPhone, phoneOf } from '../../../../testing/phone.tsx';

test('a new company sees the empty message and zero counts', async () => {
  const { scanner } = await emptyCompany();

  await phoneOf(scanner);

  expect(await screen.findByText('No assets yet. Scan a sticker to begin.')).toBeVisible();
  expect(screen.getByRole('button', { name: '0 green' })).toBeVisible();
  expect(screen.getByRole('button', { name: '0 yellow' })).toBeVisible();
  expect(screen.getByRole('button', { name: '0 red' })).toBeVisible();
});

test('a list that has not downloaded is not called empty', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await newPhone();
  phone.faults.set('/sync', unavailable);

  await phone.signIn(scanner);

  expect(await screen.findByText('Your list is not here yet')).toBeVisible();
});

test('the due list has red first, then the longest overdue, and nothing green', async () => {
  const { admin, location } = await companyWithOneAsset({ asset: { name: 'Asset never scanned' } });
  for (const days of [35, 5, 70, 50]) {
    const asset = await admin.addAsset(location, { name: `Asset seen ${days} days ago` });
    await admin.scan(asset, { scannedAt: daysAgo(days) });
  }
  const astray = await admin.addAsset(location, { name: 'Asset astray' });
  await admin.scan(astray, { at: metersNorthOf(location, 1000) });

  await phoneOf(admin);

  const names = await screen.findAllByText(/^Asset /);
  expect(names.flatMap((name) => name.children)).toEqual([
    'Asset seen 70 days ago',
    'Asset astray',
    'Asset seen 50 days ago',
    'Asset seen 35 days ago',
    'Asset never scanned',
  ]);
});

test('tapping a count lists the assets with that light', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset);
  const phone = await phoneOf(scanner);
  await screen.findByText('Nothing is due');

  await phone.tap('1 green');

  expect(await screen.findByText('BR-001')).toBeVisible();
});

test('an edit in the office shows after a pull to refresh', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await admin.edit(`/assets/${asset.id}`, { name: 'Twin brewer' });

  await phone.pullToRefresh();

  expect(await screen.findByText('Twin brewer')).toBeVisible();
});

test.each([
  [30, 'green'],
  [14, 'yellow'],
  [7, 'red'],
])('an asset scanned 20 days ago, with the interval set to %i, is %s', async (days, status) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(20) });
  const phone = await phoneOf(scanner);
  await admin.edit('/settings', { scanIntervalDays: days });

  await phone.pullToRefresh();

  expect(await screen.findByRole('button', { name: `1 ${status}` })).toBeVisible();
});

test.each([
  ['2026-03-31', 'green'],
  ['2026-04-01', 'yellow'],
  ['2026-04-30', 'yellow'],
  ['2026-05-01', 'red'],
])('with no signal, a scan from noon on 1 March is, at noon on %s, %s', async (day, status) => {
  const { scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: '2026-03-01T12:00:00Z' });
  const phone = await phoneOf(scanner);
  const skipToNoonOn = (date: string): void =>
    phone.clock.skip(Date.parse(`${date}T12:00:00Z`) - Date.parse(phone.clock.now()));
  skipToNoonOn('2026-03-01');
  await phone.refresh();
  await phone.goOffline();

  skipToNoonOn(day);
  await phone.leaveAndReturn();

  expect(await screen.findByRole('button', { name: `1 ${status}` })).toBeVisible();
});

test('one line gives the state of the data', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.goOffline();

  await phone.scan(asset);
  await phone.passTime(120 * MINUTE_MS);

  expect(await screen.findByText('Offline. 1 item waiting. Updated 2 h ago.')).toBeVisible();
});

test('an app that is older than its server says so on Home', async () => {
  const { scanner } = await emptyCompany();
  const phone = await phoneOf(scanner);
  phone.faults.set('/sync', newerServer);

  await phone.refresh();

  expect(await screen.findByText('Update this app')).toBeVisible();
});

test('a phone whose clock is wrong tells its user', async () => {
  const { scanner } = await emptyCompany();
  const phone = await phoneOf(scanner);
  phone.clock.setWrongBy(10 * MINUTE_MS);

  await phone.pullToRefresh();

  expect(await screen.findByText("This phone's clock is wrong")).toBeVisible();
});

describe('with three scans queued and a server that answers 503', () => {
  async function phoneAfterFailures(failures: number) {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const phone = await phoneOf(scanner);
    await phone.goOffline();
    for (let count = 0; count < 3; count += 1) await phone.scan(asset);
    phone.faults.set('/scans', unavailable).set('/sync', unavailable);
    await phone.goOnline();
    for (let count = 1; count < failures; count += 1) await phone.passTime(2 * MINUTE_MS);
    return { admin, phone };
  }

  test('the fifth failure raises the banner', async () => {
    const { phone } = await phoneAfterFailures(4);
    expect(screen.queryByText('Some scans not sent')).toBeNull();

    await phone.passTime(2 * MINUTE_MS);

    expect(await screen.findByText('Some scans not sent')).toBeVisible();
  });

  test('after a restart and a recovery exactly three arrive, with nothing touched', async () => {
    const { admin, phone } = await phoneAfterFailures(6);
    await phone.restart();
    await screen.findByText('Some scans not sent');

    phone.faults.clear();
    await phone.passTime(2 * MINUTE_MS);

    expect(await admin.allScans()).toHaveLength(3);
    await phone.stopsShowing('Some scans not sent');
  });
});
