import { randomUUID } from 'node:crypto';
import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { codeKey } from '@tracking/domain/code';
import type { ImportValues } from '@tracking/domain/import/fields';
import { ASSET_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { AssetFields } from '@tracking/domain/schemas/asset';
import { nameKey } from '@tracking/domain/text';
import type { Selectable } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import { accountNameAt, nameOf } from '../../../db/names.ts';
import type { Assets } from '../../../db/tables.ts';
import type { AssetUpdate } from '../../assets/edit-asset.ts';
import { checkPaymentNotUndone, paymentYear } from '../../assets/recorded-payment.ts';
import { checkAddress, withLocation } from './address-and-route.ts';
import {
  checkDuplicate,
  checkRequired,
  create,
  givenValues,
  hasProblems,
  reject,
  update,
  type ImportContext,
  type Decision,
  type Problems,
  type ListRow,
  type RowValues,
} from './decision.ts';
import { loadPlaces, type MatchedLocation, type KnownPlaces } from './load-places.ts';
import { matchLocation, type Match } from './match-places.ts';

interface LocationNames {
  accountName: string | null;
  locationName: string | null;
}

type StoredAsset = Selectable<Assets> & LocationNames & { paidInYear: number | null };

export type AssetPlan =
  | { action: 'create'; asset: AssetFields & { id: string }; location: MatchedLocation }
  | ({ action: 'update'; moveTo: MatchedLocation | null } & AssetUpdate);

export async function decideAssets(
  context: ImportContext,
  rows: ListRow[],
): Promise<Decision<AssetPlan>[]> {
  const keys = rows.map(({ values }) => values.code && codeKey(values.code));
  const givenKeys = keys.filter((key) => key !== undefined);
  const stored = await loadAssets(context, givenKeys);
  const places = await loadPlaces(context, rows);

  return rows.map((row, index) => {
    const key = keys[index];
    const duplicate = checkDuplicate(context, row, 'code', key);
    if (duplicate.code) return reject(context, row, duplicate);

    const asset = stored.get(key ?? '');
    if (!asset) return decideNew(context, places, row);
    if (context.choices.updateExisting) return decideUpdate(context, places, row, asset);
    return reject(context, row, { code: 'An asset with this code already exists.' });
  });
}

function decideNew(context: ImportContext, places: KnownPlaces, row: ListRow): Decision<AssetPlan> {
  const { code, name, ...fields } = withoutLocation(row.values);
  const { found: location, problems: locationProblems } = matchIfReadable(context, places, row);
  const problems: Problems = {
    ...checkRequired(row, 'code'),
    ...checkRequired(row, 'name'),
    ...locationProblems,
    ...checkAssetFigures(fields, context.today),
  };
  if (!code || !name || !location || hasProblems(row, problems))
    return reject(context, row, problems);

  const asset = { id: randomUUID(), locationId: location.id, code, name, ...fields };
  return create(withLocation(context, location, row), { action: 'create', asset, location });
}

function decideUpdate(
  context: ImportContext,
  places: KnownPlaces,
  row: ListRow,
  { paidInYear, accountName, locationName, ...before }: StoredAsset,
): Decision<AssetPlan> {
  const given = givenValues(context, row);
  const oldNames = { accountName, locationName };
  // The row's code only finds the asset. It does not change how the stored code is spelt.
  const { code, ...changes } = withoutLocation(given);
  const after = { ...before, ...changes };

  const mayMove = row.isMove ?? namesOtherLocation(given, oldNames);
  const match = mayMove ? matchIfReadable(context, places, row) : {};
  const problems: Problems = {
    ...match.problems,
    ...checkAssetFigures(after, context.today),
    ...checkPaymentNotUndone(after, paidInYear),
  };
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const location = match.found && match.found.id !== before.locationId ? match.found : null;
  const newNames = location
    ? { accountName: location.account?.name ?? null, locationName: location.name }
    : oldNames;
  const locatedRow: ListRow = location
    ? { ...withLocation(context, location, row), isMove: true }
    : row;
  return update(
    locatedRow,
    { ...fieldsOf(before), ...oldNames },
    { ...fieldsOf(after), ...newNames, ...location?.details },
    { action: 'update', before, changes, moveTo: location },
  );
}

function fieldsOf(asset: Omit<Selectable<Assets>, 'extra'>): RowValues {
  return Object.fromEntries(fieldNames(ASSET_FIELDS).map((field) => [field, asset[field]]));
}

/** A name that could not be read must not be taken for an empty cell, which means storage. */
function matchIfReadable(
  context: ImportContext,
  places: KnownPlaces,
  row: ListRow,
): Match<MatchedLocation> {
  const isUnreadable = ['accountName', 'locationName', 'row'].some((field) => field in row.errors);
  if (isUnreadable) return {};
  const { found, problems } = matchLocation(context, places, row.values);
  return { found, problems: found ? checkAddress(context, found, row) : problems };
}

function namesOtherLocation(given: ImportValues, current: LocationNames): boolean {
  return (['accountName', 'locationName'] as const).some((field) => {
    const name = given[field];
    return name !== undefined && nameKey(name) !== nameKey(current[field] ?? '');
  });
}

function withoutLocation({
  accountName,
  locationName,
  address,
  route,
  ...fields
}: ImportValues): AssetUpdate['changes'] {
  return fields;
}

async function loadAssets(
  { db, companyId }: ImportContext,
  codeKeys: string[],
): Promise<Map<string, StoredAsset>> {
  const assets = await db
    .selectFrom('assets')
    .selectAll()
    .select(accountNameAt(companyId, 'assets.locationId').as('accountName'))
    .select(nameOf('locations', companyId, 'assets.locationId').as('locationName'))
    .select(paymentYear.as('paidInYear'))
    .where('companyId', '=', companyId)
    .where('codeKey', '=', anyOf(codeKeys))
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(assets.map((asset) => [codeKey(asset.code), asset]));
}
