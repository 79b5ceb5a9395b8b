import { callApi } from '../../../../server/testing/call-api.ts';
import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import type { Person } from '../../../../server/testing/person.ts';
import { lostReply, unavailable, wifiSignInPage } from '../../../testing/faults.ts';
import { handsetOf } from '../../../testing/handset.ts';

async function signedInScanner() {
  const company = await companyWithOneAsset();
  return { ...company, phone: await handsetOf(company.scanner) };
}

function madeBy(person: Person, scans: { id: string }[]) {
  return scans.map(({ id }) => ({ id, memberId: person.member.id }));
}

async function expectServerToHold(admin: Person, expected: { id: string; memberId: string }[]) {
  const held = (await admin.allScans()).map(({ id, memberId }) => ({ id, memberId }));
  expect(held).toHaveLength(expected.length);
  expect(held).toEqual(expect.arrayContaining(expected));
}

describe('the server ends with every scan once, under the member who made it', () => {
  test.each([
    ['a lost reply', lostReply],
    ['a 5xx', unavailable],
    ['a Wi-Fi sign-in page', wifiSignInPage],
  ])('after %s', async (_name, fault) => {
    const { admin, scanner, asset, phone } = await signedInScanner();
    phone.faults.set('/scans', fault);
    const scans = [await phone.scan(asset), await phone.scan(asset)];
    expect(phone.state.unsentCount).toBe(2);

    phone.faults.clear();
    await phone.passTime(10_000);

    expect(phone.state.unsentCount).toBe(0);
    await expectServerToHold(admin, madeBy(scanner, scans));
  });

  test('after an expired token', async () => {
    const { admin, scanner, asset, phone } = await signedInScanner();
    const before = await phone.scan(asset);
    // The server refuses the token of an ended session just as it does an expired one's.
    await callApi('POST', '/auth/logout', { token: String(phone.keychain.token) });
    const after = await phone.scan(asset);
    expect(phone.status).toBe('signedOut');

    await phone.signIn(scanner);

    await expectServerToHold(admin, madeBy(scanner, [before, after]));
  });

  test('after a restart', async () => {
    const { admin, scanner, asset, phone } = await signedInScanner();
    phone.faults.set('/scans', lostReply);
    const arrived = await phone.scan(asset);
    phone.faults.set('/scans', unavailable);
    const neverArrived = await phone.scan(asset);
    phone.faults.clear();

    await phone.restart();

    await expectServerToHold(admin, madeBy(scanner, [arrived, neverArrived]));
  });

  test('after a change of user', async () => {
    const { admin, scanner, asset, phone } = await signedInScanner();
    await phone.goOffline();
    const first = await phone.scan(asset);
    await phone.signOut();
    await phone.goOnline();

    await phone.signIn(admin);
    const second = await phone.scan(asset);
    await phone.signOut();
    await phone.signIn(scanner);

    await expectServerToHold(admin, [...madeBy(scanner, [first]), ...madeBy(admin, [second])]);
  });
});
