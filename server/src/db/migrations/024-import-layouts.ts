import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- How a company had a file read. It outlives the import, for the next file with those headers.
    create table import_layouts (
      company_id uuid not null references companies,
      kind import_kind not null,
      headers_key text not null,
      used_at timestamptz not null,
      layout json not null,
      primary key (company_id, kind, headers_key)
    );

    -- An earlier preview learns its header row and its left-out columns when it is next changed.
    -- It is edited as text, because it may hold a character that jsonb cannot.
    update imports set preview = replace(
      preview::text,
      '"choices":{',
      '"headerRow":1,"topRows":[],"leftOutColumns":[],"extraFields":[],"isRemembered":false,'
        || '"choices":{"headerRow":null,'
    )::json;
  `.execute(db);
}
