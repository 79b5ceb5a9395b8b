import { listOf, sql, type Statement } from '../device/sql.ts';
import { readSurvivors } from './cache/removed-records.ts';
import { ownedBy, type Owner } from './outbox/owner.ts';
import { scansWhere } from './outbox/scans.ts';
import type { Session } from './session.ts';

/** Where a payload names a location: in a scan, or in either move of a swap. */
const LOCATION_PATHS = ['$', '$.takenOut', '$.putIn'].flatMap((scan) => [
  `${scan}.visitedLocationId`,
  `${scan}.movedToLocationId`,
]);

/**
 * Makes the member's scans and open visit name the survivor of any location that was merged. The
 * server does the same with a scan that it gets first, so one that is sent again is still the same.
 */
export async function followMerges({ device, owner }: Session): Promise<void> {
  const survivors = await readSurvivors(device.cacheDb);
  if (survivors.size === 0) return;

  const named = await device.outboxDb.read<{ id: string }>(sql`
    select id from (
      select payload ->> 'visitedLocationId' as id from ${scansWhere(ownedBy(owner))}
      union select payload ->> 'movedToLocationId' from ${scansWhere(ownedBy(owner))}
      union select location_id from visits where ${ownedBy(owner)}
    ) where id in ${listOf([...survivors.keys()])}`);
  const statements = named.flatMap(({ id }) => replaceLocation(owner, id, survivors.get(id) ?? id));
  if (statements.length > 0) await device.outboxDb.write(statements);
}

/** The id that stands for this location now. The open visit names it by that id too. */
export async function presentLocationId(session: Session, id: string): Promise<string> {
  const survivors = await readSurvivors(session.device.cacheDb);
  if (survivors.has(id)) await followMerges(session);
  return survivors.get(id) ?? id;
}

function replaceLocation(owner: Owner, id: string, survivorId: string): Statement[] {
  const inScans = LOCATION_PATHS.map(
    (path) => sql`
      update outbox set payload = json_set(payload, ${path}, ${survivorId})
      where ${ownedBy(owner)} and payload ->> ${path} = ${id}`,
  );
  return [
    ...inScans,
    sql`update visits set location_id = ${survivorId}
        where ${ownedBy(owner)} and location_id = ${id}`,
  ];
}
