import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { canRemoveAttachment } from '@tracking/domain/attachment-access';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Attachment, AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { useIsFocused } from 'expo-router';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { isUnsent } from '../../store/outbox/items.ts';
import type { PhotoItem } from '../../store/outbox/photos.ts';
import { readOwnPhotos, removePhoto } from '../../store/photos/own-photos.ts';
import { photoNounOf } from '../../store/photos/photo-noun.ts';
import type { ShownPhoto } from './photo-viewer.tsx';
import { fetchPhotos, type ServerPhotos } from './server-photos.ts';

interface RecordPhotos {
  /** Newest first, so that one just taken is in view. */
  photos: ShownPhoto[];
  /** The server could not be asked, so these are only the ones on the phone. */
  isPartial: boolean;
}

/** Until the server answers, the photos of `fault` stand in for its list. */
export function useRecordPhotos(of: AttachmentOwner, fault?: Asset['fault']): RecordPhotos {
  const session = useSession();
  const exactTime = useExactTime();
  const member = useSessionState((state) => state.member);
  const updatedAt = useSessionState((state) => state.updatedAt);
  const { added = [], removedIds = [] } = useLocalQuery(['own-photos'], readOwnPhotos).data ?? {};
  const server = useQuery({
    queryKey: ['photos', of, updatedAt],
    queryFn: () => fetchPhotos(session, of),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  function fromServer(photo: Attachment): ShownPhoto {
    const mayRemove = canRemoveAttachment(member, photo);
    return {
      id: photo.id,
      isOnPhone: added.some(({ id }) => id === photo.id),
      caption: captionOf(photoNounOf(photo), photo.memberName, exactTime(photo.addedAt)),
      remove: mayRemove ? () => removePhoto(session, photo.id, of) : null,
    };
  }

  function fromPhone(photo: PhotoItem): ShownPhoto {
    return {
      id: photo.id,
      isOnPhone: true,
      caption: captionOf(photoNounOf(photo.of), session.owner.memberName, exactTime(photo.madeAt)),
      progress: progressOf(photo),
      remove: () => removePhoto(session, photo.id, of),
    };
  }

  const othersIds = (fault?.photoIds ?? []).filter((id) => !added.some((own) => own.id === id));
  const listed = server.data ? server.data.photos.map(fromServer) : othersIds.map(fromFault);
  const kept = listed.filter(({ id }) => !removedIds.includes(id));
  const unlisted = added.filter((photo) => isOf(photo, of) && isNewerThan(server.data, photo));
  const photos = [...kept, ...unlisted.map(fromPhone)];
  return { photos: photos.reverse(), isPartial: server.isError };
}

function fromFault(id: string): ShownPhoto {
  return { id, isOnPhone: false, caption: 'Fault photo', remove: null };
}

function isOf(photo: PhotoItem, { assetId, scanId, locationId }: AttachmentOwner): boolean {
  if (assetId !== undefined) return photo.assetId === assetId;
  if (scanId !== undefined) return photo.of.scanId === scanId;
  return photo.of.locationId === locationId;
}

/** An unlisted photo that was sent before the server was asked is not new: it has been removed. */
function isNewerThan(server: ServerPhotos | undefined, { id, sentAt }: PhotoItem): boolean {
  if (server === undefined) return true;
  if (server.photos.some((listed) => listed.id === id)) return false;
  return sentAt === null || sentAt >= server.askedAt;
}

function progressOf(photo: PhotoItem): ShownPhoto['progress'] {
  if (photo.sendStatus === 'rejected') return 'refused';
  return isUnsent(photo) ? 'waiting' : undefined;
}

function captionOf(noun: string, memberName: string | null, when: string): string {
  const by = memberName === null ? '' : ` by ${memberName}`;
  return `${noun}${by} · ${when}`;
}
