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

type StoredRow = Record<string, unknown>;

/** Every column of the company's records and scans, but for the counters that only ever rise. */
export async function storedRecordsOf({ company }: Person): Promise<Record<string, StoredRow[]>> {
  await deferredWorkDone(server.db, company.id);
  const records: Record<string, StoredRow[]> = {};
  for (const table of TABLES) {
    const { rows } = await sql<{ record: StoredRow }>`
      select to_jsonb(record) - 'version' - 'change_seq' as record
      from ${sql.table(table)} as record where company_id = ${company.id} order by id
    `.execute(server.db);
    records[table] = rows.map(({ record }) => record);
  }
  return records;
}
