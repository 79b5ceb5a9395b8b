import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table companies add loan_terms text;
    alter table locations add email text;

    create type receipt_action as enum ('delivered', 'pickedUp', 'held');
    create type receipt_mail_status as enum ('waiting', 'sent', 'notSent');

    create table receipts (
      company_id uuid not null,
      -- The clientId that its sender gave it, so the primary key keeps out duplicates.
      id uuid not null,
      member_id uuid not null,
      -- Where it is found. Both are null if the location was erased before the receipt arrived.
      location_id uuid,
      account_id uuid,
      received_at timestamptz not null,

      -- What was signed, and by whom. None of it ever changes.
      signed_at timestamptz not null,
      signer_name text not null,
      member_name text not null,
      company_name text not null,
      time_zone text not null,
      account_name text,
      location_name text not null,
      address text,
      agreement_number text,
      lat double precision,
      lng double precision,
      accuracy_m double precision,
      counts jsonb not null,
      terms text,
      signature json not null,

      voided_at timestamptz,
      voided_by_name text,
      void_reason text,
      mail_status receipt_mail_status,
      mail_to text,
      mail_problem text,

      primary key (company_id, id),
      foreign key (company_id, member_id) references members,
      foreign key (company_id, location_id) references locations,
      foreign key (company_id, account_id) references accounts,
      check ((lat is null) = (lng is null)),
      check ((voided_at is null) = (void_reason is null))
    );
    create index receipts_by_time on receipts (company_id, signed_at, id);
    create index receipts_by_location on receipts (company_id, location_id, signed_at, id);
    create index receipts_by_account on receipts (company_id, account_id, signed_at, id);

    create table receipt_lines (
      company_id uuid not null,
      receipt_id uuid not null,
      position integer not null,
      -- Null for an asset that has been erased, or that the company never had.
      asset_id uuid,
      action receipt_action not null,
      code text not null,
      name text not null,
      serial text,
      primary key (company_id, receipt_id, position),
      foreign key (company_id, receipt_id) references receipts,
      foreign key (company_id, asset_id) references assets
    );
    create index receipt_lines_by_asset on receipt_lines (company_id, asset_id);

    alter type change_action add value 'voidedReceipt';
  `.execute(db);
}
