import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@tracking/domain/time';
import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import { cutAfterRecords, heldReply, wifiSignInPage } from '../../../testing/faults.ts';
import { Handset, handsetOf } from '../../../testing/handset.ts';
import { sql } from '../device/sql.ts';

test('an asset that is deleted in the office leaves the phone', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await admin.call('DELETE', `/assets/${asset.id}`);

  await phone.refresh();

  expect(await phone.read(asset)).toBeNull();
});

test('a first download that is cut resumes after a restart', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = new Handset();
  // The account and the two locations arrive. The asset is the fourth record.
  phone.faults.set('/sync', cutAfterRecords(3));
  await phone.signIn(scanner);
  expect(await phone.read(asset)).toBeNull();

  phone.faults.set('/sync', cutAfterRecords(1));
  await phone.restart();

  expect(await phone.read(asset)).toMatchObject({ id: asset.id });
});

test('a Wi-Fi sign-in page leaves the list as it was', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  phone.faults.set('/sync', wifiSignInPage);

  await phone.refresh();

  expect(phone.state.activity).toBe('failed');
  expect(await phone.read(asset)).toMatchObject({ id: asset.id });
});

test('a member who may no longer see costs loses them from the phone', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  const editor = await admin.addMember({ canEdit: true });
  const phone = await handsetOf(editor);
  expect(await phone.read(asset)).toHaveProperty('costCents');
  await admin.editMember(editor.member, { canEdit: false });

  await phone.refresh();

  expect(await phone.read(asset)).not.toHaveProperty('costCents');
});

test('after a reset the list counts as incomplete until it is whole again', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await admin.editMember(scanner.member, { canEdit: true });
  phone.faults.set('/sync', cutAfterRecords(1));

  await phone.refresh();

  expect(phone.state.updatedAt).toBeNull();
});

test('a slow download holds up no scan', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  const slow = heldReply();
  phone.faults.set('/sync', slow.fault);
  void phone.session.refresh();
  await slow.answered;

  const scanning = phone.scan(asset);

  await waitFor(async () => expect(await admin.allScans()).toHaveLength(1));
  slow.release();
  await scanning;
});

test('a page that arrives after sign-out is not kept', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await admin.addAsset(location);
  const slow = heldReply();
  phone.faults.set('/sync', slow.fault);
  const refreshing = phone.session.refresh();
  await slow.answered;

  await phone.signOut();
  slow.release();
  await refreshing;

  expect(await phone.cacheDb.read(sql`select id from assets`)).toHaveLength(0);
});

test.each([
  [7, true],
  [-7, true],
  [3, false],
  [-3, false],
])('a clock that is %i minutes off is called wrong: %s', async (minutes, isWrong) => {
  const { scanner } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  phone.clock.setWrongBy(minutes * MINUTE_MS);

  await phone.refresh();

  expect(phone.state.isClockWrong).toBe(isWrong);
});

describe('an app that has been updated', () => {
  async function updatedPhoneWithNoSignal() {
    const { scanner, asset } = await companyWithOneAsset({ asset: { serial: 'SN-1' } });
    const phone = await handsetOf(scanner);
    // As if the old app had not known this field.
    await phone.cacheDb.write([
      sql`update assets set server_record = json_remove(server_record, '$.serial')`,
    ]);
    await phone.goOffline();
    phone.build = { ...phone.build, version: '1.1.0' };
    await phone.restart();
    return { phone, asset };
  }

  test('keeps its lists until it has a signal', async () => {
    const { phone, asset } = await updatedPhoneWithNoSignal();

    expect(await phone.read(asset)).toMatchObject({ id: asset.id });
  });

  test('downloads again the fields that the old app dropped', async () => {
    const { phone, asset } = await updatedPhoneWithNoSignal();

    await phone.goOnline();

    expect(await phone.read(asset)).toMatchObject({ serial: 'SN-1' });
  });
});
