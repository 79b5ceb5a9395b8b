import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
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
