import { trackingSchema } from '@tracking/domain/schemas/tracking';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { heldReply, unavailable } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { waitFor } from '@testing-library/react-native';
import { addScan } from '../outbox/scans.ts';
import { completeScan } from '../record-scan.ts';

test('offline, the phone works out the same asset as the server later does', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const unpinned = await admin.addLocation({ lat: null, lng: null });
  const phone = await handsetOf(admin);
  await phone.goOffline();
  await phone.scan(asset, { kind: 'confirm', working: false });
  await phone.scan(asset, { kind: 'move', movedToLocationId: unpinned.id });
  await phone.scan(asset, { at: metersNorthOf(PIN, 2000) });
  await phone.scan(asset, { at: metersNorthOf(PIN, 3000) });
  const predicted = trackingSchema.parse(await phone.read(asset));

  await phone.goOnline();

  expect(await admin.read(asset)).toMatchObject({ ...predicted, reason: 'wrongPlace' });
});

test('a download does not hide an unsent scan, nor the scan what was downloaded', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  phone.faults.set('/scans', unavailable);
  await phone.scan(asset);
  await admin.edit(`/assets/${asset.id}`, { name: 'Twin brewer' });

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ name: 'Twin brewer', status: 'green' });
});

test('a sent scan stays in the light when a download from before it comes in', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  const older = heldReply();
  phone.faults.set('/sync', older.fault);
  void phone.session.refresh();
  await older.answered;
  phone.faults.set('/sync', unavailable);
  const scanning = phone.scan(asset);
  await waitFor(() => expect(phone.postedScans).toHaveLength(1));
  await waitFor(() => expect(phone.state.unsentCount).toBe(0));

  older.release();
  await scanning;

  expect(await phone.read(asset)).toMatchObject({ status: 'green' });
});

test("once a scan is synced, the server's version of it stands", async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  phone.clock.skip(60 * 60_000);

  await phone.scan(asset);

  const { lastScannedAt } = await scanner.read(asset);
  expect(await phone.read(asset)).toMatchObject({ lastScannedAt });
});

test('an unsent scan is measured again when the pin is corrected', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  phone.faults.set('/scans', unavailable);
  await phone.scan(asset);
  await admin.edit(`/locations/${location.id}`, metersNorthOf(location, 1000));

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ reason: 'wrongPlace' });
});

test('an unsent move to a site that was deactivated since still shows there', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  const phone = await handsetOf(admin);
  phone.faults.set('/scans', unavailable);
  await phone.scan(asset, { kind: 'move', movedToLocationId: depot.id });
  await admin.edit(`/locations/${depot.id}`, { active: false });

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ locationId: depot.id });
});

test('a crash between storing a scan and showing it heals at launch', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await phone.goOffline();
  const { device, owner } = phone.session;
  const scan = completeScan(device, { kind: 'quick', rawCode: asset.code }, null);
  await addScan(device.outboxDb, owner, scan, 'waiting');

  await phone.restart();

  expect(await phone.read(asset)).toMatchObject({ lastScanId: scan.id });
});
