import type { Asset } from '@tracking/domain/schemas/asset';
import { MINUTE_MS } from '@tracking/domain/time';
import { serviceOf } from '../../../../server/testing/service.ts';
import { lostReply } from '../../../testing/faults.ts';
import { handsetOf, type Handset } from '../../../testing/handset.ts';
import { companyWithFault, companyWithTechnician } from '../../../testing/service.ts';
import { readOutbox } from './outbox-entries.ts';
import { recordService } from './record-service.ts';

async function repair(phone: Handset, asset: Asset): Promise<void> {
  const fields = { kind: 'repair', note: null, costCents: null, workingAgain: true } as const;
  await recordService(phone.session, { ...fields, asset, photos: [] });
  await phone.settle();
}

test('an unsent repair shows at once, and clears the fault', async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await handsetOf(technician);
  await phone.goOffline();

  await repair(phone, asset);

  expect(await phone.read(asset)).toMatchObject({ working: true, fault: null });
});

test('a repair whose reply was lost is stored once', async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await handsetOf(technician);
  phone.faults.set('/service-records', lostReply);
  await repair(phone, asset);
  phone.faults.clear();

  await phone.refresh();

  expect(phone.state.unsentCount).toBe(0);
  expect(await serviceOf(technician, asset)).toHaveLength(1);
});

test('a sent repair is sent again after a sync reset, as a restore causes', async () => {
  const { admin, technician, asset } = await companyWithFault();
  const phone = await handsetOf(technician);
  const bodies: unknown[] = [];
  phone.faults.set('/service-records', (request, deliver) => {
    bodies.push(request.data);
    return deliver(request);
  });
  await repair(phone, asset);
  await admin.editMember(technician.member, { canEdit: true });

  await phone.refresh();

  expect(bodies).toEqual([bodies[0], bodies[0]]);
});

test('a refused repair is undone on the phone, and kept in the outbox', async () => {
  const { admin, technician, asset } = await companyWithFault();
  const phone = await handsetOf(technician);
  await phone.goOffline();
  await repair(phone, asset);
  await admin.editMember(technician.member, { canService: false });

  await phone.goOnline();

  expect(await phone.read(asset)).toMatchObject({ fault: { note: 'Leaks at the valve' } });
  expect((await readOutbox(phone.session)).rejected).toMatchObject([
    { noun: 'Repair', code: 'BR-001' },
  ]);
});

test('a fault from before the repair that is sent after it does not break the machine', async () => {
  const { scanner, technician, asset } = await companyWithTechnician();
  const driversPhone = await handsetOf(scanner);
  const phone = await handsetOf(technician);
  await driversPhone.goOffline();
  await driversPhone.scan(asset, { working: false });
  await phone.passTime(MINUTE_MS);
  await driversPhone.passTime(MINUTE_MS);
  await repair(phone, asset);

  await driversPhone.goOnline();

  expect(await driversPhone.read(asset)).toMatchObject({ working: true, fault: null });
});

test('a fault that follows an unsent repair breaks the machine again', async () => {
  const { technician, asset } = await companyWithFault();
  const phone = await handsetOf(technician);
  await phone.goOffline();
  await repair(phone, asset);

  await phone.scan(asset, { working: false, note: 'Still drips' });

  expect(await phone.read(asset)).toMatchObject({
    working: false,
    fault: { reportedBy: 'Tess Tech', note: 'Still drips' },
  });
});

test('a repair outranks the fault that the phone shows, even by a clock that is behind', async () => {
  const { technician, asset } = await companyWithTechnician();
  const phone = await handsetOf(technician);
  await phone.goOffline();
  await phone.scan(asset, { working: false });
  const broken = await phone.read(asset);
  phone.clock.skip(-1000);

  await repair(phone, broken ?? asset);

  expect(await phone.read(asset)).toMatchObject({ working: true });
});
