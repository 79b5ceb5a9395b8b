import { waitFor } from '@testing-library/react-native';
import { callApi } from '../../../../server/testing/call-api.ts';
import { companyWithOneAsset, emptyCompany } from '../../../../server/testing/companies.ts';
import { heldReply, unavailable } from '../../../testing/faults.ts';
import { Handset, handsetOf } from '../../../testing/handset.ts';
import { sql } from '../device/sql.ts';

test('a locked keychain is not a sign-out: the session is back once the phone is unlocked', async () => {
  const { scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  phone.keychain.isLocked = true;
  await phone.restart();

  phone.keychain.isLocked = false;
  await phone.leaveAndReturn();

  expect(phone.status).toBe('signedIn');
});

test('a token left from before an uninstall signs nobody in', async () => {
  const { scanner } = await emptyCompany();
  const phone = new Handset();
  phone.keychain.token = scanner.token;

  await phone.settle();

  expect(phone.status).toBe('signedOut');
  expect(phone.keychain.token).toBeNull();
});

test('signing out ends the session on the server', async () => {
  const { scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  const token = String(phone.keychain.token);
  expect(await callApi('GET', '/me', { token })).toMatchObject({ status: 200 });

  await phone.signOut();

  await waitFor(async () => {
    expect(await callApi('GET', '/me', { token })).toMatchObject({ status: 401 });
  });
});

test('a sign-out holds even when the phone is too full to clear its lists', async () => {
  const { scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  await phone.goOffline();
  phone.cacheDb.isFull = true;
  await phone.signOut();

  phone.cacheDb.isFull = false;
  await phone.restart();

  expect(phone.status).toBe('signedOut');
});

describe("a sign-in that is answered after another member's", () => {
  test("shows none of that member's lists", async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const phone = await handsetOf(admin);
    phone.faults.set('/sync', unavailable);

    await phone.signIn(scanner);

    expect(await phone.read(asset)).toBeNull();
  });

  test("and is only half saved sends none of that member's scans", async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const phone = await handsetOf(scanner);
    phone.faults.set('/scans', unavailable);
    await phone.scan(asset);
    phone.faults.clear();
    phone.cacheDb.isFull = true;
    await expect(phone.signIn(admin)).rejects.toThrow('full');

    phone.cacheDb.isFull = false;
    await phone.restart();

    expect(await admin.allScans()).toEqual([]);
  });
});

test("a late 401 for one member's session leaves the next member signed in", async () => {
  const { admin, scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  await admin.editMember(scanner.member, { active: false });
  const slow = heldReply();
  phone.faults.set('/sync', slow.fault);
  const refreshing = phone.session.refresh();
  await slow.answered;
  phone.faults.clear();
  await phone.signOut();
  await phone.signIn(admin);

  slow.release();
  await refreshing;
  await phone.restart();

  expect(phone.state.member.id).toBe(admin.member.id);
});

test('two companies that use one code on one phone each find their own asset', async () => {
  const first = await companyWithOneAsset({ asset: { code: '0001' } });
  const second = await companyWithOneAsset({ asset: { code: '0001' } });
  const phone = await handsetOf(first.scanner);

  await phone.signOut();
  await phone.signIn(second.scanner);

  expect(await phone.read({ code: '0001' })).toMatchObject({ id: second.asset.id });
});

test('signing in twice leaves nothing that downloads after the sign-out', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  const firstSession = phone.session;
  await phone.signIn(scanner);
  await phone.signOut();

  await firstSession.refresh();

  expect(await phone.cacheDb.read(sql`select id from assets`)).toHaveLength(0);
});
