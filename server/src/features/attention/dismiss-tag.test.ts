import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';

const TAGS = '/attention/unknown-tags';

async function dismiss(admin: Person, code: string) {
  await admin.call('POST', `${TAGS}/dismiss`, { code });
}

test.each([
  ['an ordinary code', 'NEW-01'],
  ['an empty code', ''],
  ['a code of 7,000 characters', randomBytes(3500).toString('hex')],
])('dismissing %s takes only that tag off the list', async (_, code) => {
  const { admin, scanner } = await emptyCompany();
  await scanner.scan({ code });
  await scanner.scan({ code: 'OTHER' });

  await dismiss(admin, code);

  expect(await admin.list(TAGS)).toMatchObject([{ code: 'OTHER' }]);
});

test('a dismissed code stays away when it is scanned again, however it is read', async () => {
  const { admin, scanner } = await emptyCompany();
  await dismiss(admin, '012345678905');

  await scanner.scan({ code: '0012345678905' });

  expect(await admin.list(TAGS)).toEqual([]);
});

test("a dismissal does not hide another company's tag", async () => {
  const ours = await emptyCompany();
  const theirs = await emptyCompany();
  await theirs.scanner.scan({ code: 'NEW-01' });

  await dismiss(ours.admin, 'NEW-01');

  expect(await theirs.admin.list(TAGS)).toHaveLength(1);
});

test('an asset that is given a dismissed code still takes its scans', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' });
  await dismiss(admin, 'NEW-01');

  const asset = await admin.addAsset(location, { code: 'NEW-01' });

  expect(await admin.historyOf(asset)).toHaveLength(1);
});

test('a code dismissed twice is logged once', async () => {
  const { admin } = await emptyCompany();

  await dismiss(admin, 'NEW-01');
  await dismiss(admin, 'NEW-01');

  const log = await server.db
    .selectFrom('changes')
    .select('fields')
    .where('recordId', '=', admin.company.id)
    .where('memberId', '=', admin.member.id)
    .execute();
  expect(log).toEqual([{ fields: { dismissedTag: { from: null, to: 'NEW-01' } } }]);
});
