import { codeKey } from '@tracking/domain/code';
import type { NewScan, ScanKind } from '@tracking/domain/schemas/scan';
import { earliest, type Instant } from '@tracking/domain/time';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { selectTrackedAssets, type TrackedAsset } from '../tracking/tracked-assets.ts';

/** A scan whose asset and location are the company's own, or null. */
export interface ResolvedScan extends Omit<NewScan, 'clientId' | 'locationId'> {
  id: string;
  movedToLocationId: string | null;
  visitedLocationId: string | null;
  /** The scan named a location that we cannot use, so it was made somewhere unknown. */
  madeElsewhere: boolean;
}

interface Candidate extends TrackedAsset {
  codeKey: string;
  deletedAt: Instant | null;
}

/** Checks what the phone claims against the company's records, as they are now. */
export async function resolveScans(
  write: Write,
  newScans: NewScan[],
): Promise<{ scans: ResolvedScan[]; assets: TrackedAsset[] }> {
  const candidates = await findCandidates(write, newScans);
  const byId = new Map(candidates.map((asset) => [asset.id, asset]));
  const live = candidates.filter((asset) => asset.deletedAt === null);
  const liveByCode = new Map(live.map((asset) => [asset.codeKey, asset]));
  const activeLocationIds = await findActiveLocationIds(write, newScans);

  const assets = new Set<TrackedAsset>();
  const scans = newScans.map(({ clientId, locationId: namedLocationId, ...scan }) => {
    const scannedAt = earliest([scan.scannedAt, write.now]);
    const named = byId.get(scan.assetId ?? '');
    const asset = wasLive(named, scannedAt) ? named : liveByCode.get(codeKey(scan.rawCode));
    if (asset) assets.add(asset);

    const locationId = activeLocationIds.has(namedLocationId) ? namedLocationId : null;
    const kind = kindToStore(scan.kind, asset !== undefined, locationId !== null);
    return {
      ...scan,
      id: clientId,
      kind,
      scannedAt,
      assetId: asset?.id ?? null,
      movedToLocationId: kind === 'move' ? locationId : null,
      visitedLocationId: scan.kind === 'move' ? null : locationId,
      madeElsewhere: locationId !== namedLocationId,
    };
  });
  return { scans, assets: [...assets] };
}

function wasLive(asset: Candidate | undefined, at: Instant): boolean {
  return asset !== undefined && (asset.deletedAt === null || asset.deletedAt > at);
}

function kindToStore(kind: ScanKind, hasAsset: boolean, hasLocation: boolean): ScanKind {
  if (kind === 'missing') return kind;
  if (!hasAsset) return 'unknown';
  return kind === 'move' && !hasLocation ? 'confirm' : kind;
}

async function findCandidates(write: Write, scans: NewScan[]): Promise<Candidate[]> {
  const ids = scans.flatMap((scan) => scan.assetId ?? []);
  const codeKeys = scans.map((scan) => codeKey(scan.rawCode));
  return selectTrackedAssets(write)
    .select(['codeKey', 'deletedAt'])
    .where((eb) =>
      eb.or([
        eb('id', '=', anyOf(ids)),
        eb('codeKey', '=', anyOf(codeKeys)).and('deletedAt', 'is', null),
      ]),
    )
    .execute();
}

async function findActiveLocationIds(write: Write, scans: NewScan[]): Promise<Set<string | null>> {
  const ids = scans.flatMap((scan) => scan.locationId ?? []);
  if (ids.length === 0) return new Set();

  const locations = await write.db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .where('active', '=', true)
    .execute();
  return new Set(locations.map((location) => location.id));
}
