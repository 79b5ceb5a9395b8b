import { codeKey } from '@tracking/domain/code';
import type { CheckedScan } from '@tracking/domain/scan-attribution';
import { sql } from 'kysely';
import type { Write } from '../../db/write.ts';
import type { StrayMark } from '../tracking/mark-strays.ts';
import type { Attribution } from '../tracking/placements.ts';

export async function insertScans(
  write: Write,
  scans: (CheckedScan & Partial<Attribution>)[],
  strayMarks: StrayMark[],
): Promise<void> {
  const marksById = new Map(strayMarks.map((mark) => [mark.id, mark]));
  const rows = scans.map((scan) => ({
    ...scan,
    ...(marksById.get(scan.id) ?? { mayBeStray: false }),
    codeKey: codeKey(scan.rawCode),
  }));
  await sql`
    insert into scans (
      company_id, member_id, received_at,
      id, kind, scanned_at, raw_code, code_key, typed,
      lat, lng, accuracy_m, mocked, working, note,
      visited_location_id, moved_to_location_id,
      asset_id, location_id, account_id, distance_m,
      stray_location_id, stray_account_id, may_be_stray
    )
    select ${write.companyId}, ${write.memberId}, ${write.now}, batch.*
    from json_to_recordset(${JSON.stringify(rows)}) as batch (
      id uuid, kind scan_kind, "scannedAt" timestamptz, "rawCode" text, "codeKey" text, typed boolean,
      lat float8, lng float8, "accuracyM" float8, mocked boolean, working boolean, note text,
      "visitedLocationId" uuid, "movedToLocationId" uuid,
      "assetId" uuid, "locationId" uuid, "accountId" uuid, "distanceM" float8,
      "strayLocationId" uuid, "strayAccountId" uuid, "mayBeStray" boolean
    )
  `.execute(write.db);
}
