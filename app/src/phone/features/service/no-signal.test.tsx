import type { Attachment } from '@tracking/domain/schemas/attachment';
import { serviceOf } from '../../../../../server/testing/service.ts';
import { lostReply } from '../../../../testing/faults.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { companyWithTechnician } from '../../../../testing/service.ts';

test('with no signal, a fault with a photo, a swap and a repair survive a restart and each arrive once', async () => {
  const { admin, technician, asset, location } = await companyWithTechnician();
  const van = await admin.addLocation({ name: 'Van 2', isVehicle: true, lat: null, lng: null });
  const spare = await admin.addAsset(van, { code: 'BR-002' });
  const phone = await phoneOf(technician);
  await phone.goOffline();
  await phone.tap('Scan');
  await phone.showCode('BR-001');
  await phone.tap('Mark non-working');
  await phone.type('What is wrong? (optional)', 'Leaks at the valve');
  await phone.takePhoto();
  await phone.tap('Save as non-working');
  await phone.typeCode('BR-001');
  await phone.tap('Swap');
  await phone.showCode('BR-002');
  await phone.tap('Choose my van or storage');
  await phone.tap(/Van 2/);
  await phone.tap('Swap them');
  await phone.stopsShowing('Swap them');
  await phone.typeCode('BR-001');
  await phone.tap('Log service');
  await phone.takePhoto();
  await phone.tap('Save as repaired');

  await phone.restart();
  phone.faults.set('/service-records', lostReply);
  phone.faults.set('/swaps', lostReply);
  await phone.goOnline();
  phone.faults.clear();
  await phone.refresh();
  await phone.waitForPhotos();

  const scans = await technician.historyOf(asset);
  const faults = scans.filter(({ working }) => working === false);
  const repairs = await serviceOf(technician, asset);
  expect(faults).toMatchObject([{ note: 'Leaks at the valve' }]);
  expect(repairs).toMatchObject([{ kind: 'repair' }]);
  expect(await technician.list<Attachment>(`/attachments?assetId=${asset.id}`)).toMatchObject([
    { scanId: faults[0]?.id },
    { serviceRecordId: repairs[0]?.id },
  ]);
  expect(await technician.read(asset)).toMatchObject({ working: true, locationId: van.id });
  expect(await technician.historyOf(spare)).toMatchObject([
    { locationId: location.id, swap: { otherAssetId: asset.id } },
  ]);
  expect(phone.state.unsentCount).toBe(0);
});
