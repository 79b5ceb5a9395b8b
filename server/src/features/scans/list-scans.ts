import { isGoodFix } from '@tracking/domain/distance';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type { Scan, ScanQuery } from '@tracking/domain/schemas/scan';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { keepPlan } from '../../db/keep-plan.ts';
import { nameOf } from '../../db/names.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';

const positionSchema = z.object({ scannedAt: instant, id });

export async function listScans(
  db: Database,
  companyId: string,
  { assetId, accountId, locationId, cursor, limit }: ScanQuery,
): Promise<Page<Scan>> {
  let scans = db
    .selectFrom('scans')
    .select(['id', 'id as clientId', 'rawCode', 'kind', 'scannedAt', 'working', 'note', 'typed'])
    .select(['lat', 'lng', 'accuracyM', 'distanceM'])
    .select(['assetId', 'memberId', 'locationId', 'accountId', 'visitedLocationId'])
    .select([
      nameOf('assets', companyId, 'scans.assetId').as('assetName'),
      nameOf('members', companyId, 'scans.memberId').as('memberName'),
      nameOf('locations', companyId, 'scans.locationId').as('locationName'),
      nameOf('accounts', companyId, 'scans.accountId').as('accountName'),
    ])
    .where('companyId', '=', companyId);

  if (assetId) scans = scans.where('assetId', '=', assetId);
  if (accountId) scans = scans.where('accountId', '=', accountId);
  if (locationId) scans = scans.where('locationId', '=', locationId);
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    scans = scans.where(sql<boolean>`(scanned_at, id) < (${last.scannedAt}, ${last.id})`);
  }

  const rows = await scans
    .orderBy('scannedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .modifyEnd(keepPlan)
    .execute();
  const marked = rows.map((scan) => ({
    ...scan,
    kind: scan.assetId === null && scan.kind !== 'missing' ? 'unknown' : scan.kind,
    lowAccuracy: scan.lat !== null && !isGoodFix(scan.accuracyM),
  }));
  return toPage(marked, limit, (scan) => ({ scannedAt: scan.scannedAt, id: scan.id }));
}
