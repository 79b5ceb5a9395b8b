import { expect, onTestFinished, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { resetTokenOf } from '../../../testing/reset-token.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { clearExpired } from './clear-expired.ts';

test.each([
  ['sessions', 59, 61],
  ['passwordResets', 1, 2],
  ['wrongPasswords', 0, 1],
] as const)('%s are kept after %i days, and gone after %i', async (table, keptDays, goneDays) => {
  const { admin } = await emptyCompany();
  await resetTokenOf(admin);
  await callApi('POST', '/auth/login', { body: { email: admin.member.email, password: 'wrong' } });
  onTestFinished(() => {
    server.clock.daysAhead = 0;
  });

  async function rowsLeftAfter(days: number) {
    server.clock.daysAhead = days;
    await clearExpired(server);
    return server.db.selectFrom(table).select('expiresAt').execute();
  }

  expect(await rowsLeftAfter(keptDays)).not.toEqual([]);
  expect(await rowsLeftAfter(goneDays)).toEqual([]);
});
