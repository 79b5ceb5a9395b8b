import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import type { Instant } from '@tracking/domain/time';
import { sql, type Sql, type Statement } from '../../device/sql.ts';
import type { SendProgress } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';
import { IS_ABOUT_A_PHOTO } from './read-outbox.ts';
import { addItemStatements } from './write-outbox.ts';

/** A photo whose file is on the phone. */
export interface TakenPhoto {
  id: string;
  takenAt: Instant;
}

/** A photo to add to the server, or one to remove from it. */
export interface PhotoItem extends SendProgress {
  id: string;
  kind: 'photo' | 'photoRemoval';
  photoId: string;
  of: AttachmentOwner;
  /** Also set for a photo of the asset's fault or service. */
  assetId: string | null;
  madeAt: Instant;
  sentAt: Instant | null;
  failuresAlone: number;
}

/** The scan or service record that a photo belongs to, which is an outbox item too. */
export const PARENT_ID = sql`coalesce(
  outbox.payload ->> '$.of.scanId', outbox.payload ->> '$.of.serviceRecordId'
)`;

const ASSET_OF_PARENT = sql`(
  select parent.payload ->> 'assetId' from outbox as parent where parent.id = ${PARENT_ID}
)`;

const WAITS_FOR_PARENT = sql`exists (
  select 1 from outbox as parent
  where parent.id = ${PARENT_ID}
    and (parent.send_again or parent.send_status not in ('sent', 'synced'))
)`;

/** The caller commits these, with those of the scan or service record if there is one. */
export function addPhotoStatements(
  owner: Owner,
  photos: TakenPhoto[],
  of: AttachmentOwner,
): Statement[] {
  return photos.flatMap(({ id, takenAt }) =>
    addItemStatements(owner, {
      id,
      kind: 'photo',
      payload: { of },
      madeAt: takenAt,
      sendStatus: 'waiting',
    }),
  );
}

/** In the order of `readNextBatch`. */
export async function readNextPhotoItem(db: Sql, owner: Owner): Promise<PhotoItem | undefined> {
  const [next] = await selectPhotoItems(
    db,
    sql`${ownedBy(owner)} and (send_status = 'waiting' or send_again) and not ${WAITS_FOR_PARENT}`,
    sql`failures_alone, send_again, made_at, rowid limit 1`,
  );
  return next;
}

/** Those that wait, and those sent in the last days. Oldest first. */
export async function listPhotoItems(db: Sql, owner: Owner): Promise<PhotoItem[]> {
  return selectPhotoItems(db, ownedBy(owner), sql`made_at, rowid`);
}

/** Of every member who has used this phone. */
export async function listAllPhotoIds(db: Sql): Promise<string[]> {
  const rows = await db.read<{ id: string }>(sql`select id from outbox where kind = 'photo'`);
  return rows.map(({ id }) => id);
}

export async function countPhotoFailure(db: Sql, id: string): Promise<void> {
  await db.write([sql`update outbox set attempts = attempts + 1 where id = ${id}`]);
}

async function selectPhotoItems(
  db: Sql,
  condition: Statement,
  order: Statement,
): Promise<PhotoItem[]> {
  const rows = await db.read<Omit<PhotoItem, 'of'> & { ofJson: string }>(sql`
    select id, kind, coalesce(payload ->> 'photoId', id) as photoId, payload ->> 'of' as ofJson,
           coalesce(payload ->> '$.of.assetId', ${ASSET_OF_PARENT}) as assetId,
           made_at as madeAt, sent_at as sentAt, send_status as sendStatus, attempts, rejection,
           failures_alone as failuresAlone
    from outbox where ${IS_ABOUT_A_PHOTO} and ${condition} order by ${order}`);
  return rows.map(({ ofJson, ...row }) => ({ ...row, of: JSON.parse(ofJson) as AttachmentOwner }));
}
