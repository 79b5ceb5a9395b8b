import { expect, test } from 'vitest';
import { newCompanyLink } from '../../testing/companies.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { seedDemoCompany } from './seed-demo-company.ts';

test('a database that holds a real company gets no demo sign-ins', async () => {
  await newCompanyLink('Cascade Coffee', 'ada@example.com');

  await seedDemoCompany(server.db, server.config, server.clock.now());

  const members = await server.db.selectFrom('members').select('email').execute();
  expect(members).toEqual([{ email: 'ada@example.com' }]);
});
