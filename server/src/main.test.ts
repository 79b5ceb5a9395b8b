import { execFile } from 'node:child_process';
import path from 'node:path';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { callApi } from '../testing/call-api.ts';
import { emptyCompany, newCompanyLink } from '../testing/companies.ts';
import { Person } from '../testing/person.ts';
import { server } from '../testing/server-of-this-file.ts';
import { daysAgo, NEW_PASSWORD, newEmail, tokenOf, urlWith } from '../testing/values.ts';

/** Runs a command to its end, with settings that are right but for those given. */
function run(file: string, settings: NodeJS.ProcessEnv = {}, args: string[] = []) {
  const env = {
    DATABASE_URL: server.config.databaseUrl,
    SESSION_SECRET: server.config.sessionSecret,
    HOST: '127.0.0.1',
    BACKUP_SCHEDULE: 'off',
    ...settings,
  };
  return new Promise<{ failed: boolean; stdout: string; stderr: string }>((resolve) => {
    const command = [path.join(import.meta.dirname, file), ...args];
    execFile(process.execPath, command, { env }, (error, stdout, stderr) => {
      resolve({ failed: error !== null, stdout: stdout.trim(), stderr: stderr.trim() });
    });
  });
}

describe('the server refuses to start, in one sentence,', () => {
  test.each([
    ['without a secret', { SESSION_SECRET: '' }, /^Set SESSION_SECRET to .*$/],
    ['with a short secret', { SESSION_SECRET: 'changeme' }, /^Set SESSION_SECRET to .*$/],
    ['with a made-up secret', { SESSION_SECRET: 'a'.repeat(32) }, /^Set SESSION_SECRET to .*$/],
    ['trusting every proxy', { TRUSTED_PROXIES: '0.0.0.0/0' }, /^Set TRUSTED_PROXIES to .*$/],
    [
      'with a backup folder that it cannot make',
      { BACKUP_SCHEDULE: 'daily', BACKUP_DIR: import.meta.filename },
      /^Set BACKUP_DIR to .*$/,
    ],
    ['on a taken port', { PORT: new URL(server.url).port }, /^Port \d+ is taken.*$/],
    [
      'when PostgreSQL is not there',
      { DATABASE_URL: urlWith(server.config.databaseUrl, 'host', import.meta.dirname) },
      /^Can't reach PostgreSQL.*$/,
    ],
    [
      'when PostgreSQL refuses the login',
      { DATABASE_URL: urlWith(server.config.databaseUrl, 'user', 'no_such_role') },
      /^PostgreSQL refused the login.*$/,
    ],
  ])('%s', async (_situation, settings, sentence) => {
    expect(await run('main.ts', settings)).toMatchObject({
      failed: true,
      stderr: expect.stringMatching(sentence),
    });
  });

  test('on a database from a newer version', async () => {
    await sql`insert into kysely_migration values ('999-next', ${daysAgo(0)})`.execute(server.db);
    const outcome = await run('main.ts');
    await sql`delete from kysely_migration where name = '999-next'`.execute(server.db);

    expect(outcome).toMatchObject({
      failed: true,
      stderr: expect.stringMatching(/^This database was upgraded by a newer version.*$/),
    });
  });
});

describe('company:create', () => {
  test("prints, as its last line, a link that makes the company's administrator", async () => {
    const args = ['--name', 'Cascade Coffee', '--admin', 'Ada@Example.com'];
    const { stdout } = await run('commands/create-company.ts', {}, args);

    const admin = await Person.fromInvite(stdout.split('\n').at(-1) ?? '', 'Ada');

    expect(admin).toMatchObject({
      member: { role: 'admin', email: 'ada@example.com' },
      company: { name: 'Cascade Coffee', scanIntervalDays: 30, radiusMeters: 300 },
    });
  });

  test('without an address says how it is used', async () => {
    expect(await run('commands/create-company.ts', {}, ['--name', 'Cascade'])).toMatchObject({
      failed: true,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});

describe('password:reset', () => {
  function runFor(email: string) {
    return run('commands/reset-password.ts', {}, ['--email', email]);
  }

  test('prints a link that resets the password', async () => {
    const { admin } = await emptyCompany();

    const { stdout } = await runFor(admin.member.email);

    const body = { token: tokenOf(stdout), password: NEW_PASSWORD };
    expect(await callApi('POST', '/auth/reset', { body })).toMatchObject({ status: 204 });
  });

  test('prints a fresh invite link for someone who never accepted', async () => {
    const email = newEmail();
    await newCompanyLink('Cascade Coffee', email);

    const { stdout } = await runFor(email);

    expect(await Person.fromInvite(stdout, 'Ada')).toMatchObject({
      member: { role: 'admin', email },
    });
  });

  test('does not bring back an invite that was cancelled', async () => {
    const { admin } = await emptyCompany();
    const { member } = await admin.invite();
    await admin.editMember(member, { active: false });

    expect(await runFor(member.email)).toMatchObject({
      failed: true,
      stderr: expect.stringContaining('has no login and no invite'),
    });
  });
});
