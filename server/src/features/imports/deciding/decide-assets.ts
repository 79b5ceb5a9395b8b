import { randomUUID } from 'node:crypto';
import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { codeKey } from '@tracking/domain/code';
import { describeWriteOff } from '@tracking/domain/delete-reasons';
import type { ImportValues } from '@tracking/domain/import/fields';
import { ASSET_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { Hold } from '@tracking/domain/schemas/import';
import type { CalendarDate } from '@tracking/domain/time';
import type { AssetToInsert } from '../../assets/create-asset.ts';
import { fillAgreementGaps, type AgreementPlan } from './agreement-gaps.ts';
import {
  checkDisposal,
  checkInstallDate,
  checkServiceDate,
  disposalOf,
  type Disposal,
} from './asset-dates.ts';
import type { ImportContext } from './context.ts';
import { decideAssetUpdate, type AssetUpdatePlan } from './decide-asset-update.ts';
import {
  checkDuplicate,
  checkRequired,
  create,
  hasProblems,
  reject,
  skip,
  unlessHeld,
  type Decision,
  type ListRow,
  type Problems,
} from './decision.ts';
import { hasHadCode, holdsOfCode, ownersOf, type EarlierOwner } from './earlier-codes.ts';
import { loadAssetRecords, type AssetRecords } from './load-asset-records.ts';
import type { MatchedLocation } from './load-places.ts';
import { matchLocation } from './match-places.ts';
import { fillPlaceGaps, showFills, type FillPlan } from './place-gaps.ts';
import { withSerialWarnings } from './repeated-serials.ts';
import { holdsOfAddress, withLocation } from './site-details.ts';

const OWN_FIELDS = [...fieldNames(ASSET_FIELDS), 'extra', 'installedOn'] as const;

interface NewAssetPlan {
  action: 'create';
  asset: AssetToInsert;
  location: MatchedLocation;
  disposal: Disposal | null;
  lastServicedOn?: CalendarDate;
}

export type AssetPlan = NewAssetPlan | AssetUpdatePlan;

/** A row may change its asset, and fill gaps in its place and in its account's agreement. */
export interface AssetRowPlan {
  asset?: AssetPlan;
  place?: FillPlan;
  agreement?: AgreementPlan;
}

/** A row is matched to an asset by the id that an export gave it or, failing that, by code. */
export async function decideAssets(
  context: ImportContext,
  rows: ListRow[],
): Promise<Decision<AssetRowPlan>[]> {
  const records = await loadAssetRecords(context, rows);
  const decisions = rows.map((row) => decideRow(context, records, withExportedCode(records, row)));
  return withSerialWarnings(context, decisions);
}

function decideRow(
  context: ImportContext,
  records: AssetRecords,
  row: ListRow,
): Decision<AssetRowPlan> {
  const { places } = records;
  const removalHolds = records.removalHoldsOf(row);
  const asset = unlessHeld(context, decideAsset(context, records, row), removalHolds);
  const place = fillPlaceGaps(context, places, row, asset.row);
  const agreement = fillAgreementGaps(context, places, row, asset.row);
  if (!place && !agreement.plan) {
    return { row: agreement.row, plan: asset.plan && { asset: asset.plan } };
  }

  const shown = showFills(agreement.row, { ...place?.fills, ...agreement.plan?.fills });
  return {
    row: { ...shown, fills: place?.fills },
    plan: { asset: asset.plan, place, agreement: agreement.plan },
  };
}

/** A spreadsheet turns an exported 000042 into 42, which is too short. The row's id finds it. */
function withExportedCode({ byId }: AssetRecords, row: ListRow): ListRow {
  const { code: unread, ...errors } = row.errors;
  const exported = byId.get(row.values.recordId ?? '')?.asset;
  if (!unread || !exported || !hasHadCode(exported, unread.cell)) return row;
  return { ...row, errors, values: { ...row.values, code: exported.code } };
}

function decideAsset(
  context: ImportContext,
  records: AssetRecords,
  row: ListRow,
): Decision<AssetPlan> {
  const { code, recordId = '', disposedOn } = row.values;
  const key = code && codeKey(code);
  const duplicate = checkDuplicate(context, row, 'code', key);
  if (duplicate.code) return reject(context, row, duplicate);

  const exported = records.byId.get(recordId)?.asset;
  if (exported && code !== undefined && !hasHadCode(exported, code)) {
    const message = `This row's Record ID belongs to ${exported.code}. For another asset, empty that cell.`;
    return reject(context, row, { code: message });
  }
  if (exported?.deleteReason) return skipDeleted(row, exported);
  const disposed = ownersOf(records.earlierOwners, code ?? '').find(
    (asset) => asset.disposedOn === disposedOn && codeKey(asset.code) === key,
  );
  if (disposed && !exported) return skipDeleted(row, disposed);

  const stored = records.byId.get(recordId) ?? records.byCode.get(key ?? '');
  if (!stored) return decideNew(context, records, row);
  if (!context.choices.updateExisting) {
    return reject(context, row, { code: 'An asset with this code already exists.' });
  }
  // One row may reach an asset by its id and its old code, and another by its new code.
  const repeated = checkDuplicate(context, row, 'code', stored.asset.codeKey);
  if (repeated.code) return reject(context, row, repeated);
  return decideAssetUpdate(context, records, row, stored);
}

function skipDeleted(row: ListRow, { deleteReason, disposedOn }: EarlierOwner): Decision<never> {
  return skip(row, `This asset was ${describeWriteOff(deleteReason ?? 'other', disposedOn)}.`);
}

function decideNew(
  context: ImportContext,
  records: AssetRecords,
  givenRow: ListRow,
): Decision<AssetPlan> {
  if (!context.choices.addNew) {
    const missing = checkRequired(givenRow, 'code');
    return reject(context, givenRow, { code: 'No asset has this code.', ...missing });
  }

  const category = records.categoryOf(givenRow);
  const usefulLifeYears = givenRow.values.usefulLifeYears ?? category?.usefulLifeYears ?? undefined;
  const values = { ...givenRow.values, category: category?.name, usefulLifeYears };
  const row = { ...givenRow, values };

  const { found: location, ...match } = matchLocation(context, records.places, row);
  const problems: Problems = {
    ...checkRequired(row, 'code'),
    ...checkRequired(row, 'name'),
    ...match.problems,
    ...checkAssetFigures(values, context.today),
    ...checkInstallDate(values, context.today),
    ...checkServiceDate(values, context.today),
    ...checkDisposal(values, context.today),
  };
  const { code, name } = values;
  if (!code || !name || !location || hasProblems(row, problems)) {
    return reject(context, row, problems);
  }

  const asset = { ...ownValuesOf(values), id: randomUUID(), locationId: location.id, code, name };
  const plan: NewAssetPlan = {
    action: 'create',
    asset,
    location,
    disposal: disposalOf(values),
    lastServicedOn: values.lastServicedOn,
  };
  const holds: Hold[] = [
    ...holdsOfCode(records.earlierOwners, code),
    ...holdsOfAddress(location, row),
  ];
  return unlessHeld(context, create(withLocation(location, row), plan), holds);
}

function ownValuesOf(values: ImportValues): Partial<AssetToInsert> {
  const given = OWN_FIELDS.filter((field) => values[field] !== undefined);
  return Object.fromEntries(given.map((field) => [field, values[field]]));
}
