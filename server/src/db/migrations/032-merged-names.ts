import { sql, type Kysely } from 'kysely';

/** Keeps what an old list calls a merged record, so that importing it does not undo the merge. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table removed_records add known_as jsonb`.execute(db);
}
