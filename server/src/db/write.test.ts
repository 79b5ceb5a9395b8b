import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { writeCompany } from './write.ts';

test("many writers waiting on one company's counter hold up no other company", async () => {
  const busy = await emptyCompany();
  const other = await emptyCompany();
  const slowWork = Promise.withResolvers<void>();
  const writes = Array.from({ length: 50 }, () =>
    writeCompany(server, busy.admin.member, () => slowWork.promise),
  );

  const reply = await other.admin.attempt('POST', '/accounts', { name: 'Pier Diner' });
  slowWork.resolve();
  await Promise.all(writes);

  expect(reply.status).toBe(200);
});
