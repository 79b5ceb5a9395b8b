import { randomUUID } from 'node:crypto';
import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { codeKey } from '@tracking/domain/code';
import type { ImportValues } from '@tracking/domain/import/fields';
import type { NewAsset } from '@tracking/domain/schemas/asset';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { accountNameAt, nameOf } from '../../../db/names.ts';
import { checkPaymentStands, paymentYear } from '../../tax/recorded-payment.ts';
import { keysWithUnknownScans } from '../../tracking/adopt-unknown-scans.ts';
import {
  checkRepeat,
  checkRequired,
  create,
  givenValues,
  isFaulty,
  reject,
  update,
  type Deciding,
  type Decision,
  type Faults,
  type ListRow,
} from './decision.ts';
import { loadPlaces, type Place, type Places } from './load-places.ts';
import { matchPlace, type Match } from './match-places.ts';
import { checkAddress, placeRow } from './place-details.ts';

type AssetFields = Omit<NewAsset, 'locationId' | 'scanClientId' | 'unknownScanId'>;

interface PlaceNames {
  accountName: string | null;
  locationName: string | null;
}

type StoredAsset = AssetFields &
  PlaceNames & { id: string; locationId: string; paidFor: number | null };

export interface AssetPlan {
  id: string;
  /** Null for a new asset. */
  before: AssetFields | null;
  after: AssetFields;
  /** Null for an existing asset that stays where it is. */
  place: Place | null;
  hasUnknownScans: boolean;
}

export async function decideAssets(
  deciding: Deciding,
  rows: ListRow[],
): Promise<Decision<AssetPlan>[]> {
  const keys = rows.map(({ values }) => values.code && codeKey(values.code));
  const givenKeys = keys.filter((key) => key !== undefined);
  const stored = await loadAssets(deciding, givenKeys);
  const scannedKeys = await keysWithUnknownScans(deciding, givenKeys);
  const places = await loadPlaces(deciding, rows);

  return rows.map((row, index) => {
    const key = keys[index];
    const repeat = checkRepeat(deciding, row, 'code', key);
    if (repeat.code) return reject(deciding, row, repeat);

    const asset = stored.get(key ?? '');
    if (!asset) return decideNew(deciding, places, row, scannedKeys.has(key ?? ''));
    if (deciding.choices.updateExisting) return decideUpdate(deciding, places, row, asset);
    return reject(deciding, row, { code: 'An asset with this code already exists.' });
  });
}

function decideNew(
  deciding: Deciding,
  places: Places,
  row: ListRow,
  hasUnknownScans: boolean,
): Decision<AssetPlan> {
  const { code, name, ...fields } = withoutPlace(row.values);
  const { found: place, faults: placeFaults } = matchReadablePlace(deciding, places, row);
  const faults: Faults = {
    ...checkRequired(row, 'code'),
    ...checkRequired(row, 'name'),
    ...placeFaults,
    ...checkAssetFigures(fields, deciding.today),
  };
  if (!code || !name || !place || isFaulty(row, faults)) return reject(deciding, row, faults);

  const after = { code, name, ...fields };
  const plan = { id: randomUUID(), before: null, after, place, hasUnknownScans };
  return create(placeRow(deciding, place, row), plan);
}

function decideUpdate(
  deciding: Deciding,
  places: Places,
  row: ListRow,
  { id, locationId, paidFor, accountName, locationName, ...before }: StoredAsset,
): Decision<AssetPlan> {
  const given = givenValues(deciding, row);
  const oldNames = { accountName, locationName };
  // The code only finds the asset, which keeps its own spelling of it.
  const after = { ...before, ...withoutPlace(given), code: before.code };

  const mayMove = row.isMove ?? namesOtherPlace(given, oldNames);
  const match = mayMove ? matchReadablePlace(deciding, places, row) : {};
  const faults: Faults = {
    ...match.faults,
    ...checkAssetFigures(after, deciding.today),
    ...checkPaymentStands(after, paidFor),
  };
  if (isFaulty(row, faults)) return reject(deciding, row, faults);

  const place = match.found && match.found.id !== locationId ? match.found : null;
  const newNames = place
    ? { accountName: place.account?.name ?? null, locationName: place.name }
    : oldNames;
  const placedRow: ListRow = place ? { ...placeRow(deciding, place, row), isMove: true } : row;
  return update(
    placedRow,
    { ...before, ...oldNames },
    { ...after, ...newNames, ...place?.details },
    { id, before, after, place, hasUnknownScans: false },
  );
}

/** A name that could not be read must not be taken for an empty cell, which means storage. */
function matchReadablePlace(deciding: Deciding, places: Places, row: ListRow): Match<Place> {
  const isUnreadable = ['accountName', 'locationName', 'row'].some((field) => field in row.errors);
  if (isUnreadable) return {};
  const { found, faults } = matchPlace(deciding, places, row.values);
  return { found, faults: found ? checkAddress(deciding, found, row) : faults };
}

function namesOtherPlace(given: ImportValues, current: PlaceNames): boolean {
  return (['accountName', 'locationName'] as const).some((field) => {
    const name = given[field];
    return name !== undefined && nameKey(name) !== nameKey(current[field] ?? '');
  });
}

function withoutPlace({
  accountName,
  locationName,
  address,
  route,
  ...fields
}: ImportValues): Partial<AssetFields> {
  return fields;
}

async function loadAssets(
  { db, companyId }: Deciding,
  codeKeys: string[],
): Promise<Map<string, StoredAsset>> {
  const assets = await db
    .selectFrom('assets')
    .select(['id', 'locationId', 'code', 'name', 'category', 'serial', 'purchaseDate'])
    .select(['costCents', 'salvageCents', 'usefulLifeYears', 'working', 'useTaxPaid'])
    .select(accountNameAt(companyId, 'assets.locationId').as('accountName'))
    .select(nameOf('locations', companyId, 'assets.locationId').as('locationName'))
    .select(paymentYear.as('paidFor'))
    .where('companyId', '=', companyId)
    .where('codeKey', '=', anyOf(codeKeys))
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(assets.map((asset) => [codeKey(asset.code), asset]));
}
