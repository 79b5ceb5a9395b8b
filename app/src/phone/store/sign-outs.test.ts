import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@tracking/domain/time';
import { callApi, serverUrl } from '../../../../server/testing/call-api.ts';
import { emptyCompany } from '../../../../server/testing/companies.ts';
import { answering, lostReply, unavailable, wifiSignInPage } from '../../../testing/faults.ts';
import { handsetOf, type Handset } from '../../../testing/handset.ts';

/** Gives the token that was signed out of. */
async function signOut(phone: Handset): Promise<string> {
  const token = String(phone.keychain.token);
  await phone.signOut();
  return token;
}

async function expectEnded(token: string): Promise<void> {
  expect(await callApi('GET', '/me', { token })).toMatchObject({ status: 401 });
}

async function signedOutWithNoSignal() {
  const company = await emptyCompany();
  const phone = await handsetOf(company.scanner);
  await phone.goOffline();
  return { ...company, phone, token: await signOut(phone) };
}

describe('a sign-out with no signal', () => {
  test('ends the token when the signal returns', async () => {
    const { phone, token } = await signedOutWithNoSignal();

    await phone.goOnline();

    await waitFor(() => expectEnded(token));
  });

  test('ends the token after a restart', async () => {
    const { phone, token } = await signedOutWithNoSignal();
    await phone.restart();

    await phone.goOnline();

    await waitFor(() => expectEnded(token));
  });

  test('leaves the keychain once the server has ended the token', async () => {
    const { phone, token } = await signedOutWithNoSignal();
    expect(phone.keychain.signOuts).toContain(token);

    await phone.goOnline();

    await waitFor(() => expect(phone.keychain.signOuts).not.toContain(token));
  });

  test('leaves the keychain when the token was ended meanwhile', async () => {
    const { admin, scanner, phone, token } = await signedOutWithNoSignal();
    await admin.editMember(scanner.member, { active: false });

    await phone.goOnline();

    await waitFor(() => expect(phone.keychain.signOuts).not.toContain(token));
  });
});

test.each([
  ['a Wi-Fi sign-in page', wifiSignInPage],
  ['a Wi-Fi portal that answers in JSON', answering({ captive: true })],
  ['a server that is down', unavailable],
  ['a lost reply', lostReply],
])('a sign-out that meets %s is sent again', async (_, fault) => {
  const { scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  let tries = 0;
  phone.faults.set('/auth/logout', (request, deliver) => {
    tries += 1;
    return fault(request, deliver);
  });

  await phone.signOut();

  await waitFor(() => {
    phone.clock.pass(MINUTE_MS);
    expect(tries).toBeGreaterThan(1);
  });
});

test('earlier sign-outs are sent while someone else is signed in, who stays so', async () => {
  const { admin, scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  phone.faults.set('/auth/logout', unavailable);
  const first = await signOut(phone);
  await phone.signIn(await admin.addEditor());
  const second = await signOut(phone);
  await phone.signIn(admin);

  phone.faults.clear();
  await phone.leaveAndReturn();

  await waitFor(() => expectEnded(first));
  await waitFor(() => expectEnded(second));
  await phone.refresh();
  expect(phone.status).toBe('signedIn');
});

test('a token is sent only to the server that issued it', async () => {
  const { admin, scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  phone.faults.set('/auth/logout', unavailable);
  const token = await signOut(phone);
  await phone.signIn(admin, serverUrl().replace('127.0.0.1', 'localhost'));
  const addresses: unknown[] = [];
  phone.faults.set('/auth/logout', (request, deliver) => {
    addresses.push(request.baseURL);
    return deliver(request);
  });

  await phone.leaveAndReturn();

  await waitFor(() => expectEnded(token));
  expect(addresses).toEqual([`${serverUrl()}/api`]);
});

test('a sign-in that replaces another ends the earlier token', async () => {
  const { admin, scanner } = await emptyCompany();
  const phone = await handsetOf(scanner);
  const token = String(phone.keychain.token);

  await phone.signIn(admin);

  await waitFor(() => expectEnded(token));
});
