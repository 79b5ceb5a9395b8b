import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type task_kind add value 'search';
    alter type work_action add value 'seen';
  `.execute(db);
}
