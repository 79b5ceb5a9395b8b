import { useState, type ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import type { PictureSource, PictureViewProps } from '../../device/device.ts';
import { useAuthState } from '../../hooks/use-auth.ts';
import { useSessionState } from '../../hooks/use-session.ts';

export interface PictureOf {
  id: string;
  /** Its file is on this phone, so the server is not asked for it. */
  isOnPhone: boolean;
}

interface PictureProps {
  photo: PictureOf;
  size: 'thumbnail' | 'file';
  fit: PictureViewProps['fit'];
  /** Shown when it cannot be loaded. */
  fallback?: ReactNode;
}

/** Fills its parent. One that failed to load is tried again after the next sync. */
export function Picture({ photo, size, fit, fallback }: PictureProps): ReactNode {
  const { pictures } = useDevice();
  const source = useSource(photo, size);
  const updatedAt = useSessionState((state) => state.updatedAt);
  const attempt = `${source?.uri} ${updatedAt}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);

  if (source === null || attempt === failedAttempt) return fallback;
  return (
    <pictures.View
      key={source.uri}
      source={source}
      fit={fit}
      onFailure={() => setFailedAttempt(attempt)}
    />
  );
}

function useSource({ id, isOnPhone }: PictureOf, size: PictureProps['size']): PictureSource | null {
  const { photoFiles } = useDevice();
  const auth = useAuthState();
  if (isOnPhone) return { uri: photoFiles.uriOf(id) };
  if (auth.status !== 'signedIn') return null;
  return {
    uri: `${auth.session.serverUrl}/api/attachments/${id}/${size}`,
    headers: { Authorization: `Bearer ${auth.token}` },
  };
}
