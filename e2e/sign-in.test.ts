import { expect } from '@playwright/test';
import { serverUrl } from '../server/testing/call-api.ts';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { heading, link, rows, signInAs, signOut, submitSignIn } from './support/office.ts';
import { test } from './support/test.ts';

test('an administrator starts on the dashboard', async ({ page }) => {
  const { admin } = await emptyCompany();
  await page.goto('/');

  await submitSignIn(page, admin.member.email);

  await expect(page).toHaveTitle('Dashboard · Asset Tracking');
});

test('any other member starts on the asset list', async ({ page }) => {
  const { scanner } = await companyWithOneAsset();
  await page.goto('/');

  await submitSignIn(page, scanner.member.email);

  await expect(page).toHaveTitle('Assets · Asset Tracking');
  await expect(rows(page)).toHaveText([/BR-001/]);
});

test(
  'a wrong password is refused, and the e-mail address stays typed',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin } = await emptyCompany();
    await page.goto('/');

    await submitSignIn(page, admin.member.email, 'not the password');

    await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
    await expect(page.getByLabel('E-mail')).toHaveValue(admin.member.email);
  },
);

test('a mistyped e-mail address gets its error at the field', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, 'ada.example.com');

  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription('Enter an e-mail address.');
});

test('sign-in says when the server is out of reach', async ({ page, context }) => {
  await page.goto('/');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await context.setOffline(true);

  await submitSignIn(page, 'ada@example.com');

  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, retry");
});

test('after the server ends a session, signing in returns to the wanted page', async ({ page }) => {
  const { admin, scanner } = await companyWithOneAsset();
  await signInAs(page, scanner);
  await expect(rows(page)).toHaveCount(1);
  await expect(link(page, 'Yellow 1')).toBeVisible();
  const path = `/members/${scanner.member.id}`;
  const deactivated = await admin.call<object>('PUT', path, { ...scanner.member, active: false });
  await admin.call('PUT', path, { ...deactivated, active: true });

  await link(page, 'Yellow 1').click();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await submitSignIn(page, scanner.member.email);

  await expect(page).toHaveURL('/equipment?status=yellow');
});

test('a sign-in link leads on only to a path, never to a host', async ({ page }) => {
  const { scanner } = await emptyCompany();

  await signInAs(page, scanner, `/sign-in?next=//${new URL(serverUrl()).host}/api/health`);

  await expect(page).toHaveURL('/equipment');
});

test('signing out ends the session on the server', async ({ page, request }) => {
  const { admin } = await emptyCompany();
  const signedInCall = page.waitForRequest('**/api/me');
  await signInAs(page, admin);
  const headers = (await signedInCall).headers();

  await signOut(page);

  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await request.get('/api/me', { headers })).status()).toBe(401);
});

test('signing out in one tab signs out the others', async ({ page, context }) => {
  const { admin } = await companyWithOneAsset();
  await signInAs(page, admin);
  const otherTab = await context.newPage();
  await otherTab.goto('/equipment');
  await expect(rows(otherTab)).toHaveCount(1);
  // So that the other tab cannot learn it from the server.
  await otherTab.route('**/api/**', (route) => route.abort());

  await signOut(page);

  await expect(heading(otherTab, 'Sign in')).toBeVisible();
});

test('whoever signs in next sees nothing that the last person loaded', async ({ page }) => {
  const first = await companyWithOneAsset();
  const second = await emptyCompany();
  await signInAs(page, first.admin);
  await expect(rows(page)).toHaveCount(1);
  await signOut(page);
  await page.route('**/api/assets?*', (route) => route.abort());

  await submitSignIn(page, second.scanner.member.email);

  await expect(heading(page, 'Assets did not load')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});
