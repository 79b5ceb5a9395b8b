import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { PROTOCOL } from './protocol.ts';
import { attachmentSchema, newAttachmentSchema } from './schemas/attachment.ts';
import { sessionSchema } from './schemas/auth.ts';
import { newReceiptSchema } from './schemas/receipt.ts';
import { newScanSchema, scanResultsSchema, scanSchema } from './schemas/scan.ts';
import { newServiceRecordSchema } from './schemas/service.ts';
import { newSwapSchema } from './schemas/swap.ts';
import { syncPageSchema } from './schemas/sync.ts';
import { newTaskFailureSchema } from './schemas/task.ts';

const SENT = z.object({
  newScanSchema,
  newAttachmentSchema,
  newReceiptSchema,
  newServiceRecordSchema,
  newSwapSchema,
  newTaskFailureSchema,
});
const DOWNLOADED = z.object({
  sessionSchema,
  syncPageSchema,
  scanResultsSchema,
  scanSchema,
  attachmentSchema,
});

// When the test fails, raise PROTOCOL and add a line. A released number's line never changes.
const FINGERPRINTS: Record<number, string> = {
  2: '772293010a0a',
  3: 'a92b3fc913b6',
  4: '84ef9aacc6f7',
};

/** A line for each leaf, with no array index, so that the order of fields does not count. */
function leavesOf(value: unknown, path = ''): string[] {
  if (typeof value !== 'object' || value === null) return [`${path} = ${String(value)}`];
  return Object.entries(value).flatMap(([key, child]) =>
    leavesOf(child, Array.isArray(value) ? path : `${path}.${key}`),
  );
}

test('what a phone sends and downloads changes shape only with a new protocol number', () => {
  const shapes = {
    sent: z.toJSONSchema(SENT, { io: 'input' }),
    downloaded: z.toJSONSchema(DOWNLOADED),
  };

  const hash = createHash('sha256').update(leavesOf(shapes).sort().join('\n'));

  expect(hash.digest('hex').slice(0, 12)).toBe(FINGERPRINTS[PROTOCOL]);
});
