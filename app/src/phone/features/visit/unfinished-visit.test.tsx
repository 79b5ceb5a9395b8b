import { screen } from '@testing-library/react-native';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { visiting } from '../../../../testing/visits.ts';

const WEEK_MS = 7 * 24 * 60 * 60_000;

async function partWay() {
  const { phone } = await visiting();
  await phone.showCode('BR-001');
  await screen.findByText('1 of 2 found');
  return phone;
}

async function startingAtTheDepot() {
  const phone = await partWay();
  await phone.standAt(metersNorthOf(PIN, 5000));
  await phone.restart();
  await phone.tap('Start visit');
  return phone;
}

test('the visit survives the app being closed', async () => {
  const phone = await partWay();

  await phone.restart();
  await phone.tap('Continue visit');

  expect(await screen.findByText('1 of 2 found')).toBeVisible();
});

test('a week later, Home says that the visit has expired', async () => {
  const phone = await partWay();

  phone.clock.skip(WEEK_MS);
  await phone.restart();

  expect(await screen.findByText('An unfinished visit has expired')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Continue visit' })).toBeNull();
});

test("a screen left open for a week does not keep last week's ticks", async () => {
  const phone = await partWay();

  phone.clock.skip(WEEK_MS);
  await phone.leaveAndReturn();

  expect(await screen.findByText('0 of 2 found')).toBeVisible();
});

test('starting at another site offers to go on with this one', async () => {
  const phone = await startingAtTheDepot();

  await phone.tap('Continue that visit');

  expect(await screen.findByText('1 of 2 found')).toBeVisible();
});

test('it can be ended for a visit to another site', async () => {
  const phone = await startingAtTheDepot();

  await phone.tap('End it and start here');

  expect(await screen.findByLabelText('To find: Urn, UR-001')).toBeVisible();
});
