import type { ScanResult } from '@tracking/domain/schemas/scan';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';

// What the routes that take a phone's outbox have in common.

const namedSchema = z.object({ clientId: z.string() });

/** The reply must name even an invalid item, or the phone would keep sending it. */
export function clientIdOf(input: unknown): string | null {
  return namedSchema.safeParse(input).data?.clientId ?? null;
}

export async function findStoredIds(
  write: Write,
  table: 'scans' | 'swaps' | 'serviceRecords' | 'taskFailures' | 'receipts',
  items: { clientId: string }[],
): Promise<Set<string>> {
  const stored = await write.db
    .selectFrom(table)
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(items.map((item) => item.clientId)))
    .execute();
  return new Set(stored.map(({ id }) => id));
}

export function areAllForbidden(results: ScanResult[]): boolean {
  return results.length > 0 && results.every((result) => result.error?.code === 'forbidden');
}
