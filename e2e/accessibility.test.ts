import { expect, type Page } from '@playwright/test';
import { newCompanyLink } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithEachLight } from './support/companies.ts';
import { button, heading, memberMenu, openAs, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function openAssetList(page: Page) {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(3);
}

test('axe finds nothing on an invite with errors', async ({ page }) => {
  await page.goto(await newCompanyLink());
  await button(page, 'Accept invite').click();
  await expect(page.getByRole('alert')).toHaveCount(2);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on a page that is not found', async ({ page }) => {
  await page.goto('/nowhere');
  await expect(heading(page, 'Page not found')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the asset list in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openAssetList(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on an open filter over a list with no match', async ({ page }) => {
  const { admin, account } = await companyWithEachLight();
  await openAs(page, admin, `/equipment?q=samovar&accountId=${account.id}`);
  await button(page, 'Location').click();
  await expect(page.getByRole('option')).toHaveCount(2);
  await page.keyboard.press('ArrowDown');

  expect(await axeFindings(page)).toEqual([]);
});

test("axe finds nothing on the member's menu", async ({ page }) => {
  await openAssetList(page);
  await memberMenu(page).click();
  await expect(page.getByRole('menu')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the sections in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openAssetList(page);
  await button(page, 'Open the menu').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
