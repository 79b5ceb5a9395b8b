import { MAY_HAVE_BEEN_MAILED } from '../receipts/queue-mail.ts';
import { TRACKING_QUEUE } from '../tracking/defer-work.ts';

/**
 * What makes a restored database safe to serve. It is plain SQL because it runs in the dump's own
 * transaction. That is before any migration, so it must fit every version that made dumps.
 */
export const AFTER_RESTORE_SQL = `
  -- The dump's script leaves the search path empty.
  reset search_path;

  -- Any of these may have been used, ended or cancelled since the dump.
  delete from sessions;
  delete from password_resets;
  delete from invites;

  -- The dump's mail may have been sent since, and the server resumes running imports when it starts.
  -- Only the tracking jobs stay, because the restored records still need them.
  do $$ begin
    if to_regclass('pgboss.job') is not null then
      delete from pgboss.job where name <> '${TRACKING_QUEUE}';
    end if;
  end $$;

  -- So a receipt whose mail was waiting would wait for ever.
  do $$ begin
    if to_regclass('receipts') is not null then
      update receipts set mail_status = 'notSent', mail_problem = '${MAY_HAVE_BEEN_MAILED}'
      where mail_status = 'waiting';
    end if;
  end $$;

  -- This week's digest may have been mailed since, too.
  insert into last_digests (company_id, week)
  select id, date_trunc('week', now() at time zone time_zone) from companies
  on conflict (company_id) do update set week = excluded.week;

  -- A new epoch makes every phone download its lists again.
  update company_counters set change_seq = change_seq + 1, sync_epoch = gen_random_uuid();

  -- The date in a dump's header has no time zone, so the time comes from what the dump holds.
  insert into restores (company_id, change_seq, restored_to)
  select company_id, change_seq, greatest(
    (select max(changed_at) from changes),
    (select max(received_at) from scans)
  )
  from company_counters;

  insert into changes (company_id, changed_at, record_type, record_id, action, fields)
  select company_id, now(), 'company', company_id, 'restored', jsonb_build_object(
    'restoredTo',
    jsonb_build_object(
      'from', null,
      'to', to_char(restored_to at time zone time_zone, 'YYYY-MM-DD HH24:MI')
    )
  )
  from restores
  join company_counters using (company_id, change_seq)
  join companies on companies.id = company_id;

  delete from restore_notices;
  insert into restore_notices (company_id, member_id)
  select company_id, id from members where role = 'admin' and active and auth_user_id is not null;

  -- A dump holds no statistics, and without them the first queries would crawl.
  analyze accounts, locations, assets, placements, scans, changes;
`;
