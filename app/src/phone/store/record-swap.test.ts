import { mergeLocation } from '../../../../server/testing/merges.ts';
import { PIN } from '../../../../server/testing/values.ts';
import { handsetOf } from '../../../testing/handset.ts';
import { companyWithSpare } from '../../../testing/service.ts';
import { readMyVan, saveMyVan } from './my-van.ts';
import { readOutbox } from './outbox-entries.ts';
import { recordSwap } from './record-swap.ts';

const NO_PIN = { lat: null, lng: null };

async function offlinePhone() {
  const company = await companyWithSpare();
  const phone = await handsetOf(company.technician);
  await phone.goOffline();

  async function swap({ hasFix } = { hasFix: true }) {
    const { asset, spare, location, van } = company;
    const readAt = phone.session.device.clock.now();
    const fix = hasFix ? { ...PIN, accuracyM: 10, mocked: false, takenAt: readAt } : null;
    const recorded = await recordSwap(phone.session, {
      broken: { assetId: asset.id, rawCode: asset.code, typed: false, fix },
      replacement: { assetId: spare.id, rawCode: spare.code, typed: false, fix },
      readAt,
      siteId: location.id,
      vanId: van.id,
      isOnVisit: false,
    });
    await recorded.locating;
    await phone.settle();
  }

  return { ...company, phone, swap };
}

test('a swap shows on the phone before it is sent', async () => {
  const { phone, swap, asset, spare, location, van } = await offlinePhone();

  await swap();

  expect(await phone.read(spare)).toMatchObject({ locationId: location.id, status: 'green' });
  expect(await phone.read(asset)).toMatchObject({ locationId: van.id, working: false });
});

test('a swap waits in the outbox as one item', async () => {
  const { phone, swap } = await offlinePhone();

  await swap();

  const { waiting } = await readOutbox(phone.session);
  expect(waiting).toMatchObject([{ noun: 'Swap', name: 'BR-002 replaces BR-001' }]);
});

test('a refused swap is undone whole on the phone, and kept in the outbox', async () => {
  const { admin, phone, swap, asset, spare, location } = await offlinePhone();
  await admin.call('DELETE', `/assets/${spare.id}`);
  phone.clock.skip(60_000);
  await swap();

  await phone.goOnline();

  expect(await phone.read(asset)).toMatchObject({ locationId: location.id });
  expect(phone.state.rejected).toMatchObject([{ rejection: expect.stringContaining('deleted') }]);
});

test('a swap that is made before any fix takes the one that comes', async () => {
  const { admin, phone, swap, spare } = await offlinePhone();
  await swap({ hasFix: false });

  await phone.goOnline();

  expect(await admin.historyOf(spare)).toMatchObject([{ ...PIN, swap: { part: 'putIn' } }]);
});

test('a sent swap is sent again after a sync reset, as a restore causes', async () => {
  const { admin, technician, phone, swap } = await offlinePhone();
  await phone.goOnline();
  const bodies: unknown[] = [];
  phone.faults.set('/swaps', (request, deliver) => {
    bodies.push(request.data);
    return deliver(request);
  });
  await swap();
  await admin.editMember(technician.member, { canEdit: true });

  await phone.refresh();

  expect(bodies).toEqual([expect.any(String), bodies[0]]);
});

test('an unsent swap follows its van into a merge', async () => {
  const { admin, phone, swap, asset, van } = await offlinePhone();
  const kept = await admin.addLocation({ isVehicle: true, ...NO_PIN });
  await swap({ hasFix: false });
  await mergeLocation(admin, van, kept);

  await phone.goOnline();

  expect(await phone.read(asset)).toMatchObject({ locationId: kept.id });
});

describe('the remembered van', () => {
  async function phoneWithVan() {
    const { admin, technician } = await companyWithSpare();
    const van = await admin.addLocation({ isVehicle: true, ...NO_PIN });
    const phone = await handsetOf(technician);
    await saveMyVan(phone.session, van.id);
    return { admin, phone, van };
  }

  test('outlives a restart', async () => {
    const { phone, van } = await phoneWithVan();

    await phone.restart();

    expect(await readMyVan(phone.session)).toMatchObject({ id: van.id });
  });

  test('is forgotten once it is deactivated', async () => {
    const { admin, phone, van } = await phoneWithVan();
    await admin.edit(`/locations/${van.id}`, { active: false });

    await phone.refresh();

    expect(await readMyVan(phone.session)).toBeNull();
  });

  test('becomes the one that it was merged into', async () => {
    const { admin, phone, van } = await phoneWithVan();
    const kept = await admin.addLocation({ isVehicle: true, ...NO_PIN });
    await mergeLocation(admin, van, kept);

    await phone.refresh();

    expect(await readMyVan(phone.session)).toMatchObject({ id: kept.id });
  });
});
