import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index assets_by_model on assets (company_id, lower(model));
    analyze assets;
  `.execute(db);
}
