import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** Since the page was last loaded, as they came over the network. */
async function bytesOfJavaScript(page: Page) {
  await expect(rows(page)).toHaveCount(1);
  return page.evaluate(() => {
    const files = performance.getEntriesByType('resource') as PerformanceResourceTiming[];
    const scripts = files.filter((file) => file.name.endsWith('.js'));
    return scripts.reduce((bytes, script) => bytes + script.transferSize, 0);
  });
}

test.beforeEach(async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin);
});

test('sign-in and the asset list take under 700 kB of JavaScript', async ({ page }) => {
  expect(await bytesOfJavaScript(page)).toBeLessThan(700_000);
});

test('a second visit downloads no JavaScript', async ({ page }) => {
  expect(await bytesOfJavaScript(page)).toBeGreaterThan(0);

  await page.goto('/equipment');

  expect(await bytesOfJavaScript(page)).toBe(0);
});
