import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { newPhone, phoneOf } from '../../../../testing/phone.tsx';
import type { Surroundings } from '../../../../testing/stand-ins/world.ts';

/** Quick scan is open, at a site that has BR-001, BR-002 and BR-003. */
async function quickScanning(surroundings: Partial<Surroundings> = {}) {
  const { admin, scanner, location } = await companyWithOneAsset();
  await admin.addAsset(location, { code: 'BR-002' });
  await admin.addAsset(location, { code: 'BR-003' });
  const phone = await phoneOf(scanner);
  await phone.set(surroundings);
  await phone.tap('Quick scan');
  return { admin, phone };
}

test('three quick scans in airplane mode reach the server once each', async () => {
  const { admin, phone } = await quickScanning({ isOnline: false });
  await phone.showCode('BR-001');
  await phone.showCode('BR-002');
  await phone.showCode('BR-003');
  expect(await admin.allScans()).toEqual([]);

  await phone.goOnline();

  const scans = await admin.allScans();
  expect(scans.map((scan) => scan.rawCode)).toEqual(['BR-003', 'BR-002', 'BR-001']);
});

test('the same code twice within 5 seconds is one scan', async () => {
  const { admin, phone } = await quickScanning();

  await phone.showCode('BR-001');
  await phone.passTime(4000);
  await phone.showCode('BR-001');

  expect(await admin.allScans()).toHaveLength(1);
});

test('quick scanning any number takes two taps', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);

  await phone.tap('Quick scan');
  for (const code of ['BR-001', 'NEW-01', 'NEW-02']) await phone.showCode(code);
  await phone.tap('Done');

  expect(await screen.findByText('In place: 1')).toBeVisible();
  expect(await scanner.allScans()).toHaveLength(3);
});

test("an editor opens the asset form from an unknown tag's row", async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await phoneOf(await admin.addEditor());
  await phone.tap('Quick scan');
  await phone.showCode('NEW-01');

  await phone.tap('Add asset');

  expect(await screen.findByDisplayValue('NEW-01')).toBeVisible();
});

test('A, B, A within 10 seconds are two scans', async () => {
  const { admin, phone } = await quickScanning();

  await phone.showCode('BR-001');
  await phone.showCode('BR-002');
  await phone.passTime(9000);
  await phone.showCode('br-001');

  expect(await admin.allScans()).toHaveLength(2);
});

test('the same code after 10 seconds is a new scan', async () => {
  const { admin, phone } = await quickScanning();

  await phone.showCode('BR-001');
  await phone.passTime(10_000);
  await phone.showCode('BR-001');

  expect(await admin.allScans()).toHaveLength(2);
});

test('a sticker that stays in the picture for 22 seconds is saved once', async () => {
  const { admin, phone } = await quickScanning();

  await phone.holdCode('BR-001', 22);

  expect(await admin.allScans()).toHaveLength(1);
});

test('a sticker that stays in the picture behind Type code is saved once', async () => {
  const { admin, phone } = await quickScanning();
  await phone.showCode('BR-001');
  await phone.tap('Type code');
  await phone.holdCode('BR-001', 11);

  await phone.tap('Cancel');
  await phone.showCode('BR-001');

  expect(await admin.allScans()).toHaveLength(1);
});

test('leaving Quick scan and coming back within 10 seconds saves no duplicate', async () => {
  const { admin, phone } = await quickScanning();
  await phone.showCode('BR-001');
  await phone.goBack();

  await phone.tap('Quick scan');
  await phone.showCode('BR-001');

  expect(await admin.allScans()).toHaveLength(1);
});

test('the summary counts an asset that was scanned twice once', async () => {
  const { phone } = await quickScanning();
  await phone.showCode('BR-001');
  await phone.passTime(10_000);
  await phone.showCode('BR-001');

  await phone.tap('Done');

  expect(await screen.findByText('In place: 1')).toBeVisible();
  expect(screen.getByText('1 asset scanned')).toBeVisible();
});

describe('after one scan in place, one 1 km away and one unknown tag', () => {
  async function mixedScans() {
    const { phone } = await quickScanning({ isOnline: false });
    await phone.showCode('BR-001');
    await phone.standAt(metersNorthOf(PIN, 1000));
    await phone.showCode('BR-002');
    await phone.showCode('NEW-01');
    return phone;
  }

  test('each has felt different in the hand', async () => {
    const phone = await mixedScans();

    expect(phone.world.getState().vibrations).toEqual(['inPlace', 'wrongPlace', 'unknown']);
  });

  test('each has had a sound of its own', async () => {
    const phone = await mixedScans();

    expect(phone.world.getState().sounds).toEqual(['inPlace', 'wrongPlace', 'unknown']);
  });

  test('each has been announced', async () => {
    const phone = await mixedScans();

    expect(phone.world.getState().announcements).toEqual([
      'Saved Brewer. In place',
      'Saved Brewer. Seen 1.0 km away',
      'Unknown tag',
    ]);
  });

  test('Done sums them up', async () => {
    const phone = await mixedScans();

    await phone.tap('Done');

    expect(await screen.findByText('In place: 1')).toBeVisible();
    expect(screen.getByText('Wrong place: 1')).toBeVisible();
    expect(screen.getByText('Unknown tag: 1')).toBeVisible();
  });

  test('Home shows the new lights, with nothing sent yet', async () => {
    const phone = await mixedScans();

    await phone.tap('Done');
    await phone.pause();
    await phone.tap('Back to Home');

    expect(await screen.findByRole('button', { name: '1 green' })).toBeVisible();
    expect(screen.getByRole('button', { name: '1 red' })).toBeVisible();
  });
});

test('when the position never comes, the scan is saved without coordinates', async () => {
  const { admin, phone } = await quickScanning({ isGpsHanging: true });

  await phone.showCode('BR-001');
  await phone.passTime(5000);

  expect(await screen.findByLabelText('Yellow: No position')).toBeVisible();
  expect(await admin.allScans()).toMatchObject([{ lat: null, lng: null }]);
});

test('a fix that comes 3 seconds after the scan reaches the server, even after Done', async () => {
  const { admin, phone } = await quickScanning({ isGpsHanging: true });
  await phone.showCode('BR-001');
  await phone.tap('Done');

  await phone.passTime(3000);
  await phone.set({ isGpsHanging: false });

  expect(await admin.allScans()).toMatchObject([PIN]);
});

test('a late fix that shows the wrong place vibrates again', async () => {
  const { phone } = await quickScanning({ isGpsHanging: true, position: metersNorthOf(PIN, 1000) });
  await phone.showCode('BR-001');

  await phone.set({ isGpsHanging: false });

  expect(phone.world.getState().vibrations).toEqual(['saved', 'wrongPlace']);
});

test('a scan that cannot be stored says so, and does not vibrate', async () => {
  const { phone } = await quickScanning();
  phone.outboxDb.isFull = true;

  await phone.showCode('BR-001');

  expect(await screen.findByText('That scan was not saved')).toBeVisible();
  expect(phone.world.getState().vibrations).toEqual([]);
});

test('a code scanned before the list has downloaded is matched once it has', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await newPhone();
  phone.faults.set('/sync', unavailable);
  await phone.signIn(scanner);
  await phone.tap('Quick scan');
  await phone.showCode('BR-001');
  await screen.findByText('Saved, not matched yet');

  phone.faults.clear();
  await phone.passTime(60_000);

  expect(await screen.findByLabelText('Green: In place')).toBeVisible();
});

test('the screen is kept awake until Done', async () => {
  const { phone } = await quickScanning();
  await phone.showCode('BR-001');
  expect(phone.world.getState().isKeptAwake).toBe(true);

  await phone.tap('Done');

  expect(phone.world.getState().isKeptAwake).toBe(false);
});
