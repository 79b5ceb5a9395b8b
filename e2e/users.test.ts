import { NO_GRANTS } from '@tracking/domain/permissions';
import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { UNKNOWN_DOMAIN } from '../server/testing/inbox.ts';
import { linksMailedTo } from '../server/testing/mailed-links.ts';
import { Person } from '../server/testing/person.ts';
import { daysAgo, newEmail } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import {
  button,
  heading,
  link,
  MARKUP_NAME,
  openAs,
  PHONE_WINDOW,
  rows,
} from './support/office.ts';
import { test } from './support/test.ts';

function rowOf(page: Page, name: string) {
  return rows(page).filter({ hasText: name });
}

async function choose(page: Page, name: string, action: string) {
  await button(page, `Actions for ${name}`).click();
  await page.getByRole('menuitem', { name: action }).click();
}

function shownLink(page: Page) {
  return page.getByRole('textbox', { name: 'Invite link' }).inputValue();
}

async function openWithInvite(page: Page) {
  const { admin } = await emptyCompany();
  const invite = await admin.invite();
  await openAs(page, admin, '/users');
  await expect(rows(page)).toHaveCount(3);
  return invite.member.email;
}

test('an invite gives the role that was chosen, as adjusted', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/users');

  await button(page, 'Invite user').click();
  await page.getByLabel('E-mail').fill(newEmail());
  await page.getByRole('radio', { name: 'Field editor' }).check();
  await page.getByRole('checkbox', { name: 'Edit accounts' }).uncheck();
  await button(page, 'Send invite').click();

  const { member } = await Person.fromInvite(await shownLink(page), 'Nia');
  expect(member).toMatchObject({ canModifyAssets: true, canAddLocations: true, canEdit: false });
});

test('a technician is invited to move and service, and nothing more', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/users');

  await button(page, 'Invite user').click();
  await page.getByLabel('E-mail').fill(newEmail());
  await page.getByRole('radio', { name: 'Technician' }).check();
  await button(page, 'Send invite').click();

  const { member } = await Person.fromInvite(await shownLink(page), 'Tess');
  expect(member).toMatchObject({ ...NO_GRANTS, canMove: true, canService: true });
});

test('Modify assets shows that it includes moving and servicing', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/users');

  await button(page, 'Invite user').click();
  await page.getByRole('checkbox', { name: 'Modify assets' }).check();

  await expect(page.getByRole('checkbox', { name: 'Move assets' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Service assets' })).toBeChecked();
  await expect(page.getByText('Included in Modify assets')).toHaveCount(2);
});

test('inviting a member is refused at the address, which stays typed', async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  await openAs(page, admin, '/users');

  await button(page, 'Invite user').click();
  await page.getByLabel('E-mail').fill(scanner.member.email);
  await button(page, 'Send invite').click();

  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/already a member/);
  await expect(page.getByLabel('E-mail')).toHaveValue(scanner.member.email);
});

test(
  'an invite that the mail server refuses shows so, with no reload',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin } = await emptyCompany();
    const email = `sam@${UNKNOWN_DOMAIN}`;
    await openAs(page, admin, '/users');
    await button(page, 'Invite user').click();
    await page.getByLabel('E-mail').fill(email);
    await button(page, 'Send invite').click();

    await button(page, 'Done').click();

    await expect(rowOf(page, email)).toContainText(/Mail refused.*550 No such user/);
  },
);

test('resending an invite mails a new link', async ({ page }) => {
  const email = await openWithInvite(page);

  await choose(page, email, 'Resend invite');
  await button(page, 'Resend invite').click();

  await expect
    .poll(() => linksMailedTo(email), { timeout: 90_000 })
    .toContain(await shownLink(page));
});

for (const [browser, setUp] of Object.entries({
  'with the clipboard API': '',
  'without the clipboard API, as over plain http': 'delete Navigator.prototype.clipboard',
})) {
  test(`an invite link is copied ${browser}`, async ({ page }) => {
    await page.addInitScript(setUp);
    await choose(page, await openWithInvite(page), 'Copy invite link');
    await button(page, 'Make new link').click();
    const inviteLink = await shownLink(page);

    await button(page, 'Copy link').click();

    await expect(page.getByText('Copied')).toBeVisible();
    await button(page, 'Done').click();
    await page.getByLabel('Search users').press('ControlOrMeta+V');
    await expect(page.getByLabel('Search users')).toHaveValue(inviteLink);
  });
}

test("the focus comes back to the row after an invite's two dialogs", async ({ page }) => {
  const email = await openWithInvite(page);
  await choose(page, email, 'Resend invite');
  await button(page, 'Resend invite').click();
  await expect(button(page, 'Copy link')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(button(page, `Actions for ${email}`)).toBeFocused();
});

test('a cancelled invite is listed with the inactive', async ({ page }) => {
  const email = await openWithInvite(page);

  await choose(page, email, 'Cancel invite');
  await button(page, 'Cancel invite').click();

  await link(page, 'Inactive').click();
  await expect(rowOf(page, email)).toContainText('Invite cancelled');
});

test('a grant that is ticked shows in the list', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/users');

  await choose(page, 'Sam Scanner', 'Change permissions');
  await page.getByRole('checkbox', { name: 'Add locations' }).check();
  await button(page, 'Save').click();

  await expect(rowOf(page, 'Sam Scanner')).toContainText(/Field editor\s*Add locations/);
});

test(
  'the last administrator is told why they cannot step down',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin } = await emptyCompany();
    await openAs(page, admin, '/users');

    await choose(page, 'Ada Admin', 'Change permissions');
    await page.getByRole('radio', { name: 'Scanner only' }).check();
    await button(page, 'Save').click();

    await expect(page.getByRole('dialog')).toContainText('This is the last administrator.');
  },
);

test('deactivating names the member as plain text, and signs them out', async ({ page }) => {
  const { admin } = await emptyCompany();
  const joe = await admin.addMember({}, MARKUP_NAME);
  await openAs(page, admin, '/users');

  await choose(page, MARKUP_NAME, 'Deactivate');
  await button(page, 'Deactivate').click();

  await expect(page.getByText(`Deactivated ${MARKUP_NAME}`)).toBeVisible();
  expect(await joe.attempt('GET', '/me')).toMatchObject({ status: 401 });
});

test('a reactivated member leaves the inactive', async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  await admin.editMember(scanner.member, { active: false });
  await openAs(page, admin, '/users?tab=inactive');

  await choose(page, 'Sam Scanner', 'Reactivate');
  await button(page, 'Reactivate').click();

  await expect(heading(page, 'Nobody is inactive')).toBeVisible();
});

test("the list gives each member's last scan", async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(3) });

  await openAs(page, admin, '/users');

  await expect(rowOf(page, 'Sam Scanner')).toContainText('3 days ago');
  await expect(rowOf(page, 'Ada Admin')).toContainText('Never');
});

test("axe finds nothing on the users, with a row's menu open", async ({ page }) => {
  await button(page, `Actions for ${await openWithInvite(page)}`).click();
  await expect(page.getByRole('menu')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the invite form in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openWithInvite(page);
  await button(page, 'Invite user').click();
  await button(page, 'Send invite').click();
  await expect(page.getByRole('alert')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on an invite link', async ({ page }) => {
  await choose(page, await openWithInvite(page), 'Copy invite link');
  await button(page, 'Make new link').click();
  await expect(button(page, 'Copy link')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the question before deactivating', async ({ page }) => {
  await openWithInvite(page);
  await choose(page, 'Sam Scanner', 'Deactivate');
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('a mistyped name is corrected', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/users');

  await choose(page, 'Sam Scanner', 'Change name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Samir Scanner');
  await button(page, 'Save').click();

  await expect(rowOf(page, 'Samir Scanner')).toBeVisible();
});
