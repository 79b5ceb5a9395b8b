import { randomUUID } from 'node:crypto';
import type { Receipt, ReceiptAction, ReceiptInput } from '@tracking/domain/schemas/receipt';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import type { Person } from './person.ts';

interface Machine {
  id: string;
  code: string;
  name: string;
  serial: string | null;
}

type Fields = Partial<ReceiptInput> & { action?: ReceiptAction };

/** For a delivery that was signed for just now. */
export function receiptFor(
  location: { id: string },
  assets: Machine[],
  { action = 'delivered', ...fields }: Fields = {},
): ReceiptInput {
  return {
    clientId: randomUUID(),
    locationId: location.id,
    signedAt: new Date().toISOString(),
    signerName: 'Dana Whitfield',
    terms: 'The equipment stays our property.',
    signature: [
      [
        [0.1, 0.7],
        [0.4, 0.2],
        [0.9, 0.6],
      ],
    ],
    lines: assets.map(({ id, code, name, serial }) => ({
      assetId: id,
      code,
      name,
      serial,
      action,
    })),
    ...fields,
  };
}

export async function sendReceipts(person: Person, receipts: unknown[]): Promise<ScanResult[]> {
  const reply = await person.call<{ results: ScanResult[] }>('POST', '/receipts', receipts);
  return reply.results;
}

/** Stores `receiptFor(location, assets, fields)`, and gives it as stored. */
export async function signFor(
  person: Person,
  location: { id: string },
  assets: Machine[],
  fields: Fields = {},
): Promise<Receipt> {
  const receipt = receiptFor(location, assets, fields);
  await sendReceipts(person, [receipt]);
  return person.get(`/receipts/${receipt.clientId}`);
}

export async function voidReceipt(admin: Person, { id }: { id: string }): Promise<void> {
  await admin.call('POST', `/receipts/${id}/void`, { reason: 'Wrong site' });
}
