import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { serviceOf } from '../server/testing/service.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN } from '../server/testing/values.ts';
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

const TAGS = '/attention?group=unknown-tags';

/** Harbor Café's brewer, last seen 40 m from the Kitchen of another account. */
async function brewerSeenAt(accountName: string) {
  const company = await companyWithOneAsset({ asset: { costCents: 124_950 } });
  const { admin, scanner, asset } = company;
  const account = await admin.addAccount({ name: accountName });
  await admin.addLocation({
    accountId: account.id,
    name: 'Kitchen',
    ...metersNorthOf(FAR_AWAY, 40),
  });
  await scanner.scan(asset, { at: FAR_AWAY });
  return company;
}

test('the inbox opens on its most urgent group, with its count and value', async ({ page }) => {
  const { admin, location } = await brewerSeenAt('Pine Diner');
  await admin.addAsset(location);

  await openAs(page, admin, '/attention');

  await expect(page.getByRole('link', { name: 'Wrong place 1 $1,250' })).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test("a location's assets to scan leave out those that are only overdue", async ({ page }) => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset, { scannedAt: daysAgo(45) });
  await admin.addAsset(location, { code: 'GR-002' });
  await openAs(page, admin, '/attention?group=never-scanned');

  await link(page, 'Show assets to scan').click();

  await expect(rows(page)).toHaveText([/GR-002/]);
});

test('one click reassigns a red asset to where it was seen, which turns it green', async ({
  page,
}) => {
  const { admin, asset } = await brewerSeenAt(MARKUP_NAME);
  await openAs(page, admin, '/attention');

  await button(page, `Reassign to ${MARKUP_NAME} · Kitchen 40 m`).click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ status: 'green', accountName: MARKUP_NAME });
});

test('a fix does not undo a move made in the field meanwhile', async ({ page }) => {
  const { admin, asset } = await brewerSeenAt('Pine Diner');
  const van = await admin.addLocation({ name: 'Van' });
  await openAs(page, admin, '/attention');
  await expect(rows(page)).toHaveCount(1);
  await admin.scan(asset, { kind: 'move', locationId: van.id });

  await page.getByRole('button', { name: 'Reassign to Pine Diner' }).click();

  await expect(page.getByRole('alert')).toContainText('Someone changed this record');
  expect(await admin.read(asset)).toMatchObject({ locationName: 'Van' });
});

async function openTwoSeenAtPineDiner(page: Page) {
  const company = await brewerSeenAt('Pine Diner');
  const { admin, scanner, location } = company;
  await scanner.scan(await admin.addAsset(location), { at: FAR_AWAY });
  await openAs(page, admin, '/attention');
  return company;
}

async function askToCorrectPin(page: Page) {
  await button(page, 'Correct the pin…').first().click();
  await expect(page.getByText('The pin will move')).toBeVisible();
}

test(
  'at another customer, Reassign comes before correcting the pin',
  { tag: '@axe' },
  async ({ page }) => {
    await openTwoSeenAtPineDiner(page);

    await expect(rows(page).first().getByRole('button')).toHaveText([
      /^Reassign to Pine Diner/,
      'Reassign elsewhere…',
      'Correct the pin…',
    ]);
  },
);

test(
  'correcting a pin asks first, with the distance and the lights',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin, location } = await openTwoSeenAtPineDiner(page);

    await askToCorrectPin(page);

    await expect(page.getByRole('dialog')).toContainText(
      /The pin will move 1.0 km.*2 lights will turn from red to green/,
    );
    expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ ...PIN });
  },
);

test('a corrected pin clears all the assets of its location', async ({ page }) => {
  const { admin, location } = await openTwoSeenAtPineDiner(page);
  await askToCorrectPin(page);

  await button(page, 'Move the pin').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ ...FAR_AWAY });
});

test('a corrected pin can be put back from the same page', async ({ page }) => {
  await openTwoSeenAtPineDiner(page);
  await askToCorrectPin(page);
  await button(page, 'Move the pin').click();
  await expect(heading(page, 'All clear')).toBeVisible();

  await button(page, 'Undo the move…').click();
  await button(page, 'Put it back').click();

  await expect(rows(page)).toHaveCount(2);
});

async function openSeenOnVisitNextDoor(page: Page, address = '/attention') {
  const company = await companyWithOneAsset();
  const { admin, scanner, asset } = company;
  const hotel = await admin.addAccount({
    name: 'The Grand Waterfront Hotel and Conference Center',
  });
  const lobby = await admin.addLocation({ accountId: hotel.id, ...metersNorthOf(PIN, 111) });
  await scanner.scan(asset, { locationId: lobby.id });
  await openAs(page, admin, address);
  return company;
}

test('"The record is right" clears an asset seen on a visit next door', async ({ page }) => {
  const { admin, asset } = await openSeenOnVisitNextDoor(page);

  await button(page, 'The record is right').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ status: 'green', accountName: 'Harbor Café' });
});

for (const address of ['/attention', '/equipment']) {
  test(`a light that names a long location stays in its cell on ${address}`, async ({ page }) => {
    await openSeenOnVisitNextDoor(page, address);

    const cell = page.getByRole('cell').filter({ hasText: 'Seen on a visit to' });

    expect(await cell.evaluate((td) => td.scrollWidth - td.clientWidth)).toBe(0);
  });
}

for (const [address, allClear] of [
  ['/attention', 'Nothing needs attention'],
  ['/attention?group=missing', 'All clear'],
] as const) {
  test(`"${allClear}" is not said after a failed refresh`, async ({ page, context }) => {
    const { admin } = await emptyCompany();
    await openAs(page, admin, address);
    await expect(heading(page, allClear)).toBeVisible();
    await context.setOffline(true);

    await button(page, 'Refresh').click();

    await expect(page.getByRole('alert')).toContainText('did not load');
    await expect(heading(page, allClear)).toBeHidden();
  });
}

test('an asset seen at no known location gives its distance and a map link', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { at: FAR_AWAY });

  await openAs(page, admin, '/attention');

  await expect(rows(page)).toContainText([
    /1.0 km from where it was assigned.*Open in Google Maps/,
  ]);
});

test('a missing asset shows the note of its report', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { kind: 'missing', locationId: location.id, note: 'Sent to repair' });

  await openAs(page, admin, '/attention');

  await expect(rows(page)).toContainText(['Sent to repair']);
});

test('a missing asset that is reassigned says that it stays red', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Workshop' });
  await scanner.scan(asset, { scannedAt: daysAgo(70) });
  await openAs(page, admin, '/attention');

  await button(page, 'Reassign…').click();
  await page.getByLabel('New location').click();
  await page.getByRole('option', { name: 'Workshop' }).click();
  await button(page, 'Move').click();

  await expect(rows(page)).toContainText([/Workshop.*Stays red until it is scanned/]);
});

test('a missing asset is written off as lost', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { kind: 'missing', locationId: location.id });
  await openAs(page, admin, '/attention');

  await button(page, 'Write off…').click();
  await button(page, 'Write off asset').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ deleteReason: 'lost' });
});

test('an asset is created from an unknown tag with no more than a name', async ({ page }) => {
  const { admin, scanner } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' });
  await openAs(page, admin, TAGS);

  await button(page, 'Create asset…').click();
  await page.getByLabel('Name', { exact: true }).fill('Urn');
  await page.keyboard.press('Enter');

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.list('/assets?code=NEW-01')).toMatchObject([
    { status: 'green', locationName: 'Front counter' },
  ]);
});

test("an unknown tag is attached as an asset's new sticker", async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' });
  await openAs(page, admin, TAGS);

  await button(page, 'Attach as new sticker…').click();
  await page.getByLabel('Asset', { exact: true }).click();
  await page.getByRole('option', { name: 'BR-001' }).click();
  await button(page, 'Replace code').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ code: 'NEW-01', status: 'green' });
});

test('one click restores the written-off asset whose sticker was scanned', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  await scanner.scan({ code: asset.code });
  await openAs(page, admin, TAGS);

  await button(page, 'Restore to Harbor Café · Front counter').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ deletedAt: null, status: 'green' });
});

test('a code of 7,000 characters can be dismissed in a narrow window', async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  await scanner.scan({ code: 'W'.repeat(7000) });
  await page.setViewportSize(PHONE_WINDOW);
  await openAs(page, admin, TAGS);

  await button(page, 'Dismiss…').click();
  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss for good').click();

  await expect(heading(page, 'All clear')).toBeVisible();
});

test('a scanned code is only ever text', async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  for (const [days, code] of [MARKUP_NAME, 'https://example.com/menu', ''].entries()) {
    await scanner.scan({ code }, { at: null, scannedAt: daysAgo(days) });
  }

  await openAs(page, admin, TAGS);

  await expect(rows(page)).toContainText([MARKUP_NAME, 'https://example.com/menu', '(empty code)']);
  await expect(rows(page).getByRole('link')).toHaveCount(0);
});

test('one click logs a repair', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { working: false, note: 'Leaks' });
  await openAs(page, admin, '/attention');

  await rows(page)
    .filter({ hasText: 'Leaks' })
    .getByRole('button', { name: 'Mark repaired' })
    .click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await serviceOf(admin, asset)).toMatchObject([{ kind: 'repair', workingAgain: true }]);
});

test('the focus stays in the content when a fixed row leaves', async ({ page }) => {
  await openWrongPlace(page);

  await page.getByRole('button', { name: 'Reassign to Pine Diner' }).press('Enter');

  await expect(page.getByRole('main')).toBeFocused();
});

async function openWrongPlace(page: Page) {
  const { admin } = await brewerSeenAt('Pine Diner');
  await openAs(page, admin, '/attention');
  await expect(rows(page)).toHaveCount(1);
}

async function openTagOfDeletedAsset(page: Page) {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await scanner.scan({ code: asset.code });
  await openAs(page, admin, TAGS);
  await expect(rows(page)).toHaveCount(1);
}

test('axe finds nothing on an empty inbox', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/attention');
  await expect(heading(page, 'Nothing needs attention')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the misplaced assets in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openWrongPlace(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the missing assets', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(3) });
  await scanner.scan(asset, { kind: 'missing', locationId: location.id });
  await openAs(page, admin, '/attention?group=missing');
  await expect(rows(page)).toContainText(['Reported not found']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the unconfirmed assets', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(3) });
  await scanner.scan(asset, { at: FAR_AWAY, accuracyM: 500 });
  await openAs(page, admin, '/attention?group=unconfirmed');
  await expect(rows(page)).toContainText(['Low accuracy']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the non-working assets', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { working: false, note: 'Leaks' });
  await openAs(page, admin, '/attention?group=non-working');
  await expect(rows(page)).toContainText(['Leaks']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the progress of a roll-out', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/attention');
  await expect(rows(page)).toContainText(['0 of 1']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the unknown tags', async ({ page }) => {
  await openTagOfDeletedAsset(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on attaching a tag with no asset chosen', async ({ page }) => {
  await openTagOfDeletedAsset(page);
  await button(page, 'Attach as new sticker…').click();
  await button(page, 'Replace code').click();
  await expect(page.getByRole('alert')).toHaveText('Choose an asset.');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on dismissing a tag', async ({ page }) => {
  await openTagOfDeletedAsset(page);
  await button(page, 'Dismiss…').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('coming back opens the group that is the most urgent now', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await openAs(page, admin, '/attention');
  await expect(heading(page, 'Never scanned')).toBeVisible();
  await link(page, 'Users').click();
  await scanner.scan(asset, { at: FAR_AWAY });

  await page.getByRole('link', { name: /^Attention/ }).click();

  await expect(heading(page, 'Wrong place')).toBeVisible();
});
