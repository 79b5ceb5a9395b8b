import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import { PIN } from '../../../../server/testing/values.ts';
import { handsetOf } from '../../../testing/handset.ts';
import { recordScan } from './record-scan.ts';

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
  const fix = { ...PIN, accuracyM: 10, takenAt: phone.clock.now() };
  await phone.set({ isGpsHanging: true });
  await phone.passTime(30_001);

  await recordScan(phone.session, { kind: 'quick', rawCode: asset.code }, fix);
  await phone.passTime(5000);

  expect(await admin.allScans()).toMatchObject([{ lat: null }]);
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
