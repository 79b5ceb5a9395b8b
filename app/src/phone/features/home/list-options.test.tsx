import { screen, waitFor } from '@testing-library/react-native';
import { emptyCompany } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

/** Assets are due at Site A (9 km, North) and Site B (2 km, South), and none at Site C (East). */
async function homeWithRoutes() {
  const { admin, scanner } = await emptyCompany();
  const addSite = (name: string, route: string, meters: number) =>
    admin.addLocation({ name, route, ...metersNorthOf(PIN, meters) });
  const north = await addSite('Site A', 'North', 9000);
  await admin.addAsset(north, { name: 'North brewer' });
  await admin.addAsset(await addSite('Site B', 'South', 2000), { name: 'South brewer' });
  const east = await addSite('Site C', 'East', 1000);
  await admin.scan(await admin.addAsset(east), { at: east });
  const phone = await phoneOf(scanner);

  async function chooseRoute(route: string) {
    await phone.tap('All routes');
    await phone.tap(route);
  }
  return { admin, scanner, north, phone, chooseRoute };
}

function sitesShown() {
  return screen.queryAllByText(/^(Storage · )?Site /).flatMap((name) => name.children);
}

test('by location, the sites with something due are listed nearest first', async () => {
  const { phone } = await homeWithRoutes();

  await phone.tap('By location');

  await screen.findByText('2.0 km');
  await waitFor(() => expect(sitesShown()).toEqual(['Site B', 'Site A']));
});

test("a location's row opens the location", async () => {
  const { phone } = await homeWithRoutes();
  await phone.tap('By location');

  await phone.tap(/^Storage.*Site B/);

  expect(await screen.findByText('South brewer')).toBeVisible();
});

test('a route narrows the list and the counts', async () => {
  const { chooseRoute } = await homeWithRoutes();

  await chooseRoute('North');

  expect(await screen.findByRole('button', { name: '1 yellow' })).toBeVisible();
  expect(sitesShown()).toEqual(['Storage · Site A']);
});

test('a route with nothing due says so', async () => {
  const { chooseRoute } = await homeWithRoutes();

  await chooseRoute('East');

  expect(await screen.findByText('Nothing is due on East')).toBeVisible();
});

test('the phone remembers the route and the view', async () => {
  const { phone, chooseRoute } = await homeWithRoutes();
  await chooseRoute('North');
  await phone.stopsShowing('South brewer');
  await phone.tap('By location');

  await phone.restart();

  await screen.findByText('9.0 km');
  expect(sitesShown()).toEqual(['Site A']);
});

test('the chosen route outlives a sign-out', async () => {
  const { scanner, phone, chooseRoute } = await homeWithRoutes();
  await chooseRoute('North');
  await phone.signOut();

  await phone.signIn(scanner);

  expect(await screen.findByRole('button', { name: 'North' })).toBeVisible();
});

test('when the route vanishes, Home says so and shows all routes', async () => {
  const { admin, north, phone, chooseRoute } = await homeWithRoutes();
  await chooseRoute('North');
  await admin.edit(`/locations/${north.id}`, { route: 'South' });

  await phone.pullToRefresh();

  expect(await screen.findByText('The route North is gone')).toBeVisible();
  expect(screen.getByText('South brewer')).toBeVisible();
});
