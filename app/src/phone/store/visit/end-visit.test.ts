import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { daysAgo, metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { lostReply } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { endVisit } from './end-visit.ts';
import { enterVisit, findOpenVisit } from './open-visit.ts';

/** On a visit to a site whose one asset was last seen five days ago. */
async function visiting() {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  const seenAt = daysAgo(5);
  await scanner.scan(asset, { scannedAt: seenAt });
  const handset = await handsetOf(scanner);
  const visit = await enterVisit(handset.session, location.id);
  if (visit === null) throw new Error('The visit did not start.');

  const report = () => endVisit(handset.session, visit, new Set([asset.id]));
  const reportsOnServer = async () =>
    (await admin.allScans()).filter(({ kind }) => kind === 'missing');
  return { admin, scanner, asset, seenAt, handset, report, reportsOnServer };
}

test('a report is no sighting, on the phone or on the server', async () => {
  const { admin, asset, seenAt, handset, report } = await visiting();
  await handset.goOffline();
  const reported = { status: 'red', reason: 'notFound', lastScannedAt: seenAt };

  await report();

  expect(await handset.read(asset)).toMatchObject(reported);
  await handset.goOnline();
  expect(await admin.read(asset)).toMatchObject(reported);
});

test('a reported asset is green again once it is scanned', async () => {
  const { asset, handset, report } = await visiting();
  await handset.goOffline();
  await report();

  await handset.scan(asset);

  expect(await handset.read(asset)).toMatchObject({ status: 'green' });
});

test('a double tap reports once', async () => {
  const { handset, report, reportsOnServer } = await visiting();

  await Promise.all([report(), report()]);
  await handset.refresh();

  expect(await reportsOnServer()).toHaveLength(1);
});

test('a report whose reply is lost before the app dies arrives once', async () => {
  const { handset, report, reportsOnServer } = await visiting();
  handset.faults.set('/scans', lostReply);
  await report();
  await handset.settle();

  handset.faults.clear();
  await handset.restart();

  expect(await reportsOnServer()).toHaveLength(1);
  expect(await findOpenVisit(handset.session)).toBeNull();
});

test('a report that could not be stored can be made again after a restart', async () => {
  const { handset, report, reportsOnServer } = await visiting();
  handset.outboxDb.isFull = true;
  await expect(report()).rejects.toThrow('full');
  handset.outboxDb.isFull = false;
  await handset.restart();

  await report();
  await handset.settle();

  expect(await reportsOnServer()).toHaveLength(1);
});

test.each([
  ['in place during the visit is not reported', PIN, 0],
  ['1 km away during the visit is still reported', metersNorthOf(PIN, 1000), 1],
])('an asset that a colleague sees %s', async (_name, at, reports) => {
  const { admin, asset, handset, report, reportsOnServer } = await visiting();
  await admin.scan(asset, { at });
  await handset.refresh();

  await report();
  await handset.settle();

  expect(await reportsOnServer()).toHaveLength(reports);
});

test("a visit waits for its own member, and is not the next one's", async () => {
  const { admin, scanner, handset } = await visiting();

  await handset.signOut();
  await handset.signIn(admin);
  expect(await findOpenVisit(handset.session)).toBeNull();

  await handset.signOut();
  await handset.signIn(scanner);
  expect(await findOpenVisit(handset.session)).not.toBeNull();
});
