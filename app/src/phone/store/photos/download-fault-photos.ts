import { can } from '@tracking/domain/permissions';
import { sql, type Sql } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { PICTURE_SIZES, sourceOnServer } from './picture-source.ts';

// About 25 MB of a data plan.
const MOST_PHOTOS = 50;

/**
 * Lets a technician see the photos of the newest faults where there is no signal. One that fails
 * is tried again after the next sync.
 */
export async function downloadFaultPhotos(session: Session): Promise<void> {
  const { device, state, downloadedPhotoIds } = session;
  if (session.isClosed || !can(state.getState().member, 'serviceAssets')) return;

  for (const id of await listFaultPhotoIds(device.cacheDb)) {
    if (downloadedPhotoIds.has(id)) continue;
    const results = await Promise.all(
      PICTURE_SIZES.map((size) => device.pictures.download(sourceOnServer(session, id, size))),
    );
    // It may have arrived after the sign-out had cleared the others.
    if (session.isClosed) return device.pictures.clearCache();
    if (results.every(Boolean)) downloadedPhotoIds.add(id);
  }
}

async function listFaultPhotoIds(db: Sql): Promise<string[]> {
  const rows = await db.read<{ id: string }>(sql`
    select photo.value as id
    from assets indexed by assets_by_service, json_each(record, '$.fault.photoIds') as photo
    where is_broken order by record ->> 'workingSetAt' desc limit ${MOST_PHOTOS}`);
  return rows.map(({ id }) => id);
}
