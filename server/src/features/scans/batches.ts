import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors, fieldErrorsOf } from '../../errors.ts';

// What the routes that take a phone's outbox have in common.

const namedSchema = z.object({ clientId: z.string() });

/** One item of a batch, or why it is invalid. */
type BatchEntry<Item> =
  | { clientId: string | null; item: Item; error?: undefined }
  | { clientId: string | null; item?: undefined; error: ErrorBody };

/** Checks each item by itself, so that a bad one blocks no other. `noun` names it in errors. */
export function parseBatch<Item>(
  batch: unknown[],
  schema: z.ZodType<Item>,
  noun: string,
): BatchEntry<Item>[] {
  return batch.map((input) => {
    const clientId = clientIdOf(input);
    const parsed = schema.safeParse(input);
    if (parsed.success) return { clientId, item: parsed.data };
    return { clientId, error: errors.invalid(fieldErrorsOf(parsed.error, noun)).body };
  });
}

/** The reply must name even an invalid item, or the phone would keep sending it. */
function clientIdOf(input: unknown): string | null {
  return namedSchema.safeParse(input).data?.clientId ?? null;
}

export function validItemsOf<Item>(entries: BatchEntry<Item>[]): Item[] {
  return entries.flatMap((entry) => (entry.error ? [] : [entry.item]));
}

/**
 * Gives a result for each entry, in order, and the items that the caller must now store.
 * `refusalOf` is asked only about an item that is valid and new.
 */
export function answerBatch<Item extends { clientId: string }>(
  entries: BatchEntry<Item>[],
  storedIds: Set<string>,
  refusalOf: (item: Item) => ErrorBody | null,
): { results: ScanResult[]; accepted: Item[] } {
  const knownIds = new Set(storedIds);
  const results: ScanResult[] = [];
  const accepted: Item[] = [];

  for (const { clientId, item, error } of entries) {
    if (error) {
      results.push({ clientId, outcome: 'rejected', error });
      continue;
    }
    if (knownIds.has(item.clientId)) {
      results.push({ clientId, outcome: 'duplicate' });
      continue;
    }
    const refusal = refusalOf(item);
    if (refusal) {
      results.push({ clientId, outcome: 'rejected', error: refusal });
      continue;
    }
    knownIds.add(item.clientId);
    accepted.push(item);
    results.push({ clientId, outcome: 'saved' });
  }
  return { results, accepted };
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
