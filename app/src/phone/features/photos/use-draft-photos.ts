import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import type { TakenPhoto } from '../../store/outbox/photos.ts';
import { holdPhoto, releasePhotos } from '../../store/photos/photo-files.ts';

export interface DraftPhotos {
  taken: TakenPhoto[];
  add: (jpeg: ArrayBuffer) => Promise<void>;
  remove: (photo: TakenPhoto) => void;
}

/** The photos of an open form. Those that are not in the outbox when it closes are deleted. */
export function useDraftPhotos(): DraftPhotos {
  const session = useSession();
  const [taken, setTaken] = useState<TakenPhoto[]>([]);
  const releaseAll = useEffectEvent(() => void releasePhotos(session, taken));
  useEffect(() => () => releaseAll(), []);

  async function add(jpeg: ArrayBuffer): Promise<void> {
    const photo = await holdPhoto(session, jpeg);
    setTaken((earlier) => [...earlier, photo]);
  }

  function remove(photo: TakenPhoto): void {
    setTaken((all) => all.filter(({ id }) => id !== photo.id));
    void releasePhotos(session, [photo]);
  }

  return { taken, add, remove };
}
