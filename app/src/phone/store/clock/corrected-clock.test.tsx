import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@tracking/domain/time';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { daysAgo } from '../../../../../server/testing/values.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { listScansById } from '../outbox/scans.ts';
import { enterVisit, findOpenVisit } from '../visit/open-visit.ts';

const ELEVEN_YEARS_MS = 11 * 365 * DAY_MS;

/** The phone has downloaded once since its clock went wrong. */
async function phoneWrongBy(errorMs: number) {
  const company = await companyWithOneAsset({ asset: { purchaseDate: '2024-05-01' } });
  const depot = await company.admin.addLocation({ name: 'Depot' });
  const phone = await handsetOf(company.admin);
  phone.clock.setWrongBy(errorMs);
  await phone.refresh();
  return { ...company, depot, phone };
}

test('a move from a phone whose clock was reset has the true time', async () => {
  const { admin, asset, depot, phone } = await phoneWrongBy(-ELEVEN_YEARS_MS);

  await phone.scan(asset, { kind: 'move', movedToLocationId: depot.id });

  expect(await admin.read(asset)).toMatchObject({
    assignedAt: phone.clock.trueNow(),
    status: 'green',
  });
});

test("a phone whose clock was reset shows the server's light", async () => {
  const { admin, asset, phone } = await phoneWrongBy(-ELEVEN_YEARS_MS);
  await admin.scan(asset, { scannedAt: daysAgo(45) });

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ status: 'yellow', reason: 'overdue' });
});

test('the correction outlives a restart with no signal', async () => {
  const { phone } = await phoneWrongBy(-ELEVEN_YEARS_MS);
  await phone.goOffline();
  phone.clock.skip(DAY_MS);

  await phone.restart();

  expect(phone.session.device.clock.now()).toBe(phone.clock.trueNow());
});

test("the correction outlives a sign-out, and needs no download after the next member's sign-in", async () => {
  const { scanner, phone } = await phoneWrongBy(-ELEVEN_YEARS_MS);
  await phone.signOut();
  await phone.restart();
  phone.faults.set('/sync', unavailable);

  await phone.signIn(scanner);

  expect(phone.session.device.clock.now()).toBe(phone.clock.trueNow());
});

test('a move made after a dead battery reset the clock overrides the move before it', async () => {
  const { admin, asset, depot, location, phone } = await phoneWrongBy(0);
  await phone.goOffline();
  phone.clock.skip(60 * MINUTE_MS);
  await phone.scan(asset, { kind: 'move', movedToLocationId: location.id });
  phone.clock.setWrongBy(-ELEVEN_YEARS_MS);
  await phone.restart();

  await phone.scan(asset, { kind: 'move', movedToLocationId: depot.id });
  await phone.goOnline();

  expect(await admin.read(asset)).toMatchObject({ locationId: depot.id });
});

test('on a clock 2 minutes slow, a move overrides a desk move that the phone has downloaded', async () => {
  const { admin, asset, depot, location, phone } = await phoneWrongBy(-2 * MINUTE_MS);
  await admin.edit(`/assets/${asset.id}`, { locationId: depot.id });
  // The test's time has stood still, while the desk move has the real time.
  phone.clock.skip(Date.now() - Date.parse(phone.clock.trueNow()));
  await phone.refresh();

  await phone.scan(asset, { kind: 'move', movedToLocationId: location.id });

  expect(await admin.read(asset)).toMatchObject({ locationId: location.id });
});

test('a clock that is put right with no signal makes the outbox forget no sent scan', async () => {
  const { asset, phone } = await phoneWrongBy(-ELEVEN_YEARS_MS);
  const { id } = await phone.scan(asset);
  await phone.goOffline();

  phone.clock.setWrongBy(0);
  await phone.refresh();

  expect(await listScansById(phone.outboxDb, [id])).toHaveLength(1);
});

test('a clock that is reset with no signal is called wrong', async () => {
  const { phone } = await phoneWrongBy(0);
  await phone.goOffline();

  phone.clock.setWrongBy(-ELEVEN_YEARS_MS);
  await phone.leaveAndReturn();

  expect(phone.state.isClockWrong).toBe(true);
});

test('a visit that was started on a fast clock still counts scans once that is corrected', async () => {
  const { asset, location, phone } = await phoneWrongBy(0);
  await phone.goOffline();
  phone.clock.setWrongBy(DAY_MS);
  await enterVisit(phone.session, location.id);
  await phone.goOnline();

  await phone.scan(asset, { visitedLocationId: location.id });

  const visit = await findOpenVisit(phone.session);
  expect(visit?.lastScannedAt).toBe(phone.clock.trueNow());
});

describe('in quick scan, on a clock that was reset with no signal', () => {
  async function afterFirstScan() {
    const { scanner, asset } = await companyWithOneAsset();
    const phone = await phoneOf(scanner);
    await phone.goOffline();
    phone.clock.setWrongBy(-ELEVEN_YEARS_MS);
    await phone.tap('Quick scan');
    await phone.showCode(asset.code);
    return { asset, phone };
  }

  test('a scan has its position, and is green', async () => {
    await afterFirstScan();

    expect(await screen.findByLabelText('Green: In place')).toBeVisible();
  });

  test('a code can be scanned again a minute later', async () => {
    const { asset, phone } = await afterFirstScan();

    await phone.passTime(MINUTE_MS);
    await phone.showCode(asset.code);

    expect(phone.state.unsentCount).toBe(2);
  });
});
