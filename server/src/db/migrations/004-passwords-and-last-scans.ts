import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table password_resets (
      login_id uuid primary key references logins,
      token_hash text not null unique,
      expires_at timestamptz not null,
      -- How many links were made in a row with none of them used, this one included.
      unused_links integer not null default 1
    );

    -- By the address as typed, whether or not it has a login.
    create table wrong_passwords (
      id bigint primary key generated always as identity,
      email text not null,
      network text not null,
      expires_at timestamptz not null
    );
    create index wrong_passwords_by_email on wrong_passwords (email, expires_at);
    create index wrong_passwords_by_network on wrong_passwords (network, expires_at);
    create index wrong_passwords_by_expiry on wrong_passwords (expires_at);

    alter table members add column last_scanned_at timestamptz;
    update members set last_scanned_at = latest.scanned_at
    from (
      select company_id, member_id, max(scanned_at) as scanned_at from scans group by 1, 2
    ) as latest
    where members.company_id = latest.company_id and members.id = latest.member_id;

    -- One update for a whole batch, with no round trip. An index would cost a write for each scan.
    create function note_last_scan_of_members() returns trigger language plpgsql as $$
    begin
      update members set last_scanned_at = latest.scanned_at
      from (
        select company_id, member_id, max(scanned_at) as scanned_at from new_scans group by 1, 2
      ) as latest
      where members.company_id = latest.company_id and members.id = latest.member_id
        and (members.last_scanned_at is null or members.last_scanned_at < latest.scanned_at);
      return null;
    end $$;
    create trigger note_last_scan_of_members after insert on scans
      referencing new table as new_scans
      for each statement execute function note_last_scan_of_members();
  `.execute(db);
}
