import { codeKey } from '@tracking/domain/code';
import { assetSearchText } from '@tracking/domain/search';
import { sql } from 'kysely';
import { logChanges } from '../../../db/change-log.ts';
import type { Write } from '../../../db/write.ts';
import { adoptScansOfCodes } from '../../tracking/adopt-unknown-scans.ts';
import { addPlacements } from '../../tracking/placements.ts';
import { retrackAssets } from '../../tracking/retrack-assets.ts';
import type { AssetPlan } from '../deciding/decide-assets.ts';
import { storeNamedPlaces } from './store-named-places.ts';

const EDITABLE_FIELDS = sql`
  name text, category text, serial text, "purchaseDate" date, "usefulLifeYears" integer,
  "costCents" bigint, "salvageCents" bigint, working boolean, "useTaxPaid" boolean
`;

/** Does in bulk what `createAsset` and `editAsset` do, and creates the places that it needs. */
export async function storeAssets(write: Write, plans: AssetPlan[]): Promise<void> {
  await storeNamedPlaces(
    write,
    plans.flatMap(({ place }) => place ?? []),
  );

  const added = plans.filter((plan) => plan.before === null);
  const updated = plans.filter((plan) => plan.before !== null);
  await insertAssets(write, added);
  await updateAssets(write, updated);

  await addPlacements(
    write,
    plans.flatMap(({ id, before, place }) => {
      if (place === null) return [];
      return { assetId: id, locationId: place.id, at: before ? write.now : null, scanId: null };
    }),
  );
  const movedIds = updated.filter((plan) => plan.place !== null).map((plan) => plan.id);
  if (movedIds.length > 0) await retrackAssets(write, movedIds, write.now);

  const scanned = added.filter((plan) => plan.hasUnknownScans);
  await adoptScansOfCodes(
    write,
    scanned.map((plan) => plan.id),
  );
}

async function insertAssets(write: Write, plans: AssetPlan[]): Promise<void> {
  if (plans.length === 0) return;
  const assets = plans.map((plan) => plan.after);

  await sql`
    insert into assets (
      company_id, change_seq, created_at, id, location_id, code, code_key, search_text,
      name, category, serial, purchase_date, useful_life_years, cost_cents,
      salvage_cents, working, use_tax_paid
    )
    select ${write.companyId}, ${write.seq}, ${write.now}, new.*
    from unnest(
      ${plans.map((plan) => plan.id)}::uuid[],
      ${plans.map((plan) => plan.place?.id)}::uuid[],
      ${assets.map((asset) => asset.code)}::text[],
      ${assets.map((asset) => codeKey(asset.code))}::text[],
      ${assets.map(assetSearchText)}::text[],
      ${assets.map((asset) => asset.name)}::text[],
      ${assets.map((asset) => asset.category)}::text[],
      ${assets.map((asset) => asset.serial)}::text[],
      ${assets.map((asset) => asset.purchaseDate)}::date[],
      ${assets.map((asset) => asset.usefulLifeYears)}::integer[],
      ${assets.map((asset) => asset.costCents)}::bigint[],
      ${assets.map((asset) => asset.salvageCents ?? 0)}::bigint[],
      ${assets.map((asset) => asset.working ?? true)}::boolean[],
      ${assets.map((asset) => asset.useTaxPaid ?? false)}::boolean[]
    ) as new
  `.execute(write.db);

  await logChanges(
    write,
    plans.map(({ id, after, place }) => ({
      recordType: 'asset',
      recordId: id,
      action: 'created',
      after: { locationId: place?.id, ...after },
    })),
  );
}

async function updateAssets(write: Write, plans: AssetPlan[]): Promise<void> {
  if (plans.length === 0) return;
  const rows = plans.map(({ id, after }) => ({ id, searchText: assetSearchText(after), ...after }));

  await sql`
    update assets set
      version = version + 1,
      change_seq = ${write.seq},
      search_text = new."searchText",
      name = new.name,
      category = new.category,
      serial = new.serial,
      purchase_date = new."purchaseDate",
      useful_life_years = new."usefulLifeYears",
      cost_cents = new."costCents",
      salvage_cents = new."salvageCents",
      use_tax_paid = new."useTaxPaid",
      working = new.working,
      working_set_at = case when assets.working = new.working then working_set_at else ${write.now} end,
      working_set_by_scan_id = case when assets.working = new.working then working_set_by_scan_id end
    from json_to_recordset(${JSON.stringify(rows)})
      as new (id uuid, "searchText" text, ${EDITABLE_FIELDS})
    where assets.company_id = ${write.companyId} and assets.id = new.id
  `.execute(write.db);

  await logChanges(
    write,
    plans.map(({ id, before, after }) => ({
      recordType: 'asset',
      recordId: id,
      action: 'edited',
      before: { ...before },
      after,
    })),
  );
}
