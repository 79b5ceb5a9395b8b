import { expect, type Page } from '@playwright/test';
import { serverUrl } from '../server/testing/call-api.ts';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { daysAgo } from '../server/testing/values.ts';
import { openAs, signInAs } from './support/office.ts';
import { test } from './support/test.ts';

function digestSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Mail me the weekly digest' });
}

async function openSwitch(page: Page) {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/settings?tab=digest');
  await expect(digestSwitch(page)).toBeChecked();
}

async function digestWithEverySection() {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(70) });
  await scanner.scan(await admin.addAsset(location, { code: 'DUE-1' }), { scannedAt: daysAgo(25) });
  await admin.scan({ code: 'STRANGER' }, { kind: 'unknown' });
  const response = await fetch(`${serverUrl()}/test/digest`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ member: admin.member, company: admin.company }),
  });
  return { admin, text: await response.text() };
}

const LINKS = [
  { after: 'Brewer (BR-001)', title: 'Brewer', shows: '40 days overdue' },
  { after: 'All red assets', title: 'Assets', shows: /^(?!.*DUE-1).*BR-001/ },
  { after: 'Front counter: 1 asset', title: 'Front counter', shows: 'DUE-1' },
  { after: 'longest unscanned first', title: 'Assets', shows: /BR-001.*DUE-1/ },
  { after: 'All unknown tags', title: 'Attention', shows: 'STRANGER' },
  { after: 'All users', title: 'Users', shows: 'Sam Scanner' },
  { after: 'To stop getting this mail', title: 'Settings', shows: 'Mail me the weekly digest' },
];

for (const { after, title, shows } of LINKS) {
  test(`the digest's link after "${after}" opens its page, through sign-in`, async ({ page }) => {
    const { admin, text } = await digestWithEverySection();
    const [address = ''] = text.slice(text.indexOf(after)).match(/http\S+/) ?? [];

    await signInAs(page, admin, address);

    await expect(page.getByRole('heading', { level: 1 })).toContainText(title);
    await expect(page.getByRole('main')).toContainText(shows);
  });
}

test('the digest stays off once it is turned off', async ({ page }) => {
  await openSwitch(page);

  await digestSwitch(page).press('Space');
  await expect(page.getByText('Weekly digest turned off')).toBeVisible();
  await page.reload();

  await expect(digestSwitch(page)).not.toBeChecked();
});

test(
  'a choice that was not saved says so, and leaves the switch as it was',
  { tag: '@axe' },
  async ({ page }) => {
    await openSwitch(page);
    await page.route('**/api/me/digest', (route) => route.abort());

    await digestSwitch(page).press('Space');

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(digestSwitch(page)).toBeChecked();
  },
);
