import type { Asset } from '@tracking/domain/schemas/asset';
import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { addPhotos } from '../../store/photos/own-photos.ts';
import { holdPhoto, releasePhotos } from '../../store/photos/photo-files.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { AddPhotoButton } from './add-photo-button.tsx';
import { PhotoTiles } from './photo-tiles.tsx';
import { useRecordPhotos } from './use-record-photos.ts';

interface RecordPhotosProps {
  of: AttachmentOwner;
  /** Its photos show with no signal too. */
  fault?: Asset['fault'];
}

/** An asset's photos, with those of its faults and service, or a location's. */
export function RecordPhotos({ of, fault }: RecordPhotosProps): ReactNode {
  const session = useSession();
  const { photos, isPartial } = useRecordPhotos(of, fault);

  async function add(jpeg: ArrayBuffer): Promise<void> {
    const taken = [await holdPhoto(session, jpeg)];
    try {
      await addPhotos(session, taken, of);
    } finally {
      await releasePhotos(session, taken);
    }
  }

  return (
    <Section>
      <PhotoTiles photos={photos} />
      <AddPhotoButton add={add} />
      {isPartial && (
        <Text variant="small" muted>
          Any other photos need a connection.
        </Text>
      )}
    </Section>
  );
}
