import { STOCKS, type Box, type Stock } from '@tracking/domain/label-stocks';
import type { LabelKind } from '@tracking/domain/schemas/label';
import { code128Marks, isAscii, qrMarks } from './barcodes.ts';
import { fontHas } from '../../../pdf/fonts.ts';
import { printableCode, printableName } from './printable.ts';
import type { Label } from './print-job.ts';
import {
  codeBlock,
  heightOf,
  nameBlock,
  stack,
  type PlacedText,
  type TextStyle,
} from './text-blocks.ts';
import { MM } from './units.ts';

/** Sheets and printers differ by about a millimetre, so this much stays blank all round. */
const BLANK_EDGE = 1.5 * MM;
const QR_SHARE_OF_WIDTH = 0.45;
const GAP_AROUND_BARS = 0.5 * MM;
const LARGEST_NAME_SIZE = 11;
const CODE_TO_NAME_SIZE = 1.6;

export interface Content extends Label {
  owner: string;
}

/** What the font can show of a label's content. A part that it lacks is empty. */
type Printed = Record<keyof Content, string>;

/** In points from the label's top left corner. */
export interface Layout {
  marks: Box[];
  texts: PlacedText[];
}

/** Null when this kind of label cannot carry the code so that it both scans and reads. */
export function layOutLabel(
  doc: PDFKit.PDFDocument,
  content: Content,
  { stock, symbology }: LabelKind,
): Layout | null {
  const serial = printableName(content.serial ?? '');
  const printed: Printed = {
    code: printableCode(content.code),
    name: printableName(content.name ?? ''),
    serial: serial && `S/N ${serial}`,
    owner: printableName(content.owner),
  };
  if (!Array.from(printed.code).every(fontHas)) return null;

  const area = printableAreaOf(STOCKS[stock]);
  return symbology === 'qr' ? layOutQr(doc, printed, area) : layOutCode128(doc, printed, area);
}

function printableAreaOf({ firstLabel, unprintableEnd = 0 }: Stock): Box {
  const blankEnd = Math.max(BLANK_EDGE, unprintableEnd * MM);
  return {
    left: blankEnd,
    top: BLANK_EDGE,
    width: firstLabel.width * MM - 2 * blankEnd,
    height: firstLabel.height * MM - 2 * BLANK_EDGE,
  };
}

/** The QR code on the left, and the words beside it. */
function layOutQr(doc: PDFKit.PDFDocument, content: Printed, area: Box): Layout | null {
  const side = Math.min(area.height, area.width * QR_SHARE_OF_WIDTH);
  const top = area.top + (area.height - side) / 2;
  const marks = qrMarks(content.code, { left: area.left, top, width: side, height: side });

  const style: TextStyle = {
    ...nameStyleFor(area),
    align: 'left',
    left: area.left + side,
    width: area.width - side,
  };
  const code = codeBlock(doc, content.code, codeStyleFor(style));
  const codeIsLong = code.size < style.size;
  const maxLines = codeIsLong ? 1 : 2;
  // The serial takes the name's second line, where there is one.
  const serial = codeIsLong ? '' : content.serial;
  const blocks = [
    nameBlock(doc, content.owner && 'Property of', style, 1),
    nameBlock(doc, content.owner, { ...style, font: 'bold' }, maxLines),
    code,
    nameBlock(doc, content.name, style, serial ? 1 : maxLines),
    nameBlock(doc, serial, style, 1),
  ];

  const spareHeight = area.height - heightOf(blocks);
  if (marks === null || spareHeight < 0) return null;
  return { marks, texts: stack(blocks, area.top + spareHeight / 2) };
}

/** The owner above the bars, and the code, the serial and the name below them. */
function layOutCode128(
  doc: PDFKit.PDFDocument,
  { code, name, serial, owner }: Printed,
  area: Box,
): Layout | null {
  if (!isAscii(code)) return null;

  const style = nameStyleFor(area);
  const above = [nameBlock(doc, owner && `Property of ${owner}`, style, 1)];
  const caption = [serial, name].filter((part) => part !== '').join(' · ');
  const below = [codeBlock(doc, code, codeStyleFor(style)), nameBlock(doc, caption, style, 1)];
  const marks = code128Marks(code, {
    ...area,
    top: area.top + heightOf(above) + GAP_AROUND_BARS,
    height: area.height - heightOf(above) - heightOf(below) - 2 * GAP_AROUND_BARS,
  });
  if (marks === null) return null;

  const belowTop = area.top + area.height - heightOf(below);
  return { marks, texts: [...stack(above, area.top), ...stack(below, belowTop)] };
}

/** Type that grows with the label: five lines and the code fit its height, a short name its width. */
function nameStyleFor({ left, width, height }: Box): TextStyle {
  const size = Math.min(LARGEST_NAME_SIZE, height / 9.2, width / 22);
  return { font: 'regular', size, align: 'center', left, width };
}

function codeStyleFor(nameStyle: TextStyle): TextStyle {
  return { ...nameStyle, font: 'bold', size: nameStyle.size * CODE_TO_NAME_SIZE };
}
