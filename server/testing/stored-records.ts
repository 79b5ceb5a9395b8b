import { sql } from 'kysely';
import { deferredWorkDone } from './deferred-work-done.ts';
import type { Person } from './person.ts';
import { server } from './server-of-this-file.ts';

const TABLES = [
  'accounts',
  'locations',
  'pin_changes',
  'categories',
  'assets',
  'placements',
  'scans',
];

/** Every column of the company's records and scans, but for the counters that only ever rise. */
export async function storedRecordsOf({ company }: Person): Promise<Record<string, unknown[]>> {
  await deferredWorkDone(server.db, company.id);
  const records: Record<string, unknown[]> = {};
  for (const table of TABLES) {
    const { rows } = await sql`
      select to_jsonb(record) - 'version' - 'change_seq' as record
      from ${sql.table(table)} as record where company_id = ${company.id} order by id
    `.execute(server.db);
    records[table] = rows;
  }
  return records;
}
