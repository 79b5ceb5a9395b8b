import { serviceRecordSchema, type ServiceRecord } from '@tracking/domain/schemas/service';
import type { Instant } from '@tracking/domain/time';
import { fetchAllPages } from '../../store/fetch-all-pages.ts';
import { isUnsent } from '../../store/outbox/items.ts';
import { listServiceOfAsset } from '../../store/outbox/service-records.ts';
import type { Session } from '../../store/session.ts';

/** What the history shows of a service record, whether from the server or from this phone. */
export interface ServiceEntry extends Pick<
  ServiceRecord,
  'id' | 'kind' | 'doneAt' | 'note' | 'costCents' | 'workingAgain' | 'memberName' | 'imported'
> {
  isUnsent?: boolean;
}

interface OwnEntry extends ServiceEntry {
  sentAt: Instant | null;
}

interface ServerService {
  records: ServiceEntry[];
  askedAt: Instant;
}

/** All of them, since a machine has few beside its scans. */
export async function fetchService(session: Session, assetId: string): Promise<ServerService> {
  const askedAt = session.device.clock.now();
  const records = await fetchAllPages(
    session,
    '/service-records',
    { assetId },
    serviceRecordSchema,
  );
  return { records, askedAt };
}

export async function readOwnService(
  { device, owner }: Session,
  assetId: string,
): Promise<OwnEntry[]> {
  const stored = await listServiceOfAsset(device.outboxDb, owner, assetId);
  return stored.map(({ record, ...progress }) => ({
    ...record,
    id: record.clientId,
    memberName: owner.memberName,
    imported: false,
    isUnsent: isUnsent(progress),
    sentAt: progress.sentAt,
  }));
}

/** Each record once. The server's list wins, since the office can correct and remove records. */
export function mergeService(server: ServerService | undefined, own: OwnEntry[]): ServiceEntry[] {
  if (server === undefined) return own;
  const serverIds = new Set(server.records.map(({ id }) => id));
  const sentSince = own.filter(({ sentAt }) => sentAt === null || sentAt >= server.askedAt);
  return [...server.records, ...sentSince.filter(({ id }) => !serverIds.has(id))];
}
