import { HIGHEST_LABEL_NUMBER } from '@tracking/domain/label-code';
import type { LabelRun } from '@tracking/domain/schemas/label';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { codesOn, print } from '../../../testing/printed-pages.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { writeCompany } from '../../db/write.ts';
import { issueRun } from './issue-run.ts';

const TWO_CODES = { stock: 'dymo-30334', symbology: 'qr', prefix: 'CC', count: 2 };
const WITHOUT_THE_SECOND = { count: 2, firstCode: 'CC-000001', lastCode: 'CC-000003' };

function issue(person: Person, changes: object = {}) {
  return person.call<LabelRun>('POST', '/labels/runs', { ...TWO_CODES, ...changes });
}

function pdfPath(run: LabelRun, fromCode = '') {
  return `/labels/runs/${run.id}/pdf?stock=dymo-30334&symbology=qr&fromCode=${fromCode}`;
}

async function scanStickers(person: Person, run: LabelRun, fromCode?: string) {
  const pages = await print(await person.get<Buffer>(pdfPath(run, fromCode)));
  return (await Promise.all(pages.map(codesOn))).flat();
}

test('a run gives the same stickers each time it is downloaded', async () => {
  const { admin } = await emptyCompany();
  const run = await issue(admin);

  const first = await scanStickers(admin, run);
  const second = await scanStickers(admin, run);

  expect(first).toEqual(['CC-000001', 'CC-000002']);
  expect(second).toEqual(first);
});

test('after a paper jam, a run is downloaded from the first spoiled code on', async () => {
  const { admin } = await emptyCompany();
  const run = await issue(admin, { count: 3 });

  expect(await scanStickers(admin, run, 'cc-000002')).toEqual(['CC-000002', 'CC-000003']);
});

test('a download from a code outside the run is refused', async () => {
  const { admin } = await emptyCompany();

  const reply = await admin.attempt('GET', pdfPath(await issue(admin), 'CC-000009'));

  expect(reply.body.fields).toEqual({ fromCode: 'This code is not in the run.' });
});

test('the next run goes on from the last, however its prefix is typed', async () => {
  const { admin } = await emptyCompany();
  await issue(admin);

  expect(await issue(admin, { prefix: ' cc- ' })).toMatchObject({ firstCode: 'CC-000003' });
});

test("a run passes over an asset's code", async () => {
  const { admin } = await companyWithOneAsset({ asset: { code: 'cc-000002' } });

  expect(await issue(admin)).toMatchObject(WITHOUT_THE_SECOND);
});

test("a run passes over a deleted asset's code", async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { code: 'CC-000002' } });
  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await issue(admin)).toMatchObject(WITHOUT_THE_SECOND);
});

test('a run passes over a code that an asset had before its present one', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { code: 'cc-000002' } });
  await admin.edit(`/assets/${asset.id}`, { code: 'BR-001' });

  expect(await issue(admin)).toMatchObject(WITHOUT_THE_SECOND);
});

test('a run passes over a code that was scanned as an unknown tag', async () => {
  const { admin, scanner } = await emptyCompany();
  await scanner.scan({ code: ']Q1CC-000002\r\n' });

  expect(await issue(admin)).toMatchObject(WITHOUT_THE_SECOND);
});

test('a run passes over a dismissed code, which the inbox would never show', async () => {
  const { admin } = await emptyCompany();
  await admin.call('POST', '/attention/unknown-tags/dismiss', { code: 'CC-000002' });

  expect(await issue(admin)).toMatchObject(WITHOUT_THE_SECOND);
});

test("another company's codes take none away", async () => {
  const other = await companyWithOneAsset({ asset: { code: 'CC-000002' } });
  await issue(other.admin);
  const { admin } = await emptyCompany();

  expect(await issue(admin)).toMatchObject({ firstCode: 'CC-000001', lastCode: 'CC-000002' });
});

test('runs issued at the same time share no code', async () => {
  const { admin } = await emptyCompany();

  // Not over HTTP, where each request's proof would space them out.
  const issueTwo = () => writeCompany(server, admin.member, (write) => issueRun(write, 'CC', 2));
  await Promise.all([issueTwo(), issueTwo(), issueTwo()]);

  expect(await admin.listAllPages('/labels/runs?limit=2')).toMatchObject([
    { firstCode: 'CC-000005', lastCode: 'CC-000006' },
    { firstCode: 'CC-000003', lastCode: 'CC-000004' },
    { firstCode: 'CC-000001', lastCode: 'CC-000002' },
  ]);
});

test.each([
  ['too many codes', { count: 1001 }, 'count'],
  ['a prefix with other signs', { prefix: 'C%' }, 'prefix'],
  ['codes too long for the label', { prefix: 'COFFEEMAKERS', symbology: 'code128' }, 'code'],
])('a request for %s is refused, and issues none', async (_, changes, field) => {
  const { admin } = await emptyCompany();

  const reply = await admin.attempt('POST', '/labels/runs', { ...TWO_CODES, ...changes });

  expect(reply.body.fields).toHaveProperty(field);
  expect(await admin.list('/labels/runs')).toEqual([]);
});

test('a prefix that has run out of numbers is refused', async () => {
  const { admin } = await emptyCompany();
  const { id } = await issue(admin);
  const lastNumber = HIGHEST_LABEL_NUMBER - 1;
  await server.db.updateTable('labelRuns').set({ lastNumber }).where('id', '=', id).execute();

  const reply = await admin.attempt('POST', '/labels/runs', TWO_CODES);

  expect(reply.body.message).toBe('This prefix has too few codes left. Choose another.');
});

describe('after a restore', () => {
  function noteRestore({ member }: Person) {
    return writeCompany(server, member, ({ db, companyId, seq: changeSeq, now: restoredTo }) =>
      db.insertInto('restores').values({ companyId, changeSeq, restoredTo }).execute(),
    );
  }

  test.each([
    ['that was in use', 'CC'],
    ['that the backup does not know', 'NEW'],
  ])('a prefix %s gets numbers of nine digits', async (_which, prefix) => {
    const { admin } = await emptyCompany();
    await issue(admin);
    await noteRestore(admin);

    const { firstCode } = await issue(admin, { prefix });

    expect(firstCode).toMatch(new RegExp(`^${prefix}-\\d{6}001$`));
  });

  test('the second run goes on from the first', async () => {
    const { admin } = await emptyCompany();
    await noteRestore(admin);
    const { firstCode } = await issue(admin);

    expect(await issue(admin)).toMatchObject({ firstCode: firstCode.replace(/1$/, '3') });
  });

  test('no run is issued whose longer codes would not scan', async () => {
    const { admin } = await emptyCompany();
    const choices = { ...TWO_CODES, symbology: 'code128', prefix: 'CASCADES' };
    await issue(admin, choices);
    await noteRestore(admin);

    const reply = await admin.attempt('POST', '/labels/runs', choices);

    expect(JSON.stringify(reply.body)).toContain('is too long to scan');
  });
});

test('a run is logged under whoever made it', async () => {
  const { admin } = await emptyCompany();

  await issue(await admin.addEditor());

  const [change] = await admin.list('/changes');
  expect(change).toMatchObject({
    memberName: 'Eddie Editor',
    fields: { issuedCodes: { to: 'CC-000001 to CC-000002' } },
  });
});
