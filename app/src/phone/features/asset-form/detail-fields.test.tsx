import { screen } from '@testing-library/react-native';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { addField } from '../../../../../server/testing/definitions.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

test('an editor fills in an extra field of each type', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const color = await addField(admin, { name: 'Color' });
  const weight = await addField(admin, { name: 'Weight', type: 'number' });
  const tested = await addField(admin, { name: 'Next test', type: 'date' });
  const power = await addField(admin, { name: 'Power', type: 'choice', options: ['220 V'] });
  const phone = await phoneOf(admin);
  await phone.follow(`/asset-form?id=${asset.id}`);

  await phone.type('Color', 'Steel');
  await phone.type('Weight', '41.5');
  await phone.pickDate('Next test', '2099-05-01');
  await phone.tap('Power: None');
  await phone.tap(/220 V/);
  await phone.saveForm();

  expect((await admin.read(asset)).extra).toEqual({
    [color.id]: 'Steel',
    [weight.id]: 41.5,
    [tested.id]: '2099-05-01',
    [power.id]: '220 V',
  });
});

test("an asset's screen shows its details and extra fields with no signal", async () => {
  const { admin, scanner, asset } = await companyWithOneAsset({ asset: { make: 'Fetco' } });
  const { id } = await addField(admin, { name: 'Color', forEveryone: true });
  await admin.edit(`/assets/${asset.id}`, { extra: { [id]: 'Steel' } });
  const phone = await phoneOf(scanner);
  phone.world.setState({ isOnline: false });

  await phone.follow(`/asset/${asset.id}`);

  expect(await screen.findByLabelText('Make: Fetco')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Color: Steel')).toBeOnTheScreen();
});

test('a category is suggested from its first letters', async () => {
  const { admin, location } = await companyWithOneAsset({ asset: { category: 'Bean-to-cup' } });
  const phone = await phoneOf(admin);
  await phone.follow(`/asset-form?locationId=${location.id}`);
  await phone.type('Code', 'BC-002');
  await phone.type('Name', 'Franke');

  await phone.type('Category', 'bea');
  await phone.tap('Bean-to-cup');
  await phone.saveForm();

  const saved = await admin.list<AssetWithStatus>('/assets?code=BC-002');
  expect(saved).toMatchObject([{ category: 'Bean-to-cup' }]);
});

test("a driver calls a site's contact, and gets directions to its whole address", async () => {
  const site = { address: '12 Main St', city: 'Dover', state: 'NJ', phone: '(973) 555-0100' };
  const { scanner, location } = await companyWithOneAsset({ location: site });
  const phone = await phoneOf(scanner);
  await phone.follow(`/location/${location.id}`);

  await phone.tap('Call (973) 555-0100');
  await phone.tap('Directions');

  expect(phone.world.getState()).toMatchObject({
    dialled: 'tel:9735550100',
    directionsTo: { address: '12 Main St, Dover, NJ' },
  });
});
