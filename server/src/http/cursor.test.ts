import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../testing/companies.ts';

test('paging skips nothing after a row whose sort key starts with a space', async () => {
  const { admin, location } = await companyWithOneAsset();
  // Names are sorted without their accents, which leaves this one as " urn".
  await admin.addAsset(location, { name: '\u0301 Urn' });

  expect(await admin.listAllPages('/assets?sort=name&limit=1')).toHaveLength(2);
});
