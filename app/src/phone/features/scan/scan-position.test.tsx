import { screen } from '@testing-library/react-native';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { NO_PIN, scanning } from '../../../../testing/scanning.ts';

test('a fix 1.1 km off with an accuracy of 1,500 m is low accuracy, not red', async () => {
  const { admin, asset, phone } = await scanning({
    position: metersNorthOf(PIN, 1100),
    accuracyM: 1500,
  });

  await phone.showCode('BR-001');
  await phone.tap('Confirm');
  await phone.passTime(5000);

  expect(await screen.findByLabelText('Yellow: Low accuracy')).toBeVisible();
  expect(await admin.historyOf(asset)).toMatchObject([{ lowAccuracy: true }]);
});

test('the card says when Confirm will set a missing pin, naming the site', async () => {
  const { admin, location, phone } = await scanning({ location: NO_PIN });
  await phone.showCode('BR-001');
  expect(await screen.findByText(/sets the pin of Harbor Café · Front counter/)).toBeVisible();

  await phone.tap('Confirm');

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject(PIN);
});

test('a poor fix promises no pin, and sets none', async () => {
  const { admin, location, phone } = await scanning({ location: NO_PIN, accuracyM: 1500 });
  await phone.showCode('BR-001');
  await screen.findByLabelText('Distance: No pin yet');
  expect(screen.queryByText(/sets the pin/)).toBeNull();

  await phone.tap('Confirm');
  await phone.passTime(5000);

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject(NO_PIN);
});

test('the card does not use a fix that was over 30 seconds old when the sticker was read', async () => {
  const { phone } = await scanning();
  await phone.set({ isGpsHanging: true });
  phone.clock.skip(31_000);

  await phone.showCode('BR-001');

  expect(await screen.findByLabelText('Distance: Not known')).toBeVisible();
});

test('the card takes a good fix that follows a poor one', async () => {
  const { phone } = await scanning({ position: metersNorthOf(PIN, 900), accuracyM: 1414 });
  await phone.showCode('BR-001');
  await phone.passTime(500);

  await phone.standAt(PIN);

  expect(await screen.findByLabelText('Green: In place')).toBeVisible();
});

describe('with no fix until a minute after the sticker was read', () => {
  async function lateFix() {
    const { phone } = await scanning({ isGpsHanging: true });
    await phone.showCode('BR-001');
    await phone.passTime(60_000);
    await phone.set({ isGpsHanging: false });
    return phone;
  }

  test('Confirm saves no position', async () => {
    const phone = await lateFix();

    await phone.tap('Confirm');

    expect(phone.postedScans).toMatchObject([{ lat: null }]);
  });

  test('pointing at the sticker again gives the card that fix', async () => {
    const phone = await lateFix();

    await phone.holdCode('BR-001', 1);

    expect(await screen.findByLabelText('Green: In place')).toBeVisible();
  });
});

test('with a mocked position the card is yellow, and the scanner says why', async () => {
  const { phone } = await scanning({ isGpsMocked: true });

  await phone.showCode('BR-001');

  expect(await screen.findByLabelText('Yellow: No position')).toBeVisible();
  expect(screen.getByText('Turn off the mock location app')).toBeVisible();
});

test('Confirm keeps a mocked position, with its mark', async () => {
  const { admin, phone } = await scanning({ isGpsMocked: true });
  await phone.showCode('BR-001');
  await phone.passTime(5000);

  await phone.tap('Confirm');

  expect(await admin.allScans()).toMatchObject([{ ...PIN, mocked: true }]);
});

test('a machine in a van has no distance, since a van has no pin', async () => {
  const { admin, phone } = await scanning();
  const van = await admin.addLocation({ name: 'Van 2', isVehicle: true, ...NO_PIN });
  await admin.addAsset(van, { code: 'UR-001' });
  await phone.refresh();

  await phone.showCode('UR-001');

  await screen.findByLabelText('Assigned to: Storage · Van 2');
  expect(screen.queryByLabelText(/^Distance/)).toBeNull();
});
