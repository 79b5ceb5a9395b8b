import { expect, type Page } from '@playwright/test';
import type { Import } from '@tracking/domain/schemas/import';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { commit, sayUseTaxWasPaid, textDownloadedBy, uploadAs } from './support/import-page.ts';
import { button, heading, link } from './support/office.ts';
import { test } from './support/test.ts';

const THE_IMPORT = '**/api/import/*';

/** The company has BR-001 already. */
async function previewWithOneDuplicate(page: Page) {
  const company = await companyWithOneAsset();
  await uploadAs(
    page,
    company.admin,
    'assets',
    'Code,Name\nGR-001,Grinder\nBR-001,Twin\nUR-001,Urn',
  );
  await sayUseTaxWasPaid(page);
  await expect(button(page, 'Import 2 assets')).toBeEnabled();
  return company;
}

/** A small import is over at once, so its replies are turned back to half-way. */
async function reloadHalfWay(page: Page) {
  await previewWithOneDuplicate(page);
  await commit(page, '2 assets');
  await page.route(THE_IMPORT, async (route) => {
    const reply = await route.fetch();
    const upload = (await reply.json()) as Import;
    await route.fulfill({ json: { ...upload, state: 'running', committedRows: 1 } });
  });
  await page.reload();
}

test('a duplicate code is flagged, and the other rows commit', async ({ page }) => {
  const { admin } = await previewWithOneDuplicate(page);

  await link(page, 'Rejected 1').click();
  await expect(page.getByRole('cell')).toContainText([
    '3',
    /Rejected.*See Code/,
    /BR-001.*already/,
  ]);
  await commit(page, '2 assets');

  expect(await admin.list('/assets?sort=name')).toMatchObject([
    { name: 'Brewer' },
    { name: 'Grinder' },
    { name: 'Urn' },
  ]);
});

test('rejected rows download with their reasons', async ({ page }) => {
  await previewWithOneDuplicate(page);
  await commit(page, '2 assets');

  const file = await textDownloadedBy(button(page, 'Download rejected rows'));

  expect(file.trim().split('\r\n')).toEqual([
    expect.stringContaining('Code,Name,'),
    expect.stringMatching(/BR-001,Twin,.*already/),
  ]);
});

test('nothing can be imported while the preview has yet to follow a change', async ({ page }) => {
  await previewWithOneDuplicate(page);
  // The change is left unanswered.
  await page.route(THE_IMPORT, () => {});

  await page.getByRole('switch', { name: 'Update existing' }).check();

  await expect(button(page, 'Import 2 assets')).toBeDisabled();
});

test('a change that fails is taken back on screen', async ({ page }) => {
  await previewWithOneDuplicate(page);
  await page.route(THE_IMPORT, (route) => route.abort(), { times: 1 });

  await page.getByLabel('No, still owed').click();

  await expect(page.getByRole('alert')).toContainText('That change was not made.');
  await expect(page.getByLabel('Yes, already paid')).toBeChecked();
});

test('a preview that was changed elsewhere is shown, and not committed', async ({ page }) => {
  const { admin } = await previewWithOneDuplicate(page);
  const path = new URL(page.url()).pathname;
  const { choices } = await admin.get<Import>(path);
  await admin.call('PUT', path, { ...choices, updateExisting: true });

  await button(page, 'Import 2 assets').click();

  await expect(page.getByRole('alert')).toContainText('changed');
  await expect(button(page, 'Import 3 assets')).toBeEnabled();
  expect(await admin.get(path)).toMatchObject({ state: 'preview' });
});

test('after a reload, the page follows a running import to its result', async ({ page }) => {
  await reloadHalfWay(page);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');

  await page.unrouteAll({ behavior: 'wait' });

  await expect(heading(page, 'Imported 2 assets')).toBeVisible();
});

test('an import that stopped says why, and is resumed to its result', async ({ page }) => {
  const { admin } = await previewWithOneDuplicate(page);
  const upload = await admin.get<Import>(new URL(page.url()).pathname);
  // No file makes the server fail, so one reply says that it did.
  const stopped = { ...upload, state: 'failed', failure: 'Something went wrong.' };
  await page.route(THE_IMPORT, (route) => route.fulfill({ json: stopped }), { times: 1 });
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('Something went wrong.');

  await button(page, 'Resume the import').click();

  await expect(heading(page, 'Imported 2 assets')).toBeVisible();
  expect(await admin.list('/assets')).toHaveLength(3);
});

test("axe finds nothing on an import's result", async ({ page }) => {
  await previewWithOneDuplicate(page);
  await commit(page, '2 assets');
  await expect(page.getByRole('table')).toHaveAttribute('aria-busy', 'false');

  expect(await axeFindings(page)).toEqual([]);
});
