import { addTask, stateOf } from '../../../../server/testing/tasks.ts';
import { companyWithVan } from '../../../testing/loans.ts';
import { handsetOf } from '../../../testing/handset.ts';
import { moveScanned } from './move-scanned.ts';

test('an asset that was reassigned after its scan is left alone, and the others are moved', async () => {
  const { driver, asset, grinder, van } = await companyWithVan();
  const phone = await handsetOf(driver);
  const brewerScan = await phone.scan(asset);
  const grinderScan = await phone.scan(grinder);
  phone.clock.skip(1000);
  const reassigned = { ...grinder, assignedAt: phone.session.device.clock.now() };

  const skipped = await moveScanned(
    phone.session,
    [
      { asset, scanId: brewerScan.id },
      { asset: reassigned, scanId: grinderScan.id },
    ],
    { movedToLocationId: van.id },
  );

  expect(skipped).toEqual([reassigned]);
  expect(await phone.read(asset)).toMatchObject({ locationId: van.id });
  expect(await phone.read(grinder)).toMatchObject({ locationId: grinder.locationId });
});

test('a pickup that was asked for after the sticker was read is done by the move', async () => {
  const { admin, driver, location, asset, van } = await companyWithVan();
  const phone = await handsetOf(driver);
  const { id: scanId } = await phone.scan(asset);
  const task = await addTask(admin, location, { assetIds: [asset.id] });
  await phone.session.refresh();

  await moveScanned(phone.session, [{ asset, scanId }], { movedToLocationId: van.id });
  await phone.session.refresh();

  expect(await stateOf(admin, task)).toBe('done');
});
