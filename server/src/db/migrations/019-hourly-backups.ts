import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- What had been counted just before the latest dump began.
    alter table backup_state
      add column dumped_writes bigint not null default 0,
      add column dumped_access_losses bigint not null default 0;

    -- A row for each time that someone lost a right or a password was replaced. Triggers add them,
    -- so that no way of doing either is missed.
    create table access_losses (
      id bigint primary key generated always as identity
    );

    create function note_replaced_password() returns trigger language plpgsql as $$
    begin
      insert into access_losses default values;
      return null;
    end $$;

    create trigger note_replaced_password after update of password_hash on logins
      for each row when (old.password_hash <> new.password_hash)
      execute function note_replaced_password();

    -- It finds the permissions by their names, so that it covers those of later versions too.
    create function note_lost_right() returns trigger language plpgsql as $$
    begin
      if (old.role = 'admin' and new.role <> 'admin') or exists (
        select from jsonb_each(to_jsonb(old)) as before
        where (before.key = 'active' or starts_with(before.key, 'can_'))
          and before.value = 'true' and to_jsonb(new) -> before.key = 'false'
      ) then
        insert into access_losses default values;
      end if;
      return null;
    end $$;

    create trigger note_lost_right after update on members
      for each row execute function note_lost_right();
  `.execute(db);
}
