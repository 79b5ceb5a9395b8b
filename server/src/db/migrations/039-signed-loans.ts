import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await defineLoanReceipt(db);
  await keepSignedFor(db);
}

/**
 * The receipt by which an asset's stay is signed for, as things stood before `until`. It goes by
 * the times of signatures and moves alone, so the order in which they arrived does not matter.
 */
async function defineLoanReceipt(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function loan_receipt_id(company uuid, asset uuid, until timestamptz) returns uuid
    language plpgsql stable as $$
    begin
      return (
        with moves as (
          select location_id, coalesce(placed_at, '-infinity') as at,
            row_number() over (order by placed_at nulls first, scan_id nulls first, id) as number
          from placements
          where company_id = company and asset_id = asset and (placed_at >= until) is not true
        )
        select case when action <> 'pickedUp' then receipts.id end
        from receipt_lines join receipts on receipts.company_id = company and id = receipt_id
        where receipt_lines.company_id = company and asset_id = asset
          and voided_at is null and signed_at < until
          and exists (
            select from moves as arrival
            where arrival.location_id = receipts.location_id
              -- The office may enter the move some hours after the customer signed.
              and arrival.at < signed_at + interval '24 hours'
              and not exists (
                select from moves as departure
                where departure.location_id <> arrival.location_id
                  and (departure.number > arrival.number or departure.at > signed_at)
              )
          )
        order by signed_at desc, action = 'pickedUp', receipts.id
        limit 1
      );
    end $$;
  `.execute(db);
}

/** Scans, desk moves, merges and imports all change placements, so none has to remember this. */
async function keepSignedFor(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table assets add signed_for boolean not null default false;

    create function renew_signed_for(company uuid, asset uuid) returns void language plpgsql as $$
    declare
      is_signed boolean;
    begin
      if exists (select from receipt_lines where company_id = company and asset_id = asset) then
        is_signed = loan_receipt_id(company, asset, 'infinity') is not null;
        update assets set signed_for = is_signed
        where company_id = company and id = asset and signed_for <> is_signed;
      end if;
    end $$;

    create function renew_signed_for_of_placed() returns trigger language plpgsql as $$
    begin
      perform renew_signed_for(
        coalesce(new.company_id, old.company_id), coalesce(new.asset_id, old.asset_id)
      );
      return null;
    end $$;
    create trigger renew_signed_for_of_placed after insert or update or delete on placements
      for each row execute function renew_signed_for_of_placed();
  `.execute(db);
}
