import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table members
      add can_move boolean not null default false,
      add can_service boolean not null default false,
      add wants_fault_mail boolean not null default false;

    alter table categories
      add service_interval_days integer check (service_interval_days > 0),
      add service_interval_set_at timestamptz,
      add check ((service_interval_days is null) = (service_interval_set_at is null));

    alter table assets
      add last_maintained_at timestamptz,
      -- What a form or a file last said. It holds again if a later repair is removed.
      add desk_working boolean not null default true,
      add desk_working_at timestamptz;

    -- Where a scan is newer, the desk's word can never hold again, since no scan is removed.
    update assets set desk_working = working, desk_working_at = working_set_at
    where working_set_by_scan_id is null and (not working or working_set_at is not null);

    create type service_kind as enum ('repair', 'maintenance');

    create table service_records (
      company_id uuid not null,
      -- The clientId that its sender gave it, so the primary key keeps out duplicates.
      id uuid not null,
      version integer not null default 1,
      asset_id uuid not null,
      member_id uuid,
      kind service_kind not null,
      done_at timestamptz not null,
      received_at timestamptz not null,
      note text,
      cost_cents bigint check (cost_cents >= 0),
      working_again boolean not null,
      -- It stands for the "last serviced" date of an imported row.
      imported boolean not null default false,
      -- A removed record keeps its row, so that a phone that sends it again does not bring it back.
      removed_at timestamptz,
      primary key (company_id, id),
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, member_id) references members
    );
    create index service_records_by_asset on service_records (company_id, asset_id, done_at, id);
    create index service_records_by_time on service_records (company_id, done_at, id);

    alter type change_action add value 'loggedService';
    alter type change_action add value 'correctedService';
    alter type change_action add value 'removedService';
  `.execute(db);
}
