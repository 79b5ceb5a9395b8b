import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../server/testing/values.ts';
import { handsetOf } from '../../../testing/handset.ts';
import type { Surroundings } from '../../../testing/stand-ins/world.ts';
import { recordScan } from './record-scan.ts';

const DOWN_THE_ROAD = metersNorthOf(PIN, 900);

async function scanAwaitingItsFix() {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await phone.set({ isGpsHanging: true });
  await phone.scan(asset, { at: null });
  return { admin, phone };
}

test('a scan with no fix is stored at once, and held back from sending', async () => {
  const { phone } = await scanAwaitingItsFix();

  await phone.passTime(4999);
  await phone.refresh();

  expect(phone.state.unsentCount).toBe(1);
  expect(phone.postedScans).toEqual([]);
});

test('a scan never changes once it is sendable', async () => {
  const { admin, phone } = await scanAwaitingItsFix();
  await phone.goOffline();
  await phone.passTime(5000);

  await phone.set({ isGpsHanging: false });
  await phone.goOnline();

  expect(await admin.allScans()).toMatchObject([{ lat: null }]);
});

test('a scan that awaited its fix when the app was closed is sent with none, later on', async () => {
  const { admin, phone } = await scanAwaitingItsFix();
  phone.clock.skip(60_000);

  await phone.restart();

  expect(await admin.allScans()).toMatchObject([{ lat: null }]);
});

test('a scan still gets its fix when the app is back within the 5 seconds', async () => {
  const { admin, phone } = await scanAwaitingItsFix();
  await phone.passTime(2000);

  await phone.restart();
  await phone.set({ isGpsHanging: false });

  expect(await admin.allScans()).toMatchObject([PIN]);
});

test('an app that wakes an hour later does not give the scan its new position', async () => {
  const { admin, phone } = await scanAwaitingItsFix();
  phone.clock.skip(60 * 60_000);

  await phone.set({ isGpsHanging: false });
  await phone.passTime(0);

  expect(await admin.allScans()).toMatchObject([{ lat: null }]);
});

test('a fix older than 30 seconds is not used', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  const fix = { ...PIN, accuracyM: 10, mocked: false, takenAt: phone.clock.now() };
  await phone.set({ isGpsHanging: true });
  await phone.passTime(30_001);

  await recordScan(phone.session, { kind: 'quick', rawCode: asset.code }, fix);
  await phone.passTime(5000);

  expect(await admin.allScans()).toMatchObject([{ lat: null }]);
});

describe('the best fix of the wait', () => {
  /** A scan at the pin, made while GPS still puts the phone down the road. */
  async function scanWith(gps: Partial<Surroundings>) {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const phone = await handsetOf(scanner);
    await phone.set({ position: DOWN_THE_ROAD, ...gps });
    const { accuracyM, isGpsMocked, fixAgeMs } = phone.world.getState();
    const takenAt = new Date(Date.parse(phone.clock.now()) - fixAgeMs).toISOString();
    const fix = { ...DOWN_THE_ROAD, accuracyM, mocked: isGpsMocked, takenAt };
    await recordScan(phone.session, { kind: 'quick', rawCode: asset.code }, fix);
    await phone.passTime(0);
    return { admin, asset, phone };
  }

  test('a fresh, good fix is sent at once', async () => {
    const { admin } = await scanWith({ fixAgeMs: 1000 });

    expect(await admin.allScans()).toMatchObject([DOWN_THE_ROAD]);
  });

  test.each([
    ['of 1,414 m', { accuracyM: 1414 }],
    ['that is 25 seconds old', { fixAgeMs: 25_000 }],
    ['that is mocked', { isGpsMocked: true }],
  ])('a fix %s gives way to a good one half a second later', async (_name, gps) => {
    const { admin, phone } = await scanWith(gps);
    await phone.passTime(500);

    await phone.set({ position: PIN, accuracyM: 30, fixAgeMs: 0, isGpsMocked: false });

    expect(await admin.allScans()).toMatchObject([{ ...PIN, accuracyM: 30, mocked: false }]);
  });

  test('of several poor fixes the most exact is kept, not the last', async () => {
    const { admin, phone } = await scanWith({ accuracyM: 1414 });
    await phone.standAt(PIN, 150);
    await phone.standAt(DOWN_THE_ROAD, 800);

    await phone.passTime(5000);

    expect(await admin.allScans()).toMatchObject([{ ...PIN, accuracyM: 150 }]);
  });

  test('an exact fix from 25 seconds ago gives way to a new one of 150 m', async () => {
    const { admin, phone } = await scanWith({ fixAgeMs: 25_000 });
    await phone.set({ position: PIN, accuracyM: 150, fixAgeMs: 0 });

    await phone.passTime(5000);

    expect(await admin.allScans()).toMatchObject([PIN]);
  });

  test.each([1000, 60_000])('it survives the app being dead for %d ms', async (ms) => {
    const { admin, phone } = await scanWith({ accuracyM: 1414 });
    await phone.standAt(PIN, 150);
    await phone.standAt(DOWN_THE_ROAD, 800);
    phone.clock.skip(ms);

    await phone.restart();
    await phone.passTime(4000);

    expect(await admin.allScans()).toMatchObject([{ ...PIN, accuracyM: 150 }]);
  });

  test('a fix that may still give way does not turn the light red meanwhile', async () => {
    const { asset, phone } = await scanWith({ fixAgeMs: 25_000 });

    expect(await phone.read(asset)).toMatchObject({ status: 'yellow' });
  });

  test('a cached fix from minutes ago is not kept, even with nothing better', async () => {
    const { admin, phone } = await scanWith({ fixAgeMs: 120_000 });

    await phone.passTime(5000);

    expect(await admin.allScans()).toMatchObject([{ lat: null }]);
  });

  test('with nothing better, a mocked fix is sent with its mark', async () => {
    const { admin, phone } = await scanWith({ isGpsMocked: true });

    await phone.passTime(5000);

    expect(await admin.allScans()).toMatchObject([{ ...DOWN_THE_ROAD, mocked: true }]);
  });
});

test.each([
  ['a web address', 'https://example.com/?a=1&b="2"', 'https://example.com/?a=1&b="2"'],
  ['a NUL', 'AB\u0000C', 'ABC'],
  ['nothing but a separator', '\u001d', '\u001d'],
  ['the fullest QR code', '7'.repeat(7089), '7'.repeat(7089)],
])('an unknown tag that holds %s is saved', async (_name, code, stored) => {
  const { admin, scanner } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);

  await phone.scan({ code });

  expect(await admin.allScans()).toMatchObject([{ kind: 'unknown', rawCode: stored }]);
});
