import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await nameLoggedActions(db);
  await joinImportFiles(db);
  await splitImportBlocks(db);
}

/** These actions used to be logged as edits, and told apart by the names of their fields. */
async function nameLoggedActions(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A value added to an enum cannot be used in the same transaction, so the type is replaced.
    alter type change_action rename to old_change_action;
    create type change_action as enum (
      'created', 'edited', 'deleted', 'restored',
      'acceptedInvite', 'renewedInvite', 'setPassword',
      'dismissedTag', 'dismissedFind', 'dismissedVisit',
      'issuedCodes', 'filedYear', 'reopenedYear',
      'backdatedMove', 'redatedMove', 'removedMove'
    );

    alter table changes alter action type change_action using (case
      when action <> 'edited' then action::text
      when member_id = record_id and fields -> 'name' -> 'from' = 'null' then 'acceptedInvite'
      when fields ? 'inviteLink' then 'renewedInvite'
      when fields ? 'password' then 'setPassword'
      when fields ? 'dismissedTag' then 'dismissedTag'
      when fields ? 'dismissedFind' then 'dismissedFind'
      when fields ? 'dismissedVisit' then 'dismissedVisit'
      when fields ? 'issuedCodes' then 'issuedCodes'
      when fields ? 'filedYear' then 'filedYear'
      when fields ? 'reopenedYear' then 'reopenedYear'
      when fields ? 'movedTo' then 'backdatedMove'
      when fields ? 'redatedMoveTo' then 'redatedMove'
      when fields ? 'removedMoveTo' then 'removedMove'
      else 'edited'
    end)::change_action;
    -- With cascade, because a temporary table of migration 014 may still use it.
    drop type old_change_action cascade;
    analyze changes;
  `.execute(db);
}

async function joinImportFiles(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table imports add file bytea;
    -- Compressing a file that is kept for only a week would slow its upload by seconds.
    alter table imports alter file set storage external;

    update imports set file = (
      select coalesce(string_agg(bytes, '' order by start), '') from import_slices
      where (company_id, import_id) = (imports.company_id, imports.id)
    );
    alter table imports alter file set not null;
    drop table import_slices;
  `.execute(db);
}

async function splitImportBlocks(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table import_rows (
      company_id uuid not null,
      import_id uuid not null,
      -- Counts from 1 with no gaps, unlike the spreadsheet's row number.
      position integer not null,
      outcome row_outcome not null,
      content json not null,
      primary key (company_id, import_id, position),
      foreign key (company_id, import_id) references imports on delete cascade
    );
    create index import_rows_rejected on import_rows (company_id, import_id, position)
      where outcome = 'rejected';

    insert into import_rows (company_id, import_id, position, outcome, content)
    select company_id, import_id, first_position + ordinality - 1,
      -- The ->> operator would fail on a row that holds a character which text cannot.
      substring(content::text from '"outcome":"([a-z]+)"')::row_outcome,
      content
    from import_blocks, json_array_elements(rows::json) with ordinality as block (content);
    drop table import_blocks;
  `.execute(db);
}
