import type { SentInvite } from '@tracking/domain/schemas/auth';
import type { LabelRun } from '@tracking/domain/schemas/label';
import type { RestoreNotice } from '@tracking/domain/schemas/restore';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { systemClock } from '../src/adapters/system-clock.ts';
import { createResetLink } from '../src/features/auth/request-reset.ts';
import { sendDigestIfDue } from '../src/features/digest/send-digest.ts';
import { callApi } from '../testing/call-api.ts';
import { createAdmin } from '../testing/create-admin.ts';
import { brewerList, previewList } from '../testing/imports.ts';
import type { Person } from '../testing/person.ts';
import { createHost, type Host } from '../testing/restores/host.ts';
import { BREWER } from '../testing/tax.ts';
import { daysAgo, metersNorthOf, PIN, tokenOf } from '../testing/values.ts';

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

async function hostWithCompany() {
  const host = await createHost(cleanUp);
  const server = await host.start();
  return { host, server, admin: await createAdmin(host.db, host.config) };
}

async function hostRestoredFrom(file: string) {
  const host = await createHost(cleanUp);
  await host.restore(file);
  await host.start();
  return host;
}

describe('a server restored from the off-site copy', () => {
  const VIEWS = ['/assets', '/scans', '/kpis', '/tax?year=2024', '/tax?year=2025'];
  const viewsBefore = new Map<string, unknown>();
  let old: { admin: Person; scanner: Person; cursor: string; invite: string; reset: string };
  let admin: Person;

  async function addBrewerOfEachLight(owner: Person) {
    const account = await owner.addAccount({ annualRevenueCents: 900_000 });
    const location = await owner.addLocation({ accountId: account.id, useTaxRate: 8.875 });
    await owner.scan(await owner.addAsset(location, BREWER));
    await owner.scan(await owner.addAsset(location, BREWER), { at: metersNorthOf(PIN, 5000) });
    await owner.addAsset(location, BREWER);
  }

  beforeAll(async () => {
    const { host, server, admin: oldAdmin } = await hostWithCompany();
    const scanner = await oldAdmin.addMember();
    await addBrewerOfEachLight(oldAdmin);
    await oldAdmin.call('POST', '/tax/filings', { year: 2024 });
    const loginId = String(scanner.member.authUserId);
    const reset = await createResetLink({ ...host, clock: systemClock }, loginId);
    const { link: invite } = await oldAdmin.invite();
    const { cursor } = await oldAdmin.get<SyncPage>('/sync');
    old = { admin: oldAdmin, scanner, cursor, invite, reset };
    for (const view of VIEWS) viewsBefore.set(view, await oldAdmin.get(view));
    const file = await host.backUp();
    await server.stop('SIGKILL');

    await hostRestoredFrom(file);
    admin = await oldAdmin.signInAgain();
  });

  test('takes the same passwords', async () => {
    expect((await old.scanner.signInAgain()).member).toEqual(old.scanner.member);
  });

  test.each(VIEWS)('gives the same %s', async (view) => {
    expect(await admin.get(view)).toEqual(viewsBefore.get(view));
  });

  test('refuses a token from before', async () => {
    expect(await old.admin.attempt('GET', '/me')).toMatchObject({ status: 401 });
  });

  test.each(['invite', 'reset'] as const)('refuses the %s link from before', async (kind) => {
    const body = { token: tokenOf(old[kind]) };

    const reply = await callApi('POST', `/auth/${kind}/describe`, { body });

    expect(reply.body.code).toBe(`${kind}_not_valid`);
  });

  test('resets a sync cursor from before', async () => {
    expect(await admin.get(`/sync?cursor=${old.cursor}`)).toMatchObject({ reset: true });
  });

  test('has the restore in its change log', async () => {
    const [latest] = await admin.list('/changes');

    expect(latest).toMatchObject({ action: 'restored', recordType: 'company', memberName: null });
  });
});

describe('the notice of a restore', () => {
  let host: Host;
  let admins: { first: Person; second: Person };
  let lastWork: { from: string; to: string };

  beforeAll(async () => {
    const { host: oldHost, server, admin } = await hostWithCompany();
    const second = await admin.addMember({ role: 'admin' });
    const from = daysAgo(0);
    await admin.scan({ code: 'NEW-01' });
    lastWork = { from, to: daysAgo(0) };
    const file = await oldHost.backUp();
    await server.stop('SIGKILL');

    host = await hostRestoredFrom(file);
    admins = { first: await admin.signInAgain(), second: await second.signInAgain() };
  });

  test('gives the time of the last work that the backup holds', async () => {
    const { restoredTo } = await admins.first.get<RestoreNotice>('/restore-notice');

    expect(restoredTo).toSatisfy((time) => time >= lastWork.from && time <= lastWork.to);
  });

  test('is dismissed by each administrator for themselves', async () => {
    await admins.second.call('DELETE', '/restore-notice');

    expect(await admins.second.get('/restore-notice')).toEqual({ restoredTo: null });
    expect(await admins.first.get('/restore-notice')).toEqual({ restoredTo: expect.any(String) });
  });

  test('is mailed to each administrator once, however many processes start', async () => {
    await host.start();

    await expect.poll(() => countWaitingMail(host)).toBe(0);
    for (const { member } of Object.values(admins)) {
      const mails = host.inbox.mailTo(member.email);
      expect(mails.filter(({ subject }) => subject.includes('restored'))).toMatchObject([
        { text: expect.stringContaining('deactivated since then is active again') },
      ]);
    }
  });
});

describe('of the work that was under way at the backup', () => {
  let host: Host;
  let admin: Person;
  let invite: SentInvite;
  let importId: string;

  beforeAll(async () => {
    const { host: oldHost, server, admin: oldAdmin } = await hostWithCompany();
    oldHost.inbox.isDown = true;
    invite = await oldAdmin.invite();
    await oldAdmin.addAsset(await oldAdmin.addLocation());
    importId = (await previewList(oldAdmin, 'assets', brewerList(3))).id;
    await server.stop('SIGKILL');
    const justBegun = { state: 'running', committedBy: oldAdmin.member.id } as const;
    await oldHost.db.updateTable('imports').set(justBegun).execute();
    // Old enough for this week's digest to be due.
    await oldHost.db
      .updateTable('companies')
      .set({ createdAt: daysAgo(30) })
      .execute();

    host = await hostRestoredFrom(await oldHost.backUp());
    admin = await oldAdmin.signInAgain();
  });

  test('queued mail is dropped', async () => {
    await expect.poll(() => countWaitingMail(host)).toBe(0);

    expect(host.inbox.mailTo(invite.member.email)).toEqual([]);
  });

  test("this week's digest is not mailed again", async () => {
    const mailQueue = { start: vi.fn(), add: vi.fn() };

    await sendDigestIfDue({ ...host, clock: systemClock, mailQueue }, admin.company);

    await expect.poll(() => countWaitingMail(host)).toBe(0);
    expect(mailQueue.add).not.toHaveBeenCalled();
    expect(host.inbox.mailTo(admin.member.email)).toMatchObject([
      { subject: expect.stringContaining('restored') },
    ]);
  });

  test('an import is finished', async () => {
    await expect
      .poll(() => admin.get(`/import/${importId}`))
      .toMatchObject({ state: 'done', committedRows: 3 });
  });
});

test('two restores of one dump issue different label codes', async () => {
  async function firstCodeOfRun(person: Person) {
    const choices = { prefix: 'CC', count: 2, stock: 'avery-5160', symbology: 'qr' };
    return (await person.call<LabelRun>('POST', '/labels/runs', choices)).firstCode;
  }
  const { host, server, admin } = await hostWithCompany();
  await firstCodeOfRun(admin);
  await server.stop('SIGKILL');
  const dump = await host.backUp();

  await hostRestoredFrom(dump);
  const first = await firstCodeOfRun(await admin.signInAgain());
  await hostRestoredFrom(dump);
  const second = await firstCodeOfRun(await admin.signInAgain());

  expect(second).not.toBe(first);
});

async function countWaitingMail({ db }: Host) {
  const waiting = sql`select from pgboss.job where name = 'mail' and state <> 'completed'`;
  return (await waiting.execute(db)).rows.length;
}
