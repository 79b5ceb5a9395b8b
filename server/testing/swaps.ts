import { randomUUID } from 'node:crypto';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import type { SwapInput } from '@tracking/domain/schemas/swap';
import type { Person } from './person.ts';
import { scanOf } from './values.ts';

interface Parties {
  broken: { id: string; code: string; locationId: string };
  replacement: { id?: string; code: string };
  van: { id: string };
}

/** A swap, made now with a good fix at `PIN`. */
export function swapOf({ broken, replacement, van }: Parties): SwapInput {
  return {
    clientId: randomUUID(),
    takenOut: scanOf(broken, { kind: 'move', locationId: van.id }),
    putIn: scanOf(replacement, { kind: 'move', locationId: broken.locationId }),
  };
}

export async function sendSwaps(person: Person, swaps: unknown[]): Promise<ScanResult[]> {
  const { results } = await person.call<{ results: ScanResult[] }>('POST', '/swaps', swaps);
  return results;
}
