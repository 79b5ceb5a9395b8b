import type { MaybePoint } from '@tracking/domain/distance';
import type { PinChange } from '@tracking/domain/schemas/pin';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { nameOf } from '../../db/names.ts';
import type { PinSource } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { queueStrayUpdate } from './mark-strays.ts';

interface NewPinChange {
  locationId: string;
  source: PinSource;
  scan?: { id: string; scannedAt: Instant };
  earlierPin?: MaybePoint;
}

/** Call this for each pin that is set, moved or removed. Records its source and updates strays. */
export async function addPinChanges(write: Write, changes: NewPinChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ locationId, source, scan, earlierPin }) => ({
    companyId: write.companyId,
    locationId,
    source,
    changedAt: scan?.scannedAt ?? write.now,
    memberId: write.memberId,
    scanId: scan?.id,
    earlierLat: earlierPin?.lat,
    earlierLng: earlierPin?.lng,
  }));
  await write.db.insertInto('pinChanges').values(rows).execute();
  const locationIds = changes.map((change) => change.locationId);
  await queueStrayUpdate(write, locationIds);
}

export async function readLastPinChangeTime(
  write: Write,
  locationId: string,
): Promise<Instant | null> {
  const change = await write.db
    .selectFrom('pinChanges')
    .select('changedAt')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', locationId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return change?.changedAt ?? null;
}

/** For a query of `locations`. */
export function lastPinChange(companyId: string): RawBuilder<PinChange | null> {
  const scan = sql`(
    select json_build_object(
      'id', scans.id, 'assetId', assets.id, 'assetName', assets.name, 'assetCode', assets.code
    )
    from scans join assets on (assets.company_id, assets.id) = (scans.company_id, scans.asset_id)
    where scans.company_id = ${companyId} and scans.id = pin_changes.scan_id
  )`;
  const earlierPin = sql`case when earlier_lat is not null then
    json_build_object('lat', earlier_lat, 'lng', earlier_lng)
  end`;

  return sql`(
    select json_build_object(
      'source', source,
      'changedAt', to_char(changed_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'memberName', ${nameOf('members', companyId, 'pinChanges.memberId')},
      'scan', ${scan},
      'earlierPin', ${earlierPin}
    )
    from pin_changes
    where pin_changes.company_id = ${companyId} and pin_changes.location_id = locations.id
    order by pin_changes.id desc
    limit 1
  )`;
}
