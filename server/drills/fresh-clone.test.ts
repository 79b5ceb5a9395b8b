import { exec } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cpSync, globSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { PROJECT_ROOT } from '../src/startup/config.ts';
import { sendCallsTo } from '../testing/faults/deployment.ts';
import { brewerList, importList } from '../testing/imports.ts';
import { databaseOfOrdinaryRole } from '../testing/ordinary-role.ts';
import { Person } from '../testing/person.ts';
import { startProcess } from '../testing/start-process.ts';

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

const clone = mkdtempSync(path.join(os.tmpdir(), 'fresh-clone-'));

const GENERATED_NAMES = ['node_modules', '.git', '.env', '.expo', 'test-results'];
const GENERATED_PATHS = ['backups', 'app/dist', 'app/android', 'app/ios'];

function isSource(file: string) {
  if (GENERATED_NAMES.includes(path.basename(file))) return false;
  return !GENERATED_PATHS.includes(path.relative(PROJECT_ROOT, file));
}

async function run(command: string, settings = {}) {
  const env = { ...process.env, ...settings, NODE_ENV: 'production' };
  const { stdout } = await promisify(exec)(command, { cwd: clone, env });
  return stdout.trim();
}

async function productionSettings({ isOwner }: { isOwner: boolean }) {
  return {
    DATABASE_URL: await databaseOfOrdinaryRole(cleanUp, { isOwner }),
    SESSION_SECRET: randomBytes(32).toString('hex'),
    NODE_ENV: 'production',
    // The developer's own would otherwise be inherited.
    SMTP_URL: '',
    BACKUP_DIR: '',
    BACKUP_TARGET: '',
  };
}

async function npmStart(changes = {}) {
  const settings = { ...(await productionSettings({ isOwner: true })), ...changes };
  const server = await startProcess('npm start', settings, clone);
  onTestFinished(() => server.stop());
  sendCallsTo(server);
  return { server, settings };
}

// A copy of the source files, so that changes not yet committed are tested too.
beforeAll(async () => {
  cpSync(PROJECT_ROOT, clone, { recursive: true, filter: isSource });
  await run('npm ci && npm run build');
});
afterAll(() => rmSync(clone, { recursive: true }));

test('a fresh clone serves the back office', async () => {
  const { server } = await npmStart();

  const page = await (await fetch(`${server.url}/equipment`)).text();
  const script = await fetch(`${server.url}${String(page.match(/\/_expo\/[^"]+\.js/))}`);

  expect(script.headers.get('Content-Type')).toContain('javascript');
});

test('a role that only owns its database can create a company and import its assets', async () => {
  const { settings } = await npmStart();

  const link = await run('npm run company:create -- --name Cafe --admin ada@example.com', settings);
  const result = await importList(await Person.fromInvite(link, 'Ada'), 'assets', brewerList(600));

  expect(result).toMatchObject({ state: 'done', committedRows: 600 });
});

test('that role can back its database up', async () => {
  await npmStart({ BACKUP_SCHEDULE: '' });

  await expect.poll(() => globSync('backups/*.dump', { cwd: clone })).toHaveLength(1);
});

test('a role that may not make tables is told to own the database', async () => {
  const settings = await productionSettings({ isOwner: false });

  await expect(run('npm start', settings)).rejects.toThrow(
    'make the user in DATABASE_URL its owner',
  );
});

test('without a build, both the log and the page say how to make one', async () => {
  const build = path.join(clone, 'app/dist');
  renameSync(build, `${build}-aside`);
  onTestFinished(() => renameSync(`${build}-aside`, build));

  const { server } = await npmStart();

  expect(server.log()).toContain('run `npm run build`');
  expect(await (await fetch(server.url)).text()).toContain('run `npm run build`');
});
