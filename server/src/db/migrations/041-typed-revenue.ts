import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter type change_action add value 'typedRevenue'`.execute(db);
}
