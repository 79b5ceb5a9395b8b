import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { companyWithEachLight } from './support/companies.ts';
import { button, heading, link, openAs, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** As a USB scanner does it, into whatever has the focus. */
async function typeAndEnter(page: Page, text: string) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

test('after the slash key, a scanned code opens its asset and no other', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ asset: { code: 'URN11' } });
  await admin.addAsset(location, { code: 'URN1', name: 'Small urn' });
  await openAs(page, admin);

  await page.keyboard.press('/');
  await typeAndEnter(page, 'urn1');

  await expect(heading(page, 'Small urn')).toBeVisible();
});

test('a second scan needs no key or click in between', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin);
  await page.keyboard.press('/');

  await typeAndEnter(page, 'BR-001');
  await typeAndEnter(page, ']C1GR-001');

  await expect(heading(page, 'Grinder')).toBeVisible();
});

test('text that is no code searches all assets, whatever the filter was', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/equipment?status=red');

  await page.keyboard.press('/');
  await typeAndEnter(page, 'pine diner');

  await expect(rows(page)).toHaveText([/Urn/]);
});

test('the search box offers accounts and locations as one types', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin);

  await page.keyboard.press('/');
  await page.keyboard.type('cafe harbor');
  await expect(page.getByRole('option')).toHaveText([/BR-001/, /Harbor Café/, /Front counter/]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(heading(page, 'Harbor Café')).toBeVisible();
});

test('in a narrow window the sections are behind a menu button', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await page.setViewportSize(PHONE_WINDOW);
  await openAs(page, admin, '/equipment?status=red');

  await button(page, 'Open the menu').click();
  await link(page, 'Assets').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(rows(page)).toHaveCount(3);
});

test('a long name and code do not make a narrow window scroll sideways', async ({ page }) => {
  const asset = { name: 'W'.repeat(200), code: '8'.repeat(64) };
  const { admin } = await companyWithOneAsset({ asset });
  await page.setViewportSize(PHONE_WINDOW);

  await openAs(page, admin, `/equipment?code=${asset.code}`);

  await expect(rows(page)).toHaveCount(1);
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', PHONE_WINDOW.width);
});

test('an address that is no page leads back to the start', async ({ page }) => {
  await page.goto('/nowhere');

  await link(page, 'Go to the start page').click();

  await expect(heading(page, 'Sign in')).toBeVisible();
});

test("a monitor's HEAD request finds the office", async ({ request }) => {
  expect((await request.head('/')).status()).toBe(200);
});

test('the sidebar counts what needs attention, on any page', async ({ page }) => {
  const { admin } = await companyWithOneAsset();

  await openAs(page, admin, '/settings');

  await expect(link(page, 'Attention')).toHaveAccessibleDescription('1');
});
