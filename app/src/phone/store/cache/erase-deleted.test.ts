import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { Handset } from '../../../../testing/handset.ts';
import { openNodeSqlite } from '../../../../testing/node-sqlite.ts';
import { SQL_SETTINGS } from '../../device/sql-settings.ts';
import { rawSql } from '../../device/sql.ts';

const COST_CENTS = 987_654_321;

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'phone-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

/** An editor's phone, whose lists are in a real file with the app's own settings. */
async function phoneWithCost() {
  const { admin } = await companyWithOneAsset({ asset: { costCents: COST_CENTS } });
  const editor = await admin.addMember({ canEdit: true });
  const cacheDb = openNodeSqlite(join(folder, 'cache.sqlite'));
  for (const setting of SQL_SETTINGS) await cacheDb.read(rawSql(setting));
  const phone = new Handset(cacheDb);
  await phone.signIn(editor);
  expect(filesWithCost()).not.toEqual([]);
  return { phone, demote: () => admin.editMember(editor.member, { canEdit: false }) };
}

/** A cost is stored as text in the record, and as a number in a column and an index. */
function filesWithCost(): string[] {
  const forms = [Buffer.from(String(COST_CENTS)), Buffer.from(COST_CENTS.toString(16), 'hex')];
  return readdirSync(folder).filter((name) => {
    const bytes = readFileSync(join(folder, name));
    return forms.some((form) => bytes.includes(form));
  });
}

test('a sign-out leaves no cost in the bytes of the file or its log', async () => {
  const { phone } = await phoneWithCost();

  await phone.signOut();

  expect(filesWithCost()).toEqual([]);
});

test('a demotion leaves no cost in the bytes of the file or its log', async () => {
  const { phone, demote } = await phoneWithCost();
  await demote();

  await phone.refresh();

  expect(filesWithCost()).toEqual([]);
});

test('erasing that failed is done at the next download', async () => {
  const { phone, demote } = await phoneWithCost();
  const workingRead = phone.cacheDb.read.bind(phone.cacheDb);
  phone.cacheDb.read = (statement) =>
    statement.text === 'vacuum' ? Promise.reject(new Error('Disk full')) : workingRead(statement);
  await demote();
  await phone.refresh();
  expect(filesWithCost()).not.toEqual([]);
  phone.cacheDb.read = workingRead;

  await phone.refresh();

  expect(filesWithCost()).toEqual([]);
});
