import type { Migration } from '../migrate.ts';

export const outboxMigrations: Migration[] = [
  [
    `create table scans (
      id text primary key,
      server_url text not null,
      member_id text not null,
      member_name text not null,
      scanned_at text not null,
      scan text not null,
      stage text not null,
      attempts integer not null default 0,
      failures_alone integer not null default 0,
      rejection text,
      sent_at text,
      send_again integer not null default 0,
      open_tag text
    )`,
    'create index scans_by_stage on scans (server_url, member_id, stage)',
    'create index scans_by_sent_at on scans (sent_at)',
    `create index scans_of_open_tags on scans (server_url, member_id, open_tag)
     where open_tag is not null`,

    `create table visits (
      server_url text not null,
      member_id text not null,
      location_id text not null,
      started_at text not null,
      primary key (server_url, member_id)
    )`,

    `create table known_members (
      server_url text not null,
      company_id text not null,
      email text not null,
      member_id text not null,
      primary key (server_url, company_id, email)
    )`,
  ],
  [
    `create table outbox (
      id text primary key,
      kind text not null,
      company_id text not null,
      member_id text not null,
      member_name text not null,
      made_at text not null,
      payload text not null,
      send_status text not null,
      attempts integer not null default 0,
      -- How often the server has failed on a batch of this item alone.
      failures_alone integer not null default 0,
      rejection text,
      sent_at text,
      -- Already sent, but to be sent once more, in case the server was restored from a backup.
      send_again integer not null default 0,
      -- The code key of a scan that matched no asset, until the member has dealt with the tag.
      unknown_tag text
    )`,
    'create index outbox_by_status on outbox (company_id, member_id, send_status)',
    'create index outbox_by_sent_at on outbox (sent_at)',
    `create index outbox_unknown_tags on outbox (company_id, member_id, unknown_tag)
     where unknown_tag is not null`,
    // The old queue has no company id, but every sign-in stored one in `known_members`.
    // Should that row be missing, the scan is kept with an empty id rather than dropped.
    `insert into outbox
     select id, 'scan',
       coalesce((select company_id from known_members where member_id = scans.member_id), ''),
       member_id, member_name, scanned_at,
       json_insert(
         json_remove(scan, '$.clientId', '$.locationId'),
         '$.id', id,
         '$.mocked', json('false'),
         '$.movedToLocationId', iif(scan ->> 'kind' = 'move', scan ->> 'locationId', null),
         '$.visitedLocationId', iif(scan ->> 'kind' = 'move', null, scan ->> 'locationId')
       ),
       stage, attempts, failures_alone, rejection, sent_at, send_again, open_tag
     from scans order by rowid`,
    'drop table scans',

    'alter table visits rename to old_visits',
    `create table visits (
      company_id text not null,
      member_id text not null,
      location_id text not null,
      started_at text not null,
      primary key (company_id, member_id)
    )`,
    `replace into visits
     select company_id, member_id, location_id, started_at
     from old_visits join known_members using (server_url, member_id) order by started_at`,
    'drop table old_visits',

    'alter table known_members rename to old_known_members',
    `create table known_members (
      company_id text not null,
      member_id text not null,
      email text not null,
      primary key (company_id, member_id)
    )`,
    'replace into known_members select company_id, member_id, email from old_known_members',
    'drop table old_known_members',

    `create table clock (
      id integer primary key check (id = 1),
      offset_ms integer not null,
      now_ms integer not null,
      server_ms integer not null
    )`,
  ],
  [`create index outbox_swaps on outbox (company_id, member_id) where kind = 'swap'`],
  [
    `create table member_choices (
      company_id text not null,
      member_id text not null,
      name text not null,
      value text not null,
      primary key (company_id, member_id, name)
    )`,
  ],
];
