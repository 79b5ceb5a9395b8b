import { openNodeSqlite } from '../../../testing/node-sqlite.ts';
import { sql } from '../device/sql.ts';
import { codeOf, gpsReadingOf, isDamagedFile, isOnline, locationAccessOf } from './readings.ts';

const coords = { latitude: 47, longitude: -122, accuracy: 8 };

test("a code is the barcode's payload, not Android's display text", () => {
  expect(codeOf({ data: '555 0100', raw: 'tel:555 0100' })).toBe('tel:555 0100');
});

test('a code is the data on iOS, which gives no payload', () => {
  expect(codeOf({ data: 'BR-001' })).toBe('BR-001');
});

test('a position that the platform does not flag is real', () => {
  const reading = gpsReadingOf({ coords }, 200);

  expect(reading).toEqual({ lat: 47, lng: -122, accuracyM: 8, mocked: false, ageMs: 200 });
});

test('a position that the platform flags as mocked keeps the flag', () => {
  expect(gpsReadingOf({ coords, mocked: true }, 0)).toMatchObject({ mocked: true });
});

test('coordinates with a negative accuracy are no position', () => {
  expect(gpsReadingOf({ coords: { ...coords, accuracy: -1 } }, 0)).toBeNull();
});

test.each([
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'full' } }, 'precise'],
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false }, 'denied'],
] as const)('the location permission %j is %s', (permission, access) => {
  expect(locationAccessOf(permission, true)).toBe(access);
});

test('location that is switched off is reported as such, though it is granted', () => {
  expect(locationAccessOf({ granted: true }, false)).toBe('switchedOff');
});

test('a network with no internet still counts as a connection', () => {
  expect(isOnline({ isConnected: true, isInternetReachable: false })).toBe(true);
});

test("SQLite's refusal of a file that is no database counts as damage", async () => {
  const reading = openNodeSqlite(__filename).read(sql`pragma user_version`);

  expect(await reading.catch(isDamagedFile)).toBe(true);
});

test('a full disk does not count as damage', () => {
  expect(isDamagedFile(new Error('database or disk is full'))).toBe(false);
});
