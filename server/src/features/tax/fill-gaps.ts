import { checkAssetFigures } from '@tracking/domain/asset-figures';
import type { Company } from '@tracking/domain/schemas/company';
import {
  MAX_ASSETS_PER_BATCH,
  type GapFill,
  type BatchResult,
} from '@tracking/domain/schemas/tax-actions';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { currentBooks, type HeldAsset } from './books.ts';
import { filterHeld, IS_IN_GROUP } from './filter-held.ts';
import { matchesSelection, HELD_COLUMNS } from './selection.ts';

type Figures = GapFill['figures'];
type AssetWithGaps = Pick<
  HeldAsset,
  keyof Figures | 'id' | 'code' | 'name' | 'salvageCents' | 'disposedOn' | 'deleteReason'
>;

// The year's books omit a later disposal, but a new purchase date must still come before it.
const disposalInAnyYear = sql<CalendarDate | null>`(
  select disposed_on from assets where (company_id, id) = (held.company_id, held.id)
)`;

/** Gives each figure to the chosen assets that lack it, disposed ones too. It replaces nothing. */
export async function fillGaps(
  write: Write,
  company: Company,
  request: GapFill,
): Promise<BatchResult> {
  const assets = await findAssetsWithGaps(write, company, request);
  const today = dateIn(company.timeZone, write.now);

  const changes = assets.slice(0, MAX_ASSETS_PER_BATCH).map((before) => {
    const after = figuresMissingFrom(before, request.figures);
    refuseInvalidFigures(before, after, today);
    return { recordType: 'asset', recordId: before.id, action: 'edited', before, after } as const;
  });

  const fills = changes.map(({ recordId, after }) => ({ id: recordId, ...after }));
  await sql`
    update assets set
      cost_cents = coalesce(cost_cents, fill."costCents"),
      purchase_date = coalesce(purchase_date, fill."purchaseDate"),
      useful_life_years = coalesce(useful_life_years, fill."usefulLifeYears"),
      proceeds_cents = coalesce(proceeds_cents, fill."proceedsCents"),
      version = version + 1,
      change_seq = ${write.seq}
    from json_to_recordset(${JSON.stringify(fills)}) as fill (
      id uuid, "costCents" bigint, "purchaseDate" date, "usefulLifeYears" integer, "proceedsCents" bigint
    )
    where assets.company_id = ${write.companyId} and assets.id = fill.id
  `.execute(write.db);
  await logChanges(write, changes);
  return { changedCount: changes.length, hasMore: assets.length > MAX_ASSETS_PER_BATCH };
}

async function findAssetsWithGaps(
  write: Write,
  company: Company,
  { year, figures, ...chosen }: GapFill,
): Promise<AssetWithGaps[]> {
  const gaps = [
    ...(figures.costCents === undefined ? [] : [IS_IN_GROUP.lacksCost]),
    ...(figures.purchaseDate === undefined ? [] : [IS_IN_GROUP.lacksDate]),
    ...(figures.usefulLifeYears === undefined ? [] : [IS_IN_GROUP.lacksLife]),
    ...(figures.proceedsCents === undefined ? [] : [IS_IN_GROUP.lacksProceeds]),
  ];
  const { held } = filterHeld(currentBooks(write.db, company, year), chosen);
  return held
    .select(['id', 'code', 'name', 'salvageCents', 'deleteReason'])
    .select(disposalInAnyYear.as('disposedOn'))
    .select(['costCents', 'purchaseDate', 'usefulLifeYears', 'proceedsCents'])
    .where(await matchesSelection(write, chosen, HELD_COLUMNS))
    .where((eb) => eb.or(gaps))
    .limit(MAX_ASSETS_PER_BATCH + 1)
    .execute();
}

function figuresMissingFrom(asset: AssetWithGaps, given: Figures): Figures {
  const missing = { ...given };
  if (asset.costCents !== null) delete missing.costCents;
  if (asset.purchaseDate !== null) delete missing.purchaseDate;
  if (asset.usefulLifeYears !== null) delete missing.usefulLifeYears;
  if (asset.proceedsCents !== null || asset.deleteReason !== 'sold') delete missing.proceedsCents;
  return missing;
}

function refuseInvalidFigures(asset: AssetWithGaps, figures: Figures, today: CalendarDate): void {
  const which = `${asset.name} ${asset.code}`;
  const faults = checkAssetFigures({ ...asset, ...figures }, today);
  if (faults.purchaseDate) throw errors.invalid({ purchaseDate: faults.purchaseDate });
  if (faults.salvageCents) {
    throw errors.invalid({ costCents: `This is less than the salvage value of ${which}.` });
  }
  if (asset.disposedOn && figures.purchaseDate && figures.purchaseDate > asset.disposedOn) {
    throw errors.invalid({ purchaseDate: `This is after the disposal of ${which}.` });
  }
}
