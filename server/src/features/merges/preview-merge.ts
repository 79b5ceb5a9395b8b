import { lightOf, type LightLimits } from '@tracking/domain/light';
import {
  mergeAccountDetails,
  mergeLocationDetails,
  type MergedDetails,
} from '@tracking/domain/merge-details';
import { renameClashes } from '@tracking/domain/merge-names';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type {
  AccountMergePreview,
  LocationMergePreview,
  MergePreview,
} from '@tracking/domain/schemas/merge';
import { measure } from '@tracking/domain/tracking';
import { differences } from '../../db/change-log.ts';
import type { CompanyScope } from '../../db/database.ts';
import { findRecordNames } from '../../db/record-names.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { countByColours } from '../locations/preview-pin.ts';
import { TRACKING_COLUMNS } from '../tracking/tracked-assets.ts';
import { listLocationNames } from './location-names.ts';
import type { LocationWithRates, MergePair } from './merge-pairs.ts';

export async function previewAccountMerge(
  scope: CompanyScope,
  pair: MergePair<Account>,
): Promise<AccountMergePreview> {
  const { merged, survivor } = pair;
  const joining = await listLocationNames(scope, merged.id);
  const staying = await listLocationNames(scope, survivor.id);
  const newNames = renameClashes(joining, staying, merged.name);
  const names = await findRecordNames(scope.db, scope.companyId, Object.keys(merged.extra));
  const details = mergeAccountDetails(survivor, merged);
  // Their months are added up, and override the sum of the typed figures.
  const hasMonths = Boolean(merged.revenueMonthCount ?? survivor.revenueMonthCount);
  if (hasMonths) delete details.changes.annualRevenueCents;

  return {
    ...(await countRecords(scope, { accountId: merged.id })),
    ...describeDetails(pair, details),
    names: Object.fromEntries(names),
    locationCount: joining.length,
    renamed: joining.flatMap(({ id, name }) => {
      const newName = newNames.get(id);
      return newName ? { from: name, to: newName } : [];
    }),
  };
}

export async function previewLocationMerge(
  scope: CompanyScope,
  pair: MergePair<LocationWithRates>,
  limits: LightLimits,
): Promise<LocationMergePreview> {
  const { merged, survivor } = pair;
  const details = mergeLocationDetails(survivor, merged);
  const survivorAfter = { ...survivor, ...details.changes };

  return {
    ...(await countRecords(scope, { locationId: merged.id })),
    ...describeDetails(pair, details),
    names: {},
    lightChanges: await countLightChanges(scope, merged.id, survivorAfter, limits),
  };
}

function describeDetails(
  { merged, survivor }: MergePair<object>,
  { changes, kept }: MergedDetails<object>,
): Pick<MergePreview, 'changes' | 'dropped'> {
  return { changes: differences(survivor, changes), dropped: differences(merged, kept) };
}

async function countRecords(
  { db, companyId }: CompanyScope,
  owner: { accountId: string } | { locationId: string },
): Promise<Pick<MergePreview, 'assetCount' | 'scanCount'>> {
  const { assetCount } = await db
    .selectFrom('assets')
    .select(({ fn }) => fn.countAll<number>().as('assetCount'))
    .where(matchesFilter(companyId, owner))
    .executeTakeFirstOrThrow();
  const { scanCount } = await db
    .selectFrom('scans')
    .select(({ fn }) => fn.countAll<number>().as('scanCount'))
    .where((eb) => eb.and({ companyId, ...owner }))
    .executeTakeFirstOrThrow();
  return { assetCount, scanCount };
}

/** Both locations' assets count: the survivor may take the other's pin, and its visits. */
async function countLightChanges(
  { db, companyId }: CompanyScope,
  mergedId: string,
  survivor: NamedLocation,
  limits: LightLimits,
): Promise<LocationMergePreview['lightChanges']> {
  const assets = await db
    .selectFrom('assets')
    .select(TRACKING_COLUMNS)
    .where(matchesFilter(companyId, { scanned: true }))
    .where('locationId', 'in', [mergedId, survivor.id])
    .execute();

  const lights = assets.map((asset) => {
    const visitedId = asset.lastVisitedLocationId;
    const lastVisitedLocationId = visitedId === mergedId ? survivor.id : visitedId;
    const after = measure({ ...asset, locationId: survivor.id, lastVisitedLocationId }, survivor);
    return { from: lightOf(asset, limits).status, after: lightOf(after, limits) };
  });
  return countByColours(lights.filter(({ from, after }) => from !== after.status));
}
