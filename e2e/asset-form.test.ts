import { expect, type Page } from '@playwright/test';
import type { NewAsset } from '@tracking/domain/schemas/asset';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { chooseLocation, openAssetAs, panel } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, openAs, rows } from './support/office.ts';
import { isolatedTest, test } from './support/test.ts';

async function openForm(page: Page, asset: Partial<NewAsset> = {}) {
  const company = await companyWithOneAsset({ asset });
  await openAssetAs(page, company.admin, company.asset);
  await button(page, 'Edit').click();
  await expect(field(page, 'Name')).toBeFocused();
  return company;
}

function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test("an edit on the web is in the phone's next sync", async ({ page }) => {
  const { admin } = await openForm(page);
  const phone = await admin.addEditor();
  const { cursor } = await phone.get<SyncPage>('/sync');

  await field(page, 'Name').fill('Twin brewer');
  await field(page, 'Cost (USD)').fill('1,249.50');
  await save(page);

  const { assets } = await phone.get<SyncPage>(`/sync?cursor=${cursor}`);
  expect(assets).toMatchObject([{ name: 'Twin brewer', costCents: 124_950 }]);
});

test('a code that is taken can be corrected without typing the rest again', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, await admin.addEditor());
  await button(page, 'New asset').click();
  await expect(field(page, 'Code')).toBeFocused();
  await field(page, 'Code').fill('br-001');
  await field(page, 'Name').fill('Urn');
  await chooseLocation(page, 'Assigned to', 'Front counter');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Another asset has this code.');

  await field(page, 'Code').fill('UR-001');
  await save(page);

  await expect(rows(page).last()).toHaveText(/UR-001.*Urn.*Front counter.*Unknown/);
});

test('a move in the field while the form is open is kept, and so is what was typed', async ({
  page,
}) => {
  const { admin, asset } = await openForm(page);
  await field(page, 'Name').fill('Twin brewer');
  const van = await admin.addLocation({ name: 'Van' });
  await admin.scan(asset, { kind: 'move', locationId: van.id });

  await button(page, 'Save').click();
  await expect(page.getByText('The asset was moved here while you were editing.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Twin brewer');
  await save(page);

  expect(await admin.read(asset)).toMatchObject({ name: 'Twin brewer', locationName: 'Van' });
});

test('a field that both changed is named, and brought into view', async ({ page }) => {
  const { admin, asset } = await openForm(page);
  await page.setViewportSize({ width: 390, height: 500 });
  await field(page, 'Name').fill('Twin brewer');
  await admin.edit(`/assets/${asset.id}`, { name: 'Big brewer' });

  await button(page, 'Save').click();

  await expect(page.getByText('Someone else changed the name to “Big brewer”.')).toBeVisible();
  await expect(page.getByText('Someone else put “Big brewer”.')).toBeInViewport();
});

test('an administrator marks the use tax as paid', async ({ page }) => {
  await openForm(page);

  await field(page, 'Use tax paid').check();
  await save(page);

  await expect(panel(page, 'Details').getByText('Paid', { exact: true })).toBeVisible();
});

test('Escape asks before it throws away what was typed', async ({ page }) => {
  await openForm(page);
  await field(page, 'Name').fill('Twin brewer');

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').press('Enter');

  await expect(field(page, 'Name')).toHaveValue('Twin brewer');
  await expect(field(page, 'Name')).toBeFocused();
});

test('Escape in the list of locations closes that list alone', async ({ page }) => {
  await openForm(page);
  await button(page, 'Assigned to').press('Enter');

  await page.getByLabel('Search locations').press('Escape');

  await expect(page.getByRole('listbox')).toBeHidden();
  await expect(button(page, 'Assigned to')).toBeFocused();
});

test('a half-typed date is not saved as unknown', async ({ page }) => {
  const { admin, asset } = await openForm(page, { purchaseDate: '2025-01-01' });
  await field(page, 'Purchase date').press('Backspace');

  await button(page, 'Save').click();

  await expect(field(page, 'Purchase date')).toBeFocused();
  expect(await admin.read(asset)).toMatchObject({ purchaseDate: '2025-01-01' });
});

for (const { locale, typed, shown } of [
  { locale: 'en-US', typed: '2,450.00', shown: '2450.00' },
  { locale: 'de-DE', typed: '2.450,00', shown: '2450,00' },
]) {
  test.describe(`in ${locale}`, () => {
    isolatedTest.use({ locale });

    isolatedTest(`a cost of ${typed}, saved twice, is still 245000 cents`, async ({ page }) => {
      const { admin, asset } = await openForm(page);
      await field(page, 'Cost (USD)').fill(typed);
      await save(page);

      await button(page, 'Edit').click();
      await expect(field(page, 'Cost (USD)')).toHaveValue(shown);
      await save(page);

      expect(await admin.read(asset)).toMatchObject({ costCents: 245_000 });
    });
  });
}

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    isolatedTest.use({ timezoneId });

    isolatedTest(
      'a purchase on 1 January, saved twice, is still on 1 January',
      async ({ page }) => {
        const { admin, asset } = await openForm(page);
        await field(page, 'Purchase date').fill('2025-01-01');
        await save(page);

        await button(page, 'Edit').click();
        await save(page);

        await expect(panel(page, 'Details')).toContainText('Jan 1, 2025');
        expect(await admin.read(asset)).toMatchObject({ purchaseDate: '2025-01-01' });
      },
    );
  });
}

test('axe finds nothing on the asset form with an error, asking whether to discard it', async ({
  page,
}) => {
  await openForm(page);
  await field(page, 'Cost (USD)').fill('plenty');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();

  expect(await axeFindings(page)).toEqual([]);
});
