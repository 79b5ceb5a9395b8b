import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table accounts
      add agreement_number text,
      add agreement_starts_on date,
      add agreement_ends_on date,
      add monthly_minimum_cents bigint check (monthly_minimum_cents >= 0),
      add constraint accounts_agreement_in_order check (agreement_starts_on <= agreement_ends_on);

    create index accounts_by_agreement_end on accounts (company_id, agreement_ends_on, id)
      where agreement_ends_on is not null;
  `.execute(db);
}
