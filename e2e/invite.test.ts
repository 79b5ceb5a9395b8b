import { expect } from '@playwright/test';
import { serverUrl } from '../server/testing/call-api.ts';
import { emptyCompany, newCompanyLink } from '../server/testing/companies.ts';
import { Person } from '../server/testing/person.ts';
import { PASSWORD } from '../server/testing/values.ts';
import { linkMailedTo } from './support/mail.ts';
import { acceptInvite, button, heading, link, MARKUP_NAME, memberMenu } from './support/office.ts';
import { test } from './support/test.ts';

const INSTALL_LINK = 'https://apps.example.com/assets';

test("a new company's administrator accepts and lands on the first steps", async ({ page }) => {
  await page.goto(await newCompanyLink());

  await acceptInvite(page);

  await expect(memberMenu(page)).toHaveAccessibleName('Signed in as Nia Newcomer');
  await expect(heading(page, 'First steps')).toBeVisible();
});

test(
  'a scanner invited by mail gets an install link, a set-up code and the server address',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin } = await emptyCompany();
    await admin.edit('/settings', { androidInstallUrl: INSTALL_LINK });
    const { member } = await admin.invite();
    await page.goto(await linkMailedTo(member.email));

    await acceptInvite(page);

    await expect(heading(page, 'Welcome to Cascade Coffee')).toBeVisible();
    await expect(link(page, 'Get it for Android')).toHaveAttribute('href', INSTALL_LINK);
    await expect(page.getByRole('img', { name: 'Your set-up code' })).toBeVisible();
    await expect(page.getByRole('listitem')).toContainText([serverUrl(), member.email]);
  },
);

test('a new scanner can continue in the browser without signing in again', async ({ page }) => {
  const { admin } = await emptyCompany();
  await page.goto((await admin.invite()).link);
  await acceptInvite(page);

  await link(page, 'Continue in the browser').click();

  await expect(heading(page, 'Assets')).toBeVisible();
});

test('an invite names its company as plain text, and the address invited', async ({ page }) => {
  await page.goto(await newCompanyLink(MARKUP_NAME, 'joe@example.com'));

  await expect(heading(page, `Join ${MARKUP_NAME}`)).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('joe@example.com');
});

test('a common password is refused at its field, and the name stays typed', async ({ page }) => {
  await page.goto(await newCompanyLink());

  await acceptInvite(page, 'password');

  await expect(page.getByLabel('Choose a password')).toHaveAccessibleDescription(/too common/);
  await expect(page.getByLabel('Your name')).toHaveValue('Nia Newcomer');
});

test("an address that has a login accepts with that login's password", async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  await admin.call('PUT', `/members/${scanner.member.id}`, { ...scanner.member, active: false });
  await page.goto(await newCompanyLink('Second Roasters', scanner.member.email));

  await page.getByLabel('Your name').fill('Sam Scanner');
  await page.getByLabel('Your current password').fill(PASSWORD);
  await button(page, 'Accept invite').click();

  await expect(page.getByRole('complementary')).toContainText('Second Roasters');
});

test('a used invite says so', { tag: '@axe' }, async ({ page }) => {
  const inviteLink = await newCompanyLink();
  await Person.fromInvite(inviteLink, 'Ada Admin');

  await page.goto(inviteLink);

  await expect(page.getByText('This invite has expired or was already used.')).toBeVisible();
});

test('an invite link without its token says that it is incomplete', async ({ page }) => {
  await page.goto('/invite');

  await expect(page.getByText('The link is incomplete.')).toBeVisible();
});

test('a new invite link works when pasted over a dead one', async ({ page }) => {
  await page.goto('/invite#token=dead');
  await expect(heading(page, "Can't open this invite")).toBeVisible();

  await page.goto(await newCompanyLink());

  await expect(heading(page, 'Join Cascade Coffee')).toBeVisible();
});

test('someone active in another company can leave it to accept', async ({ page }) => {
  const { scanner } = await emptyCompany();
  await page.goto(await newCompanyLink('Summit Water', scanner.member.email));
  await page.getByLabel('Your name').fill('Sam Scanner');
  await page.locator('input[name=password]').fill(PASSWORD);
  await button(page, 'Accept invite').click();

  await page.getByLabel('Leave my other company').check();
  await button(page, 'Accept invite').click();

  await expect(heading(page, 'First steps')).toBeVisible();
});
