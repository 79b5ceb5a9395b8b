import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { listingSheet } from './xlsx-sheet.ts';

test('a sheet with one row more than Excel opens is refused', async () => {
  async function* batches() {
    yield* Readable.from([['first'], Array<string>(1_048_575)]);
  }

  const { xml } = listingSheet('Assets', { columns: [], rows: { batches } });

  await expect(Array.fromAsync(xml)).rejects.toThrow('Export it as CSV');
});
