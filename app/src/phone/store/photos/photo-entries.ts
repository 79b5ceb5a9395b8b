import { fullPlaceName } from '@tracking/domain/place-name';
import { findAssetById } from '../cache/browse-assets.ts';
import { findLocation } from '../cache/read-locations.ts';
import type { OutboxEntry } from '../outbox-entries.ts';
import { listPhotoItems, type PhotoItem } from '../outbox/photos.ts';
import type { Session } from '../session.ts';
import { photoNounOf } from './photo-noun.ts';

export async function readPhotoEntries(session: Session): Promise<OutboxEntry[]> {
  const items = await listPhotoItems(session.device.outboxDb, session.owner);
  const unsent = items.filter(({ sentAt }) => sentAt === null);
  return Promise.all(unsent.map((item) => entryOf(session, item)));
}

async function entryOf(session: Session, item: PhotoItem): Promise<OutboxEntry> {
  const { id, kind, of, madeAt, sendStatus, attempts, rejection } = item;
  const entry = { id, madeAt, sendStatus, attempts, rejection, ...(await namesOf(session, item)) };
  if (kind === 'photoRemoval') return { ...entry, noun: 'Photo removal' };

  const parentId = of.scanId ?? of.serviceRecordId;
  return { ...entry, noun: photoNounOf(of), photo: { parentId } };
}

async function namesOf(
  session: Session,
  { assetId, of }: PhotoItem,
): Promise<Pick<OutboxEntry, 'name' | 'code'>> {
  const asset = assetId && (await findAssetById(session, assetId));
  if (asset) return { name: asset.name, code: asset.code };

  const location = of.locationId && (await findLocation(session, of.locationId));
  if (location) return { name: fullPlaceName(location.accountName, location.name), code: null };
  return { name: 'A record that is not in your list', code: null };
}
