import { fromApiScan, type CapturedScan } from '@tracking/domain/captured-scan';
import { codeKey } from '@tracking/domain/code';
import {
  assetMatcher,
  dropUnknownLocations,
  type CheckedScan,
} from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { correctedTimes } from '../tracking/corrected-times.ts';
import { findSurvivors } from '../tracking/follow-merges.ts';
import { selectTrackedAssets, type TrackedAsset } from '../tracking/tracked-assets.ts';

interface Candidate
  extends
    TrackedAsset,
    Pick<Asset, 'code' | 'name' | 'purchaseDate' | 'deletedAt' | 'createdAt' | 'formerCodes'> {
  codeKey: string;
}

/** Matches each scan to the company's records. An asset or location that it lacks becomes null. */
export async function resolveScans(
  write: Write,
  newScans: NewScan[],
): Promise<{ scans: CheckedScan[]; assets: Candidate[] }> {
  const captured = await withSurvivors(write, newScans.map(fromApiScan));
  const assetOf = assetMatcher(await findCandidates(write, captured));
  const locationIds = await findLocationIds(write, captured);
  const times = captured.map((scan) => scan.scannedAt);
  const corrected = correctedTimes(times, write.now);

  const assets = new Set<Candidate>();
  const scans = captured.map((scan) => {
    const scannedAt = corrected.get(scan.scannedAt) ?? scan.scannedAt;
    const asset = assetOf({ ...scan, scannedAt });
    if (asset) assets.add(asset);

    const checked = dropUnknownLocations(scan, (id) => locationIds.has(id));
    return { ...checked, scannedAt, assetId: asset?.id ?? null };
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

/** A phone may name a location that was merged while it was offline. */
async function withSurvivors(write: Write, scans: CapturedScan[]): Promise<CapturedScan[]> {
  const ids = locationIdsIn(scans);
  if (ids.length === 0) return scans;

  const survivors = await findSurvivors(write, ids);
  const survivorOf = (id: string | null): string | null => survivors.get(id ?? '') ?? id;
  return scans.map((scan) => ({
    ...scan,
    movedToLocationId: survivorOf(scan.movedToLocationId),
    visitedLocationId: survivorOf(scan.visitedLocationId),
  }));
}

function locationIdsIn(scans: CapturedScan[]): string[] {
  return scans
    .flatMap((scan) => [scan.movedToLocationId, scan.visitedLocationId])
    .filter((id) => id !== null);
}

async function findLocationIds(write: Write, scans: CapturedScan[]): Promise<Set<string>> {
  const ids = locationIdsIn(scans);
  if (ids.length === 0) return new Set();

  const locations = await write.db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Set(locations.map((location) => location.id));
}
