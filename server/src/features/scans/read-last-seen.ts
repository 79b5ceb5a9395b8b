import type { Company } from '@tracking/domain/schemas/company';
import type { Whereabouts } from '@tracking/domain/schemas/scan';
import { lastScanOf, whereaboutsOf } from '@tracking/domain/whereabouts';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { TRACKING_COLUMNS } from '../tracking/tracked-assets.ts';
import { withPossibleLocations } from '../tracking/locate-scans.ts';

export async function getLastSeen(
  db: Database,
  company: Company,
  assetId: string,
): Promise<Whereabouts> {
  const asset = await db
    .selectFrom('assets')
    .select(TRACKING_COLUMNS)
    .where('companyId', '=', company.id)
    .where('id', '=', assetId)
    .executeTakeFirstOrThrow(() => errors.notFound('asset'));

  const scan = lastScanOf(asset);
  const [found] = await withPossibleLocations(db, company, [scan]);
  return whereaboutsOf(scan, found?.locations ?? [], company.radiusMeters);
}
