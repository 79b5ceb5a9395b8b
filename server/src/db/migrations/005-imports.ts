import { sql, type Kysely } from 'kysely';

// Text from a file is kept as json, which unlike text and jsonb can hold any character.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type import_kind as enum ('assets', 'accounts', 'locations');
    create type import_state as enum ('preview', 'running', 'done', 'failed');
    create type row_outcome as enum ('new', 'updated', 'unchanged', 'rejected');

    create table imports (
      company_id uuid not null references companies,
      id uuid not null,
      kind import_kind not null,
      file_name text not null,
      encoding text not null,
      created_at timestamptz not null,
      state import_state not null default 'preview',
      committed_by uuid,
      -- The choices that the preview was made with, and what it found out about the whole file.
      preview json,
      first_errors json not null default '[]',
      new_rows integer not null default 0,
      updated_rows integer not null default 0,
      unchanged_rows integer not null default 0,
      rejected_rows integer not null default 0,
      committed_rows integer not null default 0,
      -- The commit has dealt with every row up to this position.
      committed_position integer not null default 0,
      primary key (company_id, id),
      foreign key (company_id, committed_by) references members
    );

    -- The file, in slices, because bytes take several times their room on the way in and out.
    create table import_slices (
      company_id uuid not null,
      import_id uuid not null,
      start integer not null,
      bytes bytea not null,
      primary key (company_id, import_id, start),
      foreign key (company_id, import_id) references imports on delete cascade
    );

    -- The previewed rows, in blocks, which are far quicker to store than single rows.
    create table import_blocks (
      company_id uuid not null,
      import_id uuid not null,
      first_position integer not null,
      last_position integer not null,
      -- The outcomes that occur among its rows.
      outcomes row_outcome[] not null,
      -- JSON. As text, it is spared a pass through PostgreSQL's parser.
      rows text not null,
      primary key (company_id, import_id, last_position),
      foreign key (company_id, import_id) references imports on delete cascade
    );

    -- Uncompressed, both are stored sooner.
    alter table import_slices alter bytes set storage external;
    alter table import_blocks alter rows set storage external;
  `.execute(db);
}
