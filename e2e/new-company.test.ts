import { expect, type Page } from '@playwright/test';
import type { Point } from '@tracking/domain/distance';
import type { Session } from '@tracking/domain/schemas/auth';
import { callApi } from '../server/testing/call-api.ts';
import { newCompanyLink } from '../server/testing/companies.ts';
import { Person } from '../server/testing/person.ts';
import { metersNorthOf, newEmail, PASSWORD, PIN } from '../server/testing/values.ts';
import { linkMailedTo } from './support/mail.ts';
import { acceptInvite, button, heading, link, rows } from './support/office.ts';
import { test } from './support/test.ts';

const KIOSK_PIN = metersNorthOf(PIN, 1000);

async function openSection(page: Page, name: string) {
  await page.getByRole('complementary').getByRole('link', { name }).click();
  await expect(heading(page, name)).toBeVisible();
}

async function addLocation(page: Page, name: string, { lat, lng }: Point) {
  await button(page, 'New location').first().click();
  await page.getByLabel('Location name').fill(name);
  await page.getByLabel('Pin', { exact: true }).fill(`${lat}, ${lng}`);
  await button(page, 'Add location').click();
  await expect(heading(page, name)).toBeVisible();
}

test('a new company gets from its invite link to a resolved red item', async ({
  page,
  browser,
}) => {
  test.slow();
  const email = newEmail();

  await test.step('the administrator accepts the invite', async () => {
    await page.goto(await newCompanyLink());
    await acceptInvite(page);
  });

  await test.step('and enters a customer with two sites and a brewer', async () => {
    await button(page, 'New account').click();
    await page.getByLabel('Account name').fill('Harbor Café');
    await button(page, 'Add account').click();
    await addLocation(page, 'Pier kiosk', KIOSK_PIN);
    await link(page, 'Harbor Café').first().click();
    await addLocation(page, 'Front counter', PIN);

    await button(page, 'New asset').first().click();
    await page.getByRole('textbox', { name: 'Code' }).fill('BR-001');
    await page.getByRole('textbox', { name: 'Name' }).fill('Brewer');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('and invites a scanner', async () => {
    await openSection(page, 'Users');
    await button(page, 'Invite user').click();
    await page.getByLabel('E-mail').fill(email);
    await button(page, 'Send invite').click();
    await button(page, 'Done').click();
  });

  await test.step('the scanner accepts the mailed invite in a browser of their own', async () => {
    const scannersPage = await browser.newPage();
    await scannersPage.goto(await linkMailedTo(email));
    await acceptInvite(scannersPage);
    await expect(heading(scannersPage, 'Welcome to Cascade Coffee')).toBeVisible();
    await scannersPage.close();
  });

  await test.step('and, with the calls that a phone makes, scans the brewer at the kiosk', async () => {
    const signIn = await callApi<Session>('POST', '/auth/login', {
      body: { email, password: PASSWORD },
    });
    await new Person(signIn.body).scan({ code: 'BR-001' }, { at: KIOSK_PIN });
  });

  await test.step('the administrator sees it red', async () => {
    await openSection(page, 'Assets');
    await expect(rows(page)).toContainText(['Seen 1.0 km away']);
  });

  await test.step('and reassigns it in one click, which turns it green', async () => {
    await openSection(page, 'Attention');
    await page.getByRole('button', { name: /^Reassign to .*Pier kiosk/ }).click();
    await expect(heading(page, 'All clear')).toBeVisible();

    await openSection(page, 'Assets');
    await expect(rows(page)).toContainText([/In place.*Pier kiosk/]);
  });
});
