import type { Box } from '@tracking/domain/label-stocks';
import { expect, test } from 'vitest';
import { code128Marks, qrMarks } from './barcodes.ts';

const BOX = { left: 0, top: 0, width: 153, height: 153 };
const CODES = ['123', 'BR-001', 'CC-000123', 'ABCDEFGHIJKLMN'];

/** The blank space on the narrower side, in modules. */
function quietZoneOf(marks: Box[] | null): number {
  if (marks === null) throw new Error('The code did not fit.');
  const module = Math.min(...marks.map(({ width }) => width));
  const gaps = marks.flatMap(({ left, width }) => [left, BOX.width - left - width]);
  return Math.min(...gaps) / module;
}

test.each(CODES)('the QR code of %s keeps 4 modules clear on either side', (code) => {
  expect(quietZoneOf(qrMarks(code, BOX))).toBeGreaterThanOrEqual(4);
});

test.each(CODES)('the Code 128 of %s keeps 10 modules clear on either side', (code) => {
  expect(quietZoneOf(code128Marks(code, BOX))).toBeGreaterThanOrEqual(10);
});
