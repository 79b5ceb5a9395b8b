import type { Migration } from '../migrate.ts';

export const queueMigrations: Migration[] = [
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
    `update scans set scan = json_insert(scan, '$.mocked', json('false'), '$.visitedLocationId', null)`,

    `create table clock (
      id integer primary key check (id = 1),
      offset_ms integer not null,
      now_ms integer not null,
      server_ms integer not null
    )`,
    // A dead battery can reset the clock. Time then goes on from the last work that was stored.
    `create trigger scans_advance_clock after insert on scans begin
      update clock set now_ms = max(now_ms, round(unixepoch(new.scanned_at, 'subsec') * 1000));
    end`,
    `create trigger visits_advance_clock after insert on visits begin
      update clock set now_ms = max(now_ms, round(unixepoch(new.started_at, 'subsec') * 1000));
    end`,
  ],
];
