import { randomUUID } from 'node:crypto';
import type { Stay } from '@tracking/domain/schemas/history';
import type { TaskInput } from '@tracking/domain/schemas/task';
import { addDays, addMinutes, dateIn } from '@tracking/domain/time';
import { beforeAll, expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { categoryNamed } from '../../../testing/definitions.ts';
import { importList, undoList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { logService } from '../../../testing/service.ts';
import { sendSwaps, swapOf } from '../../../testing/swaps.ts';
import { addTask, readTask, stateOf } from '../../../testing/tasks.ts';
import { unique } from '../../../testing/values.ts';

type Identified = { id: string };

let admin: Person;
let van: Identified;

beforeAll(async () => {
  ({ admin } = await emptyCompany());
  van = await admin.addLocation();
});

/** A task that was made some days ago, so that work can be dated after it. */
async function addOldTask(site: Identified, fields: Partial<TaskInput> = {}, daysAgo = 5) {
  server.clock.daysAhead = -daysAgo;
  try {
    return await addTask(admin, site, fields);
  } finally {
    server.clock.daysAhead = 0;
  }
}

async function siteWithBrewer() {
  const site = await admin.addLocation();
  return { site, brewer: await admin.addAsset(site, { category: 'Brewer' }) };
}

function move(asset: Identified & { code: string }, to: Identified, scannedAt?: string) {
  const time = scannedAt ?? server.clock.now();
  return admin.scan(asset, { kind: 'move', locationId: to.id, scannedAt: time });
}

async function moveAtDesk(asset: Identified, to: Identified, movedOn?: string) {
  await admin.call('POST', '/assets/move', { assetIds: [asset.id], locationId: to.id, movedOn });
  const [stay] = await admin.list<Stay>(`/stays?assetId=${asset.id}`);
  return `/moves/${stay?.deskMoveId}`;
}

test('a scanned move closes a pickup, which says who did it', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addTask(admin, site, { assetIds: [brewer.id] });

  await move(brewer, van);

  expect(await readTask(admin, task)).toMatchObject({
    state: 'done',
    work: [{ action: 'left', assetCode: brewer.code, memberName: 'Ada Admin' }],
  });
});

test('a move that was made before the task does not close it by arriving after', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addTask(admin, site);

  await move(brewer, van, addMinutes(task.createdAt, -1));

  expect(await stateOf(admin, task)).toBe('open');
});

test('earlier work that arrives late takes the older task, and frees the later work', async () => {
  const { site, brewer } = await siteWithBrewer();
  const urn = await admin.addAsset(site);
  const older = await addOldTask(site);
  const newer = await addOldTask(site, {}, 3);
  await move(brewer, van);

  await move(urn, van, addDays(older.createdAt, 1));

  expect((await readTask(admin, older)).work).toMatchObject([{ assetId: urn.id }]);
  expect((await readTask(admin, newer)).work).toMatchObject([{ assetId: brewer.id }]);
});

test('work that closed one task is not counted again for the next', async () => {
  const { site, brewer } = await siteWithBrewer();
  await addOldTask(site);
  const newer = await addOldTask(site, { count: 2 }, 3);
  await move(brewer, van, addDays(newer.createdAt, 1));

  await move(await admin.addAsset(site), van);

  expect(await readTask(admin, newer)).toMatchObject({ state: 'open', doneCount: 1 });
});

test('a task that is done passes on a machine that a newer task names, when another leaves', async () => {
  const { site, brewer } = await siteWithBrewer();
  const older = await addOldTask(site);
  const newer = await addOldTask(site, { assetIds: [brewer.id] }, 3);
  await move(brewer, van, addDays(newer.createdAt, 1));

  await move(await admin.addAsset(site), van);

  expect([await stateOf(admin, older), await stateOf(admin, newer)]).toEqual(['done', 'done']);
});

test('work that arrives after its task was cancelled is stored, and leaves it so', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addOldTask(site);
  await admin.call('POST', `/tasks/${task.id}/cancel`);

  await move(brewer, van, addDays(task.createdAt, 1));

  expect(await stateOf(admin, task)).toBe('cancelled');
  expect(await admin.read(brewer)).toMatchObject({ locationId: van.id });
});

test('removing the desk move that closed a task opens it again', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addTask(admin, site);
  const movePath = await moveAtDesk(brewer, van);
  expect(await stateOf(admin, task)).toBe('done');

  await admin.call('DELETE', movePath);

  expect(await stateOf(admin, task)).toBe('open');
});

test('a desk move counts from the day on which the task was made, and not before', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addOldTask(site);
  const movePath = await moveAtDesk(brewer, van, dateIn('UTC', task.createdAt));
  expect(await stateOf(admin, task)).toBe('done');

  await admin.call('PUT', movePath, { movedOn: dateIn('UTC', addDays(task.createdAt, -1)) });

  expect(await stateOf(admin, task)).toBe('open');
});

test('a recorded swap closes a swap, whatever is put in', async () => {
  const { site, brewer } = await siteWithBrewer();
  const replacement = await admin.addAsset(van, { category: 'Urn' });
  const task = await addTask(admin, site, { kind: 'swap', assetIds: [brewer.id] });

  await sendSwaps(admin, [swapOf({ broken: brewer, replacement, van })]);

  expect(await stateOf(admin, task)).toBe('done');
});

test('a machine that is tagged at the site is a delivery, and one typed in is not', async () => {
  const site = await admin.addLocation();
  const task = await addTask(admin, site, { kind: 'deliver', count: 3 });

  await admin.addAsset(site);
  await admin.addAsset(site, { scanClientId: randomUUID() });

  expect(await readTask(admin, task)).toMatchObject({ doneCount: 1, wantedCount: 3 });
});

test('a delivered machine counts once it is given the category that was asked for', async () => {
  const site = await admin.addLocation();
  const machine = await admin.addAsset(van);
  const task = await addTask(admin, site, { kind: 'deliver', category: 'Grinder' });
  await move(machine, site);

  await admin.edit(`/assets/${machine.id}`, { category: 'Grinder' });

  expect(await stateOf(admin, task)).toBe('done');
});

test('removing the service record that closed a task opens it again', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addTask(admin, site, { kind: 'service' });
  const record = await logService(admin, brewer);
  expect(await stateOf(admin, task)).toBe('done');

  await admin.call('DELETE', `/service-records/${record.id}`);

  expect(await stateOf(admin, task)).toBe('open');
});

test('a task is cancelled while its only machine is deleted', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addTask(admin, site, { assetIds: [brewer.id] });
  await admin.call('DELETE', `/assets/${brewer.id}`, { deleteReason: 'sold' });
  expect(await stateOf(admin, task)).toBe('cancelled');

  await admin.call('POST', `/assets/${brewer.id}/restore`, {});

  expect(await stateOf(admin, task)).toBe('open');
});

test('a task follows its location into a merge', async () => {
  const { site, brewer } = await siteWithBrewer();
  const survivor = await admin.addLocation();
  const task = await addTask(admin, site);
  await admin.call('POST', `/locations/${site.id}/merge`, { intoId: survivor.id });

  await move(brewer, van);

  expect(await readTask(admin, task)).toMatchObject({ locationId: survivor.id, state: 'done' });
});

test('a task follows its category into a merge', async () => {
  const { site, brewer } = await siteWithBrewer();
  const category = unique('Kettle');
  const task = await addTask(admin, site, { category });
  await move(brewer, van);
  const { id } = await categoryNamed(admin, category);
  const survivor = await categoryNamed(admin, 'Brewer');

  await admin.call('POST', `/categories/${id}/merge`, { intoId: survivor.id });

  expect(await readTask(admin, task)).toMatchObject({ category: 'Brewer', state: 'done' });
});

test('a category that a task asks for cannot be deleted', async () => {
  const category = unique('Kettle');
  await addTask(admin, await admin.addLocation(), { kind: 'deliver', category });
  const { id } = await categoryNamed(admin, category);

  await expect(admin.call('DELETE', `/categories/${id}`)).rejects.toThrow('unfinished task');
});

test('deactivating a location cancels its tasks', async () => {
  const site = await admin.addLocation();
  const task = await addTask(admin, site, { kind: 'deliver' });

  await admin.edit(`/locations/${site.id}`, { active: false });

  expect(await stateOf(admin, task)).toBe('cancelled');
});

test('a location can be deleted, with its tasks, only once they are closed', async () => {
  const site = await admin.addLocation();
  const task = await addTask(admin, site, { kind: 'deliver' });
  await expect(admin.call('DELETE', `/locations/${site.id}`)).rejects.toThrow('unfinished task');
  await admin.call('POST', `/tasks/${task.id}/cancel`);

  await admin.call('DELETE', `/locations/${site.id}`);

  await expect(readTask(admin, task)).rejects.toThrow('no such task');
});

test('a machine that was entered by mistake is erased from the task that named it', async () => {
  const { site: depot, brewer } = await siteWithBrewer();
  const urn = await admin.addAsset(van);
  const delivery = { kind: 'deliver' as const, assetIds: [brewer.id, urn.id] };
  const task = await addTask(admin, await admin.addLocation(), delivery);
  await admin.call('DELETE', `/assets/${brewer.id}`, { deleteReason: 'mistake' });

  await admin.call('DELETE', `/locations/${depot.id}`);

  expect(await readTask(admin, task)).toMatchObject({ state: 'open', assetIds: [urn.id] });
});

test('undoing the import whose move closed a task opens it again', async () => {
  const { site, brewer } = await siteWithBrewer();
  const task = await addTask(admin, site);
  const list = ['Code,Location', `${brewer.code},Storage`];
  const imported = await importList(admin, 'assets', list, { updateExisting: true });
  expect(await stateOf(admin, task)).toBe('done');

  await undoList(admin, imported);

  expect(await stateOf(admin, task)).toBe('open');
});
