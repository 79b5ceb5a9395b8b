import { screen } from '@testing-library/react-native';
import type { PhoneSetup } from '@tracking/domain/schemas/phone-setup';
import { signInLinkOf } from '@tracking/domain/sign-in-link';
import { serverUrl } from '../../../../../server/testing/call-api.ts';
import { companyWithOneAsset, emptyCompany } from '../../../../../server/testing/companies.ts';
import { PASSWORD } from '../../../../../server/testing/values.ts';
import {
  firstReleaseServer,
  newerServer,
  unavailable,
  wifiSignInPage,
} from '../../../../testing/faults.ts';
import { newPhone, phoneOf, type Phone } from '../../../../testing/phone.tsx';
import { routeOfLink } from './sign-in-link.ts';
import { httpsSignInSchema, signInSchema } from './sign-in-schema.ts';

async function submit(phone: Phone, email: string, password = PASSWORD) {
  await phone.type('E-mail', email);
  await phone.type('Password', password);
  await phone.tap('Sign in');
}

test("signing in leads to Home, with the company's list", async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await newPhone();

  await submit(phone, scanner.member.email);

  expect(await screen.findByText('BR-001')).toBeVisible();
});

test('a wrong password is refused, and what was typed is kept', async () => {
  const { scanner } = await emptyCompany();
  const phone = await newPhone();

  await submit(phone, scanner.member.email, 'not the password');

  expect(await screen.findByText('Wrong e-mail or password')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(scanner.member.email);
});

test('someone who belongs to no company is told to ask for access', async () => {
  const { admin, scanner } = await emptyCompany();
  await admin.editMember(scanner.member, { active: false });
  const phone = await newPhone();

  await submit(phone, scanner.member.email);

  expect(await screen.findByText('Ask your administrator for access.')).toBeVisible();
});

test.each([
  ['a server that is down', unavailable],
  ['a Wi-Fi sign-in page', wifiSignInPage],
])('%s is reported as out of reach', async (_name, fault) => {
  const phone = await newPhone();
  phone.faults.set('/auth/login', fault);

  await submit(phone, 'sam@example.com');

  expect(await screen.findByText("Can't reach sign-in, retry")).toBeVisible();
});

test.each([
  ['a newer server', newerServer, /Update the app/],
  ['a server that sends no protocol number', firstReleaseServer, /update the server/],
])('signing in to %s says what to update', async (_name, fault, advice) => {
  const phone = await newPhone();
  phone.faults.set('/health', fault);

  await submit(phone, 'sam@example.com');

  expect(await screen.findByText(advice)).toBeVisible();
});

test('a server that is out of reach may have a certificate that the phone ignores', async () => {
  const phone = await newPhone();
  await phone.goOffline();

  await submit(phone, 'sam@example.com');

  expect(await screen.findByText(/needs a certificate from a public authority/)).toBeVisible();
});

describe('a set-up code', () => {
  const OTHER = { serverUrl: 'https://assets.example.com', email: 'sam+van@example.com' };

  async function scanSetupCode(phone: Phone, code: string) {
    await phone.tap('Scan set-up code');
    await phone.showCode(code);
  }

  test('leaves only the password to type', async () => {
    const { scanner } = await companyWithOneAsset();
    const { signInLink } = await scanner.get<PhoneSetup>('/phone-setup');
    const phone = await newPhone();
    await phone.tap('Change server');
    await phone.type('Server address', '');

    await scanSetupCode(phone, signInLink);
    await phone.type('Password', PASSWORD);
    await phone.tap('Sign in');

    expect(await screen.findByText('BR-001')).toBeVisible();
  });

  test('shows which server it names, with no password left in the form', async () => {
    const phone = await newPhone();
    await phone.type('Password', PASSWORD);

    await scanSetupCode(phone, signInLinkOf(OTHER));

    expect(screen.getByText('Server: assets.example.com')).toBeVisible();
    expect(screen.getByText(/only if this is your company's server/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('is told from a sticker', async () => {
    const phone = await newPhone();

    await scanSetupCode(phone, 'BR-001');

    expect(screen.getByText('That is not a set-up code')).toBeVisible();
  });

  test('also works as a link that opens the app', async () => {
    const phone = await newPhone();

    await phone.follow(routeOfLink({ path: signInLinkOf(OTHER) }));

    expect(screen.getByText('Server: assets.example.com')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(OTHER.email);
  });
});

test('each field that is wrong says so', async () => {
  const phone = await newPhone();
  await phone.tap('Change server');
  await phone.type('Server address', '');

  await submit(phone, 'sam', '');

  expect(await screen.findByText('Enter an e-mail address.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(screen.getByText('Enter an address such as assets.example.com.')).toBeVisible();
});

test('a changed server address is used, and offered the next time', async () => {
  const { scanner } = await emptyCompany();
  const address = serverUrl().replace('127.0.0.1', 'localhost');
  const phone = await newPhone();
  await phone.tap('Change server');
  await phone.type('Server address', address);
  await submit(phone, scanner.member.email);

  await phone.openTab('More');
  await phone.tap('Sign out');
  await phone.tap('Change server');

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(address);
});

test.each(['assets.example.com', ' HTTPS://Assets.Example.com/ ', 'assets.example.com/api'])(
  'the address %j is read as https://assets.example.com',
  (typed) => {
    expect(signInSchema.shape.serverUrl.parse(typed)).toBe('https://assets.example.com');
  },
);

test.each([
  ['assets.example.com', true],
  ['http://localhost:3000', true],
  ['http://192.168.1.20:3000', false],
])('whether a release sends a password to %s is %s', (serverUrl, isAllowed) => {
  const typed = { email: 'sam@example.com', password: PASSWORD, serverUrl };

  expect(httpsSignInSchema.safeParse(typed).success).toBe(isAllowed);
});

test('a deactivated member is sent to sign-in, which says whose scans are waiting', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.tap('Quick scan');
  await admin.editMember(scanner.member, { active: false });

  await phone.showCode('BR-001');

  expect(await screen.findByText('Sam Scanner has 1 item waiting')).toBeVisible();
});

test('a member whom the server signed out is told that the session has ended', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.tap('Quick scan');
  await admin.editMember(scanner.member, { active: false });

  await phone.showCode('BR-001');

  expect(await screen.findByText('Your session has ended. Sign in to continue.')).toBeVisible();
});
