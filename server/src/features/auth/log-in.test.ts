import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { blockTable } from '../../../testing/faults/block-table.ts';
import { server } from '../../../testing/server-of-this-file.ts';

test('a member who is being deactivated cannot start a session', async () => {
  const { admin, scanner } = await emptyCompany();
  const block = await blockTable(server.db, 'changes');
  const deactivation = admin.editMember(scanner.member, { active: false });
  await block.caughtWrite();

  const signIn = expect(scanner.signInAgain()).rejects.toThrow('Ask your administrator for access');
  await block.caughtQueries(2);
  await block.lift();

  await Promise.all([deactivation, signIn]);
});
