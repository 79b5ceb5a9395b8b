import type { LoggedChange } from '@tracking/domain/schemas/history';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Database } from '../src/db/database.ts';
import { startUpgradedServer } from '../testing/format-1/upgraded-server.ts';
import { rowsOf } from '../testing/imports.ts';

const PREVIEWED_ID = '51c08c34-c2a6-49b3-97ca-fd2b22b63098';
const RUNNING_ID = 'e7715c2b-479d-4e24-b22e-02400cdbd762';
const DONE_ID = '5515fb47-9597-440b-8c9b-54b8af75cb26';

/** The field of a logged edit, and the action that it stood for. */
const ACTION_BY_FIELD = {
  inviteLink: 'renewedInvite',
  password: 'setPassword',
  dismissedTag: 'dismissedTag',
  issuedCodes: 'issuedCodes',
  filedYear: 'filedYear',
  reopenedYear: 'reopenedYear',
  movedTo: 'backdatedMove',
  costCents: 'edited',
};

async function splitPreviewedFile(db: Database): Promise<void> {
  await sql`
    with whole as (select * from import_slices where import_id = ${PREVIEWED_ID}),
    head as (update import_slices set bytes = substring(bytes for 12) where import_id = ${PREVIEWED_ID})
    insert into import_slices select company_id, import_id, 12, substring(bytes from 13) from whole
  `.execute(db);
}

/** Gives the running import a second block, and has it stop after the first. */
async function extendRunningImport(db: Database): Promise<void> {
  const rows = [
    { row: 3, cells: ['Inn'], values: { accountName: 'Inn' }, errors: {}, outcome: 'new' },
    { row: 4, cells: ['"outcome":"new"\0'], values: {}, errors: {}, outcome: 'rejected' },
  ];
  await sql`
    with running as (
      update imports set new_rows = 2, rejected_rows = 1, committed_rows = 1, committed_position = 1
      where id = ${RUNNING_ID} returning company_id, id
    )
    insert into import_blocks
    select company_id, id, 2, 3, '{new,rejected}', ${JSON.stringify(rows)} from running
  `.execute(db);
}

async function logActionsAsEdits(db: Database): Promise<void> {
  await sql`
    insert into changes (company_id, changed_at, record_type, record_id, action, fields)
    select id, now(), 'company', id, 'edited', jsonb_build_object(field, '{"from": null, "to": 1}'::jsonb)
    from companies, unnest(${Object.keys(ACTION_BY_FIELD)}::text[]) as field
  `.execute(db);
}

const { admin } = await startUpgradedServer([
  splitPreviewedFile,
  extendRunningImport,
  logActionsAsEdits,
]);
const changes = await admin.listAllPages<LoggedChange>('/changes?limit=200');

test('a file that was stored in slices can be previewed again', async () => {
  await admin.call('PUT', `/import/${PREVIEWED_ID}`, { updateExisting: true });

  expect(await rowsOf(admin, { id: PREVIEWED_ID })).toMatchObject([
    { values: { code: 'PREVIEWED', name: 'Grinder' } },
  ]);
});

test('an import that had stopped half-way goes on from there', async () => {
  await expect.poll(() => admin.get(`/import/${RUNNING_ID}`)).toMatchObject({ state: 'done' });

  expect(await admin.list('/accounts?q=Inn')).toMatchObject([{ name: 'Inn' }]);
  expect(await admin.list('/accounts?q=Quayside')).toEqual([]);
});

test('a row keeps its outcome, whatever its cells hold', async () => {
  expect(await admin.list(`/import/${RUNNING_ID}/rows?outcome=rejected`)).toMatchObject([
    { row: 4 },
  ]);
});

test('a finished import still lists its rejected rows', async () => {
  expect(await admin.list(`/import/${DONE_ID}/rows?outcome=rejected`)).toMatchObject([
    { row: 3, errors: { code: { message: 'Duplicate of row 2.' } } },
  ]);
});

test.each(Object.entries(ACTION_BY_FIELD))('a logged edit of %s is now %s', (field, action) => {
  expect(changes.find(({ fields }) => field in fields)).toMatchObject({ action });
});

test("a member's first name is now an accepted invite", () => {
  const acceptance = changes.find(
    ({ recordId, fields }) => recordId === admin.member.id && fields.name,
  );

  expect(acceptance).toMatchObject({ action: 'acceptedInvite' });
});
