import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type attachment_type as enum (
      'image/jpeg', 'image/png', 'image/webp', 'application/pdf'
    );

    create table attachments (
      company_id uuid not null,
      -- Of the sender's making, so the primary key keeps out duplicates.
      id uuid not null,
      member_id uuid not null,
      added_at timestamptz not null,
      name text not null,
      content_type attachment_type not null,
      bytes integer not null,
      -- SHA-256 of the file as it was sent, which tells a repeat from another file.
      sent_hash text not null,

      asset_id uuid,
      scan_id uuid,
      service_record_id uuid,
      location_id uuid,
      account_id uuid,

      -- A removed attachment has no owner. Its row stays, so that a resend does not bring it back.
      removed_at timestamptz,

      primary key (company_id, id),
      foreign key (company_id, member_id) references members,
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, scan_id) references scans,
      foreign key (company_id, service_record_id) references service_records,
      foreign key (company_id, location_id) references locations,
      foreign key (company_id, account_id) references accounts,
      check (
        num_nonnulls(asset_id, scan_id, service_record_id, location_id, account_id, removed_at) = 1
      )
    );
    create index attachments_by_asset on attachments (company_id, asset_id)
      where asset_id is not null;
    create index attachments_by_scan on attachments (company_id, scan_id)
      where scan_id is not null;
    create index attachments_by_service_record on attachments (company_id, service_record_id)
      where service_record_id is not null;
    create index attachments_by_location on attachments (company_id, location_id)
      where location_id is not null;
    create index attachments_by_account on attachments (company_id, account_id)
      where account_id is not null;

    alter table assets add picture_id uuid;
    alter type change_action add value 'removedFile';
  `.execute(db);
}
