import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { callApi } from '../testing/call-api.ts';
import { blockTable } from '../testing/faults/block-table.ts';
import { emptyDeployment, sendCallsTo } from '../testing/faults/deployment.ts';
import { brewerList, previewList } from '../testing/imports.ts';

async function startedAtOnce() {
  const deployment = await emptyDeployment();
  const servers = await Promise.all([deployment.start(), deployment.start(), deployment.start()]);
  return { ...deployment, servers, admin: await deployment.addCompany() };
}

describe('three processes started at once on an empty database', () => {
  test('run each migration once', async () => {
    const { db } = await startedAtOnce();

    const { rows } = await sql`select name from kysely_migration order by name`.execute(db);

    const files = readdirSync(new URL('../src/db/migrations', import.meta.url));
    expect(rows).toEqual(files.map((file) => ({ name: file.replace('.ts', '') })));
  });

  test('make each queue once', async () => {
    const { db } = await startedAtOnce();

    const { rows } = await sql`
      select name from pgboss.queue where name in ('commit-import', 'mail') order by name
    `.execute(db);

    expect(rows).toEqual([{ name: 'commit-import' }, { name: 'mail' }]);
  });

  test('mail each invite once', async () => {
    const { servers, admin, inbox } = await startedAtOnce();
    const invites = await Promise.all(Array.from({ length: 15 }, () => admin.invite()));
    function countMails() {
      return invites.map(({ member }) => inbox.mailTo(member.email).length);
    }

    await expect.poll(countMails).not.toContain(0);
    // A second copy would be under way by now, and stopping lets it arrive.
    await Promise.all(servers.map((server) => server.stop()));

    expect(countMails()).toEqual(invites.map(() => 1));
  });

  test('commit an import once, though each is asked to', async () => {
    const { servers, admin, db } = await startedAtOnce();
    const path = `/import/${(await previewList(admin, 'assets', brewerList(3000))).id}`;

    const block = await blockTable(db, 'company_counters');
    for (const server of servers) {
      sendCallsTo(server);
      await admin.call('POST', `${path}/commit`);
    }
    await block.caughtWrite(servers.length);
    await block.lift();

    await expect
      .poll(() => admin.get(path))
      .toMatchObject({ state: 'done', committedRows: 3000, rejectedRows: 0 });
    expect(await db.selectFrom('placements').select('assetId').execute()).toHaveLength(3000);
  });

  test('share one allowance of wrong passwords', async () => {
    const { servers, admin } = await startedAtOnce();
    const body = { email: admin.member.email, password: 'not the password' };

    const statuses = [];
    for (const server of [...servers, ...servers, ...servers, ...servers]) {
      sendCallsTo(server);
      statuses.push((await callApi('POST', '/auth/login', { body })).status);
    }

    expect(statuses).toEqual([...Array.from({ length: 10 }, () => 401), 429, 429]);
  });
});
