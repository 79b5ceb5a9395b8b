import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table companies (
      id uuid primary key default gen_random_uuid(),
      version integer not null default 1,
      name text not null,
      scan_interval_days integer not null default 30 check (scan_interval_days > 0),
      radius_meters integer not null default 300 check (radius_meters > 0),
      currency text not null default 'USD',
      time_zone text not null,
      target_return_percent double precision not null default 100,
      created_at timestamptz not null
    );

    create table company_counters (
      company_id uuid primary key references companies,
      change_seq bigint not null default 0,
      -- A new epoch voids every sync cursor of the company.
      sync_epoch uuid not null default gen_random_uuid()
    );

    create table logins (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null
    );

    create type member_role as enum ('admin', 'member');

    create table members (
      company_id uuid not null references companies,
      id uuid not null default gen_random_uuid(),
      version integer not null default 1,
      auth_user_id uuid references logins,
      email text not null,
      name text,
      role member_role not null,
      can_edit boolean not null,
      can_add_locations boolean not null,
      can_modify_assets boolean not null,
      active boolean not null default true,
      -- Kept by a trigger on scans.
      last_scanned_at timestamptz,
      primary key (company_id, id),
      unique (company_id, email)
    );
    create unique index members_one_active_company on members (auth_user_id) where active;

    create table invites (
      company_id uuid not null,
      member_id uuid not null,
      token_hash text not null unique,
      expires_at timestamptz not null,
      primary key (company_id, member_id),
      foreign key (company_id, member_id) references members
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null,
      member_id uuid not null,
      expires_at timestamptz not null,
      foreign key (company_id, member_id) references members
    );
    create index sessions_by_member on sessions (company_id, member_id);

    create type record_type as enum ('company', 'member', 'account', 'location', 'asset');
    create type change_action as enum ('created', 'edited', 'deleted', 'restored');

    create table changes (
      company_id uuid not null references companies,
      id bigint generated always as identity,
      changed_at timestamptz not null,
      -- Null when the operator made the change with a command.
      member_id uuid,
      record_type record_type not null,
      record_id uuid not null,
      action change_action not null,
      -- { "<field>": { "from": <value>, "to": <value> } }
      fields jsonb not null,
      primary key (company_id, id),
      foreign key (company_id, member_id) references members
    );
    create index changes_by_record on changes (company_id, record_id, id);
  `.execute(db);
}
