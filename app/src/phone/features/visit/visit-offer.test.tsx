import { screen, waitFor } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

test('several locations in range are listed nearest first, and none is chosen', async () => {
  const { admin, scanner } = await companyWithOneAsset({ location: metersNorthOf(PIN, 5000) });
  await admin.addLocation({ name: 'Kiosk A', ...metersNorthOf(PIN, 200) });
  await admin.addLocation({ name: 'Kiosk B', ...metersNorthOf(PIN, 20) });

  await phoneOf(scanner);

  const names = await screen.findAllByText(/^Kiosk/);
  expect(names.flatMap((name) => name.children)).toEqual(['Kiosk B', 'Kiosk A']);
  expect(screen.queryByRole('button', { name: 'Start visit' })).toBeNull();
});

test('any location can be visited by hand', async () => {
  const { scanner } = await companyWithOneAsset({ location: metersNorthOf(PIN, 5000) });
  const phone = await phoneOf(scanner);

  await phone.tap('Visit a location');
  await phone.tap(/^Harbor Café/);

  expect(await screen.findByLabelText('To find: Brewer, BR-001')).toBeVisible();
});

describe('on Home at a site', () => {
  async function atSite() {
    const { scanner } = await companyWithOneAsset();
    const phone = await phoneOf(scanner);
    await screen.findByText('Start visit');
    return phone;
  }

  test('a mocked position does not keep the offer up', async () => {
    const phone = await atSite();

    await phone.set({ isGpsMocked: true });
    await phone.passTime(31_000);

    await phone.stopsShowing('Start visit');
  });

  test('the offer goes once the phone stands somewhere else', async () => {
    const phone = await atSite();

    await phone.standAt(metersNorthOf(PIN, 5000));
    await phone.passTime(1000);

    await phone.stopsShowing('Start visit');
  });

  test('the offer goes once the last good fix is stale', async () => {
    const phone = await atSite();

    await phone.standAt(PIN, 1500);
    await phone.passTime(31_000);

    await phone.stopsShowing('Start visit');
  });

  test('the last site is not offered when the app wakes an hour later with no fix', async () => {
    const phone = await atSite();

    phone.clock.skip(60 * 60_000);
    await phone.leaveAndReturn({ isGpsHanging: true });

    await phone.stopsShowing('Start visit');
  });

  test('no permission has been asked for', async () => {
    const phone = await atSite();

    expect(phone.world.getState().hasAskedForLocation).toBe(false);
  });

  test('GPS stops when another screen is in front', async () => {
    const phone = await atSite();
    expect(phone.world.getState().gpsWatchCount).toBe(1);

    await phone.tap(/^Brewer/);

    await waitFor(() => expect(phone.world.getState().gpsWatchCount).toBe(0));
  });

  test.each([
    ['drifting', [3, 6, 2, 9]],
    ['driving', [15, 30, 45, 60]],
  ])('%s reads nothing from the lists', async (_name, distances) => {
    const phone = await atSite();
    const read = jest.spyOn(phone.cacheDb, 'read');

    for (const meters of distances) await phone.standAt(metersNorthOf(PIN, meters));

    expect(read).not.toHaveBeenCalled();
  });
});
