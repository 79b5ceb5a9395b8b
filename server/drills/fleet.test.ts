import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyDeployment, type ApiProcess } from '../testing/faults/deployment.ts';
import { Fleet, type Phone } from '../testing/faults/fleet.ts';
import { scanHistoryOf } from '../testing/faults/scan-histories.ts';
import { importList } from '../testing/imports.ts';
import type { Person } from '../testing/person.ts';

const PHONES = 20;
const SCANS = 20_000;
const ASSETS = 500;

function listAssets(admin: Person) {
  return admin.listAllPages<AssetWithStatus>('/assets?sort=code&limit=200');
}

async function addAssets(admin: Person) {
  await admin.addLocation({ name: 'Depot' });
  const rows = Array.from({ length: ASSETS }, (_, index) => `BR-${index},Brewer,Depot`);
  await importList(admin, 'assets', ['Code,Name,Location', ...rows]);
  return listAssets(admin);
}

/** Deals the scans out in turn, so that all phones scan the same assets at the same time. */
async function addPhones(admin: Person, scans: Phone['queue']) {
  const phones: Phone[] = [];
  for (let phone = 0; phone < PHONES; phone += 1) {
    const { token } = await admin.addMember();
    phones.push({ token, queue: scans.filter((_, index) => index % PHONES === phone) });
  }
  return phones;
}

test('20,000 scans from 20 phones are each stored once, through kills and cut connections', async () => {
  const { db, start, addCompany } = await emptyDeployment();
  const servers: [ApiProcess, ApiProcess] = await Promise.all([start(), start()]);
  const admin = await addCompany();
  const assets = await addAssets(admin);
  const histories = assets.map((asset, index) => scanHistoryOf(asset, index, SCANS / ASSETS));
  const scans = histories.flatMap((history) => history.scans);
  const fleet = new Fleet(await addPhones(admin, scans), servers);

  async function kill(index: 0 | 1) {
    await servers[index].stop('SIGKILL');
    servers[index] = await start();
  }
  async function killAfterCommit(index: 0 | 1) {
    await servers[index].relay.swallowNextCommit();
    await kill(index);
  }
  async function cutAfterCommit(index: 0 | 1) {
    await servers[index].relay.swallowNextCommit();
    servers[index].relay.cut();
  }
  async function endConnections() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `.execute(db);
  }
  const faults = Object.entries({
    'the first is killed': () => kill(0),
    'the second is cut off': () => servers[1].relay.cut(),
    'PostgreSQL ends all connections': endConnections,
    'the second is killed between commit and reply': () => killAfterCommit(1),
    'the first is cut off between commit and reply': () => cutAfterCommit(0),
    'both are killed': () => Promise.all([kill(0), kill(1)]),
    'the first is cut off': () => servers[0].relay.cut(),
    'the first is killed between commit and reply': () => killAfterCommit(0),
    'the second is cut off between commit and reply': () => cutAfterCommit(1),
    'PostgreSQL ends all connections again': endConnections,
  });

  const scansPerFault = SCANS / faults.length;
  async function strike(name: string, fault: () => unknown) {
    await fleet.answered(scansPerFault / 4);
    const underWay = [...fleet.requestsUnderWay];
    await fault();
    expect(await Promise.all(underWay), `requests hit when ${name}`).toContain(null);
  }
  for (const [name, fault] of faults) {
    await Promise.all([fleet.send(scansPerFault / PHONES), strike(name, fault)]);
  }

  const stored = await db.selectFrom('scans').select('id').orderBy('id').execute();
  expect(stored.map(({ id }) => id)).toEqual(scans.map(({ clientId }) => clientId).toSorted());
  expect(new Set(fleet.results.map(({ outcome }) => outcome))).toEqual(
    new Set(['saved', 'duplicate']),
  );
  expect(await listAssets(admin)).toMatchObject(histories.map(({ outcome }) => outcome));
  for (const { url } of servers) expect((await fetch(`${url}/api/health`)).status).toBe(200);
});
