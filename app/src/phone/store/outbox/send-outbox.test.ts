import { DAY_MS } from '@tracking/domain/time';
import { serverUrl } from '../../../../../server/testing/call-api.ts';
import { companyWithOneAsset, emptyCompany } from '../../../../../server/testing/companies.ts';
import { accept } from '../../../../../server/testing/invites.ts';
import { answering, failingOn, heldReply, unavailable } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';

async function phoneWithFailedScan(fault = unavailable) {
  const company = await companyWithOneAsset();
  const phone = await handsetOf(company.scanner);
  phone.faults.set('/scans', fault);
  await phone.scan(company.asset);
  return { ...company, phone };
}

test('scans go oldest first, in as many batches as it takes', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await phone.goOffline();
  const ids = [];
  for (let count = 0; count < 120; count += 1) ids.push((await phone.scan(asset)).id);

  await phone.goOnline();

  expect(phone.postedScans.map((scan) => scan.clientId)).toEqual(ids);
  expect(await scanner.allScans()).toHaveLength(120);
});

test('a 200 that names no scan leaves it waiting', async () => {
  const { phone } = await phoneWithFailedScan(answering({ results: [] }));

  expect(phone.state.unsentCount).toBe(1);
});

test('a scan left waiting for its fix past the 5 seconds goes with the next refresh', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await phone.set({ isGpsHanging: true });
  await phone.scan(asset, { at: null });
  phone.clock.skip(6000);

  await phone.refresh();

  expect(await admin.allScans()).toHaveLength(1);
});

test('the wait between tries grows', async () => {
  const { phone } = await phoneWithFailedScan();
  const triesSoFar = [];

  for (let step = 0; step < 3; step += 1) {
    await phone.passTime(5000);
    triesSoFar.push(phone.postedScans.length);
  }

  expect(triesSoFar).toEqual([2, 2, 3]);
});

test('sending starts on return to the foreground', async () => {
  const { phone, admin } = await phoneWithFailedScan();
  phone.faults.clear();

  await phone.leaveAndReturn();

  expect(await admin.allScans()).toHaveLength(1);
});

test('working in airplane mode raises no warning', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  await phone.goOffline();

  for (let count = 0; count < 6; count += 1) await phone.scan(asset);

  expect(phone.state).toMatchObject({ unsentCount: 6, isSendingStuck: false });
});

describe('a scan that fails every batch that it is in', () => {
  async function phoneWithBadScanFirst(fault = failingOn('BAD-01', 500)) {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const phone = await handsetOf(scanner);
    await phone.goOffline();
    await phone.scan({ code: 'BAD-01' });
    for (let count = 0; count < 7; count += 1) await phone.scan(asset);
    phone.faults.set('/scans', fault);
    await phone.goOnline();
    return { admin, phone };
  }

  test.each([500, 413])('with a %i holds up no later scan', async (status) => {
    const { admin, phone } = await phoneWithBadScanFirst(failingOn('BAD-01', status));

    await phone.passTime(2 * 60_000);

    expect(await admin.allScans()).toHaveLength(7);
  });

  test('is kept, and goes through once the server is mended', async () => {
    const { admin, phone } = await phoneWithBadScanFirst();
    await phone.refresh();
    phone.faults.clear();

    await phone.refresh();

    expect(await admin.allScans()).toHaveLength(8);
  });

  test('is sought only once in a try, when the server fails on all of them', async () => {
    const { phone } = await phoneWithBadScanFirst(failingOn('clientId', 500));

    expect(phone.postedScans).toHaveLength(8 + 4 + 2 + 1);
  });

  test('is not sought while the server is unavailable', async () => {
    const { phone } = await phoneWithBadScanFirst(unavailable);

    expect(phone.postedScans).toHaveLength(8);
  });
});

describe('an unsent scan', () => {
  test('is not shown to the next member to sign in', async () => {
    const { phone, admin, asset } = await phoneWithFailedScan();
    await phone.signOut();
    phone.faults.clear();

    await phone.signIn(admin);

    expect(await phone.read(asset)).toMatchObject({ reason: 'neverScanned' });
  });

  test("still shows after a late reply to the last member's scans", async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    const phone = await handsetOf(scanner);
    phone.faults.set('/scans', unavailable);
    await phone.scan({ code: 'NEW-01' });
    const slow = heldReply();
    phone.faults.set('/scans', slow.fault);
    const sending = phone.session.refresh();
    await slow.answered;
    await phone.signOut();
    await phone.signIn(admin);
    await phone.goOffline();
    await phone.scan(asset);

    slow.release();
    await sending;

    expect(await phone.read(asset)).toMatchObject({ status: 'green' });
  });

  test('follows its server to a new address', async () => {
    const { phone, admin, scanner } = await phoneWithFailedScan();
    await phone.signOut();
    phone.faults.clear();

    await phone.signIn(scanner, serverUrl().replace('127.0.0.1', 'localhost'));

    expect(await admin.allScans()).toMatchObject([{ memberId: scanner.member.id }]);
  });

  test('is not sent to another company that its maker has joined since', async () => {
    const { phone, scanner } = await phoneWithFailedScan();
    await phone.signOut();
    phone.faults.clear();
    const { admin: otherAdmin } = await emptyCompany();
    const { link } = await otherAdmin.invite({ email: scanner.member.email });
    await accept(link, { leaveOtherCompany: true });

    await phone.signIn(scanner);

    expect(phone.state.company.id).toBe(otherAdmin.company.id);
    expect(await otherAdmin.allScans()).toEqual([]);
  });

  test('goes out as its maker when they sign in again, however much later', async () => {
    const { phone, admin, scanner } = await phoneWithFailedScan();
    await phone.signOut();
    phone.faults.clear();
    await phone.passTime(90 * DAY_MS);

    await phone.signIn(scanner);

    expect(await admin.allScans()).toMatchObject([{ memberId: scanner.member.id }]);
  });
});
