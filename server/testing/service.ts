import { randomUUID } from 'node:crypto';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import type { ServiceRecord, ServiceRecordInput } from '@tracking/domain/schemas/service';
import type { Person } from './person.ts';

/** A repair, made now, after which the asset works. */
export function repairOf(
  asset: { id: string },
  fields: Partial<ServiceRecordInput> = {},
): ServiceRecordInput {
  return {
    clientId: randomUUID(),
    assetId: asset.id,
    kind: 'repair',
    doneAt: new Date().toISOString(),
    workingAgain: true,
    ...fields,
  };
}

export async function sendService(person: Person, records: unknown[]): Promise<ScanResult[]> {
  const reply = await person.call<{ results: ScanResult[] }>('POST', '/service-records', records);
  return reply.results;
}

/** Stores `repairOf(asset, fields)`, and gives it as stored. */
export async function logService(
  person: Person,
  asset: { id: string },
  fields: Partial<ServiceRecordInput> = {},
): Promise<ServiceRecord> {
  const record = repairOf(asset, fields);
  await sendService(person, [record]);
  return person.get(`/service-records/${record.clientId}`);
}

export function serviceOf(person: Person, asset: { id: string }): Promise<ServiceRecord[]> {
  return person.list(`/service-records?assetId=${asset.id}&limit=200`);
}
