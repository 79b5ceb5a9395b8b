import { pageOf } from '@tracking/domain/schemas/page';
import { serviceRecordSchema, type ServiceRecord } from '@tracking/domain/schemas/service';
import type { Instant } from '@tracking/domain/time';
import { isUnsent } from '../../store/outbox/items.ts';
import { listServiceOfAsset } from '../../store/outbox/service-records.ts';
import type { Session } from '../../store/session.ts';

const PAGE_SIZE = 200;
const servicePageSchema = pageOf(serviceRecordSchema);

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
export async function fetchService(
  { api, device }: Session,
  assetId: string,
): Promise<ServerService> {
  const askedAt = device.clock.now();
  const records: ServiceEntry[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { assetId, cursor, limit: PAGE_SIZE };
    const reply = await api.get<unknown>('/service-records', { params });
    const page = servicePageSchema.parse(reply.data);
    records.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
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
