import { screen } from '@testing-library/react-native';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { NO_PIN, scanning } from '../../../../testing/scanning.ts';

test('confirming 1 km from the location turns the light red', async () => {
  const { admin, asset, phone } = await scanning({ position: metersNorthOf(PIN, 1000) });
  await phone.showCode('BR-001');
  expect(await screen.findByLabelText('Distance: 1.0 km')).toBeVisible();

  await phone.tap('Confirm');

  await screen.findByText('Saved');
  expect(screen.getByLabelText('Red: Seen 1.0 km away')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({
    status: 'red',
    distanceM: expect.closeTo(1000, 0),
  });
});

test('with no signal and after a restart, a code is recognised, measured and lit', async () => {
  const { phone } = await scanning({ isOnline: false, position: metersNorthOf(PIN, 40) });
  await phone.restart();
  await phone.tap('Scan');

  await phone.showCode('BR-001');

  expect(await screen.findByLabelText('Green: In place')).toBeVisible();
  expect(screen.getByLabelText('Assigned to: Harbor Café · Front counter')).toBeVisible();
  expect(screen.getByLabelText('Distance: 40 m')).toBeVisible();
});

test('Confirm on a phone that has not heard of a move does not pin the new location', async () => {
  const { admin, asset, phone } = await scanning();
  const unpinned = await admin.addLocation(NO_PIN);
  await phone.showCode('BR-001');
  await admin.edit(`/assets/${asset.id}`, { locationId: unpinned.id });

  await phone.tap('Confirm');

  await screen.findByLabelText('Yellow: Not confirmed here yet');
  expect(await admin.get(`/locations/${unpinned.id}`)).toMatchObject(NO_PIN);
});

test('closing the card saves nothing', async () => {
  const { admin, phone } = await scanning();
  await phone.showCode('BR-001');

  await phone.tap('Close');

  expect(await admin.allScans()).toEqual([]);
});

test('a sticker that is still in view after Confirm does not reopen its card', async () => {
  const { phone } = await scanning();
  await phone.showCode('BR-001');
  await phone.tap('Confirm');
  await screen.findByText('Saved');

  await phone.showCode('BR-001');

  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('a Confirm that cannot be stored keeps the card for another try', async () => {
  const { admin, phone } = await scanning();
  await phone.showCode('BR-001');
  phone.outboxDb.isFull = true;
  await phone.tap('Confirm');
  await screen.findByText('That scan was not saved');

  phone.outboxDb.isFull = false;
  await phone.tap('Confirm');

  expect(await admin.allScans()).toHaveLength(1);
});

test('a code typed by hand is marked as typed', async () => {
  const { admin, asset, phone } = await scanning();

  await phone.typeCode('br-001');
  await phone.tap('Confirm');

  expect(await admin.historyOf(asset)).toMatchObject([{ typed: true }]);
});

test('Flashlight turns on the light', async () => {
  const { phone } = await scanning();

  await phone.tap('Flashlight');

  expect(phone.world.getState().runningCamera).toMatchObject({ torch: true });
});
