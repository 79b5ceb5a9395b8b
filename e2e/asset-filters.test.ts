import { expect } from '@playwright/test';
import { companyWithEachLight } from './support/companies.ts';
import { button, heading, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test.beforeEach(async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(3);
});

test('a count leads to the assets with that light', async ({ page }) => {
  await link(page, 'Red 1').click();

  await expect(rows(page)).toHaveText([/Grinder/]);
});

test('the focus stays on a filter that was chosen by keyboard', async ({ page }) => {
  await link(page, 'Red 1').press('Enter');

  await expect(rows(page)).toHaveCount(1);
  await expect(link(page, 'Red 1')).toBeFocused();
});

test('Back undoes the last filter', async ({ page }) => {
  await link(page, 'Red 1').click();
  await link(page, 'Green 1').click();
  await expect(rows(page)).toHaveText([/Brewer/]);

  await page.goBack();

  await expect(rows(page)).toHaveText([/Grinder/]);
});

test('typing a search narrows the rows and the counts', async ({ page }) => {
  await page.getByLabel('Search this list').pressSequentially('harbor cafe');

  await expect(rows(page)).toHaveText([/Brewer/, /Grinder/]);
  await expect(link(page, 'All 2')).toBeVisible();
});

test('a reload keeps the search and the filter', async ({ page }) => {
  await page.getByLabel('Search this list').fill('front counter');
  await expect(rows(page)).toHaveCount(2);
  await link(page, 'Yellow 1').click();
  await expect(rows(page)).toHaveCount(1);

  await page.reload();

  await expect(rows(page)).toHaveText([/Urn/]);
  await expect(page.getByLabel('Search this list')).toHaveValue('front counter');
});

test('a search keeps the characters that mean something in an address', async ({ page }) => {
  const text = 'A%42 + 50% & #1?';
  await page.getByLabel('Search this list').fill(text);
  await expect(heading(page, 'No assets match')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('Search this list')).toHaveValue(text);
});

test('a search with no match offers the way back to all assets', async ({ page }) => {
  await page.getByLabel('Search this list').fill('samovar');

  await link(page, 'Show all assets').click();

  await expect(rows(page)).toHaveCount(3);
  await expect(page.getByLabel('Search this list')).toBeEmpty();
});

test('an account is found and chosen by keyboard', async ({ page }) => {
  await button(page, 'Account').press('Enter');
  await expect(page.getByLabel('Search accounts')).toBeFocused();

  await page.keyboard.type('pine');
  await expect(page.getByRole('option')).toHaveText(['Pine Diner']);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(rows(page)).toHaveText([/Urn/]);
  await expect(button(page, 'Account: Pine Diner')).toBeFocused();
});

test('Escape closes a filter and returns to its button', async ({ page }) => {
  await button(page, 'Account').press('Enter');

  await page.getByLabel('Search accounts').press('Escape');

  await expect(page.getByRole('listbox')).toBeHidden();
  await expect(button(page, 'Account')).toBeFocused();
});

test('locations of the same name are told apart by their accounts', async ({ page }) => {
  await button(page, 'Location').click();

  await page.getByRole('option', { name: 'Front counter Harbor Café' }).click();

  await expect(rows(page)).toHaveText([/Brewer/]);
});

test('with an account chosen, only its locations are offered', async ({ page }) => {
  await button(page, 'Account').click();
  await page.getByRole('option', { name: 'Pine Diner' }).click();

  await button(page, 'Location').click();

  await expect(page.getByRole('option')).toHaveText([/Front counter/]);
});

test('clearing the account filter brings all assets back', async ({ page }) => {
  await button(page, 'Account').click();
  await page.getByRole('option', { name: 'Harbor Café' }).click();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'Clear account filter').click();

  await expect(rows(page)).toHaveCount(3);
});

test('a mangled link still opens, with the filters that make sense', async ({ page }) => {
  await page.goto('/equipment?status=purple&accountId=12&q=urn');

  await expect(rows(page)).toHaveText([/Urn/]);
});

test('the address /assets leads to the list, with its filters', async ({ page }) => {
  await page.goto('/assets?status=red');

  await expect(rows(page)).toHaveText([/Grinder/]);
});

test('the non-working assets are found under More filters', async ({ page }) => {
  await button(page, 'More filters').click();

  await page.getByRole('menuitem', { name: 'Non-working' }).click();

  await expect(rows(page)).toHaveText([/Grinder/]);
  await expect(button(page, 'Clear non-working filter')).toBeVisible();
});

test('sorting by light puts the red ones first', { tag: '@axe' }, async ({ page }) => {
  await link(page, 'Light').click();

  await expect(rows(page)).toHaveText([/Grinder/, /Urn/, /Brewer/]);
});
