import { companyWithOneAsset, emptyCompany } from '../../../../server/testing/companies.ts';
import {
  answering,
  firstReleaseServer,
  lostReply,
  newerServer,
  olderServer,
  unavailable,
  wifiSignInPage,
} from '../../../testing/faults.ts';
import { handsetOf } from '../../../testing/handset.ts';

test.each([
  ['a timeout', 'noSignal', lostReply],
  ['a 503', 'serverError', unavailable],
  ['a Wi-Fi sign-in page', 'unreadableReply', wifiSignInPage],
  ['JSON of another shape', 'unreadableReply', answering({ assets: 'none' })],
  ['a newer server', 'appOutdated', newerServer],
  ['an older server', 'serverOutdated', olderServer],
  ['a server that sends no protocol number', 'serverOutdated', firstReleaseServer],
])('a sync that meets %s has the cause %s', async (_name, cause, fault) => {
  const { scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  phone.faults.set('/sync', fault);

  await phone.refresh();

  expect(phone.state.syncFailure).toMatchObject({ cause });
});

test('a sync on a full phone has that as its cause', async () => {
  const { scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  phone.cacheDb.isFull = true;

  await phone.refresh();

  expect(phone.state.syncFailure).toEqual({ cause: 'diskFull' });
});

describe.each([
  ['a newer server', newerServer],
  ['a server that sends no protocol number', firstReleaseServer],
])('with %s', (_name, fault) => {
  async function phoneWithOneScan() {
    const company = await companyWithOneAsset();
    const phone = await handsetOf(company.scanner);
    for (const path of ['/health', '/scans', '/sync']) phone.faults.set(path, fault);
    await phone.goOffline();
    await phone.restart();
    await phone.scan(company.asset);
    await phone.goOnline();
    return { ...company, phone };
  }

  test('a scan stays in the outbox', async () => {
    const { phone, admin } = await phoneWithOneScan();

    expect(phone.state.unsentCount).toBe(1);
    expect(await admin.allScans()).toEqual([]);
  });

  test('the phone goes on scanning', async () => {
    const { phone, asset } = await phoneWithOneScan();

    const { id } = await phone.scan(asset);

    expect(await phone.read(asset)).toMatchObject({ lastScanId: id, status: 'green' });
  });

  test('the next retry after the versions match sends the scan', async () => {
    const { phone, admin } = await phoneWithOneScan();
    phone.faults.clear();

    await phone.passTime(2 * 60_000);

    expect(await admin.allScans()).toHaveLength(1);
    expect(phone.state.syncFailure).toBeNull();
  });
});
