import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { mergeLocation } from '../../../../../server/testing/merges.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { visiting } from '../../../../testing/visits.ts';

test('visiting the site I stand at and learning what is missing takes two taps', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  await admin.addAsset(location, { code: 'GR-001', name: 'Grinder' });
  const phone = await phoneOf(scanner);

  await phone.tap('Start visit');
  await phone.showCode('BR-001');
  await phone.tap('Done');

  expect(await screen.findByText('1 not found')).toBeVisible();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Report Grinder, GR-001');
});

test('an expected asset ticks off', async () => {
  const { phone } = await visiting();

  await phone.showCode('BR-001');

  expect(await screen.findByLabelText('Found: Brewer, BR-001')).toBeVisible();
  expect(screen.getByText('1 of 2 found')).toBeVisible();
});

test('a visit keeps its ticks when the office merges its location', async () => {
  const { admin, location, phone } = await visiting();
  await phone.showCode('BR-001');
  const kitchen = await admin.addLocation({ accountId: location.accountId });
  await admin.addAsset(kitchen);
  await mergeLocation(admin, location, kitchen);

  await phone.goOnline();

  expect(await screen.findByText('1 of 3 found')).toBeVisible();
});

test('every scan carries the location visited', async () => {
  const { admin, location, phone } = await visiting();
  for (const code of ['BR-001', 'UR-001', 'NEW-01']) await phone.showCode(code);

  await phone.goOnline();

  const visited = { visitedLocationId: location.id };
  expect(await admin.allScans()).toMatchObject([visited, visited, visited]);
});

test('an asset that belongs elsewhere feels like a wrong place, even with no GPS', async () => {
  const { phone } = await visiting();
  await phone.set({ isGpsHanging: true });
  await phone.passTime(60_000);

  await phone.showCode('UR-001');

  expect(phone.world.getState().vibrations).toEqual(['wrongPlace']);
});

test('a scanner sees what is unexpected set apart, with no way to change it', async () => {
  const { phone } = await visiting();

  await phone.showCode('UR-001');
  await phone.showCode('NEW-01');

  expect(await screen.findByText('Unexpected (2)')).toBeVisible();
  expect(screen.getByText('Belongs elsewhere')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Move here|Add asset/ })).toBeNull();
});

test('the line under the camera counts what is unexpected, whose rows may be out of view', async () => {
  const { phone } = await visiting();

  await phone.showCode('UR-001');

  expect(await screen.findByText('+1 unexpected')).toBeVisible();
});

test('Move here assigns the asset to the site, and ticks it off', async () => {
  const { admin, location, urn, phone } = await visiting('admin');
  await phone.showCode('UR-001');

  await phone.tap('Move here');
  await screen.findByText('1 of 3 found');
  await phone.goOnline();

  expect(await admin.read(urn)).toMatchObject({ locationId: location.id, status: 'green' });
});

test("an editor opens the asset form from an unknown tag's row", async () => {
  const { phone } = await visiting('admin');
  await phone.showCode('NEW-01&x=#1');

  await phone.tap('Add asset');

  expect(await screen.findByDisplayValue('NEW-01&x=#1')).toBeVisible();
});

test('an asset added from an unknown tag takes its place, also with a corrected code', async () => {
  const { phone } = await visiting('admin');
  await phone.showCode('MISREAD-01');
  await phone.goOnline();

  await phone.tap('Add asset');
  await phone.type('Code', 'NEW-01');
  await phone.type('Name', 'Kettle');
  await phone.saveForm();

  expect(await screen.findByLabelText('Found: Kettle, NEW-01')).toBeVisible();
  expect(screen.queryByText('MISREAD-01')).toBeNull();
});

test('after starting at the wrong site, another can be chosen from Home', async () => {
  const { phone } = await visiting();
  await screen.findByText('0 of 2 found');
  await phone.goBack();
  await screen.findByRole('button', { name: 'Continue visit' });

  await phone.tap('Elsewhere');
  await phone.tap(/Depot.*km/);

  expect(await screen.findByLabelText('To find: Urn, UR-001')).toBeVisible();
});

test('a sticker that was quick-scanned a moment before the visit is saved on it too', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.tap('Quick scan');
  await phone.showCode('NEW-01');
  await phone.goBack();

  await phone.tap('Start visit');
  await phone.showCode('NEW-01');

  expect(await screen.findByText('+1 unexpected')).toBeVisible();
});

test('Move here after leaving saves where the sticker was read', async () => {
  const { admin, urn, phone } = await visiting('admin');
  await phone.showCode('UR-001');
  await phone.tap('Done');
  await phone.passTime(120_000);
  await phone.standAt(metersNorthOf(PIN, 2200));

  await phone.tap('Move here');
  await screen.findByText('1 found');
  await phone.goOnline();

  expect(await admin.historyOf(urn)).toMatchObject([{ kind: 'move', ...PIN }, PIN]);
});
