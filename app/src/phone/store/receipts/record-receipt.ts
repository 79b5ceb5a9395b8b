import {
  MAX_RECEIPT_LINES,
  newReceiptSchema,
  type ReceiptInput,
} from '@tracking/domain/schemas/receipt';
import type { Fix } from '../../device/device.ts';
import { commitToOutbox } from '../commit-to-outbox.ts';
import { positionOf } from '../fixes.ts';
import { addItemStatements } from '../outbox/write-outbox.ts';
import type { Session } from '../session.ts';

/** What the signer saw and gave. Its id, time and position are added here. */
export type ReceiptDraft = Omit<
  ReceiptInput,
  'clientId' | 'signedAt' | 'lat' | 'lng' | 'accuracyM'
>;

/** Commits a receipt to the outbox, online or not. Too many machines for one make several. */
export async function recordReceipt(
  session: Session,
  draft: ReceiptDraft,
  fix: Fix | null,
): Promise<void> {
  const { device, owner } = session;
  const signedAt = device.clock.now();
  const statements = [];

  for (let start = 0; start < draft.lines.length; start += MAX_RECEIPT_LINES) {
    const id = device.newId();
    const lines = draft.lines.slice(start, start + MAX_RECEIPT_LINES);
    const receipt = { ...draft, ...positionOf(fix), clientId: id, signedAt, lines };
    statements.push(
      ...addItemStatements(owner, {
        id,
        kind: 'receipt',
        payload: newReceiptSchema.parse(receipt),
        madeAt: signedAt,
        sendStatus: 'waiting',
      }),
    );
  }
  await commitToOutbox(session, statements);
}
