import { fireEvent, screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

const UPTOWN = metersNorthOf(PIN, 5000);

async function editingFromUptown(accuracyM = 10) {
  const company = await companyWithOneAsset({ location: { useTaxRate: 8.875 } });
  const phone = await phoneOf(await company.admin.addEditor());
  await phone.standAt(UPTOWN, accuracyM);
  await phone.follow(`/location-form?id=${company.location.id}`);
  await screen.findByText('The pin is 5.0 km from you.');
  return { ...company, phone };
}

test('Use my position corrects the pin, and leaves the unseen tax rate alone', async () => {
  const { admin, location, phone } = await editingFromUptown();

  await phone.tap('Use my position');
  await phone.saveForm();

  const saved = await admin.get(`/locations/${location.id}`);
  expect(saved).toMatchObject({ ...UPTOWN, useTaxRate: 8.875 });
});

test('an e-mail address for receipts is saved with the location', async () => {
  const { admin, location, phone } = await editingFromUptown();

  await fireEvent.changeText(screen.getByLabelText('E-mail'), 'pat@harbor.example');
  await phone.saveForm();

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({
    email: 'pat@harbor.example',
  });
});

test('Use my position says how far it moves the pin', async () => {
  const { phone } = await editingFromUptown();

  await phone.tap('Use my position');

  expect(await screen.findByText('Saving moves the pin 5.0 km, to your position.')).toBeVisible();
});

test('a poor fix is refused as a pin', async () => {
  const { phone } = await editingFromUptown(101);

  await phone.tap('Use my position');

  expect(await screen.findByText(/not exact enough/)).toBeVisible();
});

test('a fix from before the app slept is refused as a pin', async () => {
  const { phone } = await editingFromUptown();
  phone.clock.skip(31_000);

  await phone.tap('Use my position');

  expect(await screen.findByText(/no position yet/)).toBeVisible();
});

test('a new location needs only a name, and belongs to the account it was added from', async () => {
  const { admin, account } = await companyWithOneAsset();
  const phone = await phoneOf(await admin.addMember({ canAddLocations: true }));
  await phone.follow(`/location-form?accountId=${account.id}`);

  await phone.type('Location name', 'Patio');
  await phone.saveForm();

  expect(await admin.list('/locations?q=Patio')).toMatchObject([
    { accountId: account.id, lat: null },
  ]);
});

test('storage that is a vehicle gets no pin', async () => {
  const { admin } = await companyWithOneAsset();
  const van = await admin.addLocation({ name: 'Van 2' });
  const phone = await phoneOf(admin);
  await phone.follow(`/location-form?id=${van.id}`);

  await fireEvent(await screen.findByLabelText('This is a vehicle'), 'valueChange', true);
  await phone.saveForm();

  expect(await admin.get(`/locations/${van.id}`)).toMatchObject({ isVehicle: true, lat: null });
});

test('a location shows its new name though the download after it fails', async () => {
  const { asset, phone } = await editingFromUptown();
  phone.faults.set('/sync', unavailable);

  await phone.type('Location name', 'Patio');
  await phone.saveForm();

  expect(await phone.read(asset)).toMatchObject({ locationName: 'Patio' });
});

test('a pin that both moved is named once, by its distance', async () => {
  const { admin, location, phone } = await editingFromUptown();
  await phone.tap('Use my position');
  await admin.edit(`/locations/${location.id}`, metersNorthOf(PIN, 2000));

  await phone.tap('Save');

  const banner = /Someone else changed the pin to a spot 3.0 km from yours. Save again/;
  expect(await screen.findByText(banner)).toBeVisible();
});
