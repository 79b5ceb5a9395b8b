import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

async function onEmptyLocation() {
  const { admin, location } = await companyWithOneAsset();
  const patio = await admin.addLocation({ accountId: location.accountId, name: 'Patio' });
  const phone = await phoneOf(await admin.addEditor());
  await phone.follow(`/location/${patio.id}`);
  return { admin, patio, phone };
}

test('an editor closes an empty location, after a question that names it', async () => {
  const { admin, patio, phone } = await onEmptyLocation();

  await phone.tap('Close location');
  await phone.stopsShowing('Close location');

  expect(phone.questions).toMatchObject([{ title: 'Close Harbor Café · Patio?' }]);
  expect(await admin.get(`/locations/${patio.id}`)).toMatchObject({ active: false });
});

test('with no signal it stays open, and the screen says so', async () => {
  const { phone } = await onEmptyLocation();
  await phone.goOffline();

  await phone.tap('Close location');

  expect(await screen.findByText('The location is still open')).toBeVisible();
});
