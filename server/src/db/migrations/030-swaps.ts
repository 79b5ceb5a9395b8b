import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table swaps (
      company_id uuid not null,
      -- The clientId that the phone gave it, so the primary key keeps out duplicates.
      id uuid not null,
      taken_out_scan_id uuid not null,
      put_in_scan_id uuid not null,

      primary key (company_id, id),
      unique (company_id, taken_out_scan_id),
      unique (company_id, put_in_scan_id),
      foreign key (company_id, taken_out_scan_id) references scans,
      foreign key (company_id, put_in_scan_id) references scans
    );
  `.execute(db);
}
