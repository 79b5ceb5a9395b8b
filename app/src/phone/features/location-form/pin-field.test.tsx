import { screen, waitFor } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

test('a mocked position is refused as a pin', async () => {
  const { admin, location } = await companyWithOneAsset();
  const phone = await phoneOf(admin);
  await phone.set({ isGpsMocked: true });
  await phone.follow(`/location-form?id=${location.id}`);
  await screen.findByText('Turn off the mock location app');

  await phone.tap('Use my position');

  expect(await screen.findByText('A made-up position cannot set a pin.')).toBeVisible();
});

test('a pin is removed in the form, and the lights on the phone follow', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset);
  const phone = await phoneOf(admin);
  await phone.follow(`/location-form?id=${location.id}`);

  await phone.tap('Remove the pin');
  await phone.saveForm();

  await waitFor(async () => {
    expect(await phone.read(asset)).toMatchObject({ reason: 'notConfirmed' });
  });
});

test('a form that was left open keeps the pin that a scan set meanwhile', async () => {
  const { admin, asset, location } = await companyWithOneAsset({
    location: { lat: null, lng: null },
  });
  const phone = await phoneOf(admin);
  await phone.follow(`/location-form?id=${location.id}`);
  await phone.type('Location name', 'Bar');
  await admin.scan(asset);

  await phone.tap('Save');
  await screen.findByText(/Save again/);
  await phone.saveForm();

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ name: 'Bar', ...PIN });
});
