import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, openAs } from './support/office.ts';
import { test } from './support/test.ts';

const TAGS = '/attention?group=unknown-tags';

async function companyWithFind() {
  const company = await companyWithOneAsset();
  const { admin, scanner, asset } = company;
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'stolen' });
  await scanner.scan({ code: asset.code });
  return company;
}

test('a stolen asset that was scanned again can be kept written off', async ({ page }) => {
  const { admin } = await companyWithFind();
  await openAs(page, admin, TAGS);

  await button(page, 'Keep written off…').click();
  await button(page, 'Keep written off').click();

  await expect(heading(page, 'All clear')).toBeVisible();
});

test('a find names the asset that has been given its code since', async ({ page }) => {
  const { admin, asset, location } = await companyWithFind();
  await admin.addAsset(location, { code: asset.code, name: 'Urn' });

  await openAs(page, admin, TAGS);

  await expect(page.getByText('Urn has the code now.')).toBeVisible();
});

test('a replaced sticker names its asset and the new code', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'BR-900' });
  await scanner.scan({ code: asset.code });

  await openAs(page, admin, TAGS);

  await expect(page.getByText(/Was on Brewer.*its code is now BR-900/)).toBeVisible();
});

test('axe finds nothing on a found asset', async ({ page }) => {
  const { admin } = await companyWithFind();
  await openAs(page, admin, TAGS);
  await expect(page.getByText('Found again')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
