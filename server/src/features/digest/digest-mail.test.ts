import { formatMoney } from '@tracking/domain/money';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { categoryNamed } from '../../../testing/definitions.ts';
import { digestsQueuedFor } from '../../../testing/digests.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { addTask, failureOf, sendFailures } from '../../../testing/tasks.ts';
import { daysAgo, metersNorthOf, PIN } from '../../../testing/values.ts';

async function nextWeeksDigest(admin: Person) {
  server.clock.daysAhead += 7;
  const [mail] = await digestsQueuedFor(admin);
  if (mail === undefined) throw new Error('No digest was queued.');
  return mail.text;
}

function reportMissing(person: Person, asset: AssetWithStatus) {
  const { locationId } = asset;
  return person.scan(asset, { kind: 'missing', locationId, scannedAt: server.clock.now() });
}

test('a week with nothing to tell says so', async () => {
  const { admin } = await companyWithOneAsset();

  expect(await nextWeeksDigest(admin)).toContain('Nothing has turned red');
});

test('a new red comes with its place, reason, cost and link', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 120_050 } });
  await reportMissing(admin, asset);

  expect(await nextWeeksDigest(admin)).toContain(`- Brewer (BR-001)
  Harbor Café · Front counter
  Not found on a visit, ${formatMoney(120_050, 'USD')}
  ${server.url}/equipment/${asset.id}`);
});

test.each([
  [299, 'Storage · Depot'],
  [301, 'no known location'],
])('a new red seen %i m from a depot was at %s', async (meters, place) => {
  const { admin, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation({ name: 'Depot', ...metersNorthOf(PIN, 5000) });
  await admin.scan(asset, { at: metersNorthOf(depot, meters) });

  expect(await nextWeeksDigest(admin)).toContain(`Last seen at ${place}:\n  https://`);
});

test('another company’s reds are not in it', async () => {
  const { admin } = await companyWithOneAsset();
  const other = await companyWithOneAsset();
  await reportMissing(other.admin, other.asset);

  expect(await nextWeeksDigest(admin)).toContain('Nothing has turned red');
});

test('what was red in the last digest is not new', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await reportMissing(admin, asset);
  await nextWeeksDigest(admin);

  expect(await nextWeeksDigest(admin)).not.toContain('BR-001');
});

test('an asset that was found and lost again is new again', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await reportMissing(admin, asset);
  await nextWeeksDigest(admin);
  await admin.scan(asset, { scannedAt: server.clock.now() });
  await nextWeeksDigest(admin);
  await reportMissing(admin, asset);

  expect(await nextWeeksDigest(admin)).toContain('BR-001');
});

test('time alone makes a new red', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { scannedAt: daysAgo(50) });

  expect(await nextWeeksDigest(admin)).not.toContain('BR-001');
  expect(await nextWeeksDigest(admin)).toContain('BR-001');
});

test('a scan made before the last digest and sent after it makes a new red', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const scannedAt = server.clock.now();
  await nextWeeksDigest(admin);
  await admin.scan(asset, { scannedAt, at: metersNorthOf(PIN, 5000) });

  expect(await nextWeeksDigest(admin)).toContain('BR-001');
});

test('the total says how many assets lack a cost', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await reportMissing(admin, asset);
  await reportMissing(admin, await admin.addAsset(location, { costCents: 999 }));

  expect(await nextWeeksDigest(admin)).toContain(
    `2 assets, worth ${formatMoney(999, 'USD')} at cost (1 without a cost).`,
  );
});

test('a long list shows its five dearest, and counts the rest', async () => {
  const { admin, location } = await companyWithOneAsset();
  for (const costCents of [1, 2, 3, 4, 5, 6, 7]) {
    await reportMissing(
      admin,
      await admin.addAsset(location, { code: `URN${costCents}`, costCents }),
    );
  }

  const shown = (await nextWeeksDigest(admin)).match(/URN\d|and \d more/g);

  expect(shown).toEqual(['URN7', 'URN6', 'URN5', 'URN4', 'URN3', 'and 2 more']);
});

test('what is overdue within a week, and not red yet, falls due', async () => {
  const { admin, location } = await companyWithOneAsset();
  for (const daysAtDigest of [22, 24, 31, 59, 61]) {
    await admin.scan(await admin.addAsset(location), { scannedAt: daysAgo(daysAtDigest - 7) });
  }

  expect(await nextWeeksDigest(admin)).toContain(`3 assets, 2 already overdue, at 1 location.

- Harbor Café · Front counter: 3 assets
  ${server.url}/locations/${location.id}`);
});

test('unknown tags are listed unless they were dismissed', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.scan({ code: 'WAITING' }, { kind: 'unknown' });
  await admin.scan({ code: 'DISMISSED' }, { kind: 'unknown' });
  await admin.call('POST', '/attention/unknown-tags/dismiss', { code: 'DISMISSED' });

  expect((await nextWeeksDigest(admin)).match(/- Tag .*/g)).toEqual(['- Tag "WAITING", 1 scan']);
});

test('a lost asset that was scanned again is named', async () => {
  const { admin, location } = await companyWithOneAsset();
  const asset = await admin.addAsset(location);
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  await admin.scan({ code: asset.code });

  expect(await nextWeeksDigest(admin)).toContain('Was on Brewer, written off as lost');
});

test.each([
  ['https://a.example/x', 'https___a_example_x'],
  ['me@a。example', 'me_a_example'],
  ['x"\r\n\u2028NEWLY RED', 'x____NEWLY_RED'],
  ['\u202eabc', '_abc'],
  ['x'.repeat(25), `${'x'.repeat(24)}…`],
])('the tag %j makes no link and no line', async (code, shown) => {
  const { admin } = await companyWithOneAsset();
  await admin.scan({ code }, { kind: 'unknown' });

  expect((await nextWeeksDigest(admin)).split('\n')).toContain(`- Tag "${shown}", 1 scan`);
});

test('a name stays on its line', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { name: 'Urn\n\nUNKNOWN TAGS' } });
  await reportMissing(admin, asset);

  expect(await nextWeeksDigest(admin)).toContain('- Urn UNKNOWN TAGS (BR-001)');
});

test('only active members who once scanned, and not for a week, have stopped', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.addMember({}, 'Nora Never');
  const former = await admin.addMember({}, 'Fred Former');
  for (const person of [scanner, former]) await person.scan(asset);
  await admin.editMember(former.member, { active: false });
  server.clock.daysAhead = 8;
  await admin.scan(asset, { scannedAt: server.clock.now() });

  const [mail] = await digestsQueuedFor(admin);

  expect(mail?.text.match(/.*last scan.*/g)).toEqual(['- Sam Scanner, last scan 8 days ago']);
});

test('a broken machine is counted, with how long it has waited', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { working: false, scannedAt: server.clock.now() });

  expect(await nextWeeksDigest(admin)).toContain(`1 machine out of order.

- Brewer (BR-001)
  Harbor Café · Front counter
  Reported 7 days ago`);
});

test('a machine that is due for maintenance is counted', async () => {
  const { admin } = await companyWithOneAsset({ asset: { category: 'Filter' } });
  const { id } = await categoryNamed(admin, 'Filter');
  await admin.edit(`/categories/${id}`, { serviceIntervalDays: 5 });

  expect(await nextWeeksDigest(admin)).toContain('DUE FOR MAINTENANCE\n1 machine due.');
});

test('a company with no service interval reads nothing of service', async () => {
  const { admin } = await companyWithOneAsset({ asset: { category: 'Filter', working: false } });

  expect(await nextWeeksDigest(admin)).not.toMatch(/service|maintenance/i);
});

test('a late task comes with its place and its date', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  await addTask(admin, location, { assetIds: [asset.id], dueOn: '2020-01-31' });

  expect(await nextWeeksDigest(admin)).toContain(`- Pick up Brewer
  Harbor Café · Front counter
  Due on 2020-01-31`);
});

test('a failed task has its reason on one line', async () => {
  const { admin, location } = await companyWithOneAsset();
  const task = await addTask(admin, location);
  await sendFailures(admin, [failureOf(task, { reason: 'Locked.\nNo key' })]);

  expect(await nextWeeksDigest(admin)).toContain('"Locked. No key"');
});
