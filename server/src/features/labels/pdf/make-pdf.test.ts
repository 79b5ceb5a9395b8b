import { setImmediate } from 'node:timers/promises';
import { runLabelsSchema } from '@tracking/domain/schemas/label';
import { expect, test } from 'vitest';
import { makePdf } from './make-pdf.ts';

function print(signal: AbortSignal): Promise<Buffer> {
  const options = runLabelsSchema.parse({ stock: 'avery-5160', symbology: 'qr' });
  const job = { owner: 'Cascade Coffee', labels: [{ code: 'BR-001' }], options };
  return makePdf({ companyId: 'cascade', signal }, job);
}

test('a PDF that is cancelled while it is drawn is dropped, and the next one is made', async () => {
  const leaving = new AbortController();
  const cancelled = print(leaving.signal);
  const next = print(new AbortController().signal);
  await setImmediate();

  leaving.abort(new Error('Left.'));

  await expect(cancelled).rejects.toThrow('Left.');
  expect((await next).toString('latin1')).toMatch(/^%PDF/);
});
