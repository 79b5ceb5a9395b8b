import { pageOf } from '@tracking/domain/schemas/page';
import { serviceRecordSchema, type ServiceRecord } from '@tracking/domain/schemas/service';
import type { AxiosInstance } from 'axios';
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
  /** For this phone's own copy: the server has had it, and may have removed it since. */
  isSynced?: boolean;
}

/** All of them, since a machine has few beside its scans. */
export async function fetchService(api: AxiosInstance, assetId: string): Promise<ServiceEntry[]> {
  const records: ServiceEntry[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { assetId, cursor, limit: PAGE_SIZE };
    const reply = await api.get<unknown>('/service-records', { params });
    const page = servicePageSchema.parse(reply.data);
    records.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return records;
}

export async function readOwnService(
  { device, owner }: Session,
  assetId: string,
): Promise<ServiceEntry[]> {
  const stored = await listServiceOfAsset(device.outboxDb, owner, assetId);
  return stored.map(({ record, ...progress }) => ({
    ...record,
    id: record.clientId,
    memberName: owner.memberName,
    imported: false,
    isUnsent: isUnsent(progress),
    isSynced: progress.sendStatus === 'synced',
  }));
}

/** Each record once. The server's list wins, since the office can correct and remove records. */
export function mergeService(
  server: ServiceEntry[] | undefined,
  own: ServiceEntry[],
): ServiceEntry[] {
  if (server === undefined) return own;
  const serverIds = new Set(server.map(({ id }) => id));
  return [...server, ...own.filter(({ id, isSynced }) => !isSynced && !serverIds.has(id))];
}
