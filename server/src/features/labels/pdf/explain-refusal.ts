import { STOCK_IDS, STOCKS } from '@tracking/domain/label-stocks';
import { SYMBOLOGY_NAMES, type LabelKind } from '@tracking/domain/schemas/label';
import { isAscii } from './barcodes.ts';
import { fontHas } from '../../../pdf/fonts.ts';
import { printableCode } from './printable.ts';
import { layOutLabel, type Content } from './lay-out-label.ts';

const either = new Intl.ListFormat('en', { type: 'disjunction' });

/** Why a code cannot go on this kind of label, and what would work instead. */
export function explainRefusal(doc: PDFKit.PDFDocument, content: Content, kind: LabelKind): string {
  const code = printableCode(content.code);
  const characters = Array.from(code);

  const unprintable = characters.find((character) => !fontHas(character));
  if (unprintable !== undefined) {
    return `${code} holds “${unprintable}”, which a label cannot show. Print without this asset, or give it another code.`;
  }

  const suggestion = suggestAlternative(doc, content, kind);
  const foreign = characters.find((character) => !isAscii(character));
  if (kind.symbology === 'code128' && foreign !== undefined) {
    return `${code} holds “${foreign}”, which Code 128 cannot print. ${suggestion}`;
  }
  return `${code} is too long to scan as ${SYMBOLOGY_NAMES[kind.symbology]} on ${STOCKS[kind.stock].name}. ${suggestion}`;
}

/** Suggests only what it has tried. */
function suggestAlternative(doc: PDFKit.PDFDocument, content: Content, kind: LabelKind): string {
  function fits(change: Partial<LabelKind>): boolean {
    return layOutLabel(doc, content, { ...kind, ...change }) !== null;
  }

  const choices = STOCK_IDS.filter((stock) => fits({ stock })).map((stock) => STOCKS[stock].name);
  if (fits({ symbology: 'qr' })) choices.unshift(SYMBOLOGY_NAMES.qr);
  if (choices.length > 0) return `Choose ${either.format(choices)}.`;

  const larger = STOCK_IDS.find((stock) => fits({ stock, symbology: 'qr' }));
  if (larger === undefined) return 'Give the asset a shorter code.';
  return `Choose ${SYMBOLOGY_NAMES.qr} on ${STOCKS[larger].name}.`;
}
