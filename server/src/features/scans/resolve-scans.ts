import { fromApiScan, type CapturedScan } from '@tracking/domain/captured-scan';
import { codeKey } from '@tracking/domain/code';
import {
  assetMatcher,
  dropUnknownLocations,
  type CheckedScan,
} from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { correctedTimes } from '../tracking/corrected-times.ts';
import { selectTrackedAssets, type TrackedAsset } from '../tracking/tracked-assets.ts';

interface Candidate
  extends
    TrackedAsset,
    Pick<Asset, 'code' | 'name' | 'purchaseDate' | 'deletedAt' | 'createdAt' | 'formerCodes'> {
  codeKey: string;
}

interface Matches<Scan> {
  scans: Scan[];
  assets: Candidate[];
}

/** Matches each scan to the company's records. An asset or location that it lacks becomes null. */
export async function resolveScans(
  write: Write,
  newScans: NewScan[],
): Promise<Matches<CheckedScan>> {
  return matchAssets(write, await matchLocations(write, newScans.map(fromApiScan)));
}

/** Also corrects each scan's time, since that decides whether a deleted asset matches. */
export async function matchAssets<Scan extends CapturedScan>(
  write: Write,
  captured: Scan[],
): Promise<Matches<Scan>> {
  const assetOf = assetMatcher(await findCandidates(write, captured));
  const times = captured.map((scan) => scan.scannedAt);
  const corrected = correctedTimes(times, write.now);

  const assets = new Set<Candidate>();
  const scans = captured.map((scan) => {
    const scannedAt = corrected.get(scan.scannedAt) ?? scan.scannedAt;
    const asset = assetOf({ ...scan, scannedAt });
    if (asset) assets.add(asset);
    return { ...scan, scannedAt, assetId: asset?.id ?? null };
  });
  return { scans, assets: [...assets] };
}

/** The assets that the scans name, and those that hold their codes now. */
async function findCandidates(write: Write, scans: CapturedScan[]): Promise<Candidate[]> {
  const ids = scans.flatMap((scan) => scan.assetId ?? []);
  const codeKeys = scans.map((scan) => codeKey(scan.rawCode));
  return selectTrackedAssets(write)
    .select(['code', 'codeKey', 'name', 'purchaseDate', 'deletedAt', 'createdAt', 'formerCodes'])
    .where((eb) =>
      eb.or([
        eb('id', '=', anyOf(ids)),
        eb('codeKey', '=', anyOf(codeKeys)).and('deletedAt', 'is', null),
      ]),
    )
    .execute();
}

async function matchLocations(write: Write, scans: CapturedScan[]): Promise<CheckedScan[]> {
  const namedIds = scans
    .flatMap((scan) => [scan.movedToLocationId, scan.visitedLocationId])
    .filter((id) => id !== null);
  const presentIds = await findPresentLocationIds(write, namedIds);
  const knownIds = new Set(presentIds.values());
  const presentIdOf = (id: string | null): string | null => presentIds.get(id ?? '') ?? id;

  return scans.map((scan) => {
    const movedToLocationId = presentIdOf(scan.movedToLocationId);
    const visitedLocationId = presentIdOf(scan.visitedLocationId);
    const followed = { ...scan, movedToLocationId, visitedLocationId };
    return dropUnknownLocations(followed, (id) => knownIds.has(id));
  });
}

/**
 * For each id that stands for a location, the id of that location now. The two differ when a phone
 * names one that was merged while it was offline.
 */
async function findPresentLocationIds(
  { db, companyId }: Write,
  ids: string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const { rows } = await sql<{ namedId: string; id: string }>`
    select named_id, locations.id
    from unnest(${[...new Set(ids)]}::uuid[]) as named_id
      left join removed_records as removed
        on removed.company_id = ${companyId} and removed.id = named_id
      join locations
        on locations.company_id = ${companyId} and locations.id = coalesce(merged_into_id, named_id)
  `.execute(db);
  return new Map(rows.map(({ namedId, id }) => [namedId, id]));
}
