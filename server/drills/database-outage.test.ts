import { describe, expect, test } from 'vitest';
import { callApi } from '../testing/call-api.ts';
import { blockTable } from '../testing/faults/block-table.ts';
import { runningDeployment } from '../testing/faults/deployment.ts';
import { brewerList, importForm, importList, previewList } from '../testing/imports.ts';
import { PASSWORD, scanOf } from '../testing/values.ts';

const UNAVAILABLE = {
  status: 503,
  body: {
    code: 'unavailable',
    message: "The server can't reach its database. Try again in a moment.",
  },
};

describe('while the database is away', () => {
  test('a read, a scan, a sign-in and an upload each get a 503 in plain words', async () => {
    const { server, admin } = await runningDeployment();
    server.relay.goAway();

    const replies = await Promise.all([
      admin.attempt('GET', '/assets'),
      admin.attempt('POST', '/scans', [scanOf({ code: 'BR-001' })]),
      admin.attempt('POST', '/auth/login', { email: admin.member.email, password: PASSWORD }),
      admin.attempt('POST', '/import', importForm('assets', brewerList(1))),
    ]);

    expect(replies).toEqual([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
  });

  test.each([
    ['a scan', '/scans', 'scans', [scanOf({ code: 'BR-001' })]],
    ['an upload', '/import', 'imports', importForm('assets', brewerList(1))],
  ])('%s that was half stored gets the same 503', async (_what, path, table, body) => {
    const { server, admin, db } = await runningDeployment();
    const block = await blockTable(db, table);
    const reply = admin.attempt('POST', path, body);
    await block.caughtWrite();

    server.relay.goAway();

    expect(await reply).toEqual(UNAVAILABLE);
  });

  test.each([
    ['refuses connections', 'goAway'],
    ['answers nothing at all', 'fallSilent'],
  ] as const)('and %s, the health check fails', async (_how, fault) => {
    const { server } = await runningDeployment();

    server.relay[fault]();

    expect(await callApi('GET', '/health')).toEqual(UNAVAILABLE);
  });
});

describe('once the database is back', () => {
  async function afterAnOutage() {
    const deployment = await runningDeployment();
    const { server } = deployment;
    server.relay.goAway();
    // With no request made, only the job workers can have met it.
    await expect.poll(() => server.log()).toContain('ECONNREFUSED');
    await server.relay.comeBack();
    return deployment;
  }

  test('an invite is mailed', async () => {
    const { admin, inbox } = await afterAnOutage();

    const { member } = await admin.invite();

    await expect.poll(() => inbox.mailTo(member.email)).toHaveLength(1);
  });

  test('an import is committed', async () => {
    const { admin } = await afterAnOutage();

    const result = await importList(admin, 'assets', brewerList(10));

    expect(result).toMatchObject({ state: 'done', committedRows: 10 });
  });
});

test('an import whose connection is cut again and again finishes unaided', async () => {
  const { server, admin, db } = await runningDeployment();
  const path = `/import/${(await previewList(admin, 'assets', brewerList(5000))).id}`;
  const block = await blockTable(db, 'assets');
  await admin.call('POST', `${path}/commit`);
  await block.caughtWrite();

  for (let cuts = 0; cuts < 4; cuts += 1) {
    await Promise.all([server.relay.swallowNextCommit(), block.lift()]);
    server.relay.cut();
  }

  await expect
    .poll(() => admin.get(path))
    .toMatchObject({ state: 'done', committedRows: 5000, rejectedRows: 0 });
  expect(await db.selectFrom('assets').select('id').execute()).toHaveLength(5000);
});
