import { act, screen } from '@testing-library/react-native';
import { scanning } from '../../../../testing/scanning.ts';

test('a denied camera is explained, with a Settings button', async () => {
  const { phone } = await scanning({ cameraAccess: 'denied' });
  expect(await screen.findByText(/needs the camera to read the barcode/)).toBeVisible();

  await phone.tap('Open Settings');

  expect(phone.world.getState().hasOpenedSettings).toBe(true);
});

test('the camera starts on return from Settings once it is allowed', async () => {
  const { phone } = await scanning({ cameraAccess: 'denied' });
  await phone.tap('Open Settings');

  await phone.leaveAndReturn({ cameraAccess: 'granted' });
  await phone.showCode('BR-001');

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeVisible();
});

test('a camera that fails to start can be tried again', async () => {
  const { phone } = await scanning();
  await act(() => phone.world.getState().runningCamera?.onFailure());

  await phone.tap('Try again');
  await phone.showCode('BR-001');

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeVisible();
});

test('with location denied, the scan has no coordinates and the light is yellow', async () => {
  const { admin, asset, phone } = await scanning({ locationAccess: 'denied' });

  await phone.showCode('BR-001');
  await phone.tap('Confirm');
  await phone.passTime(5000);

  expect(await screen.findByLabelText('Yellow: No position')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ status: 'yellow', reason: 'noPosition' });
});

test("location that is switched on from Android's shade is noticed", async () => {
  const { phone } = await scanning({ locationAccess: 'switchedOff' });
  await screen.findByText("Turn on the phone's location");

  await phone.changeInShade({ locationAccess: 'precise' });

  await phone.stopsShowing("Turn on the phone's location");
});

test('a fix from before location was denied is not used', async () => {
  const { phone } = await scanning();

  await phone.leaveAndReturn({ locationAccess: 'denied' });
  await phone.showCode('BR-001');

  expect(await screen.findByLabelText('Yellow: No position')).toBeVisible();
});

test.each([
  ['denied', 'Location is not allowed'],
  ['approximate', 'Precise location is off'],
  ['switchedOff', "Turn on the phone's location"],
] as const)('location that is %s is pointed out', async (locationAccess, words) => {
  await scanning({ locationAccess });

  expect(await screen.findByText(words)).toBeVisible();
});
