import { sql, type Kysely } from 'kysely';

interface Named {
  companyId: string;
  id: string;
  nameKey: string;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addRemovedRecords(db);
  await addLookAlikeKeys(db, 'accounts');
  await addLookAlikeKeys(db, 'locations');
  await sql`
    create index accounts_by_look_alike on accounts (company_id, look_alike_key);
    create index locations_by_look_alike on locations (company_id, look_alike_key, account_id);
  `.execute(db);
}

async function addRemovedRecords(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type removed_type as enum ('account', 'location', 'asset');

    -- What is left of a record that was erased or merged, for phones and for the change log.
    create table removed_records (
      company_id uuid not null,
      id uuid not null,
      change_seq bigint not null,
      record_type removed_type not null,
      name text not null,
      merged_into_id uuid,
      primary key (company_id, id)
    );
    create index removed_records_by_change on removed_records (company_id, change_seq, id);
    create index removed_records_by_survivor on removed_records (company_id, merged_into_id)
      where merged_into_id is not null;

    -- Deleting a location checks each foreign key, which without an index reads the whole table.
    create index scans_by_visit on scans (company_id, visited_location_id)
      where visited_location_id is not null;
    create index scans_by_target on scans (company_id, moved_to_location_id)
      where moved_to_location_id is not null;
    create index use_tax_payments_by_location on use_tax_payments (company_id, location_id);
  `.execute(db);
}

async function addLookAlikeKeys(db: Kysely<unknown>, tableName: string): Promise<void> {
  const table = sql.table(tableName);
  const { rows } = await sql<Named>`select company_id, id, name_key from ${table}`.execute(db);

  await sql`alter table ${table} add look_alike_key text collate "C"`.execute(db);
  await sql`
    update ${table} set look_alike_key = given.key
    from unnest(
      ${rows.map(({ companyId }) => companyId)}::uuid[],
      ${rows.map(({ id }) => id)}::uuid[],
      ${rows.map(({ nameKey }) => keyOf(nameKey))}::text[]
    ) as given (company_id, id, key)
    where (${table}.company_id, ${table}.id) = (given.company_id, given.id)
  `.execute(db);
  await sql`alter table ${table} alter look_alike_key set not null`.execute(db);
}

/** The domain's `lookAlikeKey`, as it was when this migration was written. */
function keyOf(nameKey: string): string {
  const legalForms = ['inc', 'llc', 'ltd', 'co', 'corp', 'company', 'gmbh'];
  const plain = nameKey.normalize('NFD').replace(/[\u0300-\u036f]|['.]/g, '');
  const allWords = plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const words = allWords.filter((word) => word !== 'the' && word !== 'and');
  const lastOwnWord = words.findLastIndex((word) => !legalForms.includes(word));
  return words.slice(0, lastOwnWord + 1).join('') || nameKey;
}
