import path from 'node:path';
import { expect, test } from 'vitest';
import { server } from '../../testing/server-of-this-file.ts';
import { parseConfig, PROJECT_ROOT } from './config.ts';

function parse(settings: NodeJS.ProcessEnv) {
  const { databaseUrl, sessionSecret } = server.config;
  return parseConfig({ DATABASE_URL: databaseUrl, SESSION_SECRET: sessionSecret, ...settings })
    .backup;
}

test("by default, backups are scheduled and go into the project's backups folder", () => {
  expect(parse({})).toMatchObject({
    isScheduled: true,
    folder: path.join(PROJECT_ROOT, 'backups'),
  });
});

test("the schedule's earlier name still turns it on", () => {
  expect(parse({ BACKUP_SCHEDULE: 'daily' })).toMatchObject({ isScheduled: true });
});

test.each([
  'backup@vault.example:/srv/tracking',
  'vault:tracking/',
  'vault:~/dumps',
  'me@[2001:db8::1]:dumps',
  '/mnt/second site',
])('%s is a target', (target) => {
  expect(parse({ BACKUP_TARGET: target })).toMatchObject({ target });
});

test.each([
  ['BACKUP_TARGET', 'vault.example'],
  ['BACKUP_TARGET', 'vault.example:'],
  ['BACKUP_TARGET', 'me:password@vault.example:dumps'],
  ['BACKUP_TARGET', 'rsync://vault.example/dumps'],
  ['BACKUP_TARGET', 'vault.example::dumps'],
  ['BACKUP_TARGET', '--delete:dumps'],
  ['BACKUP_TARGET', 'vault.example:my dumps'],
  ['BACKUP_TARGET', path.join(PROJECT_ROOT, 'backups/')],
  ['BACKUP_DIR', '~/dumps'],
  ['BACKUP_ALERT_EMAIL', 'operator'],
  ['BACKUP_SCHEDULE', 'weekly'],
  ['RSYNC_RSH', '-p 2222'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parse({ [name]: value })).toThrow(`Set ${name} to`);
});
