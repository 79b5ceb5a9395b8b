import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { FAR_AWAY, metersNorthOf, PIN } from '../server/testing/values.ts';
import { brewerSeenAt, openWrongPlace } from './support/attention-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, MARKUP_NAME, openAs, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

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

test('an asset seen at no known location gives its distance and a map link', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { at: FAR_AWAY });

  await openAs(page, admin, '/attention');

  await expect(rows(page)).toContainText([
    /1.0 km from where it was assigned.*Open in Google Maps/,
  ]);
});

test('axe finds nothing on the misplaced assets in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openWrongPlace(page);

  expect(await axeFindings(page)).toEqual([]);
});
