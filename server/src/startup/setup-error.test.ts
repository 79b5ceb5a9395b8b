import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const DATABASE_URL = 'postgresql://tracking:db-secret@localhost/tracking';
const THROW = `throw Object.assign(new Error('No ${DATABASE_URL}'), { detail: 'a whole row' })`;

test.each([
  ['as it starts', THROW],
  ['later on', `setImmediate(() => { ${THROW} })`],
])('a command that crashes %s prints its error without secrets', (_when, work) => {
  const script = `import { runCommand } from './setup-error.ts'; runCommand(async () => { ${work} })`;

  const { status, stderr } = spawnSync(process.execPath, ['--eval', script], {
    cwd: import.meta.dirname,
    env: { DATABASE_URL },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('No postgresql://tracking:[hidden]@localhost/tracking');
  expect(stderr).not.toMatch(/db-secret|a whole row/);
});
