import { act, screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { newPhone, phoneOf } from '../../../../testing/phone.tsx';
import type { Surroundings } from '../../../../testing/stand-ins/world.ts';

const NO_PIN = { lat: null, lng: null };

type Setup = Parameters<typeof companyWithOneAsset>[0] & Partial<Surroundings>;

/** A member who may only scan has tapped Scan. */
async function scanning({ asset, location, ...surroundings }: Setup = {}) {
  const company = await companyWithOneAsset({ asset, location });
  const phone = await phoneOf(company.scanner);
  await phone.set(surroundings);
  await phone.tap('Scan');
  return { ...company, phone };
}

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

describe('codes', () => {
  test.each([
    ['012345678905', '0012345678905'],
    ['0012345678905', '012345678905'],
    [' br-001 ', 'BR-001\r\n'],
    ['BR-001', ']C1BR-001'],
  ])('the asset stored as %j is found by scanning %j', async (code, scanned) => {
    const { phone } = await scanning({ asset: { code }, isOnline: false });

    await phone.showCode(scanned);

    expect(await screen.findByRole('heading', { name: 'Brewer' })).toBeVisible();
  });

  test('URN1 does not find URN11', async () => {
    const { admin, location, phone } = await scanning({ asset: { code: 'URN11' } });
    await admin.addAsset(location, { code: 'URN1', name: 'Small urn' });
    await phone.refresh();

    await phone.showCode('URN1');

    expect(await screen.findByRole('heading', { name: 'Small urn' })).toBeVisible();
  });

  test("a deleted asset's code belongs to the asset that took it over", async () => {
    const { admin, asset, location, phone } = await scanning({ asset: { code: 'BR-009' } });
    await admin.call('DELETE', `/assets/${asset.id}`);
    const successor = await admin.addAsset(location, { code: 'BR-009', name: 'New brewer' });
    await phone.refresh();

    await phone.showCode('BR-009');
    await screen.findByRole('heading', { name: 'New brewer' });
    await phone.tap('Confirm');

    expect(await admin.allScans()).toMatchObject([{ assetId: successor.id }]);
  });

  test('an unknown tag is saved once, and reported', async () => {
    const { admin, phone } = await scanning();

    await phone.showCode('NEW-01');

    expect(await screen.findByText('Unknown tag, reported to admin')).toBeVisible();
    expect(await admin.allScans()).toMatchObject([{ kind: 'unknown', rawCode: 'NEW-01' }]);
  });

  test('an unknown tag that stays in the picture after its card is closed is saved once', async () => {
    const { admin, phone } = await scanning();
    await phone.showCode('NEW-01');
    await phone.tap('Scan next');

    await phone.holdCode('NEW-01', 11);

    expect(await admin.allScans()).toHaveLength(1);
  });

  test("an unknown tag's card says that it is waiting, until it is sent", async () => {
    const { phone } = await scanning({ isOnline: false });
    await phone.showCode('NEW-01');
    expect(await screen.findByText('Still waiting to be sent')).toBeVisible();

    await phone.goOnline();

    await phone.stopsShowing('Still waiting to be sent');
  });

  test('a code that only the server knows sets no pin, since no card said that it would', async () => {
    const { admin, location, phone } = await scanning({ location: NO_PIN });
    const urn = await admin.addAsset(location, { code: 'UR-001' });

    await phone.showCode('UR-001');

    expect(await admin.historyOf(urn)).toHaveLength(1);
    expect(await admin.get(`/locations/${location.id}`)).toMatchObject(NO_PIN);
  });

  test('before the list has downloaded, a code is saved and not called unknown', async () => {
    const { scanner, asset } = await companyWithOneAsset();
    const phone = await newPhone();
    phone.faults.set('/sync', unavailable);
    await phone.signIn(scanner);
    await phone.tap('Scan');

    await phone.showCode('BR-001');

    expect(await screen.findByText('Saved, not matched yet')).toBeVisible();
    expect(await scanner.historyOf(asset)).toMatchObject([{ rawCode: 'BR-001' }]);
  });
});

describe('position', () => {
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
});

describe('permissions', () => {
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
});
