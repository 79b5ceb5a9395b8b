import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

/** With no signal, an asset whose site has no pin is quick-scanned 50 m from another site's. */
async function scannedBesideAnotherSite() {
  const company = await companyWithOneAsset({ location: { lat: null, lng: null } });
  await company.admin.addLocation(metersNorthOf(PIN, 50));
  const phone = await phoneOf(company.scanner);
  await phone.goOffline();
  await phone.tap('Quick scan');
  await phone.showCode('BR-001');
  return { ...company, phone };
}

test("a quick scan beside another site's pin is yellow", async () => {
  await scannedBesideAnotherSite();

  expect(await screen.findByLabelText('Yellow: Not confirmed here yet')).toBeVisible();
});

test('"I am at" pins the site where the sticker was read', async () => {
  const { admin, asset, location, phone } = await scannedBesideAnotherSite();
  await phone.standAt(metersNorthOf(PIN, 2000));

  await phone.tap('I am at Harbor Café · Front counter');
  await phone.goOnline();

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject(PIN);
  expect(await admin.lightOf(asset)).toBe('green');
});
