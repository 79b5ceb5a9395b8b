import { expect, type Page } from '@playwright/test';
import { emptyCompany, newCompanyLink } from '../server/testing/companies.ts';
import { addCustomer } from '../server/testing/customers.ts';
import { Person } from '../server/testing/person.ts';
import { keepAccount, typeMonths } from '../server/testing/revenue.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithEachLight } from './support/companies.ts';
import { button, fact, heading, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

function cellsOf(page: Page, table: string) {
  return page.getByRole('table', { name: table }).getByRole('cell');
}

/** Each light on loan, an under-performing Harbor Café, and a spare in storage. */
async function openFullDashboard(page: Page) {
  const { admin, account } = await companyWithEachLight();
  await admin.edit(`/accounts/${account.id}`, { annualRevenueCents: 50_000 });
  await admin.addAsset(await admin.addLocation(), { name: 'Spare', costCents: 30_000 });
  await openAs(page, admin, '/dashboard');
  await expect(page.getByText('recorded once a day')).toBeVisible();
}

async function openNewCompany(page: Page) {
  await openAs(page, await Person.fromInvite(await newCompanyLink(), 'Ada Admin'), '/dashboard');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
}

test('revenue of 10,000.00 on 40,000.00 loaned shows a return of 25%', async ({ page }) => {
  const { admin } = await emptyCompany();
  await addCustomer(admin, {
    name: MARKUP_NAME,
    annualRevenueCents: 1_000_000,
    costs: [4_000_000],
  });

  await openAs(page, admin, '/dashboard');

  await expect(cellsOf(page, 'Largest accounts')).toHaveText([MARKUP_NAME, '$40,000.00', '25%']);
});

test('an unknown cost makes the return "at most", and the shortfall "at least"', async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  await addCustomer(admin, { name: 'Pier', annualRevenueCents: 100, costs: [400, null] });

  await openAs(page, admin, '/dashboard');

  await expect(cellsOf(page, 'Under-performing accounts')).toHaveText([
    'Pier',
    'at most 25%',
    'at least $3.00',
    'Ask for a pickup',
  ]);
});

for (const { figure, name, assets } of [
  { figure: 'loaned value', name: '$1,250', assets: [/Brewer/, /Grinder/, /Urn/] },
  { figure: 'idle value', name: '$300', assets: [/Spare/] },
  { figure: 'working ratio', name: '75%', assets: [/Grinder/] },
]) {
  test(`the ${figure} links to the assets behind it`, async ({ page }) => {
    await openFullDashboard(page);

    await page.getByRole('definition').getByRole('link', { name }).click();

    await expect(rows(page)).toHaveText(assets);
  });
}

test('what needs doing leads to its group in Attention', async ({ page }) => {
  await openFullDashboard(page);

  await link(page, '1 asset not working Repair').click();

  await expect(rows(page)).toHaveText([/Grinder/]);
});

test('a bookkeeper is led to the accounts that stopped buying and are not kept', async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  const account = await addCustomer(admin, { name: 'Birch Markets', costs: [800_000] });
  await typeMonths(admin, account, [100_000, 0, 0]);
  const kept = await addCustomer(admin, { name: 'Pier', costs: [800_000] });
  await typeMonths(admin, kept, [100_000, 0, 0]);
  await keepAccount(admin, kept);
  await openAs(page, await admin.addMember({ canViewReports: true }), '/dashboard');

  await link(page, '1 account stopped buying Review').click();

  await expect(rows(page)).toHaveText([/Birch Markets.*Stopped buying/]);
});

test('the figures do not wait for what needs doing', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await page.route('**/api/attention', () => undefined);

  await openAs(page, admin, '/dashboard');

  await expect(fact(page, 'Loaned value')).toHaveText('$1,250');
});

for (const [figure, name] of Object.entries({
  '1 account is': /^Alder/,
  'Not counted: 1 account kept': /^Birch/,
})) {
  test(`“${figure}” under the under-performers leads to just its rows`, async ({ page }) => {
    const { admin } = await emptyCompany();
    const behind = { annualRevenueCents: 100, costs: [40_000] };
    await addCustomer(admin, { name: 'Alder', ...behind });
    await keepAccount(admin, await addCustomer(admin, { name: 'Birch', ...behind }));
    await keepAccount(admin, await addCustomer(admin, { name: 'Cedar', costs: [] }));
    await openAs(page, admin, '/dashboard');

    await page.getByRole('link', { name: figure }).click();

    await expect(rows(page)).toHaveText([name]);
  });
}

test('an under-performing account is marked once its pickup is asked for', async ({ page }) => {
  const { admin } = await emptyCompany();
  await addCustomer(admin, { name: 'Pier', annualRevenueCents: 100, costs: [400] });
  await openAs(page, admin, '/dashboard');

  await button(page, 'Ask for a pickup at Pier').click();
  await button(page, 'Ask for the pickup').click();

  await expect(cellsOf(page, 'Under-performing accounts').first()).toContainText(
    'Pickup asked for',
  );
});

test('the trends go from the first recorded day to the last', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  const counts = { assetCount: 4, workingCount: 4, loanedValueCents: 100 };
  const days = [
    { ...counts, day: '2026-03-01', greenCount: 1 },
    { ...counts, day: '2026-09-01', greenCount: 3 },
  ];
  await page.route('**/api/kpis/trends', (route) => route.fulfill({ json: { days } }));

  await openAs(page, admin, '/dashboard');

  await expect(
    page.getByRole('img', { name: 'Share of green went from 25% to 75%' }),
  ).toBeVisible();
});

test('a bookkeeper starts at the dashboard, and is offered nothing to set up', async ({ page }) => {
  const { admin } = await companyWithEachLight();

  await openAs(page, await admin.addMember({ canViewReports: true }), '/');

  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Dashboard',
    'Assets',
    'Accounts',
    'Locations',
    'Map',
    'Tax',
  ]);
});

test('a first step is ticked off as it is done', async ({ page }) => {
  await openNewCompany(page);

  await button(page, 'New account').click();
  await page.getByLabel('Account name').fill('Pier Diner');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Pier Diner')).toBeVisible();
  await link(page, 'Dashboard').click();

  const doneSteps = page.getByRole('listitem').filter({ has: page.getByLabel('Done') });
  await expect(doneSteps).toHaveText([/Add an account/]);
});

test('a dashboard that failed to load says so, and loads on Retry', async ({ page }) => {
  const { admin } = await emptyCompany();
  await page.route('**/api/kpis', (route) => route.abort());
  await openAs(page, admin, '/dashboard');
  await expect(heading(page, 'The dashboard did not load')).toBeVisible();
  await page.unroute('**/api/kpis');

  await button(page, 'Retry').click();

  await expect(heading(page, 'First steps')).toBeVisible();
});

test('axe finds nothing on the dashboard', async ({ page }) => {
  await openFullDashboard(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the first steps', async ({ page }) => {
  await openNewCompany(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the steps to set up the phone', async ({ page }) => {
  await openNewCompany(page);
  await button(page, 'Set up the phone').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the idle assets', async ({ page }) => {
  await openFullDashboard(page);
  await link(page, 'See all idle assets').click();
  await expect(rows(page)).toHaveCount(1);

  expect(await axeFindings(page)).toEqual([]);
});
