import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { readChecklist } from './read-checklist.ts';

test('an asset that was picked up on the visit is not unexpected', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const van = await admin.addLocation({ lat: null, lng: null, isVehicle: true });
  const handset = await handsetOf(admin);
  const visit = { locationId: location.id, startedAt: handset.clock.now() };
  await handset.scan(asset, { visitedLocationId: location.id });

  await handset.scan(asset, {
    kind: 'move',
    movedToLocationId: van.id,
    visitedLocationId: location.id,
  });

  expect(await readChecklist(handset.session, visit)).toMatchObject({ unexpected: [] });
});
