import { screen } from '@testing-library/react-native';
import type { Point } from '@tracking/domain/distance';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { FAR_AWAY, metersNorthOf } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

/** A colleague has scanned the café's brewer. Pine Diner is 1 km from the café. */
async function openBrewerOffline(scannedAt: Point): Promise<Phone> {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const diner = await admin.addAccount({ name: 'Pine Diner' });
  await admin.addLocation({ accountId: diner.id, name: 'Kitchen', ...FAR_AWAY });
  await admin.scan(asset, { at: scannedAt });
  const phone = await phoneOf(scanner);
  await phone.goOffline();
  await phone.openTab('Assets');
  await phone.tap(/BR-001/);
  return phone;
}

test("offline, an asset's screen names the other customer at which it was last seen", async () => {
  await openBrewerOffline(FAR_AWAY);

  expect(await screen.findByText('At Pine Diner · Kitchen')).toBeVisible();
});

test('Directions lead to the last scan, also where it was made at no known location', async () => {
  const spot = metersNorthOf(FAR_AWAY, 5000);
  const phone = await openBrewerOffline(spot);

  await phone.tap('Directions');

  expect(phone.world.getState().directionsTo).toMatchObject(spot);
});
