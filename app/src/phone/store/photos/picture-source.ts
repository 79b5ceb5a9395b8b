import type { PictureSource } from '../../device/device.ts';
import type { Session } from '../session.ts';

export const PICTURE_SIZES = ['thumbnail', 'file'] as const;

export type PictureSize = (typeof PICTURE_SIZES)[number];

export function sourceOnServer(session: Session, id: string, size: PictureSize): PictureSource {
  return {
    uri: `${session.serverUrl}/api/attachments/${id}/${size}`,
    headers: { Authorization: `Bearer ${session.token}` },
  };
}
