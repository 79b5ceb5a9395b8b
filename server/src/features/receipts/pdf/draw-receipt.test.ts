import type { Receipt, ReceiptLine } from '@tracking/domain/schemas/receipt';
import { expect, test } from 'vitest';
import { darkDotsOn, pageTextsOf, print } from '../../../../testing/printed-pages.ts';
import { drawReceipt } from './draw-receipt.ts';

const ID = '7f0c2a54-1d3e-4b6a-9c8d-0000a1b2c3d4';

function brewer(number: number): ReceiptLine {
  const code = `BR-${1000 + number}`;
  return { assetId: null, code, name: 'Brewer', serial: `SN${number}X`, action: 'delivered' };
}

const RECEIPT: Receipt = {
  id: ID,
  clientId: ID,
  companyName: 'Cascade Coffee',
  accountId: null,
  accountName: 'Harbor Café',
  agreementNumber: 'EL-204',
  locationId: null,
  locationName: 'Front counter',
  address: '12 Main St',
  signedAt: '2026-03-02T02:30:00.000Z',
  timeZone: 'America/Los_Angeles',
  signerName: 'Dana Whitfield',
  signature: [[[0.5, 0.5]]],
  memberId: ID,
  memberName: 'Sam Scanner',
  lat: 47.6062,
  lng: -122.3321,
  accuracyM: 8,
  lines: [brewer(1)],
  counts: { delivered: 1, pickedUp: 0, held: 0 },
  terms: 'It stays our property.',
  voidedAt: null,
  voidedByName: null,
  voidReason: null,
  mailStatus: null,
  mailTo: null,
  mailProblem: null,
};

async function pagesOf(changes: Partial<Receipt> = {}): Promise<string[]> {
  return pageTextsOf(await drawReceipt({ ...RECEIPT, ...changes }, 'km'));
}

test('a receipt says who signed for what, where, when and on which terms', async () => {
  const [page] = await pagesOf();

  expect(page).toContain('Harbor Café Agreement EL-204 Site Front counter 12 Main St');
  expect(page).toContain('1 Brewer BR-1001 SN1X Loan terms It stays our property.');
  expect(page).toContain('Sam Scanner Position when signed 47.6062');
  expect(page).toContain('Dana Whitfield Signed on Mar 1, 2026 at 6:30 PM PST');
});

test('the signature is drawn', async () => {
  const line: Receipt['signature'][number] = [
    [0, 0],
    [1, 1],
  ];

  const [withDot] = await print(await drawReceipt(RECEIPT, 'km'));
  const [withLine] = await print(await drawReceipt({ ...RECEIPT, signature: [line] }, 'km'));

  expect(darkDotsOn(withLine)).toBeGreaterThan(darkDotsOn(withDot) + 1000);
});

test('200 machines flow over numbered pages that repeat the headings', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => brewer(index));

  const pages = await pagesOf({ lines });

  expect(pages.join(' ').match(/BR-\d+/g)).toEqual(lines.map((line) => line.code));
  expect(pages[1]).toMatch(/^Delivered: 200 machines \(continued\) # Machine Code Serial number/);
  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
});

test('long terms are printed whole', async () => {
  const clauses = Array.from({ length: 150 }, (_, index) => `Clause${index}`);

  const pages = await pagesOf({ terms: clauses.join('\n') });

  expect(pages.join(' ').match(/Clause\d+/g)).toEqual(clauses);
  expect(pages[1]).toContain('Loan terms (continued)');
});

test('a voided receipt says why, and is marked on every page', async () => {
  const voiding = { voidedAt: RECEIPT.signedAt, voidedByName: 'Ada', voidReason: 'Wrong site' };

  const pages = await pagesOf({ ...voiding, terms: 'Clause\n'.repeat(80) });

  expect(pages[0]).toContain('Voided on Mar 1, 2026 by Ada. Reason: Wrong site');
  expect(pages.filter((page) => !page.includes('VOID'))).toEqual([]);
});

test('a script that the font lacks leaves a marked gap, and the rest is printed', async () => {
  const [page] = await pagesOf({ signerName: '王 伟 (Wei)', accountName: 'Кафе <b>(&)</b>' });

  expect(page).toContain('Кафе <b>(&)</b>');
  expect(page).toContain('[…] (Wei)');
  expect(page).toContain('[…] stands for characters that this document cannot print.');
});
