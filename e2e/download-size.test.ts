import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { bytesOfJavaScript } from './support/bytes-of-javascript.ts';
import { rows, signInAs } from './support/office.ts';
import { isolatedTest as test } from './support/test.ts';

test.beforeEach(async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await signInAs(page, admin);
  await expect(rows(page)).toHaveCount(1);
});

test('sign-in and the asset list take under 700 kB of JavaScript', async ({ page }) => {
  expect(await bytesOfJavaScript(page)).toBeLessThan(700_000);
});

test('a second visit downloads no JavaScript', async ({ page }) => {
  expect(await bytesOfJavaScript(page)).toBeGreaterThan(0);

  await page.goto('/equipment');
  await expect(rows(page)).toHaveCount(1);

  expect(await bytesOfJavaScript(page)).toBe(0);
});

test('the styles come in one file', async ({ page }) => {
  await expect(page.locator('link[rel=stylesheet]')).toHaveCount(1);
});
