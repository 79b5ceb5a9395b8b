import { useState, type ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import type { PictureSource, PictureViewProps } from '../../device/device.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { sourceOnServer, type PictureSize } from '../../store/photos/picture-source.ts';

export interface PictureOf {
  id: string;
  /** Its file is on this phone, so the server is not asked for it. */
  isOnPhone: boolean;
}

interface PictureProps {
  photo: PictureOf;
  size: PictureSize;
  fit: PictureViewProps['fit'];
  /** Shown when it cannot be loaded. */
  fallback?: ReactNode;
}

/** Fills its parent. One that failed to load is tried again after the next sync. */
export function Picture({ photo, size, fit, fallback }: PictureProps): ReactNode {
  const { pictures } = useDevice();
  const source = useSource(photo, size);
  const updatedAt = useSessionState((state) => state.updatedAt);
  const attempt = `${source.uri} ${updatedAt}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);

  if (attempt === failedAttempt) return fallback;
  return (
    <pictures.View
      key={source.uri}
      source={source}
      fit={fit}
      onFailure={() => setFailedAttempt(attempt)}
    />
  );
}

function useSource({ id, isOnPhone }: PictureOf, size: PictureSize): PictureSource {
  const session = useSession();
  if (isOnPhone) return { uri: session.device.photoFiles.uriOf(id) };
  return sourceOnServer(session, id, size);
}
