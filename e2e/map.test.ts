import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../server/testing/values.ts';
import { companyWithEachLight } from './support/companies.ts';
import { button, heading, link, MARKUP_NAME, openAs } from './support/office.ts';
import { test } from './support/test.ts';

const COUNTER = 'Harbor Café · Front counter';

async function dragPin(page: Page, name: string) {
  await button(page, name).hover();
  await page.mouse.down();
  await page.mouse.move(1080, 400, { steps: 5 });
  await page.mouse.up();
}

async function openOnMisplacedAsset(page: Page, name = 'Brewer') {
  const { scanner, asset } = await companyWithOneAsset({ asset: { name } });
  await scanner.scan(asset, { at: metersNorthOf(PIN, 1000) });
  await openAs(page, scanner, `/map?assetId=${asset.id}`);
  await expect(page.getByRole('dialog')).toBeVisible();
}

async function beginMove(page: Page) {
  const { admin, location } = await companyWithOneAsset();
  await openAs(page, admin, `/map?locationId=${location.id}`);
  await button(page, 'Move the pin').click();
  await expect(button(page, 'Save pin')).toBeVisible();
}

test('a cluster shows its worst light, and comes apart when pressed', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset);
  await admin.addAsset(await admin.addLocation({ name: 'Depot', ...metersNorthOf(PIN, 500) }));
  await openAs(page, admin, `/map?at=${PIN.lat},${PIN.lng},8`);

  await button(page, '2 locations: 1 yellow').click();

  await expect(button(page, `${COUNTER}: green`)).toBeVisible();
  await expect(button(page, 'Storage · Depot: yellow')).toBeVisible();
});

test('locations on one spot are listed to choose from', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/map');

  await button(page, '3 locations: 1 red').press('Enter');
  await button(page, 'Harbor Café · Kitchen').click();

  await expect(link(page, '1 red')).toBeVisible();
});

test(
  'a link to a misplaced asset opens on where it was seen',
  { tag: '@axe' },
  async ({ page }) => {
    await openOnMisplacedAsset(page, MARKUP_NAME);

    await expect(page.getByRole('dialog')).toContainText('Seen 1.0 km away');
    await expect(link(page, `${MARKUP_NAME} BR-001`)).toBeInViewport();
    await expect(button(page, `${MARKUP_NAME} BR-001 seen here`)).toBeInViewport();
  },
);

test('a location that is found opens, with its name as text', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ location: { name: MARKUP_NAME } });
  await openAs(page, admin, '/map?at=10.0,10.0,8');

  await button(page, 'Find a location').click();
  await page.getByRole('option', { name: MARKUP_NAME }).click();

  await expect(link(page, MARKUP_NAME)).toBeInViewport();
  await expect(link(page, MARKUP_NAME)).toHaveAttribute('href', `/locations/${location.id}`);
});

test("Back from a pop-up's link returns to that pop-up", async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/map');
  await button(page, `${COUNTER}: yellow`).click();
  await link(page, '1 yellow').click();
  await expect(heading(page, 'Assets')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog', { name: COUNTER })).toBeInViewport();
});

test('the filter leaves only the pins of one light', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/map');

  await link(page, 'Red 1').click();

  await expect(button(page, 'Harbor Café · Kitchen: red')).toBeVisible();
});

test("a misplaced asset's pop-up links to a street map of the spot", async ({ page }) => {
  await openOnMisplacedAsset(page);

  await expect(link(page, 'Open in Google Maps')).toHaveAttribute('href', /47\.61519/);
});

test('a dragged pin is saved on confirmation, and its light follows', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset);
  await openAs(page, admin, '/map');

  await dragPin(page, `${COUNTER}: green`);
  await button(page, 'Save pin').click();

  await expect(button(page, `${COUNTER}: red`)).toBeVisible();
});

test('a dragged pin says which lights will change before it is saved', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset);
  await openAs(page, admin, '/map');

  await dragPin(page, `${COUNTER}: green`);

  await expect(page.getByText('1 light will turn from green to red.')).toBeVisible();
});

test('a drag that is cancelled saves nothing', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset();
  await openAs(page, admin, '/map');

  await dragPin(page, `${COUNTER}: yellow`);
  await button(page, 'Cancel').click();

  await expect(page.getByRole('img', { name: 'New pin' })).toBeHidden();
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ ...PIN });
});

test(
  'a move that is begun from the pop-up starts at the old pin',
  { tag: '@axe' },
  async ({ page }) => {
    await beginMove(page);

    await expect(page.getByText('Moves 0 m')).toBeVisible();
  },
);

test('a scanner can look at a pin but not move it', async ({ page }) => {
  const { scanner } = await companyWithOneAsset();
  await openAs(page, scanner, '/map');

  await button(page, `${COUNTER}: yellow`).click();

  await expect(link(page, '1 yellow')).toBeVisible();
  await expect(button(page, 'Move the pin')).toBeHidden();
});

test('a missing pin is placed from pasted coordinates', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/map');

  await button(page, '1 location with no pin').click();
  await page.getByRole('option').click();
  await button(page, 'Place the pin').click();
  await page.getByLabel('Latitude, longitude').fill(`${PIN.lat}, ${PIN.lng}`);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Pin saved')).toBeVisible();
  expect(await admin.list('/locations')).toMatchObject([PIN]);
});

test('a pin carries the name of its customer', async ({ page }) => {
  const { admin } = await companyWithOneAsset();

  await openAs(page, admin, '/map');

  await expect(button(page, `${COUNTER}: yellow`)).toHaveText('Harbor Café');
});

test('the locations in view are listed, worst first', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await admin.addLocation({ name: 'Far away', lat: 10, lng: 10 });

  await openAs(page, admin, `/map?at=${PIN.lat},${PIN.lng},12`);

  const list = page.getByRole('region', { name: 'Locations in view' });
  await expect(list.getByRole('link')).toHaveText([/^Red/, /^Yellow/, /^Green/]);
});
