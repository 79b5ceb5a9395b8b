import { afterAll, beforeAll, expect, test } from 'vitest';
import { findAssetByCode } from '../../app/src/phone/store/cache/read-assets.ts';
import { recordReceipt } from '../../app/src/phone/store/receipts/record-receipt.ts';
import { recordTaskFailure } from '../../app/src/phone/store/tasks/record-task-failure.ts';
import { createAdmin } from '../testing/create-admin.ts';
import type { Person } from '../testing/person.ts';
import { receiptFor, signFor } from '../testing/receipts.ts';
import { createHost } from '../testing/restores/host.ts';
import { addTask, readTask } from '../testing/tasks.ts';
import { Phone } from './phone.ts';

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

/** A backup, then a day's work that reaches the server, and then the server's death. */
async function loseADay() {
  const host = await createHost(cleanUp);
  const server = await host.start();
  const admin = await createAdmin(host.db, host.config);
  const driver = await admin.addEditor();
  const site = await admin.addLocation();
  const brewer = await admin.addAsset(site);
  const grinder = await admin.addAsset(site);
  const diner = await admin.addLocation({ email: 'pat@diner.example' });
  const urn = await admin.addAsset(diner);
  const pickup = await addTask(admin, diner, { assetIds: [urn.id] });
  const delivery = await addTask(admin, diner, { kind: 'deliver' });
  host.inbox.isDown = true;
  const unmailed = await signFor(admin, diner, [urn], { mail: true });
  const driversPhone = new Phone();
  await driversPhone.signIn(driver);
  const backedUp = await driversPhone.scan(grinder);

  const backup = await host.backUp();

  const newAsset = await admin.addAsset(site);
  const newSite = await admin.addLocation();
  const newcomer = await admin.addMember();
  const newcomersPhone = new Phone();
  await newcomersPhone.signIn(newcomer);
  const photo = await driversPhone.takePhoto();
  const scanIds = {
    backedUp,
    plain: await driversPhone.scan(brewer, { photos: [photo] }),
    ofNewAsset: await driversPhone.scan(newAsset),
    move: await driversPhone.scan(grinder, { kind: 'move', movedToLocationId: newSite.id }),
    pickup: await driversPhone.scan(urn, { kind: 'move', movedToLocationId: site.id }),
    byNewcomer: await newcomersPhone.scan(grinder),
  };
  expect(await admin.allScans()).toHaveLength(Object.keys(scanIds).length);
  await driversPhone.session.photoSender.send();
  expect(await admin.list(`/attachments?assetId=${brewer.id}`)).toHaveLength(1);
  await recordReceipt(driversPhone.session, receiptFor(site, [brewer]), null);
  await recordTaskFailure(driversPhone.session, delivery.id, 'Closed for the day');
  await driversPhone.session.refresh();
  expect(await admin.list(`/receipts?locationId=${site.id}`)).toHaveLength(1);
  await server.stop('SIGKILL');

  const people = { admin, driver, driversPhone, newcomer, newcomersPhone };
  const loans = { pickup, delivery, unmailed };
  return { ...people, ...loans, backup, site, brewer, grinder, newAsset, scanIds, photo };
}

let lost: Awaited<ReturnType<typeof loseADay>>;
let admin: Person;
let newcomer: Person;

/** The phone learns from a 401 that it is signed out, and `signIn` waits for that. */
async function signInAgain(phone: Phone, person: Person) {
  await phone.session.refresh();
  await phone.signIn(person);
}

async function storedScan(id: string) {
  return (await admin.allScans()).find((scan) => scan.id === id);
}

beforeAll(async () => {
  lost = await loseADay();
  const host = await createHost(cleanUp);
  await host.restore(lost.backup);
  await host.start();

  admin = await lost.admin.signInAgain();
  newcomer = await admin.addMember({ email: lost.newcomer.member.email });
  await signInAgain(lost.driversPhone, lost.driver);
  await signInAgain(lost.newcomersPhone, newcomer);
});

test('the phones put back every scan made after the backup, and none is there twice', async () => {
  const storedIds = (await admin.allScans()).map(({ id }) => id);

  expect(storedIds.toSorted()).toEqual(Object.values(lost.scanIds).toSorted());
});

test('an asset first scanned after the backup is green again', async () => {
  expect(await admin.lightOf(lost.brewer)).toBe('green');
});

test('a scan of an asset created after the backup comes back as an unknown tag', async () => {
  expect(await admin.list('/attention/unknown-tags')).toMatchObject([{ code: lost.newAsset.code }]);
});

test('a move to a location created after the backup is kept as a plain scan', async () => {
  expect(await storedScan(lost.scanIds.move)).toMatchObject({
    kind: 'confirm',
    assetId: lost.grinder.id,
    locationId: lost.site.id,
  });
});

test('someone who has to be invited again gets their scans back under their name', async () => {
  expect(await storedScan(lost.scanIds.byNewcomer)).toMatchObject({ memberId: newcomer.member.id });
});

test("the phone's list is the restored server's", async () => {
  const { session } = lost.driversPhone;

  expect(await findAssetByCode(session, lost.newAsset.code)).toBeNull();
  expect(await findAssetByCode(session, lost.grinder.code)).toMatchObject({
    locationId: lost.site.id,
  });
});

test('a phone puts back the photo that it sent after the backup', async () => {
  await lost.driversPhone.session.photoSender.send();

  expect(await admin.list(`/attachments?assetId=${lost.brewer.id}`)).toMatchObject([
    { id: lost.photo.id, scanId: lost.scanIds.plain },
  ]);
});

test('a phone puts back the receipt that was signed after the backup, once', async () => {
  expect(await admin.list(`/receipts?locationId=${lost.site.id}`)).toMatchObject([
    { locationId: lost.site.id, signerName: 'Dana Whitfield' },
  ]);
});

test('a receipt whose mail was waiting at the backup says that it is not sent', async () => {
  expect(lost.unmailed.mailStatus).toBe('waiting');
  expect(await admin.get(`/receipts/${lost.unmailed.id}`)).toMatchObject({
    mailStatus: 'notSent',
    mailProblem: expect.stringContaining('restored from a backup'),
  });
});

test('a task that was done after the backup is done again', async () => {
  expect(await readTask(admin, lost.pickup)).toMatchObject({
    state: 'done',
    work: [{ id: lost.scanIds.pickup }],
  });
});

test('a task that could not be done after the backup says so again', async () => {
  expect(await readTask(admin, lost.delivery)).toMatchObject({
    state: 'failed',
    failure: { reason: 'Closed for the day' },
  });
});
