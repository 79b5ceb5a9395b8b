import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { setDriver } from '../server/testing/delivery-routes.ts';
import { addTask, failureOf, readTask, sendFailures } from '../server/testing/tasks.ts';
import { button, chooseAction, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('a pickup of everything shows on the account’s page', { tag: '@axe' }, async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}`);

  await chooseAction(page, 'Pick up everything');
  await page.getByLabel('Person').selectOption('Sam Scanner');
  await expect(
    page.getByText('Sam Scanner does not have permission to move machines.'),
  ).toBeVisible();
  await button(page, 'Ask for the pickup').click();

  await expect(page.getByRole('region', { name: 'Open tasks' })).toContainText(
    /Pick up Brewer.*BR-001.*Sam Scanner/,
  );
});

test(
  'a location’s dialog offers the machines that are there',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin, location } = await companyWithOneAsset();
    await openAs(page, admin, `/locations/${location.id}`);

    await button(page, 'New task').click();
    await page.getByLabel('Brewer BR-001').check();

    await expect(page.getByLabel('How many')).toBeHidden();
  },
);

test('a delivery that is asked for is listed until it is cancelled', async ({ page }) => {
  const { admin } = await companyWithOneAsset({ asset: { category: 'Grinder' } });
  await openAs(page, admin);
  await link(page, 'Tasks').click();

  await button(page, 'New task').click();
  await page.getByLabel('Ask for').selectOption('Delivery');
  await button(page, 'Deliver to').click();
  await page.getByRole('option', { name: 'Front counter' }).click();
  await page.getByLabel('How many').fill('2');
  await page.getByLabel('Category').selectOption('Grinder');
  await button(page, 'Add task').click();
  await expect(rows(page)).toHaveText([/^Deliver 2 × Grinder.*Harbor Café.*Open/]);

  await page.getByRole('button', { name: /^Actions for Deliver/ }).click();
  await page.getByRole('menuitem', { name: 'Cancel task' }).click();
  await button(page, 'Cancel task').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('the Tasks page says what closed a task', { tag: '@axe' }, async ({ page }) => {
  const { admin, location, asset } = await companyWithOneAsset();
  await addTask(admin, location);
  await admin.scan(asset, { kind: 'move', locationId: (await admin.addLocation()).id });

  await openAs(page, admin, '/tasks?state=done');

  await expect(rows(page)).toHaveText([/BR-001 picked up.*Done.*by Ada Admin/]);
});

test('a failed task is asked for again from Attention', async ({ page }) => {
  const { admin, scanner, location } = await companyWithOneAsset();
  const task = await addTask(admin, location, { assigneeId: scanner.member.id });
  await sendFailures(scanner, [failureOf(task, { reason: 'Locked' })]);
  await openAs(page, admin, '/attention?group=failed-tasks');
  await expect(rows(page)).toHaveText([/“Locked”Sam Scanner/]);

  await button(page, 'Ask again…').click();
  await page.getByLabel('Due on').fill('2999-01-01');
  await button(page, 'Ask again').click();

  await expect(page.getByText('No task has failed.')).toBeVisible();
  expect(await readTask(admin, task)).toMatchObject({ state: 'open', dueOn: '2999-01-01' });
});

test('a row of the Service list shows the task that was asked for from it', async ({ page }) => {
  const { admin } = await companyWithOneAsset({ asset: { working: false } });
  await openAs(page, admin, '/service');

  await button(page, 'New task for Brewer BR-001').click();
  await button(page, 'Add task').click();

  await expect(rows(page)).toHaveText([/Service task open/]);
});

test('a task that would be on nobody’s list is warned of, until it has a person', async ({
  page,
}) => {
  const { admin, account } = await companyWithOneAsset({ location: { route: 'North' } });
  await openAs(page, admin, `/accounts/${account.id}`);
  const warning = page.getByText('No driver has this site on their route');

  await chooseAction(page, 'Pick up everything');
  await expect(warning).toBeVisible();
  await page.getByLabel('Person').selectOption('Ada Admin');

  await expect(warning).toBeHidden();
});

test('service that is left to a driver who may not log it is warned of', async ({ page }) => {
  const { admin, scanner } = await companyWithOneAsset({
    location: { route: 'North' },
    asset: { working: false },
  });
  await setDriver(admin, 'North', scanner);
  await openAs(page, admin, '/attention?group=non-working');

  await button(page, 'Send a technician…').click();

  await expect(
    page.getByText('Sam Scanner does not have permission to log service.'),
  ).toBeVisible();
});

test('a non-working asset’s row in Attention shows that a technician was sent', async ({
  page,
}) => {
  const { admin } = await companyWithOneAsset({ asset: { working: false } });
  await openAs(page, admin, '/attention?group=non-working');

  await button(page, 'Send a technician…').click();
  await button(page, 'Add task').click();

  await expect(rows(page)).toHaveText([/Service task open/]);
});

test(
  'a missing asset’s row shows the search that was asked for',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();
    await scanner.scan(asset, { kind: 'missing', locationId: location.id });
    await openAs(page, admin, '/attention');

    await button(page, 'Ask for a search…').click();
    await button(page, 'Add task').click();

    await expect(rows(page)).toHaveText([/Search task open/]);
  },
);
