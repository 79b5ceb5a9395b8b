import type { ListedTask, Task, TaskInput } from '@tracking/domain/schemas/task';
import { DAY_MS, MINUTE_MS } from '@tracking/domain/time';
import { mergeLocation } from '../../../../../server/testing/merges.ts';
import { addTask } from '../../../../../server/testing/tasks.ts';
import { lostReply } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { companyWithSpare } from '../../../../testing/service.ts';
import { readOutbox } from '../outbox-entries.ts';
import { recordService } from '../record-service.ts';
import { recordSwap } from '../record-swap.ts';
import { listTasksAt, listTasksById } from './read-tasks.ts';
import { recordTaskFailure } from './record-task-failure.ts';

/** A technician with no signal, whose phone has one task at Harbor Café. */
async function phoneWithTask(fields: Partial<TaskInput> = {}) {
  const company = await companyWithSpare();
  const { admin, technician, location } = company;
  const task = await addTask(admin, location, fields);
  const phone = await handsetOf(technician);
  await phone.goOffline();

  async function move(asset: { id: string; code: string }, to: { id: string }) {
    await phone.scan(asset, { kind: 'move', movedToLocationId: to.id });
  }
  async function onPhone({ id }: { id: string } = task): Promise<Task | undefined> {
    return (await listTasksById(phone.session, [id]))[0];
  }
  async function reportFailure() {
    await recordTaskFailure(phone.session, task.id, 'Nobody had the key');
    await phone.settle();
  }
  const onServer = () => admin.call<ListedTask>('GET', `/tasks/${task.id}`);
  return { ...company, task, phone, move, reportFailure, onPhone, onServer };
}

describe('with no signal', () => {
  test('a move into the van finishes a pickup, also after a restart', async () => {
    const { phone, move, onPhone, asset, van } = await phoneWithTask();
    await move(asset, van);

    await phone.restart();

    expect(await onPhone()).toMatchObject({ state: 'done' });
  });

  test('a delivery of two shows one of them done', async () => {
    const { move, onPhone, spare, location } = await phoneWithTask({ kind: 'deliver', count: 2 });

    await move(spare, location);

    expect(await onPhone()).toMatchObject({ state: 'open', doneCount: 1, wantedCount: 2 });
  });

  test('a machine that was delivered can be picked up again', async () => {
    const { move, onPhone, spare, location, van } = await phoneWithTask();
    await move(spare, location);

    await move(spare, van);

    expect(await onPhone()).toMatchObject({ state: 'done' });
  });

  test('a repair finishes a service task', async () => {
    const { phone, onPhone, asset } = await phoneWithTask({ kind: 'service' });

    await recordService(phone.session, {
      asset,
      kind: 'repair',
      workingAgain: true,
      note: null,
      costCents: null,
      photos: [],
    });

    expect(await onPhone()).toMatchObject({ state: 'done' });
  });

  test('a swap finishes a swap task', async () => {
    const { phone, onPhone, asset, spare, location, van } = await phoneWithTask({ kind: 'swap' });

    await recordSwap(phone.session, {
      broken: { assetId: asset.id, rawCode: asset.code, typed: false, fix: null },
      replacement: { assetId: spare.id, rawCode: spare.code, typed: false, fix: null },
      readAt: phone.session.device.clock.now(),
      siteId: location.id,
      vanId: van.id,
      isOnVisit: false,
    });

    expect(await onPhone()).toMatchObject({ state: 'done' });
  });

  test('a closed task leaves its site the next day', async () => {
    const { phone, move, asset, van, location } = await phoneWithTask();
    await move(asset, van);

    phone.clock.skip(DAY_MS);

    expect(await listTasksAt(phone.session, location.id)).toEqual([]);
  });
});

test('a pickup that the server has counted opens again when its machine is put back', async () => {
  const { phone, asset, location, van, move, onPhone, onServer } = await phoneWithTask();
  await move(asset, van);
  await phone.goOnline();
  await phone.goOffline();
  phone.clock.skip(60_000);

  const here = { movedToLocationId: location.id, visitedLocationId: location.id };
  await phone.scan(asset, { kind: 'move', ...here });

  expect(await onPhone()).toMatchObject({ state: 'open' });
  await phone.goOnline();
  expect(await onServer()).toMatchObject({ state: 'open', work: [] });
});

test('a task opens again when the server refuses the move that did it', async () => {
  const { admin, technician, phone, move, onPhone, asset, van } = await phoneWithTask();
  await move(asset, van);
  await admin.editMember(technician.member, { canMove: false });

  await phone.goOnline();

  expect(await onPhone()).toMatchObject({ state: 'open', doneCount: 0 });
});

test('a move that the server has counted does not count for a second task too', async () => {
  const { admin, phone, move, onPhone, asset, van, location } = await phoneWithTask();
  const second = await addTask(admin, location);
  // The phone's clock stands still, and only a move made after the second task could count for it.
  phone.clock.skip(10 * MINUTE_MS);
  await move(asset, van);
  phone.faults.set('/scans', lostReply);

  await phone.goOnline();

  expect(await onPhone()).toMatchObject({ state: 'done' });
  expect(await onPhone(second)).toMatchObject({ state: 'open' });
});

test("a task that the office cancelled stays cancelled, whatever the phone's unsent work", async () => {
  const { admin, task, phone, move, onPhone, asset, van } = await phoneWithTask();
  await admin.call('POST', `/tasks/${task.id}/cancel`);
  await move(asset, van);
  phone.faults.set('/scans', lostReply);

  await phone.goOnline();

  expect(await onPhone()).toMatchObject({ state: 'cancelled' });
});

test('a task follows its location into a merge', async () => {
  const { admin, account, phone, onPhone, location } = await phoneWithTask();
  const survivor = await admin.addLocation({ accountId: account.id, name: 'Counter' });
  await mergeLocation(admin, location, survivor);

  await phone.goOnline();

  expect(await onPhone()).toMatchObject({ locationId: survivor.id });
});

describe('a report that a task could not be done', () => {
  test('shows on the phone, and waits in the outbox', async () => {
    const { phone, reportFailure, onPhone } = await phoneWithTask();

    await reportFailure();

    expect(await onPhone()).toMatchObject({ state: 'failed' });
    const { waiting } = await readOutbox(phone.session);
    expect(waiting).toMatchObject([{ noun: 'Task report', name: 'Pick up 1 machine' }]);
  });

  test('reaches the office when the signal is back', async () => {
    const { phone, reportFailure, onServer } = await phoneWithTask();
    await reportFailure();

    await phone.goOnline();

    expect(await onServer()).toMatchObject({
      state: 'failed',
      failure: { reason: 'Nobody had the key', memberName: 'Tess Tech' },
    });
  });

  test('is sent again after a sync reset, as a restore causes', async () => {
    const { admin, technician, phone, reportFailure } = await phoneWithTask();
    const bodies: unknown[] = [];
    phone.faults.set('/task-failures', (request, deliver) => {
      bodies.push(request.data);
      return deliver(request);
    });
    await reportFailure();
    await phone.goOnline();
    await admin.editMember(technician.member, { canEdit: true });

    await phone.refresh();

    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });
});
