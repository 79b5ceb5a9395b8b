import { earliest } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { takeBackLastDeskMarks } from '../../tracking/desk-marks.ts';
import { START_OF_TIME } from '../../tracking/placements.ts';
import { recomputeService } from '../../tracking/recompute-service.ts';
import { recomputeTracking } from '../../tracking/recompute-tracking.ts';
import type { EditDecision } from './edit-decision.ts';
import { placementsIn } from './grouped-values.ts';
import type { AssetValues } from './record-values.ts';

type AssetDecision = EditDecision<AssetValues>;

/** Takes the import's moves out of the history, and puts back the stays that it corrected. */
export async function restorePlacements(write: Write, decisions: AssetDecision[]): Promise<void> {
  const { db, companyId } = write;
  const entries = decisions.flatMap(({ recordId: assetId, current, restored }) =>
    placementsIn(restored).map(({ id, placement }) => ({
      key: { companyId, assetId, id },
      earlier: placement,
      present: current[`placement.${id}`],
    })),
  );
  if (entries.length === 0) return;
  const assetIds = [...new Set(entries.map(({ key }) => key.assetId))];

  await db
    .deleteFrom('placements')
    .where('companyId', '=', companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('id', '=', anyOf(entries.map(({ key }) => key.id)))
    .execute();

  // Each keeps its id, which orders the placements of one instant.
  const rows = entries.flatMap(({ key, earlier }) => (earlier ? { ...key, ...earlier } : []));
  await sql`
    insert into placements
      (company_id, asset_id, id, location_id, placed_at, scan_id, day_start, day_end)
    overriding system value
    select * from json_to_recordset(${JSON.stringify(rows)}) as earlier (
      "companyId" uuid, "assetId" uuid, id bigint, "locationId" uuid, "placedAt" timestamptz,
      "scanId" uuid, "dayStart" timestamptz, "dayEnd" timestamptz
    )
  `.execute(db);

  const times = entries
    .flatMap(({ earlier, present }) => [earlier ?? [], present ?? []].flat())
    .map(({ placedAt }) => placedAt ?? START_OF_TIME);
  await recomputeTracking(write, assetIds, earliest(times));
}

/** Recomputes the working mark: a late scan or repair that the import overruled now counts. */
export async function restoreMarks(write: Write, decisions: AssetDecision[]): Promise<void> {
  const marks = decisions.flatMap(({ recordId, restored }) =>
    restored.working ? { id: recordId, ...restored.working } : [],
  );
  if (marks.length === 0) return;

  await sql`
    update assets set desk_working = earlier."deskWorking", desk_working_at = earlier."deskWorkingAt"
    from json_to_recordset(${JSON.stringify(marks)}) as earlier (
      id uuid, "deskWorking" boolean, "deskWorkingAt" timestamptz
    )
    where assets.company_id = ${write.companyId} and assets.id = earlier.id
  `.execute(write.db);
  const assetIds = marks.map(({ id }) => id);
  await takeBackLastDeskMarks(write, assetIds);
  await recomputeService(write, assetIds);
}
