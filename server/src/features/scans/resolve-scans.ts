import { codeKey } from '@tracking/domain/code';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import { locationsNamedBy } from '@tracking/domain/tracking';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { selectTrackedAssets, type TrackedAsset } from '../tracking/tracked-assets.ts';

/** A scan whose asset and location are the company's own, or null. */
export interface ResolvedScan extends Omit<NewScan, 'clientId' | 'locationId'> {
  id: string;
  movedToLocationId: string | null;
  /** It was made at some place that the company does not have, so it can set no pin. */
  namedUnknownLocation: boolean;
}

interface Candidate
  extends
    TrackedAsset,
    Pick<Asset, 'code' | 'name' | 'purchaseDate' | 'deletedAt' | 'createdAt' | 'formerCodes'> {
  codeKey: string;
}

/** Checks what the phone claims against the company's records, as they are now. */
export async function resolveScans(
  write: Write,
  newScans: NewScan[],
): Promise<{ scans: ResolvedScan[]; assets: Candidate[] }> {
  const candidates = await findCandidates(write, newScans);
  const byId = new Map(candidates.map((asset) => [asset.id, asset]));
  const live = candidates.filter((asset) => asset.deletedAt === null);
  const liveByCode = new Map(live.map((asset) => [asset.codeKey, asset]));
  const locationIds = await findLocationIds(write, newScans);
  const corrected = correctedTimes(newScans, write.now);

  function ifKnown(locationId: string | null): string | null {
    return locationIds.has(locationId) ? locationId : null;
  }

  const assets = new Set<Candidate>();
  const scans = newScans.map(({ clientId, locationId, ...scan }) => {
    const scannedAt = corrected.get(scan.scannedAt) ?? scan.scannedAt;
    const named = byId.get(scan.assetId ?? '');
    const asset = wasLive(named, scannedAt) ? named : liveByCode.get(codeKey(scan.rawCode));
    if (asset) assets.add(asset);

    const claimed = locationsNamedBy({ ...scan, locationId });
    const movedToLocationId = ifKnown(claimed.movedToLocationId);
    const visitedLocationId = ifKnown(claimed.visitedLocationId);
    return {
      ...scan,
      id: clientId,
      // A move to nowhere still shows that the asset was seen.
      kind: scan.kind === 'move' && movedToLocationId === null ? 'confirm' : scan.kind,
      scannedAt,
      assetId: asset?.id ?? null,
      movedToLocationId,
      visitedLocationId,
      namedUnknownLocation:
        movedToLocationId !== claimed.movedToLocationId ||
        visitedLocationId !== claimed.visitedLocationId,
    };
  });
  return { scans, assets: [...assets] };
}

function wasLive(asset: Candidate | undefined, at: Instant): boolean {
  return asset !== undefined && (asset.deletedAt === null || asset.deletedAt > at);
}

/** Times ahead of ours become the time of arrival, a millisecond apart to keep their order. */
function correctedTimes(scans: NewScan[], now: Instant): Map<Instant, Instant> {
  const future = new Set(scans.map((scan) => scan.scannedAt).filter((time) => time > now));
  const latestFirst = [...future].toSorted().toReversed();
  return new Map(
    latestFirst.map((time, index) => [time, new Date(Date.parse(now) - index).toISOString()]),
  );
}

/** The assets that the scans name, and those that hold their codes now. */
async function findCandidates(write: Write, scans: NewScan[]): Promise<Candidate[]> {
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

async function findLocationIds(write: Write, scans: NewScan[]): Promise<Set<string | null>> {
  const ids = scans
    .flatMap((scan) => [scan.locationId, scan.visitedLocationId])
    .filter((id) => id !== null);
  if (ids.length === 0) return new Set();

  const locations = await write.db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Set(locations.map((location) => location.id));
}
