import type { Box } from '@tracking/domain/label-stocks';
import bwipjs from 'bwip-js/node';
import { DOT, MM } from './units.ts';

// A module is a barcode's smallest square or thinnest bar. A quiet zone is counted in modules.
const QR = { quietZone: 4, smallestModule: 0.4 * MM };
const CODE_128 = { quietZone: 10, smallestModule: 0.25 * MM, largestModule: 7 * DOT };

const UTF_8_MARK = '^ECI000026';

export function isAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}

/** The dark squares of a QR code that fills the square with its quiet zone. Null if too fine. */
export function qrMarks(code: string, square: Box): Box[] | null {
  const { pixs: modules, pixx: across } = encodeQr(code);
  const size = inWholeDots(square.width / (across + 2 * QR.quietZone));
  if (size < QR.smallestModule) return null;

  const margin = (square.width - across * size) / 2;
  const marks: Box[] = [];
  for (const [index, isDark] of modules.entries()) {
    const left = square.left + margin + (index % across) * size;
    const top = square.top + margin + Math.floor(index / across) * size;
    if (isDark) marks.push({ left, top, width: size, height: size });
  }
  return marks;
}

/** The bars of a Code 128, centred in the box with their quiet zones. Null if too fine. */
export function code128Marks(code: string, box: Box): Box[] | null {
  const barsAndSpaces = encodeCode128(code);
  const across = barsAndSpaces.reduce((sum, modules) => sum + modules, 0);
  const fittingSize = inWholeDots(box.width / (across + 2 * CODE_128.quietZone));
  const size = Math.min(fittingSize, CODE_128.largestModule);
  if (size < CODE_128.smallestModule) return null;

  const marks: Box[] = [];
  let left = box.left + (box.width - across * size) / 2;
  for (const [index, modules] of barsAndSpaces.entries()) {
    const isBar = index % 2 === 0;
    if (isBar) marks.push({ ...box, left, width: modules * size });
    left += modules * size;
  }
  return marks;
}

/** A printer can only print whole dots, and would otherwise make some modules wider than others. */
function inWholeDots(length: number): number {
  return Math.floor(length / DOT) * DOT;
}

function encodeQr(code: string): { pixs: number[]; pixx: number } {
  // Without the mark, a scanner has to guess the encoding. Beside it, a plain ^ is written twice.
  const text = (isAscii(code) ? '' : UTF_8_MARK) + code.replaceAll('^', '^^');
  const [symbol] = bwipjs.raw('qrcode', text, 'eclevel=M parsefnc');
  if (symbol === undefined || !('pixs' in symbol)) throw new Error('No QR code was made.');
  return symbol;
}

function encodeCode128(code: string): number[] {
  const [symbol] = bwipjs.raw('code128', code);
  if (symbol === undefined || !('sbs' in symbol)) throw new Error('No Code 128 was made.');
  return symbol.sbs;
}
