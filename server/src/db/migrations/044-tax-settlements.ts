import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- What was paid, or came back, after a correction changed the tax on a paid asset.
    create table use_tax_settlements (
      company_id uuid not null,
      asset_id uuid not null,
      id uuid not null default gen_random_uuid(),
      -- The year whose report it was recorded in.
      year integer not null,
      paid_on date not null,
      -- Below 0 for a refund.
      amount_cents bigint not null check (amount_cents <> 0),
      primary key (company_id, asset_id, id),
      foreign key (company_id, asset_id) references use_tax_payments
    );
  `.execute(db);
}
