import { randomUUID } from 'node:crypto';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import type { ListedTask } from '@tracking/domain/schemas/task';
import { addMinutes } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { setDriver } from '../../../testing/delivery-routes.ts';
import { addTask, failureOf, readTask, sendFailures, stateOf } from '../../../testing/tasks.ts';

async function companyWithTask() {
  const company = await companyWithOneAsset({ location: { route: 'North' } });
  const task = await addTask(company.admin, company.location, { assetIds: [company.asset.id] });
  return { ...company, task };
}

test('a create that is sent twice makes one task', async () => {
  const { admin, location } = await companyWithOneAsset();
  const id = randomUUID();
  await addTask(admin, location, { id });

  await expect(addTask(admin, location, { id })).rejects.toThrow('already been created');

  expect(await admin.list('/tasks')).toHaveLength(1);
});

test('a task that could never be done is refused', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  const assetIds = [asset.id];

  await expect(addTask(admin, await admin.addLocation(), { assetIds })).rejects.toThrow(
    'Brewer BR-001 is not at this location',
  );
  await expect(addTask(admin, location, { kind: 'deliver', assetIds })).rejects.toThrow(
    'Brewer BR-001 is already at this location',
  );
});

test('picking up everything makes one task for each site with machines, once', async () => {
  const { admin, account, asset } = await companyWithOneAsset();
  const kitchen = await admin.addLocation({ accountId: account.id, name: 'Kitchen' });
  const urn = await admin.addAsset(kitchen);
  await admin.addLocation({ accountId: account.id, name: 'Empty' });
  const path = `/accounts/${account.id}/pickup`;

  expect(await admin.call('POST', path, { note: 'Closing' })).toMatchObject({
    items: [{ assetIds: [asset.id] }, { assetIds: [urn.id], note: 'Closing' }],
  });
  expect(await admin.call('POST', path, {})).toEqual({ items: [] });
});

test('a task with no person is listed for its route’s driver', async () => {
  const { admin, scanner, task } = await companyWithTask();
  const [route] = await admin.list<{ id: string; version: number }>('/routes');
  const driverId = scanner.member.id;

  await admin.call('PUT', `/routes/${route?.id}`, { version: route?.version, driverId });

  expect(await scanner.list(`/tasks?personId=${driverId}`)).toMatchObject([{ id: task.id }]);
});

test('a task says when its person lacks the permission for it', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();

  const task = await addTask(admin, location, { assigneeId: scanner.member.id });

  expect(task).toMatchObject({ personName: 'Sam Scanner', personMayDoIt: false });
});

test('a member who is deactivated loses their unfinished tasks', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  const task = await addTask(admin, location, { assigneeId: scanner.member.id });

  await admin.editMember(scanner.member, { active: false });

  expect(await readTask(admin, task)).toMatchObject({ assigneeId: null });
});

test('unfinished tasks are paged by their date, with the undated last', async () => {
  const { admin, location } = await companyWithOneAsset();
  for (const dueOn of [null, '2999-01-01', '2020-01-01']) await addTask(admin, location, { dueOn });

  expect(await admin.listAllPages<ListedTask>('/tasks?state=unfinished&limit=1')).toMatchObject([
    { dueOn: '2020-01-01', isLate: true },
    { dueOn: '2999-01-01', isLate: false },
    { dueOn: null, isLate: false },
  ]);
});

test('Attention has a late task and a failed one, each in one group', async () => {
  const { admin, location } = await companyWithOneAsset();
  const late = await addTask(admin, location, { dueOn: '2020-01-01' });
  const failed = await addTask(admin, location, { dueOn: '2020-01-01' });

  await sendFailures(admin, [failureOf(failed)]);

  expect(await admin.list('/attention/late-tasks')).toMatchObject([{ id: late.id }]);
  expect(await admin.list('/attention/failed-tasks')).toMatchObject([{ id: failed.id }]);
  expect(await admin.get('/attention')).toMatchObject({
    lateTasks: { count: 1 },
    failedTasks: { count: 1 },
  });
});

test('its person can say why a task could not be done, even with no permission to do it', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  const task = await addTask(admin, location, { assigneeId: scanner.member.id });

  await sendFailures(scanner, [failureOf(task, { reason: 'Locked' })]);

  expect(await readTask(admin, task)).toMatchObject({
    state: 'failed',
    failure: { reason: 'Locked', memberName: 'Sam Scanner' },
  });
});

test('the driver of its route can say why a task that names nobody could not be done', async () => {
  const { admin, scanner, location } = await companyWithOneAsset({ location: { route: 'North' } });
  await setDriver(admin, 'North', scanner);
  const task = await addTask(admin, location);

  expect(await sendFailures(scanner, [failureOf(task)])).toMatchObject([{ outcome: 'saved' }]);
});

test("a bookkeeper cannot fail someone else's task", async () => {
  const { admin, task } = await companyWithTask();
  const bookkeeper = await admin.addMember({ canViewReports: true });

  const results = await sendFailures(bookkeeper, [failureOf(task)]);

  expect(results).toMatchObject([{ outcome: 'rejected', error: { code: 'forbidden' } }]);
});

test('each report of a batch is answered by itself', async () => {
  const { admin, task } = await companyWithTask();
  const report = failureOf(task);
  const bad = [failureOf(task, { reason: ' ' }), failureOf({ id: randomUUID() })];

  const results = await sendFailures(admin, [...bad, report, report]);

  const outcomes = results.map(({ outcome }) => outcome);
  expect(outcomes).toEqual(['rejected', 'rejected', 'saved', 'duplicate']);
});

test('a report from before the office asked again does not fail the task again', async () => {
  const { admin, task } = await companyWithTask();
  const failedAt = addMinutes(task.createdAt, -1);
  await sendFailures(admin, [failureOf(task, { failedAt })]);
  await admin.call('POST', `/tasks/${task.id}/reopen`, { dueOn: '2999-01-01' });

  await sendFailures(admin, [failureOf(task, { failedAt })]);

  expect(await readTask(admin, task)).toMatchObject({ state: 'open', dueOn: '2999-01-01' });
});

test('a report does not reopen a task that was cancelled meanwhile', async () => {
  const { admin, task } = await companyWithTask();
  await admin.call('POST', `/tasks/${task.id}/cancel`);

  expect(await sendFailures(admin, [failureOf(task)])).toMatchObject([{ outcome: 'saved' }]);

  expect(await stateOf(admin, task)).toBe('cancelled');
});

test('a task that was closed by hand says by whom, and can no longer be cancelled', async () => {
  const { admin, task } = await companyWithTask();

  const closed = await admin.call('POST', `/tasks/${task.id}/close`);

  expect(closed).toMatchObject({ state: 'done', closedByName: 'Ada Admin' });
  await expect(admin.call('POST', `/tasks/${task.id}/cancel`)).rejects.toThrow('already done');
});

test('a change to a task is logged on its location', async () => {
  const { admin, location, task } = await companyWithTask();

  await admin.edit(`/tasks/${task.id}`, { note: 'Ask for Pat' });

  expect(await admin.list<LoggedChange>(`/changes?recordId=${location.id}&limit=1`)).toMatchObject([
    {
      action: 'changedTask',
      fields: { task: { to: 'Pick up Brewer' }, taskNote: { from: null, to: 'Ask for Pat' } },
    },
  ]);
});

test('the Service list shows the task that names a machine', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { working: false } });

  await admin.call('POST', '/tasks/by-site', { kind: 'swap', assetIds: [asset.id] });

  expect(await admin.list('/service-list')).toMatchObject([{ task: { kind: 'swap' } }]);
});

test('a first download has only the unfinished tasks, after the machines that they name', async () => {
  const { admin, scanner, location, task } = await companyWithTask();
  const closed = await addTask(admin, location);
  await admin.call('POST', `/tasks/${closed.id}/cancel`);

  const records = await scanner.get<SyncPage>('/sync?limit=4');
  const rest = await scanner.get<SyncPage>(`/sync?cursor=${records.cursor}`);

  expect(records).toMatchObject({ assets: [{}], tasks: [], hasMore: true });
  expect(rest.tasks).toMatchObject([{ id: task.id }]);
});

test('a phone is told when a task closes', async () => {
  const { admin, scanner, asset, task } = await companyWithTask();
  const { cursor } = await scanner.get<SyncPage>('/sync');

  await admin.scan(asset, { kind: 'move', locationId: (await admin.addLocation()).id });

  const { tasks } = await scanner.get<SyncPage>(`/sync?cursor=${cursor}`);
  expect(tasks).toMatchObject([{ id: task.id, state: 'done' }]);
});
