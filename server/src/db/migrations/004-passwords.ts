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
  `.execute(db);
}
