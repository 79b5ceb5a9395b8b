import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { addPhotos } from '../../store/photos/own-photos.ts';
import { holdPhoto, releasePhotos } from '../../store/photos/photo-files.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { PhotoStrip } from './photo-strip.tsx';
import { useRecordPhotos, type PhotographedRecord } from './use-record-photos.ts';

/** An asset's photos, with those of its faults and service, or a location's. */
export function RecordPhotos({ of }: { of: PhotographedRecord }): ReactNode {
  const session = useSession();
  const { photos, isPartial } = useRecordPhotos(of);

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
      <PhotoStrip photos={photos} add={add} />
      {isPartial && (
        <Text variant="small" muted>
          Photos from others need a connection.
        </Text>
      )}
    </Section>
  );
}
