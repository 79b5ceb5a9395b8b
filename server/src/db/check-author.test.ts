import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../testing/companies.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { writeCompany } from './write.ts';

test.each([
  ['deactivated', { active: false }, 'Sign in to continue.'],
  ['given fewer grants', { canEdit: false }, 'Your permissions have just changed.'],
])('a member who was %s after being let through writes nothing', async (_what, change, refusal) => {
  const { admin } = await emptyCompany();
  const { member: letThrough } = await admin.addEditor();
  await admin.editMember(letThrough, change);

  const write = writeCompany(server, letThrough, () => Promise.resolve());

  await expect(write).rejects.toThrow(refusal);
});

test('a write has the settings that were saved after its request began', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  await admin.edit('/settings', { radiusMeters: 333 });

  const company = await writeCompany(server, scanner.member, (write) =>
    Promise.resolve(write.company),
  );

  expect(company.radiusMeters).toBe(333);
});
