import { formatDistance, type DistanceUnit } from '@tracking/domain/distance';
import { formatPin } from '@tracking/domain/pin-text';
import { describeCounts, RECEIPT_ACTIONS, receiptNumber } from '@tracking/domain/receipts';
import type { Receipt, ReceiptLine } from '@tracking/domain/schemas/receipt';
import { countOf } from '@tracking/domain/text';
import { datesIn, type Dates } from './dates.ts';
import { drawSignature, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from './draw-signature.ts';
import { drawFacts, drawLetterhead } from './letterhead.ts';
import { COLORS, FULL_SPAN, FULL_WIDTH, PAGE, Paper, STYLES } from './paper.ts';
import { drawTable, type Column } from './table.ts';

const VOID_STYLE = { ...STYLES.heading, color: COLORS.red };
// A heading stays with the first lines under it.
const ROOM_FOR_HEADING = 60;

const COLUMNS: Column<ReceiptLine>[] = [
  { header: '#', share: 6.5, cell: (_line, index) => String(index + 1) },
  { header: 'Machine', share: 46, cell: (line) => line.name },
  { header: 'Code', share: 21, cell: (line) => line.code },
  { header: 'Serial number', share: 26.5, cell: (line) => line.serial ?? '–' },
];

export function drawReceipt(receipt: Receipt, unit: DistanceUnit): Promise<Buffer> {
  const { companyName } = receipt;
  const number = receiptNumber(receipt.id);
  const dates = datesIn(receipt.timeZone);
  const paper = new Paper(`Equipment receipt ${number}`, companyName);

  drawLetterhead(paper, { companyName, title: 'Equipment receipt', reference: `No. ${number}` });
  drawVoidNotice(paper, receipt, dates);
  drawParties(paper, receipt, dates);
  drawLines(paper, receipt.lines);
  if (receipt.terms !== null) drawTerms(paper, receipt.terms);
  drawSigning(paper, receipt, dates, unit);

  const footer = `Receipt ${number} · ${receipt.accountName ?? receipt.locationName} · ${companyName}`;
  if (receipt.voidedAt === null) return paper.finish(footer);
  return paper.finish(`VOID · ${footer}`, { ...STYLES.label, color: COLORS.red });
}

function drawVoidNotice(paper: Paper, receipt: Receipt, dates: Dates): void {
  const { voidedAt, voidedByName, voidReason } = receipt;
  if (voidedAt === null) return;

  const inside = { left: PAGE.left + 12, width: FULL_WIDTH - 24 };
  const when = `Voided on ${dates.day(voidedAt)} by ${voidedByName}.`;
  let bottom = paper.y + 9;
  bottom += paper.write('VOID: this receipt no longer counts', VOID_STYLE, inside, bottom);
  bottom += paper.write(`${when} Reason: ${voidReason}`, STYLES.body, inside, bottom) + 10;
  paper.doc
    .rect(PAGE.left, paper.y, FULL_WIDTH, bottom - paper.y)
    .lineWidth(1.5)
    .stroke(COLORS.red);
  paper.y = bottom + 16;
}

function drawParties(paper: Paper, receipt: Receipt, dates: Dates): void {
  const { accountName, agreementNumber, locationName, address, signedAt } = receipt;
  const agreement = agreementNumber && `Agreement ${agreementNumber}`;
  drawFacts(paper, [
    ...(accountName ? [{ label: 'Customer', value: accountName, details: [agreement] }] : []),
    { label: 'Site', value: locationName, details: [address] },
    { label: 'Date', value: dates.day(signedAt), details: [dates.time(signedAt)] },
  ]);
}

function drawLines(paper: Paper, lines: ReceiptLine[]): void {
  for (const { action, label } of RECEIPT_ACTIONS) {
    const rows = lines.filter((line) => line.action === action);
    if (rows.length === 0) continue;
    const title = `${label}: ${countOf(rows.length, 'machine')}`;
    drawTable(paper, { title, note: '', columns: COLUMNS, rows });
  }
}

function drawTerms(paper: Paper, terms: string): void {
  paper.makeRoom(ROOM_FOR_HEADING);
  paper.y += paper.write('Loan terms', STYLES.heading, FULL_SPAN, paper.y) + 3;
  const firstPage = paper.pageCount;
  paper.flow(terms, STYLES.body);
  for (let page = firstPage; page < paper.pageCount; page++) {
    paper.doc.switchToPage(page);
    paper.write('Loan terms (continued)', STYLES.heading, FULL_SPAN, PAGE.top - 18);
  }
  paper.y += 20;
}

/** The signature on the left, and who took it and where on the right. It is never split. */
function drawSigning(paper: Paper, receipt: Receipt, dates: Dates, unit: DistanceUnit): void {
  const { signerName, signedAt, voidedAt } = receipt;
  const left = { left: PAGE.left, width: SIGNATURE_WIDTH };
  const right = { left: PAGE.right - SIGNATURE_WIDTH, width: SIGNATURE_WIDTH };
  const nameHeight = paper.heightOf(signerName, STYLES.heading, left);
  paper.makeRoom(SIGNATURE_HEIGHT + nameHeight + 55);

  const [heading, style] = voidedAt
    ? ['Signature (void)', VOID_STYLE]
    : ['Signature', STYLES.heading];
  paper.y += paper.write(heading, style, FULL_SPAN, paper.y) + 2;
  // It may stand alone on the last page, so it says what it is for.
  paper.y += paper.write(
    `Machines: ${describeCounts(receipt.counts)}`,
    STYLES.muted,
    FULL_SPAN,
    paper.y,
  );
  let rightTop = paper.y + 8;
  for (const [label, value] of circumstancesOf(receipt, unit)) {
    rightTop += paper.write(label, STYLES.label, right, rightTop);
    rightTop += paper.write(value, STYLES.body, right, rightTop) + 8;
  }

  drawSignature(paper.doc, receipt.signature, left.left, paper.y);
  paper.y += SIGNATURE_HEIGHT + 2;
  paper.rule(paper.y, left, COLORS.text);
  paper.y += paper.write(signerName, STYLES.heading, left, paper.y + 4) + 4;
  const when = `Signed on ${dates.day(signedAt)} at ${dates.time(signedAt)}`;
  paper.y += paper.write(when, STYLES.muted, left, paper.y);
}

function circumstancesOf(receipt: Receipt, unit: DistanceUnit): [label: string, value: string][] {
  return [
    ['Driver', receipt.memberName],
    ['Position when signed', positionOf(receipt, unit)],
    ['Receipt ID', receipt.id],
  ];
}

function positionOf({ lat, lng, accuracyM }: Receipt, unit: DistanceUnit): string {
  if (lat === null || lng === null) return 'Not recorded';
  const accuracy =
    accuracyM === null || accuracyM < 0
      ? ''
      : ` (within ${formatDistance(Math.ceil(accuracyM), unit)})`;
  return formatPin({ lat, lng }) + accuracy;
}
