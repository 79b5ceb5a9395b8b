import type { Asset } from '@tracking/domain/schemas/asset';
import { newServiceRecordSchema, type ServiceFields } from '@tracking/domain/schemas/service';
import { timeAfterLastMark } from '@tracking/domain/service';
import type { Statement } from '../device/sql.ts';
import { commitToOutbox } from './commit-to-outbox.ts';
import { addPhotoStatements, type TakenPhoto } from './outbox/photos.ts';
import { addItemStatements } from './outbox/write-outbox.ts';
import type { Session } from './session.ts';

/** What the user says of work just done. Its id and time are added here. */
export interface ServiceDraft extends Omit<ServiceFields, 'doneAt'> {
  asset: Pick<Asset, 'id' | 'workingSetAt'>;
  photos: TakenPhoto[];
}

/** Commits a service record to the outbox, online or not. */
export async function recordService(session: Session, draft: ServiceDraft): Promise<void> {
  await commitToOutbox(session, addServiceStatements(session, draft));
}

/** The caller commits these, with the scan that led to the record if there is one. */
export function addServiceStatements(
  { device, owner }: Session,
  { asset, photos, ...fields }: ServiceDraft,
): Statement[] {
  const id = device.newId();
  const doneAt = timeAfterLastMark(asset, device.clock.now());
  const payload = newServiceRecordSchema.parse({
    ...fields,
    clientId: id,
    assetId: asset.id,
    doneAt,
  });
  return [
    ...addItemStatements(owner, {
      id,
      kind: 'service',
      payload,
      madeAt: doneAt,
      sendStatus: 'waiting',
    }),
    ...addPhotoStatements(owner, photos, { serviceRecordId: id }),
  ];
}
