import { sql, type Kysely } from 'kysely';

/** Keeps what each import did, so that it can be undone. Earlier imports have no such record. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type import_state add value 'undoing';
    alter type import_state add value 'undoFailed';
    alter type import_state add value 'undone';
    alter type change_action add value 'undidImport';

    alter table imports
      -- When its commit first began. Null for an import that cannot be undone.
      add committed_at timestamptz,
      add undone_by uuid,
      add removed_records integer not null default 0,
      add restored_records integer not null default 0,
      add foreign key (company_id, undone_by) references members;

    -- An undo deletes a row of these two tables once it has taken that row's work back.
    create table import_creations (
      company_id uuid not null,
      import_id uuid not null,
      record_type record_type not null,
      record_id uuid not null,
      -- A hash of the record as the import left it.
      fingerprint text not null,
      -- How many scans of an unknown tag the asset took over.
      adopted_scans integer not null,
      primary key (company_id, import_id, record_type, record_id),
      foreign key (company_id, import_id) references imports on delete cascade
    );

    create table import_edits (
      company_id uuid not null,
      import_id uuid not null,
      record_type record_type not null,
      record_id uuid not null,
      -- Only the values that the import changed.
      before jsonb not null,
      after jsonb not null,
      primary key (company_id, import_id, record_type, record_id),
      foreign key (company_id, import_id) references imports on delete cascade
    );
  `.execute(db);
}
